// Every export is a command. Unlike the values of an object literal, a re-export is evaluated on its first use.
export { announceUnit, announceUnits, cancelAnnouncements } from '../announced-units/announcement-commands';
export { checkInAnnouncedUnits } from '../announced-units/check-in-announced-units';
export { updateAnnouncedUnit } from '../announced-units/update-announcements';
export { archiveDeployment } from '../archive/archive-deployment';
export { createSuccessorDeployment } from '../archive/create-successor-deployment';
export { checkInUnit } from '../check-in/check-in-unit';
export { repeatCheckIn } from '../check-in/repeat-check-in';
export { createDeployment, updateDeployment } from '../deployments/deployment-commands';
export { handOverShift } from '../handover/hand-over';
export { addLogEntry, correctLogEntry, reopenEntry, resolveEntry } from '../logbook/entry-commands';
export { fulfillNeed, saveMealPlan, withdrawMealPlan } from '../meals/meal-commands';
export { updateWriter } from '../profiles/update-writer';
export { fileSituationReport } from '../situation-reports/file-situation-report';
export * from '../tasks/task-command-registry';
export { markTransferred, resumeDeployment } from '../transfer/transfer-commands';
export * from '../units/unit-command-registry';
export { removeForecast, saveForecast } from '../weather/forecast-commands';

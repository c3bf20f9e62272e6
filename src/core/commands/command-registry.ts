import type * as z from 'zod';
import { ANNOUNCEMENT_COMMANDS } from '../announced-units/announcement-commands';
import { archiveDeployment } from '../archive/archive-deployment';
import { createSuccessorDeployment } from '../archive/create-successor-deployment';
import { checkInUnit } from '../check-in/check-in-unit';
import { repeatCheckIn } from '../check-in/repeat-check-in';
import { createDeployment, updateDeployment } from '../deployments/deployment-commands';
import { handOverShift } from '../handover/hand-over';
import { ENTRY_COMMANDS } from '../logbook/entry-commands';
import { MEAL_COMMANDS } from '../meals/meal-commands';
import { updateWriter } from '../profiles/update-writer';
import { fileSituationReport } from '../situation-reports/file-situation-report';
import { TASK_COMMANDS } from '../tasks/task-command-registry';
import { TRANSFER_COMMANDS } from '../transfer/transfer-commands';
import { UNIT_COMMANDS } from '../units/unit-command-registry';
import { removeForecast, saveForecast } from '../weather/forecast-commands';

export const COMMANDS = {
  createDeployment,
  updateDeployment,
  archiveDeployment,
  createSuccessorDeployment,
  handOverShift,
  updateWriter,
  ...TRANSFER_COMMANDS,
  ...ANNOUNCEMENT_COMMANDS,
  checkInUnit,
  repeatCheckIn,
  ...UNIT_COMMANDS,
  ...TASK_COMMANDS,
  ...ENTRY_COMMANDS,
  fileSituationReport,
  ...MEAL_COMMANDS,
  saveForecast,
  removeForecast,
};

export type CommandName = keyof typeof COMMANDS;
export type CommandInput<Name extends CommandName> = z.input<(typeof COMMANDS)[Name]['inputSchema']>;

export { assignUnits, releaseUnits, relieveUnit } from './assignment-commands';
export { cancelTask, completeTask } from './closing-commands';
export { cancelReservations, dispatchUnits, reserveUnits } from './reservation-commands';
export { createTask, updateTask } from './task-commands';
export { correctTaskTimes, reopenTask } from './task-corrections';

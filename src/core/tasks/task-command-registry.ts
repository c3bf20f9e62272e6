import { assignUnits, releaseUnits, relieveUnit } from './assignment-commands';
import { cancelTask, completeTask } from './closing-commands';
import { cancelReservations, dispatchUnits, reserveUnits } from './reservation-commands';
import { createTask, updateTask } from './task-commands';
import { correctTaskTimes, reopenTask } from './task-corrections';

export const TASK_COMMANDS = {
  createTask,
  updateTask,
  assignUnits,
  releaseUnits,
  relieveUnit,
  reserveUnits,
  cancelReservations,
  dispatchUnits,
  completeTask,
  cancelTask,
  reopenTask,
  correctTaskTimes,
};

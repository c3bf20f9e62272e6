import { assignUnits, releaseUnits } from './assignment-commands';
import { cancelTask, completeTask } from './closing-commands';
import { createTask, updateTask } from './task-commands';

export const TASK_COMMANDS = { createTask, updateTask, assignUnits, releaseUnits, completeTask, cancelTask };

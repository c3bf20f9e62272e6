import type { Deployment } from '../entities/deployment';
import type { Task } from '../entities/task';
import type { Unit } from '../entities/unit';
import type { EntryWriter } from '../logbook/readable-entry';

/** The data of a task's printed order. */
export interface WrittenOrder {
  deployment: Deployment;
  task: Task;
  /** The writer of the entry that created the task; null if a broken log lacks it. */
  issuer: EntryWriter | null;
  /** The assigned and the reserved units, by `unit_number`. */
  units: Unit[];
}

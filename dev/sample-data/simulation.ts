import type { CommandExecutor } from '../../src/core/commands/execute-command';
import type { CoreContext } from '../../src/core/context';
import type { UnitStatus } from '../../src/domain/entities/unit';
import type { EntryInput } from '../../src/domain/logbook/entry-schema';
import type { sampleTexts, TaskKind } from './sample-texts';
import type { SeededRandom } from './seeded-random';

export interface SimulatedUnit {
  id: string;
  status: UnitStatus;
  crew: number;
  /** The work that its equipment is for. */
  taskKind: TaskKind;
}

interface SimulatedTask {
  id: string;
  units: SimulatedUnit[];
  startMs: number;
}

/** The generator's copy of the deployment's state, so that choosing an action needs no query. */
export interface Simulation {
  context: CoreContext;
  deploymentId: string;
  /** The time of the last entry. */
  endMs: number;
  executeCommand: CommandExecutor;
  random: SeededRandom;
  texts: (typeof sampleTexts)['en'];
  /** The active writer is first. */
  writerIds: string[];
  units: SimulatedUnit[];
  /** Oldest first. */
  openTasks: SimulatedTask[];
  /** The last manual entry, unless it is corrected already. */
  correctableEntry: { seq: number; correction: EntryInput } | null;
}

/** Appends one entry, or returns false if the state does not allow it. */
export type SampleAction = (simulation: Simulation) => Promise<false | void>;

/** All picked units have the same `taskKind`. */
export function pickUnits({ units, random }: Simulation, status: UnitStatus, maxCount = 1): SimulatedUnit[] {
  const offset = random.generateInteger(0, units.length);
  const pickedUnits: SimulatedUnit[] = [];
  for (let index = 0; index < units.length && pickedUnits.length < maxCount; index++) {
    const unit = units[(offset + index) % units.length];
    if (unit?.status === status && unit.taskKind === (pickedUnits[0] ?? unit).taskKind)
      pickedUnits.push(unit);
  }
  return pickedUnits;
}

export function countUnits({ units }: Simulation, status: UnitStatus): number {
  return units.reduce((unitCount, unit) => unitCount + Number(unit.status === status), 0);
}

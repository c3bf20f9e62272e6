import type { UnitStatus } from '../../src/domain/entities/unit';
import { HOUR_MS } from '../../src/domain/time/timestamp';
import type { FakeClock } from '../fakes/fake-clock';
import {
  correctLastMessage,
  fileReport,
  logBackdatedMessage,
  logContactMessage,
  logMessage,
  performHandover,
  planMeal,
} from './log-actions';
import { PLANNING_ACTIONS } from './planning-actions';
import { countUnits, type SampleAction, type Simulation } from './simulation';
import {
  changeStrength,
  checkInNextUnit,
  checkOutRestingUnit,
  completeOpenTask,
  dispatchUnits,
  isReliefDue,
  reportDefect,
  reportRepair,
} from './unit-actions';

interface SimulationPlan {
  clock: FakeClock;
  durationMs: number;
  unitCount: number;
  entryCount: number;
  isArchived: boolean;
  /** The entries that will follow the simulation, as those of archiving do. */
  countReservedEntries: () => number;
}

/** The fraction of the entries after which all units have arrived. */
const ARRIVAL_FRACTION = 0.6;
/** The entries that the final actions need beyond one each: a dispatch reserves one for the archiving. */
const ENTRY_COUNT_MARGIN = 3;

async function dispatchUnitsOrCompleteTask(simulation: Simulation): Promise<false | void> {
  return (await dispatchUnits(simulation)) === false ? completeOpenTask(simulation) : undefined;
}

const ACTION_WEIGHTS: [SampleAction, number][] = [
  [dispatchUnitsOrCompleteTask, 36],
  [logMessage, 42],
  [correctLastMessage, 3],
  [logBackdatedMessage, 7],
  [changeStrength, 2],
  [completeOpenTask, 5],
  [reportDefect, 2],
  [reportRepair, 2],
  [checkOutRestingUnit, 1],
];
const WEIGHTED_ACTIONS = ACTION_WEIGHTS.flatMap(([action, weight]) =>
  Array<SampleAction>(weight).fill(action),
);

function requireStatus(status: UnitStatus, action: SampleAction): SampleAction {
  return async (simulation) => countUnits(simulation, status) === 0 && action(simulation);
}

const STATUS_ACTIONS: SampleAction[] = [
  requireStatus('checked_out', checkOutRestingUnit),
  requireStatus('not_operational', reportDefect),
  requireStatus('deployed', dispatchUnits),
];

export async function runSimulation(simulation: Simulation, plan: SimulationPlan): Promise<void> {
  const { context, deploymentId, random, units } = simulation;
  const { clock, durationMs, unitCount } = plan;
  const entryCount = Math.max(plan.entryCount, unitCount + 2);
  const startMs = clock.getNow().getTime();
  const timers = [
    { action: fileReport, intervalMs: HOUR_MS, runCount: 0 },
    { action: performHandover, intervalMs: Math.min(8 * HOUR_MS, 0.4 * durationMs), runCount: 0 },
    { action: planMeal, intervalMs: Math.min(12 * HOUR_MS, 0.7 * durationMs), runCount: 0 },
  ];
  // Each action runs once before the random choice starts, so that a small sample has every kind of entry.
  const initialActions = ACTION_WEIGHTS.slice(0, -1).map(([action]) => action);
  const finalActions = [...STATUS_ACTIONS, ...(plan.isArchived ? [] : PLANNING_ACTIONS), fileReport];
  const readLastSeq = async (): Promise<number> => (await context.checkpoints.get(deploymentId))?.seq ?? 0;
  let lastSeq = await readLastSeq();
  const countRemainingEntries = (): number => entryCount - lastSeq - plan.countReservedEntries();

  function selectAction(): SampleAction {
    if (isReliefDue(simulation)) return completeOpenTask;
    const progress = lastSeq / entryCount;
    if (units.length < unitCount * Math.sqrt(Math.min(1, progress / ARRIVAL_FRACTION)))
      return checkInNextUnit;
    const elapsedMs = progress * durationMs;
    const timer = timers.find(({ intervalMs, runCount }) => elapsedMs >= (runCount + 1) * intervalMs);
    if (!timer) return initialActions.shift() ?? random.pickItem(WEIGHTED_ACTIONS);
    timer.runCount = Math.floor(elapsedMs / timer.intervalMs);
    return timer.action;
  }

  async function runAction(action: SampleAction): Promise<void> {
    clock.setNow(startMs + Math.min(1, lastSeq / (entryCount - 1)) * durationMs);
    await action(simulation);
    lastSeq = await readLastSeq();
  }

  if (unitCount > 0) await runAction(checkInNextUnit);
  await runAction(logContactMessage);
  while (countRemainingEntries() > unitCount - units.length + finalActions.length + ENTRY_COUNT_MARGIN)
    await runAction(selectAction());
  while (units.length < unitCount) await runAction(checkInNextUnit);
  for (const action of finalActions) if (countRemainingEntries() > 1) await runAction(action);
  while (countRemainingEntries() > 0) await runAction(logMessage);
}

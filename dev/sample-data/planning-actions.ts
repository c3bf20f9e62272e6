import { HOUR_MS, toTimestamp, type Timestamp } from '../../src/domain/time/timestamp';
import { buildCheckInInput } from './sample-units';
import { countUnits, type SampleAction, type Simulation } from './simulation';
import { completeOpenTask } from './unit-actions';

/** The full hour after `hourCount` hours. */
function getFutureTime({ context }: Simulation, hourCount: number): Timestamp {
  return toTimestamp((Math.ceil(context.ports.clock.getNow().getTime() / HOUR_MS) + hourCount) * HOUR_MS);
}

async function requestExcavators(simulation: Simulation): Promise<void> {
  const { executeCommand, texts } = simulation;
  await executeCommand('createTask', {
    title: texts.requestTitle,
    priority: 'high',
    destination: texts.placeNames[0],
    requester: texts.commandPosts[0],
    required_category: 'heavy_equipment',
    required_count: 3,
    due_at: getFutureTime(simulation, 3),
  });
}

async function reserveLightingUnits(simulation: Simulation): Promise<false | void> {
  const { executeCommand, texts } = simulation;
  const units = simulation.units
    .filter(({ status, taskKind }) => status === 'resting' && taskKind === 'lighting')
    .slice(0, 2);
  if (units.length === 0 || units.length === countUnits(simulation, 'resting')) return false;
  await executeCommand(
    'createTask',
    {
      title: texts.taskTitles.lighting,
      destination: texts.placeNames[2],
      requester: texts.commandPosts[3],
      required_category: 'power_lighting',
      required_count: units.length,
      due_at: getFutureTime(simulation, 6),
      planned_end_at: getFutureTime(simulation, 12),
      reserved_unit_ids: units.map(({ id }) => id),
    },
    { confirmations: ['unit_in_rest_period'] },
  );
}

async function startRestPeriod(simulation: Simulation): Promise<false | void> {
  return simulation.openTasks.length > 1 && completeOpenTask(simulation, 240);
}

async function announceReinforcements(simulation: Simulation): Promise<void> {
  const units = [0, 1, 2].map((offset) => {
    const input = buildCheckInInput(simulation, simulation.units.length + offset);
    return {
      ...input,
      vehicles: [{ type: input.vehicle, plate: input.plate }, ...(input.additional_vehicles ?? [])],
      strength: [input.leaders, input.subleaders, input.crew].join('/'),
      parking_area: null,
      formation: simulation.texts.announcedFormation,
      expected_at: getFutureTime(simulation, 2),
    };
  });
  await simulation.executeCommand('announceUnits', { units });
}

async function logOpenEntry({ executeCommand, texts }: Simulation): Promise<void> {
  await executeCommand('addLogEntry', {
    ...texts.openMessage,
    sender: texts.stagingArea,
    recipient: texts.commandPosts[4],
    medium: texts.media[2],
  });
}

async function enterForecast(simulation: Simulation): Promise<void> {
  await simulation.executeCommand('saveForecast', {
    periods: [
      {
        until: getFutureTime(simulation, 3),
        condition: 'rain',
        temperature: '7',
        wind_speed: '25',
        precip_prob: '80',
      },
      {
        until: getFutureTime(simulation, 9),
        condition: 'overcast',
        temperature: '5',
        wind_speed: '15',
        precip_prob: '30',
      },
      { condition: 'partly_cloudy', temperature: '6', wind_speed: '10', precip_prob: '10' },
    ],
  });
}

/** What is still to come in an active deployment. Each appends at most one entry, and no dispatch may follow them. */
export const PLANNING_ACTIONS: SampleAction[] = [
  enterForecast,
  announceReinforcements,
  reserveLightingUnits,
  startRestPeriod,
  logOpenEntry,
  requestExcavators,
];

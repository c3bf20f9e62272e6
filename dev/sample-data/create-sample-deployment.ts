import { createCommandExecutor } from '../../src/core/commands/execute-command';
import type { CoreContext } from '../../src/core/context';
import { createProfile } from '../../src/core/profiles/profile-commands';
import { listProfiles } from '../../src/core/profiles/profile-queries';
import { MAX_UNITS_PER_ENTRY } from '../../src/core/units/unit-entries';
import { getEntityId } from '../../src/domain/commands/command-request';
import type { Language } from '../../src/domain/language';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/timestamp';
import { createFakeClock } from '../fakes/fake-clock';
import { runSimulation } from './run-simulation';
import { sampleTexts, WRITER_NAMES } from './sample-texts';
import { createSeededRandom } from './seeded-random';
import { countUnits, type Simulation } from './simulation';

interface SampleOptions {
  unitCount: number;
  /** Exact, unless the check-ins and the archiving alone need more entries. */
  entryCount: number;
  language?: Language;
  /** Equal seeds give equal units, texts and times. Ids, salts and hashes are random. */
  seed?: number;
  /** The time of the last entry; defaults to the context's current time. */
  endTime?: Date;
  isArchived?: boolean;
}

const ENTRY_INTERVAL_MS = 4 * MINUTE_MS;
const MAX_DURATION_MS = 72 * HOUR_MS;

async function createWriters(context: CoreContext, roles: readonly string[]): Promise<string[]> {
  const profiles = await listProfiles(context.database);
  const writerIds: string[] = [];
  for (const [index, name] of WRITER_NAMES.entries()) {
    const existingProfile = profiles.find((profile) => profile.name === name);
    writerIds.push((existingProfile ?? (await createProfile(context, { name, role: roles[index] }))).id);
  }
  await createCommandExecutor(context)('handOverShift', { writer_id: writerIds[0] as string });
  return writerIds;
}

async function startSimulation(
  context: CoreContext,
  language: Language,
  seed: number,
  endMs: number,
): Promise<Simulation> {
  const texts = sampleTexts[language];
  const writerIds = await createWriters(context, texts.roles);
  const deploymentId = getEntityId(
    await createCommandExecutor(context)('createDeployment', {
      name: texts.deploymentName,
      incident_number: `${context.ports.clock.getNow().getFullYear()}-0417`,
      address: texts.address,
      location_lat: 51.8462,
      location_lon: 12.2387,
    }),
  );
  const random = createSeededRandom(seed);
  return {
    context,
    executeCommand: createCommandExecutor(context, deploymentId),
    deploymentId,
    endMs,
    random,
    texts,
    writerIds,
    units: [],
    openTasks: [],
    correctableEntry: null,
  };
}

function countArchivingEntries(simulation: Simulation, unitCount: number): number {
  const presentCount = unitCount - countUnits(simulation, 'checked_out');
  return simulation.openTasks.length + Math.ceil(presentCount / MAX_UNITS_PER_ENTRY) + 1;
}

/**
 * Creates and selects a flood deployment through the real commands, and returns its id. It runs on a clock and a
 * language of its own. Its handovers are also logged in every other active deployment of the database.
 */
export async function createSampleDeployment(context: CoreContext, options: SampleOptions): Promise<string> {
  const { unitCount, entryCount, language = 'en', seed = 1, isArchived = false } = options;
  const endMs = (options.endTime ?? context.ports.clock.getNow()).getTime();
  const durationMs = Math.min(Math.max(entryCount, unitCount) * ENTRY_INTERVAL_MS, MAX_DURATION_MS);
  const clock = createFakeClock(endMs - durationMs);
  const localeSource = { getLanguageTag: () => language, getRegionCode: () => 'DE' };
  const sampleContext = { ...context, ports: { ...context.ports, clock, localeSource } };

  const simulation = await startSimulation(sampleContext, language, seed, endMs);
  const countReservedEntries = (): number => (isArchived ? countArchivingEntries(simulation, unitCount) : 0);
  await runSimulation(simulation, {
    clock,
    durationMs,
    unitCount,
    entryCount,
    isArchived,
    countReservedEntries,
  });
  clock.setNow(endMs);
  if (isArchived)
    await createCommandExecutor(sampleContext, simulation.deploymentId)('archiveDeployment', {});
  return simulation.deploymentId;
}

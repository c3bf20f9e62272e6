import fc from 'fast-check';
import { expect, test } from 'vitest';
import { selectStoredEntries } from '../../src/core/hash-chain/stored-entries';
import { verifyChain } from '../../src/core/hash-chain/verify-chain';
import { createTestBrowser } from '../support/test-browser';
import { startTestServer } from '../support/test-server';
import { createFaultyListener } from './faulty-listener';
import { createStationModel, PRIVATE_MARKER } from './station-model';

const ROUND_COUNT = 10;
const RESTART_ROUND_INDEX = 4;
const COMMAND_COUNTS_PER_ROUND = { gate: 32, desk: 18, phone: 8, reservation: 12 };
const MAX_ATTEMPT_COUNT = 200;

/** Returns a function that gives an integer from 0 to `limit - 1`. */
function createIntegerSource(seed) {
  const values = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 9973 });
  let index = 0;
  return (limit) => values[index++ % values.length] % limit;
}

async function synchronizeUntilSuccess(station) {
  let attemptCount = 0;
  while (await station.synchronize()) expect(++attemptCount).toBeLessThan(MAX_ATTEMPT_COUNT);
}

/** Restarts the app while `stations` are sending. */
async function restartDuringDelivery(server, stations) {
  let hasRestarted = false;
  const firstCommit = new Promise((resolve) => server.getContext().changes.subscribe(resolve));
  const restart = firstCommit.then(server.restartPhone).finally(() => (hasRestarted = true));
  const synchronizeUntilRestart = async (station) => {
    while (!hasRestarted) await station.synchronize();
  };
  await Promise.all([restart, ...stations.map(synchronizeUntilRestart)]);
}

test('1,000 commands of two gates, a desk and the phone are delivered once and encrypted, despite dropped connections and a restart @req:lan-terminal', async () => {
  const tcpListener = createFaultyListener(createIntegerSource(4));
  const server = await startTestServer({ tcpListener });
  const model = createStationModel(server, createIntegerSource(5));
  const stations = ['terminal', 'terminal', 'desk'].map((level, index) =>
    createTestBrowser(server).openTab({
      level,
      names: {
        name: `${PRIVATE_MARKER} station ${index}`,
        operator_name: `${PRIVATE_MARKER} operator ${index}`,
      },
    }),
  );
  const [firstGate, secondGate, desk] = stations;
  const synchronizeStations = () => Promise.all(stations.map(synchronizeUntilSuccess));
  async function runPhoneCommands() {
    for (let index = 0; index < COMMAND_COUNTS_PER_ROUND.phone; index++) await model.issuePhoneCommand();
  }

  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex++) {
    await synchronizeStations();
    server.clock.advanceMinutes(0.25);
    for (let index = 0; index < COMMAND_COUNTS_PER_ROUND.gate; index++)
      [firstGate, secondGate].forEach(model.issueGateCommand);
    for (let index = 0; index < COMMAND_COUNTS_PER_ROUND.desk; index++) model.issueDeskCommand(desk);
    if (roundIndex === RESTART_ROUND_INDEX) await restartDuringDelivery(server, stations);
    await Promise.all([synchronizeStations(), runPhoneCommands()]);
    await model.reserveUnits(COMMAND_COUNTS_PER_ROUND.reservation);
  }

  const { database } = server.getContext();
  const entries = await selectStoredEntries(database, server.deploymentId)
    .where('entry.seq', '>', 1)
    .execute();
  const loggedEntries = entries.map(({ event, writer_name }) => [
    JSON.parse(event).command_id,
    writer_name,
    JSON.parse(event).type,
  ]);
  const sortByWriter = (rows) => rows.toSorted(([, first], [, second]) => first.localeCompare(second));
  expect(model.expectedEntries.length + model.expectedQueueEntries.length).toBeGreaterThanOrEqual(1000);
  expect(sortByWriter(loggedEntries)).toEqual(sortByWriter(model.expectedEntries));

  const queueEntries = stations.flatMap((station) => station.getState().entries);
  expect(queueEntries.map(({ commandId, refusal }) => [commandId, refusal?.code ?? null]).sort()).toEqual(
    model.expectedQueueEntries.sort(),
  );
  const units = await database.selectFrom('units').selectAll().execute();
  expect(
    units
      .map(({ notes, status, reserved_task_id }) => [notes, reserved_task_id ? 'reserved' : status])
      .sort(),
  ).toEqual(model.units.map(({ input, state }) => [input.notes, state]).sort());
  expect((await verifyChain(server.getContext(), server.deploymentId)).chainBreak).toBeNull();

  expect(new Set(loggedEntries.map(([, , eventType]) => eventType)).size).toBe(7);
  expect(queueEntries.length).toBeGreaterThan(30);
  expect(tcpListener.faultCounts.truncatedRequestCount).toBeGreaterThan(50);
  expect(tcpListener.faultCounts.lostConfirmationCount).toBeGreaterThan(50);
  const capturedBytes = tcpListener.getCapturedBytes();
  expect(['POST /api/commands', PRIVATE_MARKER].map((text) => capturedBytes.includes(text))).toEqual([
    true,
    false,
  ]);
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createNodeTcpListener } from '../../dev/host/node-tcp-listener';
import { verifyChain } from '../../src/core/hash-chain/verify-chain';
import { createTestBrowser } from '../support/test-browser';
import { startTestServer } from '../support/test-server';

const TERMINAL_COUNT = 4;
const BATCH_COUNT = 10;
const BATCH_SIZE = 25;
const MAX_ATTEMPTS_PER_BATCH = 100;

/** Real sockets, of which one in five is cut at a random byte of the request or of the response. */
function createFaultyListener() {
  const faults = fc.sample(fc.noBias(fc.record({ kind: fc.nat(9), percentage: fc.nat(99) })), {
    seed: 4,
    numRuns: 997,
  });
  const counts = { connections: 0, cutRequests: 0, lostConfirmations: 0 };

  function injectFault(connection) {
    const { kind, percentage } = faults[counts.connections++ % faults.length];
    const truncateBytes = (bytes) => bytes.subarray(0, Math.floor((bytes.length * percentage) / 100));
    const cutRequest = (listener) =>
      connection.onData((bytes) => {
        counts.cutRequests++;
        listener(truncateBytes(bytes));
        connection.destroy();
      });
    function cutResponse(bytes) {
      if (Buffer.from(bytes).includes('200 OK')) counts.lostConfirmations++;
      connection.end(truncateBytes(bytes));
    }
    return { ...connection, ...[{ onData: cutRequest }, { end: cutResponse }][kind] };
  }

  const startListener = (options) =>
    createNodeTcpListener('127.0.0.1').listen({
      ...options,
      onConnection: (connection) => options.onConnection(injectFault(connection)),
    });
  return { listen: startListener, counts };
}

async function runTerminal(server, terminalIndex) {
  const tab = createTestBrowser(server).openTab();
  const sentNotes = [];
  async function synchronizeUntilSuccess() {
    let attemptCount = 0;
    while (await tab.synchronize()) expect(++attemptCount).toBeLessThan(MAX_ATTEMPTS_PER_BATCH);
  }
  await synchronizeUntilSuccess();
  for (let batchIndex = 0; batchIndex < BATCH_COUNT; batchIndex++) {
    for (let index = 0; index < BATCH_SIZE; index++) {
      // Without a plate or callsign, the duplicate check cannot hide a repeated delivery.
      sentNotes.push(`${terminalIndex}-${sentNotes.length}`);
      tab.enqueueUnit({ notes: sentNotes.at(-1) });
    }
    await synchronizeUntilSuccess();
  }
  expect(tab.getState().entries).toEqual([]);
  return sentNotes;
}

test('4 terminals deliver 1,000 check-ins exactly once over connections that are cut at random @req:lan-terminal', async () => {
  const tcpListener = createFaultyListener();
  const server = await startTestServer({ tcpListener });
  const sentNotes = await Promise.all(
    Array.from({ length: TERMINAL_COUNT }, (_, index) => runTerminal(server, index)),
  );

  const units = await server.listUnits();
  expect(units).toHaveLength(1000);
  expect(units.map(({ notes }) => notes).sort()).toEqual(sentNotes.flat().sort());
  expect(await verifyChain(server.getContext(), server.deploymentId)).toMatchObject({
    chainBreak: null,
    verifiedHead: { seq: 1001 },
  });
  expect(tcpListener.counts.cutRequests).toBeGreaterThan(50);
  expect(tcpListener.counts.lostConfirmations).toBeGreaterThan(50);
});

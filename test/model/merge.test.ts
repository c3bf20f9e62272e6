import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { deriveUnitValues } from '../../src/domain/history/derive-unit-values';
import { mergeAndListConflicts, mergeEntries, setUpSpareDevice } from '../support/diverged-devices';
import { readOriginalHashes, readStatements } from './merge-statements';
import { COMMAND_NAMES, createSequenceArbitrary, SETUP_STEPS } from './step-arbitraries';
import { buildCommand, createRunState, describeUnits, runCommand, runStep } from './step-runner';
import { toModelTimestamp } from './unit-operations';

const SEEDS = Array.from({ length: 4 }, (_, index) => 20250314 + index);
const STEP_NAMES = [...COMMAND_NAMES, 'revertEntries', 'revertEntries'];

const sampleSteps = (seed, length) =>
  fc.sample(createSequenceArbitrary(STEP_NAMES, length), { seed, numRuns: 1, unbiased: true })[0];

async function setUpDevices() {
  const state = createRunState();
  const { first, spare } = await setUpSpareDevice(async (device) => {
    for (const step of SETUP_STEPS) await runStep(device, state, step);
  });
  const statements = await readStatements(first);
  return [first, spare].map((device) => ({
    ...device,
    state: structuredClone(state),
    seenTexts: new Set(statements.keys()),
  }));
}

async function recordStatements(device) {
  const statements = await readStatements(device);
  for (const text of statements.keys()) device.seenTexts.add(text);
  return statements;
}

/** A revert picks any recent entry, also a common or a merged one. */
async function runDeviceStep(device, step) {
  device.state.lastSeqs = [(await device.getLastEntry()).seq - step.unitOffsets[0] ** 2];
  const command = await buildCommand(device, device.state, step);
  // Tasks with one title would count as entered twice.
  if (step.name === 'createTask') command.input.title = randomUUID();
  await runCommand(device, device.state, command);
}

test.each(SEEDS)('a device that changed nothing reproduces every command, seed %i', async (seed) => {
  const [first, spare] = await setUpDevices();
  const steps = sampleSteps(seed, 60);
  while (steps.length > 0) {
    for (const step of steps.splice(0, 30)) await runDeviceStep(first, step);
    expect(await mergeAndListConflicts(first, spare)).toEqual([]);
    expect(await describeUnits(spare, String)).toEqual(await describeUnits(first, String));
    expect(await spare.listTasks({ state: 'all' })).toEqual(await first.listTasks({ state: 'all' }));
  }
  expect((await spare.verifyChain()).chainBreak).toBeNull();
});

/** `listedKeys` collects the entity ids and entry hashes of all conflicts so far. */
async function expectNoUnlistedLoss(source, target, listedKeys) {
  const [sourceStatements, targetStatements] = [await readStatements(source), await readStatements(target)];
  const hashBySeq = await readOriginalHashes(source);
  for (const { key, reason, fileEntry } of (await mergeEntries(source, target, null)).conflicts) {
    if (!fileEntry) continue;
    listedKeys.add(hashBySeq.get(fileEntry.seq));
    const { event } = await source.context.database
      .selectFrom('log_entries')
      .select('event')
      .where('seq', '=', fileEntry.seq)
      .executeTakeFirst();
    for (const { entity_id, retracts = [] } of JSON.parse(event).changes) {
      listedKeys.add(entity_id);
      // Leaving out a revert or a voided unit affects the facts of other entries.
      if (retracts.length > 0 || (reason === 'unit_voided' && key.includes(entity_id)))
        listedKeys.add(`all ${entity_id}`);
    }
  }
  const mergedStatements = await recordStatements(target);
  for (const [statements, otherDevice, otherStatements] of [
    [sourceStatements, target, targetStatements],
    [targetStatements, source, sourceStatements],
  ]) {
    for (const [text, { entityId, hashes = [entityId], isDerived }] of statements) {
      const isReplaced = otherDevice.seenTexts.has(text) && !otherStatements.has(text);
      const isListed = [...hashes, `all ${entityId}`].some((key) => listedKeys.has(key));
      expect(
        mergedStatements.has(text) || isDerived || isReplaced || isListed,
        `${statements === sourceStatements ? 'source' : 'target'} ${text}`,
      ).toBe(true);
    }
  }
}

test.each(SEEDS)(
  'two devices that change the same units lose no fact without a listed conflict, seed %i',
  async (seed) => {
    const devices = await setUpDevices();
    const steps = sampleSteps(seed, 90);
    const listedKeys = new Set();
    for (const [source, target] of [devices, devices, devices.toReversed()]) {
      for (const [index, step] of steps.splice(0, 30).entries()) {
        const device = devices[index % 2];
        device.state.now = Math.max(...devices.map(({ state }) => state.now));
        await runDeviceStep(device, step);
        await recordStatements(device);
      }
      await expectNoUnlistedLoss(source, target, listedKeys);
      const { units } = await target.listUnits({ status: 'all' });
      target.state.unitIds = units.map(({ id }) => id);
      const now = toModelTimestamp(Math.max(source.state.now, target.state.now));
      for (const unit of units) {
        const { reserved_task_id, ...values } = deriveUnitValues(
          unit,
          await target.getUnitHistory(unit.id),
          now,
        );
        expect(unit).toMatchObject(values);
        if (unit.task_id)
          expect(await target.getTask(unit.task_id)).toMatchObject({
            state: 'open',
            unit_ids: expect.arrayContaining([unit.id]),
          });
      }
    }
    await expectNoUnlistedLoss(...devices, listedKeys);
    expect((await mergeEntries(...devices)).entries).toEqual([]);
    for (const device of devices) expect((await device.verifyChain()).chainBreak).toBeNull();
  },
);

import fc from 'fast-check';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { checkInUnit, runInCommandScope } from '../../../test/support/commands';
import {
  createTestDeployment,
  executeRawSql,
  openTestContext,
  TEST_CREDENTIALS,
} from '../../../test/support/test-context';
import { listActivityRecords } from '../activity/activity-records';
import { verifyAllChains, verifyChain } from './verify-chain';

const SEED = 20250314;
const LAST_SEQ = 6;
const UNIT_INPUT = { org: 'THW', leaders: 0, subleaders: 2, crew: 7 };

/** Entry 1 opens the deployment; entry n + 1 checks in unit n. */
async function createClosedDatabase() {
  const { context, ports, deploymentId, dataDirectory, checkInTestUnit } = await createTestDeployment();
  const filePath = path.join(dataDirectory, TEST_CREDENTIALS.fileName);
  const fileBytesBySeq = new Map([[1, readFileSync(filePath)]]);
  for (let seq = 2; seq <= LAST_SEQ; seq++) {
    await checkInTestUnit({ plate: `AW-X ${seq}`, contact_name: 'Mara Test' });
    fileBytesBySeq.set(seq, readFileSync(filePath));
  }
  await context.close();

  async function openAlteredCopy(statements, fileBytes = fileBytesBySeq.get(LAST_SEQ)) {
    writeFileSync(filePath, fileBytes);
    for (const statement of statements) await executeRawSql(ports, statement);
    return openTestContext(ports);
  }

  async function findBreakAfter(statements, fileBytes) {
    const alteredContext = await openAlteredCopy(statements, fileBytes);
    const results = await verifyAllChains(alteredContext);
    await alteredContext.close();
    return results.get(deploymentId).chainBreak;
  }

  return { ports, deploymentId, fileBytesBySeq, openAlteredCopy, findBreakAfter };
}

function buildAlteredValue({ name, type }) {
  if (name === 'vehicles') return "'[]'";
  return type === 'TEXT' ? `coalesce("${name}", '') || 'x'` : `coalesce("${name}", 0) + 100`;
}

test.each([
  ['log_entries', 'seq', 0],
  ['log_personal_data', 'seq', 0],
  ['units', 'unit_number', 1],
])(
  'any changed column of %s is reported at its seq @req:tamper-detection',
  async (table, keyColumn, seqOffset) => {
    const { ports, findBreakAfter } = await createClosedDatabase();
    const columns = await executeRawSql(ports, `PRAGMA table_info(${table})`);
    expect(columns.length).toBeGreaterThan(8);
    for (const [columnIndex, column] of columns.entries()) {
      await fc.assert(
        fc.asyncProperty(fc.integer({ min: 1 + seqOffset, max: LAST_SEQ }), async (seq) => {
          const statement = `UPDATE ${table} SET "${column.name}" = ${buildAlteredValue(column)} WHERE ${keyColumn} = ${seq - seqOffset}`;
          expect(await findBreakAfter([statement]), statement).toMatchObject({ seq });
        }),
        { seed: SEED + columnIndex, numRuns: 3 },
      );
    }
  },
);

test('deleted and reordered entries are reported at the first affected seq @req:tamper-detection', async () => {
  const { findBreakAfter } = await createClosedDatabase();
  const seqArbitrary = fc.integer({ min: 1, max: LAST_SEQ });
  await fc.assert(
    fc.asyncProperty(fc.uniqueArray(seqArbitrary, { minLength: 1 }), async (seqs) => {
      expect(await findBreakAfter([`DELETE FROM log_entries WHERE seq IN (${seqs})`])).toMatchObject({
        seq: Math.min(...seqs),
      });
    }),
    { seed: SEED, numRuns: 20, examples: [[[LAST_SEQ]], [[LAST_SEQ - 1, LAST_SEQ]]] },
  );
  await fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(seqArbitrary, { minLength: 2, maxLength: 2 }),
      async ([first, second]) => {
        const statements = [
          [first, 99],
          [second, first],
          [99, second],
        ].map(([from, to]) => `UPDATE log_entries SET seq = ${to} WHERE seq = ${from}`);
        expect(await findBreakAfter(statements)).toEqual({ seq: Math.min(first, second), cause: 'link' });
      },
    ),
    { seed: SEED, numRuns: 15 },
  );
});

test('an older copy of the database is reported at the first missing seq @req:tamper-detection', async () => {
  const { fileBytesBySeq, findBreakAfter } = await createClosedDatabase();
  for (let seq = 1; seq < LAST_SEQ; seq++) {
    expect(await findBreakAfter([], fileBytesBySeq.get(seq))).toEqual({ seq: seq + 1, cause: 'checkpoint' });
  }
  expect(await findBreakAfter([])).toBeNull();
});

test('a removed deployment, a removed unit and an added row are reported', async () => {
  const { deploymentId, findBreakAfter } = await createClosedDatabase();
  const deleteStatements = ['deployments', 'units', 'log_entries', 'log_personal_data'].map(
    (table) => `DELETE FROM ${table}`,
  );
  expect(await findBreakAfter(deleteStatements)).toEqual({ seq: 1, cause: 'checkpoint' });
  expect(await findBreakAfter(['DELETE FROM units WHERE unit_number = 2'])).toEqual({ seq: 3, cause: 'row' });
  expect(
    await findBreakAfter([
      `INSERT INTO meal_plans VALUES ('x', '${deploymentId}', 'Soup', 1, 0, 0, 1, '', '[]', NULL)`,
    ]),
  ).toEqual({ seq: LAST_SEQ, cause: 'row' });
});

test('a consistently rewritten end is reported at the checkpoint', async () => {
  const { ports, deploymentId, fileBytesBySeq, openAlteredCopy } = await createClosedDatabase();
  await (await openAlteredCopy([], fileBytesBySeq.get(LAST_SEQ - 1))).close();
  const emptySecureStore = { getItem: async () => null, setItem: async () => undefined };
  const contextWithoutCheckpoints = await openTestContext({ ...ports, secureStore: emptySecureStore });
  await checkInUnit(contextWithoutCheckpoints, deploymentId, UNIT_INPUT);
  await contextWithoutCheckpoints.close();

  const { chainBreak } = await verifyChain(await openTestContext(ports), deploymentId);
  expect(chainBreak).toEqual({ seq: LAST_SEQ, cause: 'checkpoint' });
});

test('later entries cannot hide a break, which gets one activity record @req:tamper-detection', async () => {
  const { deploymentId, fileBytesBySeq, openAlteredCopy } = await createClosedDatabase();
  const context = await openAlteredCopy([], fileBytesBySeq.get(4));

  for (let index = 0; index < 3; index++) {
    await checkInUnit(context, deploymentId, UNIT_INPUT);
    expect((await verifyChain(context, deploymentId)).chainBreak).toEqual({ seq: 5, cause: 'link' });
  }
  expect(await listActivityRecords(context.database)).toMatchObject([
    { type: 'tamper_detected', deployment_id: deploymentId, detail: { seq: 5 } },
  ]);
});

test('a flipped bit in any page is reported or harmless, and never a false result', async () => {
  const { deploymentId, fileBytesBySeq, openAlteredCopy } = await createClosedDatabase();
  const outcomes = new Set();
  for (let offset = 2000; offset < fileBytesBySeq.get(LAST_SEQ).length; offset += 4096) {
    const fileBytes = Uint8Array.from(fileBytesBySeq.get(LAST_SEQ));
    fileBytes[offset] ^= 1;
    let context;
    try {
      context = await openAlteredCopy([], fileBytes);
      outcomes.add((await verifyChain(context, deploymentId)).chainBreak?.cause ?? 'intact');
    } catch (error) {
      outcomes.add(error.code);
    }
    await context?.close();
  }
  expect([...outcomes].sort()).toEqual(['database_unavailable', 'intact', 'unreadable_page']);
});

test('no user text causes a false chain break @req:hash-chain', async () => {
  const { context, deploymentId, checkInTestUnit } = await createTestDeployment();
  const specialUnits = fc.constantFrom(
    '\0',
    '\ud83d',
    '\ude92',
    '🚒',
    'e\u0301',
    '\r\n',
    '\u2028',
    '\ufeff',
    '\uffff',
    '"',
    '\\',
    ' ',
    '[anonymised]',
    '5',
  );
  const textArbitrary = fc.string({
    unit: fc.oneof(specialUnits, fc.string({ unit: 'binary', maxLength: 1 })),
    maxLength: 12,
  });
  await fc.assert(
    fc.asyncProperty(textArbitrary, async (text) => {
      await checkInTestUnit({
        org: `O${text}`,
        callsign: text,
        vehicle: text,
        plate: text,
        contact_name: text,
        notes: text,
        confirm_duplicate: true,
      });
      await runInCommandScope(context, deploymentId, (scope) =>
        scope.appendLogEntry({
          kind: 'manual',
          event: { type: 'entry_added', changes: [] },
          subject: text,
          text,
          sender: text,
          medium: text,
          flagged_names: [text],
        }),
      );
    }),
    { seed: SEED, numRuns: 80 },
  );
  expect(await verifyChain(context, deploymentId)).toMatchObject({
    chainBreak: null,
    verifiedHead: { seq: 161 },
  });
});

test('commands that commit during a verification cause no chain break', async () => {
  const { context, deploymentId, checkInTestUnit } = await createTestDeployment();
  let concurrentCheckIn;
  // The first progress report comes after the entries were read and before the rows are.
  const result = await verifyChain(context, deploymentId, {
    onProgress: () => (concurrentCheckIn ??= checkInTestUnit()),
  });

  expect(result).toMatchObject({ chainBreak: null, verifiedHead: { seq: 2 } });
});

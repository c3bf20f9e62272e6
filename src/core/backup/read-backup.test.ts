import fc from 'fast-check';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test, vi } from 'vitest';
import { createSourceDevice, createTargetDevice } from '../../../test/support/backup-devices';
import {
  BACKED_UP_TABLES,
  createBackupBytes,
  dumpTables,
  getChainBreak,
  NEW_PASSWORD_INPUT,
  PASSWORD,
  previewBytes,
  restoreBytes,
  toPickedFile,
} from '../../../test/support/test-backups';
import { executeRawSql } from '../../../test/support/test-context';
import { AppError } from '../../domain/errors/app-error';
import { verifyBackupPassword } from './backup-password';
import { createBackup } from './create-backup';
import { encryptChunks } from './encrypt-chunks';
import { derivePasswordKey } from './file-header';
import { openBackup } from './read-backup';

const FILE_SALT_OFFSET = 52;
const HEADER_LENGTH = 68;
const TRAILER_LENGTH = 8;
const SEED = 20250314;

async function readRecords({ cryptoProvider }, bytes) {
  const records = [];
  for await (const { plaintext } of (
    await openBackup(cryptoProvider, toPickedFile(bytes), PASSWORD)
  ).readChunks())
    records.push(...JSON.parse(plaintext));
  return records;
}

/** The header, one chunk for each record, and the trailer. */
async function encryptRecords({ cryptoProvider }, records) {
  const parts = [];
  const plaintexts = records.map((record) => JSON.stringify([record]));
  const passwordKey = await derivePasswordKey(cryptoProvider, PASSWORD, new Uint8Array(16));
  for await (const part of encryptChunks(cryptoProvider, passwordKey, plaintexts)) parts.push(part);
  return parts;
}

/** `expectRefusal` also asserts that the target's data is unchanged. */
async function setUpRestore() {
  const source = await createSourceDevice();
  const target = await createTargetDevice(source);
  const bytes = await createBackupBytes(source.context);
  const tables = [...BACKED_UP_TABLES, 'activity_records'];
  const expectedDump = await dumpTables(target.context, tables);
  async function expectRefusal(fileBytes, code, password = PASSWORD) {
    await expect(restoreBytes(target.context, fileBytes, password)).rejects.toMatchObject({ code });
    expect(await dumpTables(target.context, tables)).toEqual(expectedDump);
  }
  return { ...target, source, bytes, records: await readRecords(target.ports, bytes), expectRefusal };
}

function flipBit(bytes, offset, bitIndex = 0) {
  const flippedBytes = Buffer.from(bytes);
  flippedBytes[offset] ^= 1 << bitIndex;
  return flippedBytes;
}

function setHeaderByte(bytes, offset, value) {
  const editedBytes = Buffer.from(bytes);
  editedBytes[offset] = value;
  createHash('sha256').update(editedBytes.subarray(8, 44)).digest().copy(editedBytes, 44, 0, 8);
  return editedBytes;
}

function listPaths(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap((key) => [[key], ...listPaths(value[key]).map((keys) => [key, ...keys])]);
}

test('a wrong password is refused; NFD and surrounding space are the same password @req:backup', async () => {
  const { context, bytes, expectRefusal } = await setUpRestore();
  for (const password of ['', PASSWORD.toLowerCase(), 'Sandsacke-4711'])
    await expectRefusal(bytes, 'password_incorrect', password);
  for (const password of [PASSWORD.normalize('NFD'), ` ${PASSWORD}\n`])
    expect((await previewBytes(context, bytes, password)).plans).toHaveLength(1);

  const file = await createBackup(context, { password: PASSWORD.normalize('NFD'), confirmation: PASSWORD });
  expect((await previewBytes(context, readFileSync(file.uri))).plans).toEqual([]);
});

test('typographic and ASCII punctuation are the same password', async () => {
  const { context } = await createSourceDevice();
  const password = '„Geht’s“—los';
  const file = await createBackup(context, { password, confirmation: password });
  expect((await previewBytes(context, readFileSync(file.uri), `"Geht's"--los`)).plans).toHaveLength(1);
});

test('a later backup reuses the password with a new file key, and the database holds no password', async () => {
  const { context } = await createSourceDevice();
  await expect(createBackup(context, null)).rejects.toMatchObject({ code: 'backup_password_required' });
  const firstBytes = await createBackupBytes(context);
  const secondBytes = readFileSync((await createBackup(context, null)).uri);

  expect((await previewBytes(context, secondBytes)).plans).toMatchObject([{ outcome: 'equal' }]);
  expect(secondBytes.subarray(FILE_SALT_OFFSET, HEADER_LENGTH)).not.toEqual(
    firstBytes.subarray(FILE_SALT_OFFSET, HEADER_LENGTH),
  );
  expect(JSON.stringify(await dumpTables(context, ['device_values']))).not.toContain(PASSWORD);
  await verifyBackupPassword(context, PASSWORD);
  await expect(verifyBackupPassword(context, 'Another-password')).rejects.toMatchObject({
    fields: { password: { code: 'password_incorrect' } },
  });
});

test('stored values that the input rules refuse are backed up and restored unchanged', async () => {
  const source = await createSourceDevice();
  for (const statement of [
    `INSERT INTO writer_profiles VALUES ('p', '\u200b', '\u200eS2', '2025-03-14T12:00:00+01:00')`,
    `INSERT INTO organizations VALUES ('o', '\u200b', '${'A'.repeat(20)}', '#112233')`,
    `INSERT INTO settings VALUES ('report_interval_min', '2')`,
  ])
    await executeRawSql(source.ports, statement);
  const { context } = await createTargetDevice(source, null);
  await restoreBytes(context, await createBackupBytes(source.context));
  expect(await dumpTables(context, BACKED_UP_TABLES)).toEqual(
    await dumpTables(source.context, BACKED_UP_TABLES),
  );
});

test('a short or unconfirmed password and a cancellation leave no file', async () => {
  const { context, dataDirectory } = await createSourceDevice();
  await expect(createBackup(context, { password: 'short', confirmation: 'short' })).rejects.toMatchObject({
    fields: { password: { code: 'password_too_short' } },
  });
  await expect(createBackup(context, { password: PASSWORD, confirmation: 'other' })).rejects.toMatchObject({
    fields: { confirmation: { code: 'password_mismatch' } },
  });
  await expect(
    createBackup(context, NEW_PASSWORD_INPUT, { signal: AbortSignal.abort() }),
  ).rejects.toMatchObject({ code: 'cancelled' });
  expect(readdirSync(path.join(dataDirectory, 'exports'))).toEqual([]);
  expect(context.chainMutex.isLocked()).toBe(false);
});

test('unrecognized, newer and truncated files and excessive scrypt parameters are refused before scrypt runs', async () => {
  const { ports, bytes, expectRefusal } = await setUpRestore();
  const deriveScryptKey = vi.fn();
  ports.cryptoProvider = { ...ports.cryptoProvider, deriveScryptKey };
  for (const text of ['', 'BRM', '%PDF-1.7'.padEnd(500), '{"format":"staging-area-log"}'])
    await expectRefusal(Buffer.from(text), 'backup_unrecognized');
  await expectRefusal(setHeaderByte(bytes, 8, 3), 'backup_too_new');
  for (const offset of [9, 10, 11])
    await expectRefusal(setHeaderByte(bytes, offset, 40), 'backup_parameters_unsupported');
  for (const length of [
    8,
    30,
    HEADER_LENGTH,
    HEADER_LENGTH + 9,
    bytes.length - TRAILER_LENGTH,
    bytes.length - 1,
  ])
    await expectRefusal(bytes.subarray(0, length), 'backup_damaged');
  for (let offset = 0; offset < FILE_SALT_OFFSET; offset++)
    await expectRefusal(flipBit(bytes, offset), 'backup_damaged');
  expect(deriveScryptKey).not.toHaveBeenCalled();
});

test('any flipped bit is reported as damage, never as a wrong password', async () => {
  const { bytes, expectRefusal } = await setUpRestore();
  // The file salt, and the first chunk's length, end flag and nonce.
  const fieldBits = [-1, 0, 1, 2, 3, 4, 5].map((index) => [HEADER_LENGTH + index, 7]);
  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), fc.nat(7), (offset, bitIndex) =>
      expectRefusal(flipBit(bytes, offset, bitIndex), 'backup_damaged'),
    ),
    { seed: SEED, numRuns: 60, examples: fieldBits },
  );
});

test('reordered, removed, repeated and foreign chunks are reported as damage', async () => {
  const { ports, context, records, expectRefusal } = await setUpRestore();
  const parts = await encryptRecords(ports, records);
  const otherParts = await encryptRecords(ports, records);
  for (let index = 1; index < parts.length - 1; index++) {
    const replacements = [[], [parts[index], parts[index]], [otherParts[index]]];
    for (const replacement of replacements)
      await expectRefusal(Buffer.concat(parts.toSpliced(index, 1, ...replacement)), 'backup_damaged');
    await expectRefusal(
      Buffer.concat(parts.toSpliced(index, 2, parts[index + 1], parts[index])),
      'backup_damaged',
    );
  }
  expect(await restoreBytes(context, Buffer.concat(parts))).toMatchObject({ outcome: 'added' });
});

test('authentic chunks with records in a wrong order are reported as damage', async () => {
  const { ports, records, expectRefusal } = await setUpRestore();
  const [manifest, section, firstEntry, secondEntry] = records;
  for (const malformedRecords of [
    [section],
    [manifest, manifest],
    [manifest, firstEntry],
    [manifest, section, secondEntry, firstEntry],
    [manifest, section, section],
    [manifest, { type: 'unknown' }],
  ])
    await expectRefusal(Buffer.concat(await encryptRecords(ports, malformedRecords)), 'backup_damaged');
});

test(
  'a fuzzed record is refused whole, or restored with its log either unchanged or reported as broken',
  { timeout: 600_000 },
  async () => {
    const { source, records } = await setUpRestore();
    const expectedDump = await dumpTables(source.context);
    const replacement = fc.oneof(
      fc.constantFrom(undefined, -1, 2 ** 53, '', '\0', '\ud800'),
      fc.string(),
      fc.jsonValue({ maxDepth: 1 }),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.noBias(fc.constantFrom(...listPaths(records))),
        replacement,
        async (keys, value) => {
          const fuzzedRecords = structuredClone(records);
          keys.slice(0, -1).reduce((parent, key) => parent[key], fuzzedRecords)[keys.at(-1)] = value;
          const { ports, context } = await createTargetDevice(source, null);
          const result = await restoreBytes(
            context,
            Buffer.concat(await encryptRecords(ports, fuzzedRecords)),
          ).catch((error) => error);
          if (result instanceof Error) {
            expect(result).toBeInstanceOf(AppError);
            expect(result.code).toBe('backup_damaged');
            expect(Object.values(await dumpTables(context, BACKED_UP_TABLES)).flat()).toEqual([]);
          } else if (!(await getChainBreak(context, source.deploymentId))) {
            expect(await dumpTables(context)).toEqual(expectedDump);
          }
          await context.close();
        },
      ),
      { seed: SEED, numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 40) },
    );
  },
);

import * as z from 'zod';
import { AppError } from '../../domain/errors/app-error';
import { createTimeSlicer, type ProgressOptions } from '../../domain/progress';
import { toStoredEntry } from '../hash-chain/exported-entry';
import { parseJsonColumn } from '../hash-chain/json-columns';
import { type StoredEntry } from '../hash-chain/stored-entries';
import type { CryptoProvider } from '../ports/crypto-provider';
import type { PickedFile } from '../ports/file-picker';
import {
  backupRecordSchema,
  type BackupRecord,
  type BackupRow,
  type DeploymentSection,
  type DeviceRecord,
  type Manifest,
} from './backup-records';
import { authenticatePassword, decryptChunks, readHeader } from './decrypt-chunks';

/** A file whose password is known. It can be read repeatedly. */
export interface OpenBackup {
  readChunks: () => ReturnType<typeof decryptChunks>;
}

export interface SectionVisitor {
  /** Receives the entries in non-empty pages, with ascending `seq`. */
  visitEntries: (entries: StoredEntry[]) => Promise<void>;
  /** `rows` is empty unless the section declares a break. Only now are the section's name and forecast final. */
  finishSection?: (rows: BackupRow[]) => Promise<void>;
}

export interface BackupSummary {
  manifest: Manifest;
  deviceRecords: DeviceRecord[];
}

interface SectionState {
  values: DeploymentSection;
  visitor: SectionVisitor | null;
  lastSeq: number;
  pendingEntries: StoredEntry[];
  /** By table and id, because a live backup repeats a row after each change. */
  rows: Map<string, BackupRow>;
}

const chunkSchema = z.array(backupRecordSchema);

export async function openBackup(
  cryptoProvider: CryptoProvider,
  file: PickedFile,
  password: string,
): Promise<OpenBackup> {
  const layout = await authenticatePassword(cryptoProvider, await readHeader(file), password);
  return { readChunks: () => decryptChunks(cryptoProvider, file, layout) };
}

function assertWellFormed(condition: unknown, expectation: string): asserts condition {
  if (!condition) throw new AppError('backup_damaged', `Malformed backup: expected ${expectation}`);
}

function parseRecords(plaintext: string): BackupRecord[] {
  const { data: records, error } = chunkSchema.safeParse(parseJsonColumn(plaintext));
  assertWellFormed(records, `a valid record at index ${String(error?.issues[0]?.path[0])}`);
  return records;
}

function addToSection(section: SectionState, record: Extract<BackupRecord, { type: 'entry' | 'row' }>): void {
  if (record.type === 'row')
    return void section.rows.set(`${record.value.table} ${record.value.columns.id}`, record.value);
  const { deployment_id, seq } = record.value.header;
  assertWellFormed(
    deployment_id === section.values.id && seq > section.lastSeq,
    'ascending seq within one deployment_id',
  );
  section.lastSeq = seq;
  if (section.visitor) section.pendingEntries.push(toStoredEntry(record.value));
}

async function flushEntries(section: SectionState | undefined): Promise<void> {
  if (section?.pendingEntries.length) await section.visitor?.visitEntries(section.pendingEntries.splice(0));
}

async function finishSection(section: SectionState | undefined): Promise<void> {
  await flushEntries(section);
  await section?.visitor?.finishSection?.([...section.rows.values()]);
}

/** Validates the whole file, one chunk in memory at a time. `createVisitor` returns null to skip a deployment. */
export async function readBackup(
  backup: OpenBackup,
  createVisitor: (section: DeploymentSection) => Promise<SectionVisitor | null>,
  { onProgress, signal }: ProgressOptions = {},
): Promise<BackupSummary> {
  const slicer = createTimeSlicer(signal);
  let deviceRecords: DeviceRecord[] = [];
  const deploymentIds = new Set<string>();
  let manifest: Manifest | undefined;
  let section: SectionState | undefined;

  for await (const { plaintext, fraction } of backup.readChunks()) {
    for (const record of parseRecords(plaintext)) {
      assertWellFormed((record.type === 'manifest') === !manifest, 'one manifest, as the first record');
      if (record.type === 'manifest') {
        manifest = record.value;
      } else if (record.type === 'deployment') {
        const { id } = record.value;
        assertWellFormed(!deploymentIds.has(id), 'one section for each deployment');
        deploymentIds.add(id);
        await finishSection(section);
        if (slicer.isExpired()) await slicer.yieldToEventLoop();
        section = {
          values: record.value,
          visitor: await createVisitor(record.value),
          lastSeq: 0,
          pendingEntries: [],
          rows: new Map(),
        };
      } else if (record.type === 'entry' || record.type === 'row') {
        assertWellFormed(section, 'a deployment record before its entries and rows');
        addToSection(section, record);
      } else if (record.type === 'update') {
        assertWellFormed(manifest && section, 'a deployment record before its update');
        const { created_at, replaces_configuration, ...sectionValues } = record.value;
        manifest.created_at = created_at;
        Object.assign(section.values, sectionValues);
        if (replaces_configuration)
          deviceRecords = deviceRecords.filter(({ type }) => type === 'activity_record');
      } else {
        deviceRecords.push(record);
      }
    }
    await flushEntries(section);
    onProgress?.(fraction);
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
  assertWellFormed(manifest, 'a manifest');
  await finishSection(section);
  return { manifest, deviceRecords };
}

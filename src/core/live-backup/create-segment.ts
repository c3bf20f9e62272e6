import { bytesToHex, concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import { Buffer } from 'buffer';
import type { LiveBackup } from '../../domain/live-backup/live-backup';
import type { Cursor, Segment } from '../../domain/live-backup/live-backup-protocol';
import { EMPTY_CHAIN_HEAD, type ChainBreak } from '../../domain/log/log-entry';
import { getPasswordKey } from '../backup/backup-password';
import type { BackupRecord } from '../backup/backup-records';
import { encryptChunk, TAG_BYTE_COUNT } from '../backup/encrypt-chunks';
import { createHeader, deriveFileKey, SALT_BYTE_COUNT } from '../backup/file-header';
import { readConfigurationRecords } from '../backup/read-device-records';
import { readRowRecords, readSectionValues } from '../backup/read-section-values';
import { getNow, type CoreContext } from '../context';
import { toExportedEntry } from '../hash-chain/exported-entry';
import { recoverChainHead } from '../hash-chain/recover-entries';
import { readChangedRows, readNewActivityRecords, readNextEntries } from './read-segment-records';

/** The cursor of a copy that has no bytes yet. Its `tag` is the file salt. */
export function createInitialCursor(
  context: CoreContext,
  { deployment_id, stream_id }: LiveBackup,
  chainBreak: ChainBreak | null,
): Cursor {
  const fileSaltHex = bytesToHex(context.ports.cryptoProvider.createRandomBytes(SALT_BYTE_COUNT));
  return {
    ...EMPTY_CHAIN_HEAD,
    copy_id: fileSaltHex,
    deployment_id,
    stream_id,
    tag: fileSaltHex,
    break_seq: chainBreak?.seq ?? null,
    configuration_hash: null,
    activity_rowid: 0,
    complete_seq: 0,
  };
}

/** The chunk that follows `cursor`; null if nothing has changed. Its cost does not depend on the length of the log. */
export async function createSegment(
  context: CoreContext,
  cursor: Cursor,
  chainBreak: ChainBreak | null,
): Promise<Segment | null> {
  const { database, ports } = context;
  const { deployment_id: id } = cursor;
  const isFirst = cursor.tag === cursor.copy_id;
  const passwordKey = await getPasswordKey(database);
  const headSeq = (await recoverChainHead(context, id))?.seq ?? 0;
  const { entries, isComplete } = await readNextEntries(database, id, cursor.seq, headSeq);
  const activity = await readNewActivityRecords(database, id, cursor.activity_rowid);
  const configuration = await readConfigurationRecords(context, null);
  const configurationHash = isComplete
    ? ports.cryptoProvider.computeSha256(JSON.stringify([configuration, bytesToHex(passwordKey.key)]))
    : cursor.configuration_hash;
  const replacesConfiguration = configurationHash !== cursor.configuration_hash;
  if (entries.length === 0 && activity.records.length === 0 && !replacesConfiguration) return null;

  // Each change of the name or the forecast is logged, so they need no separate comparison.
  const sectionValues = await readSectionValues(database, id);
  const created_at = getNow(context);
  const recordPages: BackupRecord[][] = [];
  if (isFirst) {
    recordPages.push([
      { type: 'manifest', value: { kind: 'backup', created_at } },
      { type: 'deployment', value: { id, chain_break: chainBreak, ...sectionValues } },
    ]);
    if (chainBreak) for await (const page of readRowRecords(database, id)) recordPages.push(page);
  } else if (chainBreak) {
    recordPages.push(await readChangedRows(database, entries));
  }
  recordPages.push(
    entries.map((entry) => ({ type: 'entry', value: toExportedEntry(entry) })),
    [
      {
        type: 'update',
        value: { ...sectionValues, created_at, replaces_configuration: replacesConfiguration },
      },
    ],
    replacesConfiguration ? configuration : [],
    activity.records,
  );

  const fileSalt = hexToBytes(cursor.copy_id);
  const chunk = encryptChunk(ports.cryptoProvider, JSON.stringify(recordPages.flat()), {
    fileKey: deriveFileKey(passwordKey, fileSalt),
    previousTag: hexToBytes(cursor.tag),
    isComplete,
  });
  const { seq, hash } = entries.at(-1) ?? cursor;
  return {
    previous_tag: isFirst ? null : cursor.tag,
    cursor: {
      ...cursor,
      seq,
      hash,
      tag: bytesToHex(chunk.subarray(-TAG_BYTE_COUNT)),
      configuration_hash: configurationHash,
      activity_rowid: activity.lastRowid,
      complete_seq: isComplete ? seq : cursor.complete_seq,
    },
    base64: Buffer.from(isFirst ? concatBytes(createHeader(passwordKey, fileSalt), chunk) : chunk).toString(
      'base64',
    ),
    is_complete: isComplete,
    head_seq: Math.max(headSeq, seq),
    created_at,
    deployment_name: sectionValues.name,
  };
}

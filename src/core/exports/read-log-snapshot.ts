import type { TaskFields } from '../../domain/entities/task';
import type { Unit } from '../../domain/entities/unit';
import { isPrintableUnit, parseDeploymentFields } from '../../domain/exports/altered-values';
import {
  UNSET_UNIT_FIELDS,
  type EntrySummary,
  type LogSnapshot,
  type UnitHistoryRecord,
} from '../../domain/exports/log-snapshot';
import { collectChanges, type LoggedChange } from '../../domain/history/logged-change';
import { EMPTY_CHAIN_HEAD } from '../../domain/log/log-entry';
import { createTimeSlicer, type ProgressOptions } from '../../domain/progress';
import { buildUnitHistory } from '../../domain/units/unit-history';
import { getNow, type CoreContext } from '../context';
import { ignoreCorruption } from '../database/ignore-corruption';
import { findDeployment } from '../deployments/deployment-queries';
import { getDeploymentState } from '../deployments/deployment-state';
import { parseEvent } from '../hash-chain/json-columns';
import { recoverChainHead } from '../hash-chain/recover-entries';
import {
  createReplay,
  isReplayAnonymised,
  REPLAYED_COLUMNS,
  replayEntry,
  type Replay,
} from '../hash-chain/replay';
import type { PartialEntry } from '../hash-chain/stored-entries';
import type { VerificationResult } from '../hash-chain/verify-chain';
import { readStoredEntries } from './read-export-entries';

const SNAPSHOT_COLUMNS = [
  ...REPLAYED_COLUMNS,
  'id',
  'ts',
  'occurred_at',
  'kind',
  'corrects_id',
  'writer_number',
  'writer_name',
  'writer_role',
] as const;

/** The verified head of an intact log; the last stored entry of a broken one. */
async function findLastSeq(
  context: CoreContext,
  deploymentId: string,
  { chainBreak, verifiedHead }: VerificationResult,
): Promise<number> {
  if (!chainBreak) return verifiedHead.seq;
  return ((await recoverChainHead(context, deploymentId)) ?? verifiedHead).seq;
}

function toEntrySummary(
  entry: PartialEntry<(typeof SNAPSHOT_COLUMNS)[number]>,
  reverts_seq: number | undefined,
): EntrySummary {
  const { id, seq, ts, occurred_at, kind, corrects_id, hash, writer_number, writer_name, writer_role } =
    entry;
  return {
    id,
    seq,
    ts,
    occurred_at,
    kind,
    corrects_id,
    hash,
    writer_number,
    writer_name,
    writer_role,
    reverts_seq,
  };
}

async function buildUnitRecords(
  deploymentId: string,
  replay: Replay,
  changesByUnitId: ReadonlyMap<string, LoggedChange[]>,
  signal: AbortSignal | undefined,
): Promise<UnitHistoryRecord[]> {
  const slicer = createTimeSlicer(signal);
  const records: UnitHistoryRecord[] = [];
  for (const [id, changes] of changesByUnitId) {
    const history = buildUnitHistory(changes);
    const unit = {
      ...UNSET_UNIT_FIELDS,
      ...replay.entities.units.get(id)?.fieldValues,
      id,
      deployment_id: deploymentId,
    } as Unit;
    if (history.strengthPeriods.length > 0) records.push({ ...history, unit });
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
  return records.sort((first, second) => first.unit.unit_number - second.unit.unit_number);
}

/** Replays the log instead of reading the rows, so that every figure is covered by the hash that the export cites. */
export async function readLogSnapshot(
  context: CoreContext,
  deploymentId: string,
  verification: VerificationResult,
  options: ProgressOptions = {},
): Promise<LogSnapshot> {
  const { chainBreak } = verification;
  const createdAt = getNow(context);
  const lastSeq = await findLastSeq(context, deploymentId, verification);
  const replay = createReplay();
  const changesByUnitId = new Map<string, LoggedChange[]>();
  const entries: EntrySummary[] = [];
  const pages = readStoredEntries(context.database, deploymentId, lastSeq, options, SNAPSHOT_COLUMNS);
  for await (const page of pages) {
    for (const entry of page) {
      const event = parseEvent(entry.event);
      entries.push(toEntrySummary(entry, event?.reverts_seq));
      replayEntry(replay, entry, event);
      if (event)
        collectChanges(changesByUnitId, entry.seq, event, ({ entity_type }) => entity_type === 'unit');
    }
  }

  const unitRecords = await buildUnitRecords(deploymentId, replay, changesByUnitId, options.signal);
  // A broken log can lack its first or last entries; the row then supplies their values.
  const row = chainBreak && (await findDeployment(context.database, deploymentId).catch(ignoreCorruption));
  const state = await getDeploymentState(context.database, deploymentId).catch(ignoreCorruption);
  const loggedFields = replay.entities.deployments.get(deploymentId)?.fieldValues;
  const { seq, hash } = entries.at(-1) ?? EMPTY_CHAIN_HEAD;
  return {
    deploymentId,
    createdAt,
    transferredAt: state?.transferredAt ?? null,
    chain: { head: { seq, hash }, masterHash: replay.masterHash ?? row?.master_hash ?? null, chainBreak },
    deployment: parseDeploymentFields({ ...row, ...loggedFields }, createdAt),
    isAnonymised: isReplayAnonymised(replay),
    entries,
    unitRecords: chainBreak ? unitRecords.filter(isPrintableUnit) : unitRecords,
    tasksById: new Map(
      [...replay.entities.tasks].map(([id, { fieldValues }]) => [id, fieldValues as TaskFields]),
    ),
  };
}

import { visitInTimeSlices } from '../visit-in-time-slices';
import { isCreation, type BranchEntry, type MergeState } from './merge-state';

type BranchLinks = Pick<MergeState, 'counterpartBySeq' | 'deviceIdByFileId' | 'deviceOnlyIds'>;

/** Equal for an entry and all its copies. */
function getOriginalHash({ hash, event }: BranchEntry): string {
  return event.origin?.hash ?? hash;
}

function listCreatedIds({ event }: BranchEntry): string[] {
  return event.changes.filter(isCreation).map(({ entity_id }) => entity_id);
}

/** Pairs copies with their originals, and the entries of a command that a station delivered to both devices. */
async function pairEntries(
  fileEntries: readonly BranchEntry[],
  deviceEntries: readonly BranchEntry[],
): Promise<Map<number, BranchEntry | null>> {
  const fileHashes = new Set(fileEntries.map(getOriginalHash));
  const entryByHash = new Map<string, BranchEntry>();
  const entriesByCommandId = new Map<string | undefined, BranchEntry[]>();
  await visitInTimeSlices(deviceEntries, async (entry) => {
    const [hash, { command_id }] = [getOriginalHash(entry), entry.event];
    if (!entryByHash.get(hash)?.event.changes.length) entryByHash.set(hash, entry);
    if (command_id && !fileHashes.has(hash))
      entriesByCommandId.set(command_id, [...(entriesByCommandId.get(command_id) ?? []), entry]);
  });
  const counterpartBySeq = new Map<number, BranchEntry | null>();
  await visitInTimeSlices(fileEntries, async (entry) => {
    const counterpart =
      entryByHash.get(getOriginalHash(entry)) ?? entriesByCommandId.get(entry.event.command_id)?.shift();
    counterpartBySeq.set(entry.seq, counterpart ?? null);
  });
  return counterpartBySeq;
}

/** The `entries` that create or link an entity. */
async function listCreatingEntries(entries: readonly BranchEntry[]): Promise<BranchEntry[]> {
  const creatingEntries: BranchEntry[] = [];
  await visitInTimeSlices(entries, async (entry) => {
    if (entry.event.linked_ids || entry.event.changes.some(isCreation)) creatingEntries.push(entry);
  });
  return creatingEntries;
}

/** Pairs of `[idempotency_key, unit id]`. */
function listIdempotencyKeys(entries: readonly BranchEntry[]): [string, string][] {
  return entries.flatMap(({ event }) =>
    event.changes.flatMap(({ entity_type, entity_id, field_values }): [string, string][] =>
      entity_type === 'unit' && field_values.unit_number && field_values.idempotency_key
        ? [[field_values.idempotency_key, entity_id]]
        : [],
    ),
  );
}

/** Pairs of `[the other device's id, the id in this log]`. */
export function listLinkedIds(entries: readonly BranchEntry[]): [string, string][] {
  return entries.flatMap(({ event }) => Object.entries(event.linked_ids ?? {}));
}

/** Finds the entries and entities that the logs themselves show to be the same. */
export async function linkBranches(
  fileBranch: readonly BranchEntry[],
  deviceBranch: readonly BranchEntry[],
): Promise<BranchLinks> {
  const counterpartBySeq = await pairEntries(fileBranch, deviceBranch);
  const [fileEntries, deviceEntries] = [
    await listCreatingEntries(fileBranch),
    await listCreatingEntries(deviceBranch),
  ];
  const [fileIds, deviceOnlyIds] = [fileEntries, deviceEntries].map(
    (entries) => new Set(entries.flatMap(listCreatedIds)),
  ) as [Set<string>, Set<string>];
  const deviceIdByFileId = new Map(listLinkedIds(deviceEntries));

  function linkEntities(fileId: string, deviceId = ''): void {
    if (fileIds.has(fileId) && !deviceOnlyIds.has(fileId) && deviceOnlyIds.has(deviceId))
      deviceIdByFileId.set(fileId, deviceId);
  }

  for (const [deviceId, fileId] of listLinkedIds(fileEntries)) linkEntities(fileId, deviceId);
  const deviceIdByKey = new Map(listIdempotencyKeys(deviceEntries));
  const creationById = new Map(
    deviceEntries.flatMap((entry) => listCreatedIds(entry).map((id) => [id, entry] as const)),
  );
  for (const entry of fileEntries) {
    const [[key] = ['']] = listIdempotencyKeys([entry]);
    const counterpart = counterpartBySeq.get(entry.seq) ?? creationById.get(deviceIdByKey.get(key) ?? '');
    if (!counterpart) continue;
    counterpartBySeq.set(entry.seq, counterpart);
    const deviceIds = listCreatedIds(counterpart).filter((id) => !fileIds.has(id));
    listCreatedIds(entry).forEach((fileId, index) => linkEntities(fileId, deviceIds[index]));
  }
  for (const fileId of fileIds) deviceOnlyIds.delete(deviceIdByFileId.get(fileId) ?? fileId);
  return { counterpartBySeq, deviceIdByFileId, deviceOnlyIds };
}

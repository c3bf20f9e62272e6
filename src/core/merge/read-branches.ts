import { splitIntoChunks } from '../../domain/collections';
import { createLegacyEventTranslator, translateLegacyChanges } from '../../domain/history/legacy-changes';
import { collectChanges, type LoggedChange } from '../../domain/history/logged-change';
import { linkBranches } from '../../domain/merge/link-branches';
import { replayValues, type BranchEntry, type MergeState } from '../../domain/merge/merge-state';
import { createTimeSlicer } from '../../domain/progress';
import { visitInTimeSlices } from '../../domain/visit-in-time-slices';
import { parseUnmaskedEvent } from '../hash-chain/json-columns';
import { readEntryPages, type PartialEntry, type StoredEntry } from '../hash-chain/stored-entries';
import type { ReadScope } from '../history/load-draft';
import { readEntityChanges } from '../history/read-entity-changes';

/** The entries of a diverged file that follow the last common one. */
export interface FileBranch {
  deploymentId: string;
  firstDifferingSeq: number;
  intactEntries: StoredEntry[];
  alteredSeqs: number[];
}

export type FileEntry = BranchEntry & Omit<StoredEntry, 'event'>;

export interface Branches {
  fileEntries: FileEntry[];
  deviceEntries: BranchEntry[];
  state: MergeState;
}

const BRANCH_COLUMNS = ['id', 'corrects_id', 'hash', 'ts', 'text', 'event', 'changes'] as const;
const ENTRY_PAGE_SIZE = 200;
const ENTITY_PAGE_SIZE = 10;

async function parseBranch<Entry extends PartialEntry<(typeof BRANCH_COLUMNS)[number]>>(
  pages: AsyncIterable<Entry[]> | Iterable<Entry[]>,
): Promise<(BranchEntry & Omit<Entry, 'event'>)[]> {
  const slicer = createTimeSlicer();
  const translateEvent = createLegacyEventTranslator();
  const entries = [];
  for await (const page of pages) {
    for (const entry of page)
      entries.push({ ...entry, event: translateEvent(entry, parseUnmaskedEvent(entry)) });
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
  return entries;
}

/** An entity's history in the file starts with the common entries, which are read from this device. */
async function addFileEntities(
  { transaction, deploymentId }: ReadScope,
  { fileEntries, state }: Branches,
  firstDifferingSeq: number,
): Promise<void> {
  const branchChangesById = new Map<string, LoggedChange[]>();
  await visitInTimeSlices(fileEntries, async ({ seq, event }) =>
    collectChanges(branchChangesById, seq, event, () => true),
  );
  await visitInTimeSlices(splitIntoChunks([...branchChangesById.keys()], ENTITY_PAGE_SIZE), async (ids) => {
    for (const [id, deviceChanges] of await readEntityChanges(transaction, deploymentId, ids, {
      isUnmasked: true,
    })) {
      const changes = translateLegacyChanges([
        ...deviceChanges.filter(({ seq }) => seq < firstDifferingSeq),
        ...(branchChangesById.get(id) ?? []),
      ]);
      const entityType = (changes[0] as LoggedChange).entity_type;
      state.fileEntities.set(id, { entityType, changes, finalValues: { ...replayValues(changes), id } });
      if (deviceChanges.length === 0 && !state.deviceIdByFileId.has(id)) state.missingIds.add(id);
    }
  });
}

export async function readBranches(scope: ReadScope, branch: FileBranch): Promise<Branches> {
  const { deploymentId, firstDifferingSeq, intactEntries, alteredSeqs } = branch;
  const fileEntries = await parseBranch(splitIntoChunks(intactEntries, ENTRY_PAGE_SIZE));
  const deviceEntries = await parseBranch(
    readEntryPages(scope.transaction, deploymentId, firstDifferingSeq - 1, BRANCH_COLUMNS),
  );
  const state: MergeState = {
    ...(await linkBranches(fileEntries, deviceEntries)),
    fileEntities: new Map(),
    missingIds: new Set(),
    pairByFileId: new Map(),
    combinedFieldsById: new Map(),
  };
  for (const seq of alteredSeqs) state.counterpartBySeq.set(seq, null);
  const branches = { fileEntries, deviceEntries, state };
  await addFileEntities(scope, branches, firstDifferingSeq);
  return branches;
}

/** The file's entries of which this device has neither a copy nor the original. */
export function listPendingEntries({ fileEntries, state }: Branches): FileEntry[] {
  return fileEntries.filter(({ seq }) => !state.counterpartBySeq.get(seq));
}

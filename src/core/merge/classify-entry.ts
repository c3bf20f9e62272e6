import type { MergeAction } from '../../domain/backup/restore-plan';
import type { StoredEntry } from '../hash-chain/stored-entries';
import { findCreatedId, type BranchEntry } from './branch-entry';
import { isCopy } from './file-branch';
import {
  mergeAnnouncements,
  mergeAnnouncementStates,
  mergeAnnouncementUpdates,
  mergeRecord,
} from './merge-records';
import type { MergeState } from './merge-state';
import { mergeStatusChange } from './merge-statuses';
import { mergeCheckIn, mergeCheckout, mergeVoiding } from './merge-stays';
import type { MergeStep } from './merge-step';
import { mergeTaskClosing, mergeTaskCreation, mergeTaskEdit, mergeTaskUnits } from './merge-tasks';
import { mergeSplit, mergeUnitEdit } from './merge-unit-edits';

type MergeHandler = (step: MergeStep, original: StoredEntry) => Promise<void> | void;

/** By event type. Any other entry is copied as text. */
export const MERGE_HANDLERS = new Map<string, MergeHandler>([
  ['unit_checked_in', mergeCheckIn],
  ['unit_checked_out', mergeCheckout],
  ['unit_voided', mergeVoiding],
  ['unit_corrected', mergeUnitEdit],
  ['unit_updated', mergeUnitEdit],
  ['unit_need_fulfilled', mergeUnitEdit],
  ['unit_split', mergeSplit],
  ['unit_status_changed', mergeStatusChange],
  ['unit_rest_changed', mergeStatusChange],
  ['task_created', mergeTaskCreation],
  ['task_updated', mergeTaskEdit],
  ['task_units_assigned', mergeTaskUnits],
  ['task_units_reserved', mergeTaskUnits],
  ['task_units_dispatched', mergeTaskUnits],
  ['reservations_cancelled', mergeStatusChange],
  ['task_units_released', mergeTaskUnits],
  ['task_completed', mergeTaskClosing],
  ['task_cancelled', mergeTaskClosing],
  ['units_announced', mergeAnnouncements],
  ['announcements_updated', mergeAnnouncementUpdates],
  ['announcements_cancelled', mergeAnnouncementStates],
  ['announcements_restored', mergeAnnouncementStates],
  ['meal_plan_saved', mergeRecord],
  ['meal_plan_withdrawn', mergeRecord],
  ['deployment_updated', mergeRecord],
  // These refer to entries by the other device's `seq`, or change several kinds of values together.
  ...[
    'change_undone',
    'entry_reverted',
    'facts_corrected',
    'times_redated',
    'task_reopened',
    'task_times_corrected',
    'units_joined',
    'unit_crew_changed',
    'unit_relieved',
  ].map((eventType): [string, MergeHandler] => [eventType, ({ reportConflict }) => reportConflict()]),
]);

/** What merging the intact `entry` does. */
export function classifyEntry(
  { file, device, deviceIdByFileId, retypedIds, similarIds }: MergeState,
  entry: BranchEntry,
): MergeAction {
  if (device.conflictedHashes.has(entry.hash)) return 'conflict';
  if (device.idsByHash.has(entry.hash)) return 'merged';
  if (isCopy(file, entry) && device.idsByHash.has(entry.citedHash)) return 'merged';
  const createdId = findCreatedId(entry.changes) ?? '';
  if (deviceIdByFileId.has(createdId) && !retypedIds.has(createdId)) return 'merged';
  if (file.inertSeqs.has(entry.seq) || !MERGE_HANDLERS.has(entry.eventType)) return 'text';
  if (entry.eventType !== 'unit_checked_in') return 'change';
  if (similarIds.has(createdId)) return 'similar_check_in';
  return retypedIds.has(createdId) ? 'duplicate_check_in' : 'check_in';
}

import type { EventType } from '../../domain/log/event-type';
import type { EntityChange } from '../../domain/log/log-entry';
import { findAnnouncedUnit } from '../announced-units/announced-unit-queries';
import { changeAnnouncementStates } from '../announced-units/announcement-entries';
import type { StoredEntry } from '../hash-chain/stored-entries';
import { findUnitMatches } from '../identity/find-unit-matches';
import { listChanges } from './branch-entry';
import { hasOwnChange } from './device-branch';
import type { MergeStep } from './merge-step';

// Announced units, meal plans and the deployment have no numbers that differ between devices, so they keep their ids.

type EntryText = Pick<StoredEntry, 'subject' | 'text'>;

/** Repeats the entry, unless this device has set one of its fields too. */
export async function mergeRecord(
  step: MergeStep,
  { subject, text }: EntryText,
  changes = step.entry.changes,
): Promise<void> {
  if (
    changes.some(({ entity_id, field_values }) =>
      hasOwnChange(step.state.device, entity_id, Object.keys(field_values)),
    )
  )
    return step.reportConflict();
  await step.scope.appendLogEntry({
    subject,
    text,
    occurred_at: step.occurredAt,
    event: { type: step.entry.eventType as EventType, changes },
  });
}

/** Leaves out the units that this device already expects or has checked in. */
export async function mergeAnnouncements(step: MergeStep, original: EntryText): Promise<void> {
  const { transaction, deploymentId } = step.scope;
  const changes: EntityChange[] = [];
  for (const change of listChanges(step.entry, 'announced_unit')) {
    const record = { vehicles: [], ...change.field_values };
    const { present, announced } = await findUnitMatches(transaction, deploymentId, record);
    if (![...present, ...announced].some(({ verdict }) => verdict === 'match')) changes.push(change);
  }
  await mergeRecord(step, original, changes);
}

/** Leaves out the units that this device does not expect. */
export async function mergeAnnouncementUpdates(step: MergeStep, original: EntryText): Promise<void> {
  const { transaction, deploymentId } = step.scope;
  const changes: EntityChange[] = [];
  for (const change of step.entry.changes) {
    const unit = await findAnnouncedUnit(transaction, deploymentId, change.entity_id);
    if (unit?.state === 'expected') changes.push(change);
  }
  return changes.length > 0 ? mergeRecord(step, original, changes) : step.reportConflict();
}

export async function mergeAnnouncementStates({ scope, entry }: MergeStep): Promise<void> {
  const eventType = entry.eventType as 'announcements_cancelled' | 'announcements_restored';
  const ids = entry.changes.map(({ entity_id }) => entity_id);
  await changeAnnouncementStates(scope, eventType, ids);
}

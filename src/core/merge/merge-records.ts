import { announcementSchema } from '../../domain/announced-units/announcement-schema';
import { parseInput } from '../../domain/input/parse-input';
import type { EventType } from '../../domain/log/event-type';
import { changeAnnouncementStates } from '../announced-units/announcement-commands';
import { findKnownUnits } from '../announced-units/find-known-units';
import type { StoredEntry } from '../hash-chain/stored-entries';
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
  const { transaction, deploymentId, language } = step.scope;
  const candidates = listChanges(step.entry, 'announced_unit').map((change) => ({
    change,
    announcement: parseInput(announcementSchema, {
      ...change.field_values,
      org: change.field_values.org_name,
    }),
  }));
  const announcements = candidates.map(({ announcement }) => announcement);
  const knownUnits = await findKnownUnits(transaction, deploymentId, announcements, language);
  const changes = candidates
    .filter(({ announcement }) => !knownUnits.has(announcement))
    .map(({ change }) => change);
  await mergeRecord(step, original, changes);
}

export async function mergeAnnouncementStates({ scope, entry }: MergeStep): Promise<void> {
  const eventType = entry.eventType as 'announcements_cancelled' | 'announcements_restored';
  const ids = entry.changes.map(({ entity_id }) => entity_id);
  await changeAnnouncementStates(scope, eventType, ids);
}

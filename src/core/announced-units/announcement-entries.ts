import { sql } from 'kysely';
import { getAnnouncedUnitName } from '../../domain/announced-units/announced-details';
import { splitIntoChunks } from '../../domain/collections';
import type { AnnouncedUnitFields } from '../../domain/entities/unit';
import type { UnitRecord } from '../../domain/identity/unit-identity';
import { joinTextParts } from '../../domain/join-text-parts';
import { createTimeSlicer } from '../../domain/progress';
import { announcementLogMessages } from '../../i18n/announcement-log-messages';
import type { CommandScope } from '../commands/command-transaction';
import { MAX_UNITS_PER_ENTRY } from '../units/unit-entries';
import { getAnnouncedUnits } from './announced-unit-queries';

type AnnouncementEventType = keyof (typeof announcementLogMessages)['en'];

export interface AnnouncementChange {
  id: string;
  unit: UnitRecord;
  values: Partial<AnnouncedUnitFields>;
  /** Follows the unit's name in the entry's text. */
  remark?: string;
}

/** Appends one entry for each chunk of `items` for which `buildChanges` returns a change. */
export async function appendAnnouncementEntries<Item>(
  scope: CommandScope,
  type: AnnouncementEventType,
  items: readonly Item[],
  buildChanges: (chunk: Item[]) => AnnouncementChange[] | Promise<AnnouncementChange[]>,
): Promise<void> {
  const { signal, onProgress } = scope.progress;
  const slicer = createTimeSlicer(signal);
  const chunks = splitIntoChunks(items, MAX_UNITS_PER_ENTRY);
  for (const [index, chunk] of chunks.entries()) {
    const changes = await buildChanges(chunk);
    if (changes.length > 0) {
      await scope.appendLogEntry({
        subject: announcementLogMessages[scope.language][type](changes.length),
        text: joinTextParts(
          changes.map(({ unit, remark }) => getAnnouncedUnitName(unit) + (remark ? ` (${remark})` : '')),
        ),
        event: {
          type,
          changes: changes.map(({ id, values }) => ({
            entity_type: 'announced_unit',
            entity_id: id,
            field_values: values,
          })),
        },
      });
    }
    onProgress?.((index + 1) / chunks.length);
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
}

const STATE_TRANSITIONS = {
  announcements_cancelled: { oldState: 'expected', newState: 'cancelled' },
  announcements_restored: { oldState: 'cancelled', newState: 'expected' },
} as const;

/** Skips the units that are not in the transition's old state. */
export async function changeAnnouncementStates(
  scope: CommandScope,
  type: keyof typeof STATE_TRANSITIONS,
  ids: readonly string[] | 'all',
): Promise<void> {
  if (ids.length === 0) return;
  const { transaction, deploymentId } = scope;
  const { oldState, newState } = STATE_TRANSITIONS[type];
  const rows = await transaction
    .selectFrom('announced_units')
    .select('id')
    .where('deployment_id', '=', deploymentId)
    .where('state', '=', oldState)
    .$if(ids !== 'all', (query) =>
      query.where('id', 'in', sql<string>`(SELECT value FROM json_each(${JSON.stringify(ids)}))`),
    )
    .execute();
  return appendAnnouncementEntries(
    scope,
    type,
    rows.map(({ id }) => id),
    async (chunk) => {
      const units = await getAnnouncedUnits(transaction, deploymentId, chunk);
      return units.map((unit) => ({ id: unit.id, unit, values: { state: newState } }));
    },
  );
}

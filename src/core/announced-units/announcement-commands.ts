import { sql } from 'kysely';
import {
  getAnnouncedUnitName,
  type IdentifyingFields,
} from '../../domain/announced-units/announced-unit-identity';
import { announcementSchema, type AnnouncementInput } from '../../domain/announced-units/announcement-schema';
import { enforceImportLimit } from '../../domain/announced-units/import-limits';
import { splitIntoChunks } from '../../domain/collections';
import type { AnnouncedUnitFields } from '../../domain/entities/unit';
import { parseInput } from '../../domain/input/parse-input';
import { joinTextParts } from '../../domain/join-text-parts';
import { omitNullValues } from '../../domain/log/logged-fields';
import { createTimeSlicer, type ProgressOptions } from '../../domain/progress';
import { announcementLogMessages } from '../../i18n/announcement-log-messages';
import type { CoreContext } from '../context';
import { toAnnouncedUnit } from '../database/row-mappers';
import { runCommand, type CommandScope } from '../database/run-command';
import { MAX_UNITS_PER_ENTRY } from '../units/unit-entries';

type EventType = keyof (typeof announcementLogMessages)['en'];

interface AnnouncementChange {
  id: string;
  unit: IdentifyingFields;
  values: Partial<AnnouncedUnitFields>;
}

/** Returns the ids of the changed units. */
async function appendEntries<Item>(
  scope: CommandScope,
  type: EventType,
  items: readonly Item[],
  toChange: (item: Item) => AnnouncementChange,
  { signal, onProgress }: ProgressOptions,
): Promise<string[]> {
  const slicer = createTimeSlicer(signal);
  const ids: string[] = [];
  for (const chunk of splitIntoChunks(items, MAX_UNITS_PER_ENTRY)) {
    const changes = chunk.map(toChange);
    await scope.appendLogEntry({
      subject: announcementLogMessages[scope.language][type](changes.length),
      text: joinTextParts(changes.map(({ unit }) => getAnnouncedUnitName(unit))),
      event: {
        type,
        changes: changes.map(({ id, values }) => ({
          entity_type: 'announced_unit',
          entity_id: id,
          field_values: values,
        })),
      },
    });
    ids.push(...changes.map(({ id }) => id));
    onProgress?.(ids.length / items.length);
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
  return ids;
}

/** Announces all of `inputs` or none, and returns their ids. Announced units count toward no strength. */
export async function announceUnits(
  context: CoreContext,
  deploymentId: string,
  inputs: readonly AnnouncementInput[],
  progress: ProgressOptions = {},
): Promise<string[]> {
  enforceImportLimit('import_too_many_rows', inputs.length);
  return runCommand(context, deploymentId, (scope) => {
    function toChange(input: AnnouncementInput): AnnouncementChange {
      const { org, strength, ...fields } = parseInput(announcementSchema, input);
      const unit = { ...fields, ...strength, org_name: org, state: 'expected' as const };
      return { id: scope.createId(), unit, values: omitNullValues(unit) };
    }
    return appendEntries(scope, 'units_announced', inputs, toChange, progress);
  });
}

const TRANSITIONS = {
  announcements_cancelled: { oldState: 'expected', newState: 'cancelled' },
  announcements_restored: { oldState: 'cancelled', newState: 'expected' },
} as const;

export async function changeAnnouncementStates(
  scope: CommandScope,
  type: keyof typeof TRANSITIONS,
  ids: readonly string[] | 'all',
  progress: ProgressOptions,
): Promise<string[]> {
  const { oldState, newState } = TRANSITIONS[type];
  const rows = await scope.transaction
    .selectFrom('announced_units')
    .selectAll()
    .where('deployment_id', '=', scope.deploymentId)
    .where('state', '=', oldState)
    .$if(ids !== 'all', (query) =>
      query.where('id', 'in', sql<string>`(SELECT value FROM json_each(${JSON.stringify(ids)}))`),
    )
    .execute();
  return appendEntries(
    scope,
    type,
    rows,
    (row) => ({ id: row.id, unit: toAnnouncedUnit(row), values: { state: newState } }),
    progress,
  );
}

/** Skips units that are no longer expected. Returns the ids for `restoreAnnouncements`. */
export function cancelAnnouncements(
  context: CoreContext,
  deploymentId: string,
  ids: readonly string[] | 'all',
  progress: ProgressOptions = {},
): Promise<string[]> {
  return runCommand(context, deploymentId, (scope) =>
    changeAnnouncementStates(scope, 'announcements_cancelled', ids, progress),
  );
}

export function restoreAnnouncements(
  context: CoreContext,
  deploymentId: string,
  ids: readonly string[],
): Promise<string[]> {
  return runCommand(context, deploymentId, (scope) =>
    changeAnnouncementStates(scope, 'announcements_restored', ids, {}),
  );
}

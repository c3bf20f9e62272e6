import { sql } from 'kysely';
import * as z from 'zod';
import {
  getAnnouncedUnitName,
  type IdentifyingFields,
} from '../../domain/announced-units/announced-unit-identity';
import {
  announcementSchema,
  type Announcement,
  type AnnouncementInput,
} from '../../domain/announced-units/announcement-schema';
import { enforceImportLimit } from '../../domain/announced-units/import-limits';
import { splitIntoChunks } from '../../domain/collections';
import type { AnnouncedUnitFields } from '../../domain/entities/unit';
import { AppError } from '../../domain/errors/app-error';
import { createDeferredSchema } from '../../domain/input/field-schemas';
import { parseInput } from '../../domain/input/parse-input';
import { joinTextParts } from '../../domain/join-text-parts';
import { omitNullValues } from '../../domain/log/logged-fields';
import { createTimeSlicer } from '../../domain/progress';
import { announcementLogMessages } from '../../i18n/announcement-log-messages';
import { type CommandScope } from '../commands/command-transaction';
import { defineCommand } from '../commands/define-command';
import { toAnnouncedUnit } from '../database/row-mappers';
import { MAX_UNITS_PER_ENTRY } from '../units/unit-entries';
import { findKnownUnits } from './find-known-units';

type EventType = keyof (typeof announcementLogMessages)['en'];

interface AnnouncementChange {
  id: string;
  unit: IdentifyingFields;
  values: Partial<AnnouncedUnitFields>;
}

async function appendEntries<Item>(
  scope: CommandScope,
  type: EventType,
  items: readonly Item[],
  toChange: (item: Item) => AnnouncementChange,
): Promise<void> {
  const { signal, onProgress } = scope.progress;
  const slicer = createTimeSlicer(signal);
  let changeCount = 0;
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
    changeCount += changes.length;
    onProgress?.(changeCount / items.length);
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
}

function toNewAnnouncement(
  scope: CommandScope,
  { org, strength, ...fields }: Announcement,
): AnnouncementChange {
  const unit = { ...fields, ...strength, org_name: org, state: 'expected' as const };
  return { id: scope.createId(), unit, values: omitNullValues(unit) };
}

const ERROR_CODE_BY_STATE = { expected: 'announced_unit_duplicate', present: 'duplicate_unit' } as const;

/** Announces one typed unit. Refuses a unit that is already expected or present. */
const announceUnit = defineCommand({
  inputSchema: announcementSchema,
  scope: 'deployment',
  accessLevel: 'leader',
  async handleCommand(scope, announcement) {
    const { transaction, deploymentId, language } = scope;
    const [state] = (await findKnownUnits(transaction, deploymentId, [announcement], language)).values();
    if (state) throw new AppError(ERROR_CODE_BY_STATE[state], `Unit is already ${state}`);
    await appendEntries(scope, 'units_announced', [announcement], (item) => toNewAnnouncement(scope, item));
  },
});

/** Announces all of `units` or none. Announced units count toward no strength. */
const announceUnits = defineCommand({
  inputSchema: z.object({ units: z.array(createDeferredSchema<AnnouncementInput>()) }),
  scope: 'deployment',
  accessLevel: 'leader',
  handleCommand(scope, { units }) {
    enforceImportLimit('import_too_many_rows', units.length);
    return appendEntries(scope, 'units_announced', units, (input) =>
      toNewAnnouncement(scope, parseInput(announcementSchema, input)),
    );
  },
});

const TRANSITIONS = {
  announcements_cancelled: { oldState: 'expected', newState: 'cancelled' },
  announcements_restored: { oldState: 'cancelled', newState: 'expected' },
} as const;

export async function changeAnnouncementStates(
  scope: CommandScope,
  type: keyof typeof TRANSITIONS,
  ids: readonly string[] | 'all',
): Promise<void> {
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
  return appendEntries(scope, type, rows, (row) => ({
    id: row.id,
    unit: toAnnouncedUnit(row),
    values: { state: newState },
  }));
}

/** Skips units that are no longer expected. */
const cancelAnnouncements = defineCommand({
  inputSchema: z.object({ announced_unit_ids: z.union([z.array(z.string()), z.literal('all')]) }),
  scope: 'deployment',
  accessLevel: 'leader',
  handleCommand: (scope, { announced_unit_ids }) =>
    changeAnnouncementStates(scope, 'announcements_cancelled', announced_unit_ids),
});

const restoreAnnouncements = defineCommand({
  inputSchema: z.object({ announced_unit_ids: z.array(z.string()) }),
  scope: 'deployment',
  accessLevel: 'leader',
  handleCommand: (scope, { announced_unit_ids }) =>
    changeAnnouncementStates(scope, 'announcements_restored', announced_unit_ids),
});

export const ANNOUNCEMENT_COMMANDS = {
  announceUnit,
  announceUnits,
  cancelAnnouncements,
  restoreAnnouncements,
};

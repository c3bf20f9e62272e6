import * as z from 'zod';
import { toAnnouncedDetails } from '../../domain/announced-units/announced-details';
import {
  announcementSchema,
  importSchema,
  type Announcement,
} from '../../domain/announced-units/announcement-schema';
import { enforceImportLimit } from '../../domain/announced-units/import-limits';
import { AppError } from '../../domain/errors/app-error';
import { parseInput } from '../../domain/input/parse-input';
import { omitNullValues } from '../../domain/log/logged-fields';
import { scaleProgress } from '../../domain/progress';
import type { CommandScope } from '../commands/command-transaction';
import { defineCommand } from '../commands/define-command';
import { listConflictingUnits } from './announced-unit-queries';
import {
  appendAnnouncementEntries,
  changeAnnouncementStates,
  type AnnouncementChange,
} from './announcement-entries';
import { updateAnnouncements } from './update-announcements';

function buildCreation(
  scope: CommandScope,
  announcement: Announcement,
  listId: string | null,
): AnnouncementChange {
  const unit = { ...toAnnouncedDetails(announcement), state: 'expected' as const, list_id: listId };
  return { id: scope.createId(), unit, values: omitNullValues(unit) };
}

/** Announces one typed unit. Refuses one that is or may be expected or present, unless `distinct_unit_ids` has that id. */
export const announceUnit = defineCommand({
  inputSchema: announcementSchema.safeExtend({ distinct_unit_ids: z.array(z.string()).default([]) }),
  scope: 'deployment',
  accessLevel: 'leader',
  async handleCommand(scope, { distinct_unit_ids, ...announcement }) {
    const units = await listConflictingUnits(
      scope.transaction,
      scope.deploymentId,
      toAnnouncedDetails(announcement),
    );
    const knownUnit = units.find(({ id }) => !distinct_unit_ids.includes(id));
    if (knownUnit) {
      const code = 'state' in knownUnit ? 'announced_unit_duplicate' : 'duplicate_unit';
      throw new AppError(code, `Announcement matches id=${knownUnit.id}, which is not in distinct_unit_ids`);
    }
    await appendAnnouncementEntries(scope, 'units_announced', [announcement], () => [
      buildCreation(scope, announcement, null),
    ]);
  },
});

/** Applies an imported list, wholly or not at all. Announced units count toward no strength. */
export const announceUnits = defineCommand({
  inputSchema: importSchema,
  scope: 'deployment',
  accessLevel: 'leader',
  async handleCommand(scope, { units, updates, restored_ids, cancelled_ids, list_id }) {
    enforceImportLimit('import_too_many_rows', units.length + updates.length);
    const itemCount = restored_ids.length + updates.length + units.length + cancelled_ids.length;
    let completedCount = 0;
    const createStepScope = ({ length }: readonly unknown[]): CommandScope => ({
      ...scope,
      progress: scaleProgress(
        scope.progress,
        completedCount / itemCount,
        (completedCount += length) / itemCount,
      ),
    });
    const listId = list_id ?? scope.createId();
    await changeAnnouncementStates(createStepScope(restored_ids), 'announcements_restored', restored_ids);
    await updateAnnouncements(createStepScope(updates), updates);
    await appendAnnouncementEntries(createStepScope(units), 'units_announced', units, (chunk) =>
      chunk.map((input) => buildCreation(scope, parseInput(announcementSchema, input), listId)),
    );
    await changeAnnouncementStates(createStepScope(cancelled_ids), 'announcements_cancelled', cancelled_ids);
  },
});

/** Skips units that are no longer expected. */
export const cancelAnnouncements = defineCommand({
  inputSchema: z.object({ announced_unit_ids: z.union([z.array(z.string()), z.literal('all')]) }),
  scope: 'deployment',
  accessLevel: 'leader',
  handleCommand: (scope, { announced_unit_ids }) =>
    changeAnnouncementStates(scope, 'announcements_cancelled', announced_unit_ids),
});

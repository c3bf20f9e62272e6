import {
  BOARD_ANNOUNCEMENT_FIELDS,
  BOARD_TASK_FIELDS,
  BOARD_UNIT_FIELDS,
  type BoardRecord,
} from '../../domain/board/board-records';
import { pickFields } from '../../domain/history/arrival-fact';
import { toAnnouncedUnit, toUnit } from '../database/row-mappers';
import type { DatabaseReader } from '../database/schema';
import { buildIdCondition } from '../gate/list-gate-records';

/** The present units, expected units and open tasks among `entityIds`. */
export async function listBoardRecords(
  reader: DatabaseReader,
  entityIds: readonly string[],
): Promise<BoardRecord[]> {
  const isListed = buildIdCondition(entityIds);
  const units = await reader
    .selectFrom('units')
    .selectAll()
    .where(isListed)
    .where('status', '!=', 'checked_out')
    .execute();
  const announcedUnits = await reader
    .selectFrom('announced_units')
    .selectAll()
    .where(isListed)
    .where('state', '=', 'expected')
    .execute();
  const tasks = await reader
    .selectFrom('tasks')
    .select(BOARD_TASK_FIELDS)
    .where(isListed)
    .where('state', '=', 'open')
    .execute();
  return [
    ...units.map((row): BoardRecord => ({ kind: 'unit', ...pickFields(toUnit(row), BOARD_UNIT_FIELDS) })),
    ...announcedUnits.map((row): BoardRecord => ({
      kind: 'announcement',
      ...pickFields(toAnnouncedUnit(row), BOARD_ANNOUNCEMENT_FIELDS),
    })),
    ...tasks.map((task): BoardRecord => ({ kind: 'task', ...task })),
  ];
}

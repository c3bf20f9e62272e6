import type { BoardTask, BoardUnit } from '../../domain/board/board-records';
import { formatQuantity } from '../../domain/format-quantity';
import type { Language } from '../../domain/language';
import { groupByDestination } from '../../domain/tasks/group-by-destination';
import { MINUTE_MS, type Timestamp } from '../../domain/time/timestamp';
import { countByCategory, countResources } from '../../domain/units/resource-counts';
import { sumStrengths } from '../../domain/units/strength';
import { getUnitLabel, getUnitName } from '../../domain/units/unit-labels';
import {
  getTimeInStatusMs,
  getUnitState,
  isUnitOverdue,
  PRESENT_STATES,
  type PresentState,
} from '../../domain/units/unit-state';
import { listVehicleCategories } from '../../domain/vehicles/vehicle-presets';
import { boardMessages } from '../../i18n/board-messages';
import { formatResourceCount } from '../../i18n/format-resource-count';
import { unitStateMessages } from '../../i18n/status-messages';
import { ROW_LEVELS, type BoardRow, type BoardSection } from './board-row';

export interface BoardContext {
  tasksById: Map<string | null, BoardTask>;
  deployWarnMin: number;
  now: Date;
  language: Language;
  formatTime: (time: Timestamp) => string;
}

/** Example: `4:05 h`. The app's `4 h 05 min` would take the width of a place name. */
function formatShortDuration(durationMs: number): string {
  const minuteCount = Math.max(0, Math.floor(durationMs / MINUTE_MS));
  return formatQuantity(`${Math.floor(minuteCount / 60)}:${String(minuteCount % 60).padStart(2, '0')}`, 'h');
}

export function describeDueTime(
  time: Timestamp | null | undefined,
  { now, formatTime }: BoardContext,
): Partial<BoardRow> {
  return time ? { value: formatTime(time), isAlarm: Date.parse(time) <= now.getTime() } : {};
}

function toUnitRow(unit: BoardUnit, vehicles = unit.vehicles): BoardRow {
  return {
    level: ROW_LEVELS.item,
    // Two units without a callsign can have the same name.
    name: unit.callsign ? getUnitName(unit) : getUnitLabel(unit),
    organization: { abbreviation: unit.org_abbreviation, color: unit.org_color },
    detail: unit.callsign ? vehicles[0]?.type : undefined,
    isReserved: unit.status !== 'resting' && unit.reserved_task_id !== null,
  };
}

function listAvailableRows(units: BoardUnit[], { language }: BoardContext): BoardRow[] {
  return countByCategory(units).flatMap(({ categoryId, resourceCount }) => [
    { level: ROW_LEVELS.group, name: formatResourceCount(categoryId, resourceCount, language) },
    ...units.flatMap((unit): BoardRow[] => {
      const unitResourceCount = countResources(unit, categoryId);
      if (unitResourceCount === 0) return [];
      const vehicles = unit.vehicles.filter((vehicle) => listVehicleCategories([vehicle])[0] === categoryId);
      const isOptional = listVehicleCategories(unit.vehicles)[0] !== categoryId;
      return [
        {
          ...toUnitRow(unit, vehicles),
          value: unitResourceCount > 1 ? `${unitResourceCount}×` : undefined,
          isOptional,
        },
      ];
    }),
  ]);
}

function listDestinationRows(
  units: BoardUnit[],
  taskField: 'task_id' | 'reserved_task_id',
  context: BoardContext,
  describeUnit: (unit: BoardUnit) => Partial<BoardRow>,
): BoardRow[] {
  const groups = groupByDestination(units, (unit) => context.tasksById.get(unit[taskField])?.destination);
  const { noDestination } = boardMessages[context.language];
  const { compare } = new Intl.Collator(context.language, { numeric: true });
  groups.sort((first, second) => compare(first.name, second.name));
  return groups.flatMap(({ name, items }) => [
    ...(name || groups.length > 1
      ? [{ level: ROW_LEVELS.group, name: name || noDestination, strength: sumStrengths(items) }]
      : []),
    ...items.map((unit) => ({ ...toUnitRow(unit), ...describeUnit(unit) })),
  ]);
}

const ROW_BUILDERS: Record<PresentState, (units: BoardUnit[], context: BoardContext) => BoardRow[]> = {
  available: listAvailableRows,
  reserved: (units, context) =>
    listDestinationRows(units, 'reserved_task_id', context, (unit) =>
      describeDueTime(context.tasksById.get(unit.reserved_task_id)?.due_at, context),
    ),
  rest_period: (units, { language, formatTime }) =>
    units
      .map((unit) => ({ unit, endTime: unit.rest_until ?? '' }))
      .sort((first, second) => Date.parse(first.endTime) - Date.parse(second.endTime))
      .map(({ unit, endTime }) => ({
        ...toUnitRow(unit),
        value: boardMessages[language].until(formatTime(endTime)),
      })),
  deployed: (units, context) =>
    listDestinationRows(units, 'task_id', context, (unit) => ({
      value: formatShortDuration(getTimeInStatusMs(unit, context.now)),
      isAlarm: isUnitOverdue(unit, context.now, context.deployWarnMin),
    })),
  not_operational: (units) => units.map((unit) => toUnitRow(unit)),
};

/** One section for each state. Within a group, the unit that has been in its status the longest comes first. */
export function listUnitSections(units: readonly BoardUnit[], context: BoardContext): BoardSection[] {
  const { now, language } = context;
  const sortedUnits = units
    .map((unit) => ({ unit, durationMs: getTimeInStatusMs(unit, now) }))
    .sort(
      (first, second) =>
        second.durationMs - first.durationMs || first.unit.unit_number - second.unit.unit_number,
    )
    .map(({ unit }) => unit);
  return PRESENT_STATES.map((state) => {
    const stateUnits = sortedUnits.filter((unit) => getUnitState(unit, now) === state);
    const title = unitStateMessages[language][state];
    const heading = { level: ROW_LEVELS.section, name: title, strength: sumStrengths(stateUnits) };
    return {
      title,
      itemCount: stateUnits.length,
      rows: [heading, ...ROW_BUILDERS[state](stateUnits, context)],
    };
  });
}

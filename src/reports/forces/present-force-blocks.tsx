/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { countPresentForces } from '../../domain/exports/force-totals';
import { groupByOrganization } from '../../domain/exports/group-units';
import type { UnitHistoryRecord } from '../../domain/exports/log-snapshot';
import type { Language } from '../../domain/language';
import { countByCategory } from '../../domain/units/resource-counts';
import { getUnitState, PRESENT_STATES } from '../../domain/units/unit-state';
import { forceReportMessages } from '../../i18n/force-report-messages';
import { getResourceName } from '../../i18n/format-resource-count';
import { reportMessages } from '../../i18n/report-messages';
import { unitStateMessages } from '../../i18n/status-messages';
import type { ReportBlock, ReportTable, TableRow } from '../pdf/pdf-document';
import { listStrengthCells } from './unit-cells';

function createCountRow(
  label: ComponentChildren,
  records: readonly UnitHistoryRecord[],
  variant?: TableRow['variant'],
): TableRow {
  const { unitCount, vehicleCount, trailerCount, strength } = countPresentForces(records);
  return { variant, cells: [label, unitCount, vehicleCount, trailerCount, ...listStrengthCells(strength)] };
}

function createCountTable(label: string, rows: TableRow[], language: Language): ReportTable {
  const { units, vehicles, trailers, leaders, subleaders, crew, total } = reportMessages[language];
  const countColumns = [units, vehicles, trailers, leaders, subleaders, crew, total].map((countLabel) => ({
    label: countLabel,
    widthPercent: 9,
    isNumeric: true,
  }));
  return { columns: [{ label }, ...countColumns], rows };
}

interface StateGroup {
  label: string;
  members: UnitHistoryRecord[];
}

/** Reserved and Rest period are omitted while no unit has them. */
function groupByState(records: readonly UnitHistoryRecord[], now: Date, language: Language): StateGroup[] {
  return PRESENT_STATES.flatMap((state) => {
    const members = records.filter(({ unit }) => getUnitState(unit, now) === state);
    const isOptional = state === 'reserved' || state === 'rest_period';
    return isOptional && members.length === 0 ? [] : { label: unitStateMessages[language][state], members };
  });
}

function createCategoryTable(groups: readonly StateGroup[], language: Language): ReportTable {
  const unitsByState = groups.map(({ members }) => members.map(({ unit }) => unit));
  const countsByState = unitsByState.map(countByCategory);
  const rows = countByCategory(unitsByState.flat()).map(({ categoryId, resourceCount }) => ({
    cells: [
      getResourceName(categoryId, Infinity, language),
      ...countsByState.map(
        (categoryCounts) =>
          categoryCounts.find((categoryCount) => categoryCount.categoryId === categoryId)?.resourceCount ?? 0,
      ),
      resourceCount,
    ],
  }));
  const countLabels = [...groups.map(({ label }) => label), reportMessages[language].total];
  const countColumns = countLabels.map((label) => ({ label, widthPercent: 12, isNumeric: true }));
  return { columns: [{ label: forceReportMessages[language].category }, ...countColumns], rows };
}

/** The subtotals of the present units `records`, by status, organization and vehicle category. */
export function createPresentForceBlocks(
  records: readonly UnitHistoryRecord[],
  now: Date,
  language: Language,
): ReportBlock[] {
  const messages = reportMessages[language];
  const { categoryNote } = forceReportMessages[language];
  const groups = groupByState(records, now, language);
  const statusRows = [
    ...groups.map(({ label, members }) => createCountRow(label, members)),
    createCountRow(messages.total, records, 'total'),
  ];
  const statusTable = {
    ...createCountTable(messages.status, statusRows, language),
    heading: messages.strengthOverview,
  };
  if (records.length === 0) return [statusTable];
  const organizationRows = groupByOrganization(records).map(({ name, items }) => createCountRow(name, items));
  const note = <p className="note">{categoryNote}</p>;
  return [
    statusTable,
    createCountTable(messages.organization, organizationRows, language),
    createCategoryTable(groups, language),
    note,
  ];
}

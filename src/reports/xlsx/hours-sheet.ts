import { rangeRef, type StreamStyledCell, type XlsxStreamSheet } from 'hucre/xlsx';
import { sumResourceMinutes, type ResourceMinutes } from '../../domain/exports/force-totals';
import { groupByHomeStation, groupByOrganization } from '../../domain/exports/group-units';
import type { Stay } from '../../domain/exports/stays';
import type { Language } from '../../domain/language';
import { dataFileMessages } from '../../i18n/data-file-messages';
import { reportMessages } from '../../i18n/report-messages';
import { workbookMessages } from '../../i18n/workbook-messages';
import type { ReportScope } from '../report-scope';
import type { DataColumn } from '../tables/data-column';
import { generatePages } from '../tables/generate-pages';
import { createSheet, getCellStyle, HEADER_STYLE } from './create-sheet';

interface StationTotals extends ResourceMinutes {
  organization: string;
  homeStation: string;
  stayCount: number;
}

/** The values are not rounded, so that their sum is the force report's. */
export function listHourColumns(language: Language): DataColumn<ResourceMinutes>[] {
  return (['personMin', 'vehicleMin', 'trailerMin'] as const).map((field) => [
    dataFileMessages[language].hours[field],
    (minutes) => minutes[field] / 60,
    'hours',
  ]);
}

function listStationTotals(stays: readonly Stay[]): StationTotals[] {
  return groupByOrganization(stays).flatMap((organization) =>
    groupByHomeStation(organization.items).map(({ name, items }) => ({
      organization: organization.name,
      homeStation: name,
      stayCount: items.length,
      ...sumResourceMinutes(items.flatMap(({ strengthPeriods }) => strengthPeriods)),
    })),
  );
}

/** The total follows the filter, so selecting an organization shows its hours. */
export function createHoursSheet(
  { options: { language }, progress: { signal } }: ReportScope,
  stays: readonly Stay[],
): XlsxStreamSheet {
  const labels = reportMessages[language];
  const rows = listStationTotals(stays);
  const columns: DataColumn<StationTotals>[] = [
    [labels.organization, ({ organization }) => organization],
    [labels.homeStation, ({ homeStation }) => homeStation],
    [labels.stays, ({ stayCount }) => stayCount, 'integer'],
    ...listHourColumns(language),
  ];
  const totalRow = columns.map(([, getValue, format], index): StreamStyledCell => {
    if (!format) return { value: index === 0 ? labels.total : null, style: HEADER_STYLE };
    return {
      formula: `SUBTOTAL(109,${rangeRef(1, index, rows.length, index)})`,
      value: rows.reduce((sum, row) => sum + Number(getValue(row)), 0),
      style: { ...getCellStyle(format, language), ...HEADER_STYLE },
    };
  });
  return createSheet(
    {
      name: workbookMessages[language].sheets.hours,
      columns,
      pages: generatePages(rows, { signal }),
      itemCount: rows.length,
      footerRows: rows.length > 0 ? [[], totalRow] : [],
    },
    language,
  );
}

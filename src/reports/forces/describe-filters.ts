import { getUnitLabel } from '../../domain/units/unit-labels';
import { forceReportMessages } from '../../i18n/force-report-messages';
import { reportMessages } from '../../i18n/report-messages';
import type { ReportScope } from '../report-scope';

interface FilterDescription {
  label: string;
  text: string;
  shortText?: string;
}

export function describeFilters({ snapshot: { unitRecords }, options }: ReportScope): FilterDescription[] {
  const { language, org_id, home_station, unit_id } = options;
  const messages = reportMessages[language];
  const descriptions: FilterDescription[] = [];
  if (org_id) {
    const member = unitRecords.findLast(({ unit }) => unit.org_id === org_id)?.unit;
    descriptions.push({
      label: messages.organization,
      text: member?.org_name ?? '–',
      shortText: member?.org_abbreviation,
    });
  }
  if (home_station) descriptions.push({ label: messages.homeStation, text: home_station });
  if (unit_id) {
    const record = unitRecords.find(({ unit }) => unit.id === unit_id);
    descriptions.push({
      label: forceReportMessages[language].unit,
      text: record ? getUnitLabel(record.unit) : '–',
    });
  }
  return descriptions;
}

/** The filter values for a title, so that each filtered export has its own file name. Empty without a filter. */
export function formatFilterSubtitle(scope: ReportScope): string {
  const { language, from, until } = scope.options;
  const names = describeFilters(scope).map(({ text, shortText }) => shortText ?? text);
  return [...names, (from ?? until) && reportMessages[language].excerpt].filter(Boolean).join(' ');
}

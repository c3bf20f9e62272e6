import type { XlsxStreamSheet } from 'hucre/xlsx';
import { getAsOfTime } from '../../domain/exports/log-snapshot';
import { formatLocation } from '../../domain/location/location-values';
import { formatUtcOffset } from '../../domain/time/format-time';
import type { Timestamp } from '../../domain/time/timestamp';
import { dataFileMessages } from '../../i18n/data-file-messages';
import { reportMessages } from '../../i18n/report-messages';
import { workbookMessages } from '../../i18n/workbook-messages';
import { formatHashLabel } from '../format-values';
import type { ReportScope } from '../report-scope';
import type { ColumnFormat, DataValue } from '../tables/data-column';
import { formatDeploymentName, formatVerificationResult } from '../tables/status-columns';
import { getCellStyle, HEADER_STYLE, toCellValue } from './create-sheet';

type Property = [label: string, value: DataValue, format?: ColumnFormat];

function createTimeProperty(label: string, time: Timestamp | null): Property {
  return [time ? `${label} (${formatUtcOffset(time)})` : label, time, 'time'];
}

/** The deployment's header data, the time range and the verification result. */
export function createDeploymentSheet(scope: ReportScope): XlsxStreamSheet {
  const { deployment, chain } = scope.snapshot;
  const { language, from, until } = scope.options;
  const labels = { ...reportMessages[language], ...workbookMessages[language] };
  const properties: Property[] = [
    [labels.deployment, formatDeploymentName(scope)],
    [labels.incidentNumber, deployment.incident_number],
    [labels.stagingArea, formatLocation(deployment)],
    createTimeProperty(labels.start, deployment.started_at),
    createTimeProperty(labels.end, deployment.ended_at),
    createTimeProperty(labels.periodFrom, from),
    createTimeProperty(labels.periodUntil, until),
    createTimeProperty(labels.asOf, getAsOfTime(scope.snapshot)),
    [dataFileMessages[language].verification, formatVerificationResult(scope)],
    [formatHashLabel(chain, language), chain.head.hash],
    [labels.predecessorHash, deployment.predecessor_master_hash],
    ...labels.notes.map((note): Property => [labels.note, note]),
  ];
  return {
    name: labels.sheets.deployment,
    columns: [{ width: 45 }, { width: 115 }],
    rows: properties
      .filter(([, value]) => value)
      .map(([label, value, format = 'longText']) => [
        { value: label, style: HEADER_STYLE },
        { value: toCellValue(value, format), style: getCellStyle(format, language) },
      ]),
  };
}

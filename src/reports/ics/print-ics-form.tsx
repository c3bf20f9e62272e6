/** @jsxImportSource preact */
import type { ExportContent } from '../../core/exports/run-export';
import { getActiveWriter } from '../../core/profiles/profile-queries';
import { formatLocation } from '../../domain/location/location-values';
import { formatTime } from '../../domain/time/format-time';
import type { Timestamp } from '../../domain/time/timestamp';
import { icsMessages } from '../../i18n/ics-messages';
import { printSnapshotDocument } from '../parts/print-report';
import { Tiles, type Tile } from '../parts/tiles';
import { appendClosing } from '../pdf/append-closing';
import type { PdfDocument } from '../pdf/pdf-document';
import type { ReportScope } from '../report-scope';

interface IcsForm extends Pick<PdfDocument, 'title' | 'isLandscape' | 'blocks'> {
  /** The blocks between the incident name and the first table. */
  tiles: readonly Tile[];
  preparedByBlockNumber: number;
}

/** Month/day/year and the 24-hour clock, as the forms prescribe. Example: `03/14/2025 1530`. */
export function formatIcsTime(timestamp: Timestamp): string {
  const [year, month, day] = timestamp.slice(0, 10).split('-');
  return `${month}/${day}/${year} ${formatTime(timestamp).replace(':', '')}`;
}

export function formatStagingArea({ snapshot }: ReportScope): string {
  return [icsMessages.stagingArea, formatLocation(snapshot.deployment)].filter(Boolean).join(': ');
}

export async function printIcsForm(scope: ReportScope, form: IcsForm): Promise<ExportContent> {
  const { snapshot, context } = scope;
  const writer = snapshot.isAnonymised ? null : await getActiveWriter(context.database);
  const preparedBy = (
    <footer>
      <Tiles
        tiles={[
          { label: icsMessages.preparedBy(form.preparedByBlockNumber), value: writer?.name ?? '' },
          { label: icsMessages.position, value: writer?.role ?? '' },
          { label: icsMessages.signature, value: <div className="handwriting-space" /> },
          { label: icsMessages.dateTime, value: formatIcsTime(snapshot.createdAt) },
        ]}
      />
    </footer>
  );
  return printSnapshotDocument(scope, {
    title: form.title,
    language: 'en-US',
    isLandscape: form.isLandscape,
    tiles: [
      { label: icsMessages.incidentName, value: <b>{snapshot.deployment.name}</b>, width: 'half' },
      ...form.tiles,
    ],
    blocks: appendClosing(form.blocks, preparedBy),
  });
}

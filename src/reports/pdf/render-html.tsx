/** @jsxImportSource preact */
import { renderToString } from 'preact-render-to-string';
import type { PageLayout } from '../../core/ports/pdf-printer';
import { joinTextParts } from '../../domain/join-text-parts';
import type { Language } from '../../domain/language';
import { reportMessages } from '../../i18n/report-messages';
import { formatZonedTime } from '../format-values';
import { buildPaginationScript } from './pagination-script';
import type { PdfDocument, ReportTable, TableColumn, TableRow } from './pdf-document';
import { STYLESHEET } from './stylesheet';

export const TABLE_END_HTML = '</tbody></table>';

export function renderHtmlPage(bodyHtml: string, language: Language, layout: PageLayout): string {
  const head = `<meta charset="utf-8"><style>${STYLESHEET}</style>`;
  const body = `${bodyHtml}<script>${buildPaginationScript(layout)}</script>`;
  return `<!doctype html><html lang="${language}"><head>${head}</head><body>${body}</body></html>`;
}

export function renderRunningHeader({ title, language, createdAt, deployment }: PdfDocument): string {
  const messages = reportMessages[language];
  return renderToString(
    <div className="running-header">
      {deployment?.is_exercise && <span className="tag">{messages.exercise}</span>}
      <b>{title}</b>
      <bdi>{joinTextParts([deployment?.name, deployment?.incident_number])}</bdi>
      <span>{`${messages.asOf} ${formatZonedTime(createdAt, language)}`}</span>
    </div>,
  );
}

function getCellClass(column: TableColumn | undefined): string | undefined {
  return column?.isNumeric ? 'numeric' : undefined;
}

export function renderTableStart({ columns, isGrid }: ReportTable): string {
  const headerCells = columns.map((column, index) => (
    <th
      key={index}
      className={getCellClass(column)}
      style={{ width: column.widthPercent ? `${column.widthPercent}%` : 'auto' }}
    >
      {column.label}
    </th>
  ));
  return `<table class="${isGrid ? 'grid' : ''}"><thead>${renderToString(<tr>{headerCells}</tr>)}</thead><tbody>`;
}

export function renderTableHeading({ heading }: ReportTable): string {
  return heading ? renderToString(<h2>{heading}</h2>) : '';
}

export function renderTableRow({ columns }: ReportTable, { cells, variant }: TableRow): string {
  const spannedCount = columns.length - cells.length;
  const cellsHtml = renderToString(
    <>
      {cells.map((cell, index) =>
        index === 0 && spannedCount > 0 ? (
          <td key={index} colSpan={spannedCount + 1}>
            {cell}
          </td>
        ) : (
          <td key={index} className={getCellClass(columns[index + spannedCount])}>
            {cell}
          </td>
        ),
      )}
    </>,
  );
  return `<tr class="${variant ?? ''}">${cellsHtml}</tr>`;
}

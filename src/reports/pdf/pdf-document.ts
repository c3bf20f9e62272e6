import type { ComponentChildren, VNode } from 'preact';
import type { Deployment } from '../../domain/entities/deployment';
import type { ChainState } from '../../domain/exports/log-snapshot';
import type { Language } from '../../domain/language';
import type { Timestamp } from '../../domain/time/timestamp';

export interface TableColumn {
  label: string;
  /** Columns without it share the remaining width equally. */
  widthPercent?: number;
  isNumeric?: boolean;
}

export interface TableRow {
  /** With fewer cells than columns, the first cell spans the difference. */
  cells: readonly ComponentChildren[];
  variant?: 'group' | 'detail' | 'total' | 'alarm' | 'blank' | 'compact' | 'closing';
}

/** A table of any length: it continues across print calls, and `rows` is consumed as they are printed. */
export interface ReportTable {
  heading?: string;
  /** Small type and lines between the columns, for a form with many of them. */
  isGrid?: boolean;
  columns: readonly TableColumn[];
  rows: Iterable<TableRow> | AsyncIterable<TableRow>;
  /** For the progress of streamed `rows`. */
  rowCount?: number;
  /** Shown if there are no rows. */
  emptyText?: string;
}

/** A Preact element is printed in one call, so it must be of bounded size. */
export type ReportBlock = VNode | ReportTable;

export interface PdfDocument {
  title: string;
  language: Language;
  createdAt: Timestamp;
  isLandscape?: boolean;
  /** Named in the file name and on every page. */
  deployment?: Pick<Deployment, 'name' | 'incident_number' | 'is_exercise'>;
  /** Stamped on every page. */
  chain?: ChainState;
  blocks: readonly ReportBlock[];
}

export function isTable(block: ReportBlock): block is ReportTable {
  return 'columns' in block;
}

export function countTableRows({ rows, rowCount }: ReportTable): number {
  return rowCount ?? (Array.isArray(rows) ? rows.length : 0);
}

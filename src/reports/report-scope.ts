import type { ExportScope } from '../core/exports/run-export';
import type { ExportOptions } from '../domain/exports/export-options';
import type { LogSnapshot } from '../domain/exports/log-snapshot';

/** The input of an export of one deployment. */
export interface ReportScope extends ExportScope {
  snapshot: LogSnapshot;
  options: ExportOptions;
}

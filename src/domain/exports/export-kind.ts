/** `detail.kind` of an `export` activity record. */
export type ExportKind =
  | 'logbook_pdf'
  | 'integrity_pdf'
  | 'force_report_pdf'
  | 'force_overview_pdf'
  | 'check_in_list_pdf'
  | 'ics_211_pdf'
  | 'ics_214_pdf'
  | 'written_order_pdf'
  | 'workbook_xlsx'
  | 'units_csv'
  | 'logbook_csv'
  | 'logbook_json'
  | 'personal_data_pdf'
  | 'personal_data_json'
  | 'privacy_pdf'
  | 'procedure_pdf'
  | 'compliance_pdf';

const MIME_TYPE_BY_EXTENSION = {
  pdf: 'application/pdf',
  csv: 'text/csv',
  json: 'application/json',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export function getFileExtension(kind: ExportKind): keyof typeof MIME_TYPE_BY_EXTENSION {
  return kind.slice(kind.lastIndexOf('_') + 1) as keyof typeof MIME_TYPE_BY_EXTENSION;
}

export function getMimeType(kind: ExportKind): string {
  return MIME_TYPE_BY_EXTENSION[getFileExtension(kind)];
}

/** Stands for a line break in an exported CSV cell. */
export const CSV_LINE_BREAK_MARKER = ' ¶ ';

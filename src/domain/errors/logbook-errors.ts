export const LOGBOOK_ERROR_STATUSES = {
  correction_unchanged: 400,
  entry_already_corrected: 409,
  writer_name_taken: 400,
  report_section_outdated: 400,
} as const;

export const LOGBOOK_ERROR_STATUSES = {
  correction_unchanged: 400,
  report_section_outdated: 400,
} as const;

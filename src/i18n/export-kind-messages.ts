import type { ExportKind } from '../domain/exports/export-kind';
import { defineMessages } from './define-messages';

export const exportKindMessages = defineMessages<Record<ExportKind, string>>({
  en: {
    logbook_pdf: 'Logbook (PDF)',
    integrity_pdf: 'Integrity report (PDF)',
    force_report_pdf: 'Force verification report (PDF)',
    force_overview_pdf: 'Force overview (PDF)',
    check_in_list_pdf: 'Blank check-in list (PDF)',
    units_csv: 'Units (CSV)',
    logbook_csv: 'Logbook (CSV)',
    logbook_json: 'Verifiable logbook (JSON)',
    personal_data_pdf: 'Personal data (PDF)',
    personal_data_json: 'Personal data (JSON)',
    privacy_pdf: 'Privacy notice (PDF)',
    procedure_pdf: 'Procedure documentation (PDF)',
    compliance_pdf: 'Compliance report (PDF)',
  },
  de: {
    logbook_pdf: 'Einsatztagebuch (PDF)',
    integrity_pdf: 'Integritätsnachweis (PDF)',
    force_report_pdf: 'Kräftenachweis (PDF)',
    force_overview_pdf: 'Kräfteübersicht (PDF)',
    check_in_list_pdf: 'Leere Anmeldeliste (PDF)',
    units_csv: 'Einheiten (CSV)',
    logbook_csv: 'Einsatztagebuch (CSV)',
    logbook_json: 'Prüfbares Tagebuch (JSON)',
    personal_data_pdf: 'Personenauskunft (PDF)',
    personal_data_json: 'Personenauskunft (JSON)',
    privacy_pdf: 'Datenschutzhinweise (PDF)',
    procedure_pdf: 'Verfahrensdokumentation (PDF)',
    compliance_pdf: 'Konformitätsbericht (PDF)',
  },
});

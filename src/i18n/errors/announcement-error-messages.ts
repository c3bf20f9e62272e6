import type { ANNOUNCEMENT_ERROR_STATUSES } from '../../domain/errors/announcement-errors';
import type { ErrorCatalog } from './error-catalog';

export const announcementErrorMessages: ErrorCatalog<keyof typeof ANNOUNCEMENT_ERROR_STATUSES> = {
  en: {
    announced_unit_not_expected: ({ unit }) => `${unit} has arrived or is no longer expected.`,
    announced_unit_incomplete: ({ unit }) =>
      `${unit} needs an organization and a strength before it is checked in.`,
    announced_unit_unnamed: 'A callsign, vehicle, plate or organization is required.',
    announced_unit_duplicate: 'This unit is already announced.',
    import_empty: 'The list is empty.',
    import_file_too_large: ({ max }) => `The file is larger than ${max}\u00a0MiB. Split the list.`,
    import_unpacked_too_large: ({ max }) =>
      `The workbook is larger than ${max}\u00a0MiB when unpacked. Save the list alone, as CSV UTF-8.`,
    import_too_many_rows: ({ max }) => `The list has more than ${max}\u00a0rows. Split it.`,
    import_not_utf8:
      'This file is not UTF-8 text. Excel’s plain “CSV” can be read with the button below; check the umlauts in the preview.',
    import_format_unsupported:
      'This file cannot be read. Save it without a password as “Excel Workbook (.xlsx)” or “CSV UTF-8”.',
    import_quote_unclosed: ({ row }) =>
      `Row ${row} has a misplaced or unclosed quotation mark. Correct it and try again.`,
    import_header_missing:
      'No header row with a column such as Callsign, Vehicle or Plate was found. Assign the columns.',
    import_extra_cells:
      'This row has more cells than the header. Put values that contain the separator in quotation marks.',
    import_not_a_unit:
      'This row looks like a heading or a total. If it is a unit, add its vehicle, callsign or organization.',
    import_too_many_empty_rows: ({ max }) =>
      `A worksheet has more than ${max}\u00a0formatted empty rows. Delete the rows below the list, or copy and paste its cells.`,
    import_team_summary:
      'This row adds up a strike team or task force whose units follow. If its leader has no row, announce them separately.',
    import_ditto_unresolved: 'There is no value above this ditto mark. Write the value out.',
    import_quantity_ambiguous:
      'It is unclear whether this number counts vehicles. List one type and each plate, or assign the column to another field.',
    import_strength_merged:
      'This strength is in a cell that is merged over several rows. It may be their sum.',
    import_too_many_columns: ({ max }) =>
      `The list has more than ${max}\u00a0columns. Delete those that are not needed.`,
  },
  de: {
    announced_unit_not_expected: ({ unit }) => `${unit} ist eingetroffen oder wird nicht mehr erwartet.`,
    announced_unit_incomplete: ({ unit }) =>
      `${unit} braucht vor der Anmeldung eine Organisation und eine Stärke.`,
    announced_unit_unnamed: 'Funkrufname, Fahrzeug, Kennzeichen oder Organisation fehlt.',
    announced_unit_duplicate: 'Diese Einheit ist bereits angekündigt.',
    import_empty: 'Die Liste ist leer.',
    import_file_too_large: ({ max }) =>
      `Die Datei ist größer als ${max}\u00a0MiB. Bitte die Liste aufteilen.`,
    import_unpacked_too_large: ({ max }) =>
      `Die Arbeitsmappe ist entpackt größer als ${max}\u00a0MiB. Bitte nur die Liste als CSV UTF-8 speichern.`,
    import_too_many_rows: ({ max }) => `Die Liste hat mehr als ${max}\u00a0Zeilen. Bitte aufteilen.`,
    import_not_utf8:
      'Diese Datei ist kein UTF-8-Text. Das einfache „CSV“ aus Excel lässt sich mit der Taste darunter lesen; bitte die Umlaute in der Vorschau prüfen.',
    import_format_unsupported:
      'Diese Datei ist nicht lesbar. Bitte ohne Passwort als „Excel-Arbeitsmappe (.xlsx)“ oder „CSV UTF-8“ speichern.',
    import_quote_unclosed: ({ row }) =>
      `In Zeile ${row} steht ein Anführungszeichen falsch oder wird nicht geschlossen. Bitte korrigieren.`,
    import_header_missing:
      'Keine Kopfzeile mit einer Spalte wie Funkrufname, Fahrzeug oder Kennzeichen gefunden. Bitte die Spalten zuordnen.',
    import_extra_cells:
      'Diese Zeile hat mehr Zellen als die Kopfzeile. Werte mit Trennzeichen bitte in Anführungszeichen setzen.',
    import_not_a_unit:
      'Diese Zeile sieht wie eine Überschrift oder Summe aus. Bei einer Einheit Fahrzeug, Funkrufname oder Organisation ergänzen.',
    import_too_many_empty_rows: ({ max }) =>
      `Ein Tabellenblatt hat mehr als ${max}\u00a0formatierte Leerzeilen. Die Zeilen unter der Liste löschen oder die Zellen kopieren und einfügen.`,
    import_team_summary:
      'Diese Zeile fasst einen Verband zusammen, dessen Einheiten folgen. Hat die Führung keine eigene Zeile, bitte einzeln ankündigen.',
    import_ditto_unresolved: 'Über diesem Wiederholungszeichen steht kein Wert. Bitte den Wert ausschreiben.',
    import_quantity_ambiguous:
      'Es ist unklar, ob diese Zahl Fahrzeuge zählt. Einen Typ und alle Kennzeichen angeben oder die Spalte anders zuordnen.',
    import_strength_merged:
      'Diese Stärke steht in einer Zelle, die über mehrere Zeilen verbunden ist. Sie kann deren Summe sein.',
    import_too_many_columns: ({ max }) =>
      `Die Liste hat mehr als ${max}\u00a0Spalten. Bitte nicht benötigte löschen.`,
  },
};

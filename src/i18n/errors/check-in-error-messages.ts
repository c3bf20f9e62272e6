import type { CHECK_IN_ERROR_STATUSES } from '../../domain/errors/check-in-errors';
import type { ErrorCatalog } from './error-catalog';

function formatExampleSplit(total: string | number | undefined): string {
  return Number(total) > 1 ? `0/1/${Number(total) - 1}` : '0/0/1';
}

export const checkInErrorMessages: ErrorCatalog<keyof typeof CHECK_IN_ERROR_STATUSES> = {
  en: {
    duplicate_unit: 'This unit is already checked in.',
    organization_ambiguous: ({ names }) =>
      `This abbreviation fits several organizations: ${names}. Choose one.`,
    strength_ambiguous: ({ short, long }) => `This can be read in two ways. Enter ${short} or ${long}.`,
    strength_format: 'Enter the strength as leaders/sub-leaders/crew, for example 1/2/6.',
    strength_is_date:
      'This strength looks like a date, probably converted by a spreadsheet. Format the column as text and enter it again, for example 1/2/6/9.',
    strength_out_of_range: ({ max }) => `Each number of the strength must be from 0 to ${max}.`,
    strength_total_mismatch: ({ expected, actual }) => `The ranks add up to ${expected}, not ${actual}.`,
    strength_total_only: ({ total }) =>
      `${total} is only a total. Split it into leaders/sub-leaders/crew, for example ${formatExampleSplit(total)}.`,
    strength_empty: 'The strength must be at least 1 person.',
    too_many_vehicles: ({ max }) => `A unit can have at most ${max}\u00a0vehicles.`,
    vehicle_type_ambiguous:
      'The part after “+” can be a vehicle or equipment. Enter a vehicle separately, or write “with” for equipment.',
    scan_damaged: 'The code is damaged or cut off. Scan it again, or enter the unit by hand.',
    scan_incomplete: ({ missing, count }) => `This code has ${count}\u00a0parts. Still missing: ${missing}.`,
    scan_keyboard_layout:
      'The scanner types with a different keyboard layout than this device. Set both to the same layout.',
    scan_not_recognized: 'This is not the code of a unit registration sheet (Erfassungsbogen).',
    scan_too_large: ({ max }) =>
      `The sheet is larger than ${max}\u00a0KiB when unpacked. Enter the unit by hand.`,
    scan_version_unsupported: ({ version, max }) =>
      `This sheet has the newer format ${version}; the app reads up to ${max}. Enter the unit by hand and update the app later.`,
    organization_name_taken: ({ name }) => `This name already stands for ${name}.`,
    announced_unit_unnamed: 'A callsign, vehicle, plate or organization is required.',
    announced_unit_duplicate: 'This unit is already announced.',
    import_empty: 'The list is empty.',
    import_file_too_large: ({ max }) => `The file is larger than ${max}\u00a0MiB. Split the list.`,
    import_unpacked_too_large: ({ max }) =>
      `The workbook is larger than ${max}\u00a0MiB when unpacked. Save the list alone, as CSV UTF-8.`,
    import_too_many_rows: ({ max }) => `The list has more than ${max}\u00a0rows. Split it.`,
    import_not_utf8:
      'This file is not UTF-8 text. In the spreadsheet program choose Save As and then “CSV UTF-8” or “Excel Workbook (.xlsx)”.',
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
    import_ditto_unresolved: 'There is no value above this ditto mark. Write the value out.',
    import_quantity_ambiguous:
      'It is unclear whether this number counts vehicles. List one type and each plate, or assign the column to another field.',
  },
  de: {
    duplicate_unit: 'Diese Einheit ist bereits angemeldet.',
    organization_ambiguous: ({ names }) =>
      `Diese Abkürzung passt zu mehreren Organisationen: ${names}. Bitte eine wählen.`,
    strength_ambiguous: ({ short, long }) => `Das ist mehrdeutig. Bitte ${short} oder ${long} eingeben.`,
    strength_format: 'Stärke als Führer/Unterführer/Mannschaft eingeben, zum Beispiel 1/2/6.',
    strength_is_date:
      'Diese Stärke sieht wie ein Datum aus, vermutlich von der Tabellenkalkulation umgewandelt. Spalte als Text formatieren und neu eingeben, zum Beispiel 1/2/6/9.',
    strength_out_of_range: ({ max }) => `Jede Zahl der Stärke muss zwischen 0 und ${max} liegen.`,
    strength_total_mismatch: ({ expected, actual }) => `Die Summe ist ${expected}, nicht ${actual}.`,
    strength_total_only: ({ total }) =>
      `${total} ist nur die Gesamtstärke. Bitte in Führer/Unterführer/Mannschaft aufteilen, zum Beispiel ${formatExampleSplit(total)}.`,
    strength_empty: 'Die Stärke muss mindestens 1 Person betragen.',
    too_many_vehicles: ({ max }) => `Eine Einheit kann höchstens ${max}\u00a0Fahrzeuge haben.`,
    vehicle_type_ambiguous:
      'Nach „+“ kann ein Fahrzeug oder Ausstattung gemeint sein. Fahrzeuge einzeln eintragen, bei Ausstattung „mit“ schreiben.',
    scan_damaged:
      'Der Code ist beschädigt oder abgeschnitten. Erneut scannen oder die Einheit von Hand erfassen.',
    scan_incomplete: ({ missing, count }) =>
      `Dieser Code hat ${count}\u00a0Teile. Es fehlen noch: ${missing}.`,
    scan_keyboard_layout:
      'Der Handscanner nutzt ein anderes Tastaturlayout als dieses Gerät. Bitte beide gleich einstellen.',
    scan_not_recognized: 'Das ist kein Code eines Einheiten-Erfassungsbogens.',
    scan_too_large: ({ max }) =>
      `Der Bogen ist entpackt größer als ${max}\u00a0KiB. Bitte die Einheit von Hand erfassen.`,
    scan_version_unsupported: ({ version, max }) =>
      `Dieser Bogen hat das neuere Format ${version}, die App liest bis ${max}. Bitte die Einheit von Hand erfassen und die App später aktualisieren.`,
    organization_name_taken: ({ name }) => `Dieser Name steht bereits für ${name}.`,
    announced_unit_unnamed: 'Funkrufname, Fahrzeug, Kennzeichen oder Organisation fehlt.',
    announced_unit_duplicate: 'Diese Einheit ist bereits angekündigt.',
    import_empty: 'Die Liste ist leer.',
    import_file_too_large: ({ max }) =>
      `Die Datei ist größer als ${max}\u00a0MiB. Bitte die Liste aufteilen.`,
    import_unpacked_too_large: ({ max }) =>
      `Die Arbeitsmappe ist entpackt größer als ${max}\u00a0MiB. Bitte nur die Liste als CSV UTF-8 speichern.`,
    import_too_many_rows: ({ max }) => `Die Liste hat mehr als ${max}\u00a0Zeilen. Bitte aufteilen.`,
    import_not_utf8:
      'Diese Datei ist kein UTF-8-Text. In der Tabellenkalkulation „Speichern unter“ und dann „CSV UTF-8“ oder „Excel-Arbeitsmappe (.xlsx)“ wählen.',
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
    import_ditto_unresolved: 'Über diesem Wiederholungszeichen steht kein Wert. Bitte den Wert ausschreiben.',
    import_quantity_ambiguous:
      'Es ist unklar, ob diese Zahl Fahrzeuge zählt. Einen Typ und alle Kennzeichen angeben oder die Spalte anders zuordnen.',
  },
};

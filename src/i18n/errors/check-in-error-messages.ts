import type { CHECK_IN_ERROR_STATUSES } from '../../domain/errors/check-in-errors';
import type { ErrorCatalog } from './error-catalog';

function formatExampleSplit(total: string | number | undefined): string {
  return Number(total) > 1 ? `0/1/${Number(total) - 1}` : '0/0/1';
}

export const checkInErrorMessages: ErrorCatalog<keyof typeof CHECK_IN_ERROR_STATUSES> = {
  en: {
    duplicate_unit: 'This unit is already checked in.',
    diet_exceeds_strength: ({ total }) => `Vegetarians and vegans together exceed the strength of ${total}.`,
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
    scan_incomplete: ({ missing, count: partCount }) =>
      `This code has ${partCount}\u00a0parts. Still missing: ${missing}.`,
    scan_keyboard_layout:
      'The scanner types with a different keyboard layout than this device. Set both to the same layout.',
    scan_not_recognized: 'This is not the code of a unit registration sheet (Erfassungsbogen).',
    scan_too_large: ({ max }) =>
      `The sheet is larger than ${max}\u00a0KiB when unpacked. Enter the unit by hand.`,
    scan_version_unsupported: ({ version, max }) =>
      `This sheet has the newer format ${version}; the app reads up to ${max}. Enter the unit by hand and update the app later.`,
    organization_name_taken: ({ name }) => `This name already stands for ${name}.`,
  },
  'en-US': {
    scan_not_recognized: 'This is not the code of a unit registration sheet.',
  },
  de: {
    duplicate_unit: 'Diese Einheit ist bereits angemeldet.',
    diet_exceeds_strength: ({ total }) =>
      `Vegetarisch und vegan sind zusammen mehr als die Stärke von ${total}.`,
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
    scan_incomplete: ({ missing, count: partCount }) =>
      `Dieser Code hat ${partCount}\u00a0Teile. Es fehlen noch: ${missing}.`,
    scan_keyboard_layout:
      'Der Handscanner nutzt ein anderes Tastaturlayout als dieses Gerät. Bitte beide gleich einstellen.',
    scan_not_recognized: 'Das ist kein Code eines Einheiten-Erfassungsbogens.',
    scan_too_large: ({ max }) =>
      `Der Bogen ist entpackt größer als ${max}\u00a0KiB. Bitte die Einheit von Hand erfassen.`,
    scan_version_unsupported: ({ version, max }) =>
      `Dieser Bogen hat das neuere Format ${version}, die App liest bis ${max}. Bitte die Einheit von Hand erfassen und die App später aktualisieren.`,
    organization_name_taken: ({ name }) => `Dieser Name steht bereits für ${name}.`,
  },
};

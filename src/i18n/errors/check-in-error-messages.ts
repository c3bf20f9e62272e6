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
    too_many_vehicles: ({ max }) => `A unit can have at most ${max} vehicles.`,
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
    too_many_vehicles: ({ max }) => `Eine Einheit kann höchstens ${max} Fahrzeuge haben.`,
  },
};

import { Buffer } from 'buffer';
import Papa from 'papaparse';
import { CSV_LINE_BREAK_MARKER } from '../../domain/exports/export-kind';
import type { DataValue } from '../tables/data-column';

// Excel splits a UTF-8 file at the list separator of its locale, which is ";" in German and "," in English. It splits
// a UTF-16LE file at tabs in every locale. Numbers must be integers, because the decimal separator differs too.

export const CSV_BYTE_ORDER_MARK = Uint8Array.of(0xff, 0xfe);

const FORMULA = String.raw`\s*[=+\-@＝＋－＠]`;
const CONSTANT = String.raw`(?:true|false|wahr|falsch|#[a-z][a-z/0]*[!?]?)$`;
const MONTH = String.raw`(?:jan|jän|feb|mar|mär|mrz|apr|mai|may|jun|jul|aug|sep|oct|okt|nov|dec|dez)[a-z]*(?![a-z])`;
const NUMBER_OR_DATE = String.raw`(?=.{1,70}$)(?=.*\d)(?:[\d\s.,:/%()€$£+-]|(?<=\d ?)[eap]m?(?![a-z])|${MONTH})+$`;

/** Text that a spreadsheet would evaluate or convert, such as `=A1`, `1/44`, `0171 234567` or `MAI 12`. */
const CONVERTIBLE_TEXT_PATTERN = new RegExp(`^(?:${FORMULA}|${CONSTANT}|${NUMBER_OR_DATE})`, 'i');

/** Some Excel versions end the record at a line break, even within quotes, and a typed space does not find U+00A0. */
function replaceWhiteSpace(value: DataValue): DataValue {
  return typeof value === 'string'
    ? value.replace(/\r\n?|\n/g, CSV_LINE_BREAK_MARKER).replaceAll('\u00a0', ' ')
    : value;
}

/** Convertible text gets a leading apostrophe. `rows` must not be empty. */
export function encodeCsvRows(rows: DataValue[][]): Uint8Array {
  const text = Papa.unparse(
    rows.map((row) => row.map(replaceWhiteSpace)),
    { delimiter: '\t', escapeFormulae: CONVERTIBLE_TEXT_PATTERN },
  );
  return new Uint8Array(Buffer.from(`${text}\r\n`, 'utf16le'));
}

import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';
import { AppError } from '../errors/app-error';
import { HEADER_SEARCH_ROW_COUNT, scoreHeaderRow, type Rows } from './detect-columns';

const DELIMITERS = ['\t', ';', ',', '|'];

/** Title rows mislead a count of fields, so the delimiter that reveals the most known headers is chosen. */
function findDelimiter(text: string): string | undefined {
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    // A known header beside other cells outranks one alone in its row, which every delimiter reveals.
    return Math.max(0, ...data.map((cells) => scoreHeaderRow(cells) * Math.min(cells.length, 2)));
  });
  return DELIMITERS[scores.indexOf(Math.max(1, ...scores))];
}

/**
 * Replaces each cell that is one bare quotation mark with U+3003. Two of them would otherwise enclose a valid quoted
 * cell and merge their rows. A quoted cell is skipped if at least one of its marks adjoins its text.
 */
function replaceBareQuotes(text: string, delimiter: string): string {
  const cellCharacter = `[^${delimiter}\\n]`;
  const content = '[^"]*(?:""[^"]*)*';
  const quotedCell = `"(?! *(?!${cellCharacter}))${content}"|"${content}(?<=[^${delimiter}\\n ])"`;
  const pattern = new RegExp(`(?<!${cellCharacter})(?:(${quotedCell})|") *(?!${cellCharacter})`, 'g');
  return text.replace(pattern, (match, quotedText) => (quotedText ? match : '〃'));
}

/** Splits CSV, or cells copied from a spreadsheet. */
export function readDelimitedText(text: string): Rows {
  const normalizedText = text.replace(/\r\n?/g, '\n').replace(/\n$/, '');
  const delimiter =
    findDelimiter(normalizedText) ?? DELIMITERS.find((candidate) => text.includes(candidate)) ?? ',';
  const { data, errors } = Papa.parse<string[]>(replaceBareQuotes(normalizedText, delimiter), { delimiter });
  // A stray quote merges the following rows into one cell.
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (!quoteError) return data;
  const row = (quoteError.row ?? 0) + 1;
  throw new AppError('import_quote_unclosed', `Malformed quotes in row=${row}`, { parameters: { row } });
}

/** Reads UTF-8, and UTF-16 with a byte order mark, as Excel and the CSV export write it. */
export function decodeText(bytes: Uint8Array): string {
  const text = legacyHookDecode(bytes);
  if (text.includes('\ufffd'))
    throw new AppError('import_not_utf8', 'File is not valid UTF-8 or UTF-16; save it as CSV UTF-8 or XLSX');
  return text;
}

import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';
import { AppError } from '../../errors/app-error';
import { createTimeSlicer, type ProgressOptions, type TimeSlicer } from '../../progress';
import { scoreHeaderRow } from '../detect-columns';
import { enforceImportLimit, MAX_COLUMN_COUNT } from '../import-limits';
import { enforceReadRowLimit, HEADER_SEARCH_ROW_COUNT, storeCell, type SheetRow } from './sheet-rows';

export type TextEncoding = 'utf-8' | 'windows-1252';

const DELIMITERS = ['\t', ';', ',', '|'];
/** Papa Parse's `chunkSize` option slices the whole remaining text for each chunk, and Hermes copies every slice. */
const CHUNK_LENGTH = 16_384;
const MAX_RECORD_LENGTH = 16 * CHUNK_LENGTH;
const CONTENT_PATTERN = /[^\s;,|]/;

/** A byte order mark overrides `encoding`, so UTF-16 is read as Excel and the CSV export write it. */
export function decodeText(bytes: Uint8Array, encoding: TextEncoding): string {
  const text = legacyHookDecode(bytes, encoding);
  if (text.includes('\ufffd'))
    throw new AppError('import_not_utf8', 'File is not valid UTF-8 or UTF-16; pass encoding=windows-1252');
  return text;
}

/** The delimiter that yields the most known headers. The field count is unreliable because of title rows. */
async function findDelimiter(text: string, slicer: TimeSlicer): Promise<string> {
  const startIndex = Math.max(0, text.search(CONTENT_PATTERN));
  const sample = text.slice(startIndex, startIndex + CHUNK_LENGTH);
  const scores: number[] = [];
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(sample, { delimiter, skipEmptyLines: 'greedy' });
    // A known header beside other cells outranks one alone in its row, which every delimiter yields.
    const rowScores = data
      .slice(0, HEADER_SEARCH_ROW_COUNT)
      .map((cells) => scoreHeaderRow(cells) * Math.min(cells.length, 2));
    scores.push(Math.max(0, ...rowScores));
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
  const bestScore = Math.max(...scores);
  const candidates = DELIMITERS.filter((_, index) => scores[index] === bestScore);
  const delimiter =
    bestScore > 0 ? candidates[0] : candidates.find((candidate) => sample.includes(candidate));
  return delimiter ?? ',';
}

async function normalizeLineBreaks(text: string, slicer: TimeSlicer): Promise<string> {
  if (!text.includes('\r')) return text;
  const chunks: string[] = [];
  for (let startIndex = 0; startIndex < text.length;) {
    const endIndex = startIndex + CHUNK_LENGTH + (text[startIndex + CHUNK_LENGTH] === '\n' ? 1 : 0);
    chunks.push(text.slice(startIndex, endIndex).split(/\r\n?/).join('\n'));
    startIndex = endIndex;
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
  return chunks.join('');
}

/**
 * Shortens the runs of empty fields beyond `MAX_COLUMN_COUNT`, whose gaps `storeCell` closes anyway, and empties the
 * records that have only quoted empty fields. The parser would allocate each of these fields.
 */
async function removeEmptyFields(text: string, delimiter: string, slicer: TimeSlicer): Promise<string> {
  const delimiterRunPattern = new RegExp(`[${delimiter}]{16,}`, 'g');
  const blankRecordPattern = new RegExp(`^""(?:[${delimiter}]"")+$`, 'gm');
  if (!text.includes(delimiter.repeat(MAX_COLUMN_COUNT)) && !text.includes(`\n""${delimiter}`)) return text;
  const chunks: string[] = [];
  for (let startIndex = 0; startIndex < text.length;) {
    const endIndex = text.indexOf('\n', startIndex + CHUNK_LENGTH) + 1 || text.length;
    const chunk = text.slice(startIndex, endIndex).replace(blankRecordPattern, '');
    chunks.push(chunk.replace(delimiterRunPattern, (run) => run.slice(0, MAX_COLUMN_COUNT)));
    startIndex = endIndex;
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
  return chunks.join('');
}

/**
 * Replaces each cell that is one bare quotation mark with U+3003. Two of them would otherwise enclose a valid quoted
 * cell and merge their rows. A quoted cell is skipped if at least one of its marks adjoins its text.
 */
async function replaceBareQuotes(text: string, delimiter: string, slicer: TimeSlicer): Promise<string> {
  if (!text.includes('"')) return text;
  const cellCharacter = `[^${delimiter}\\n]`;
  const content = '[^"]*(?:""[^"]*)*';
  const quotedCell = `"(?! *(?!${cellCharacter}))${content}"|"${content}(?<=[^${delimiter}\\n ])"`;
  const pattern = new RegExp(`(?<!${cellCharacter})(?:(${quotedCell})|") *(?!${cellCharacter})`, 'g');
  const segments: string[] = [];
  let startIndex = 0;
  for (const match of text.matchAll(pattern)) {
    if (!match[1]) {
      segments.push(text.slice(startIndex, match.index));
      startIndex = match.index + 1;
    }
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
  return [...segments, text.slice(startIndex)].join('〃');
}

interface ParsedChunk {
  /** Empty if the chunk has only blank records. */
  records: Papa.ParseStepResult<string[]>[];
  recordCount: number;
  endIndex: number;
}

/** Parses the complete records in `length` characters from `startIndex`, and at least one. */
function parseChunk(text: string, delimiter: string, startIndex: number, length = CHUNK_LENGTH): ParsedChunk {
  // Papa Parse strips a leading U+FEFF without counting it in `cursor`.
  if (text[startIndex] === '\ufeff') startIndex++;
  const chunk = text.slice(startIndex, startIndex + length);
  if (!CONTENT_PATTERN.test(chunk) && chunk.includes('\n')) {
    const endIndex = startIndex + chunk.lastIndexOf('\n') + 1;
    return { records: [], recordCount: chunk.split('\n').length - 1, endIndex };
  }
  const records: ParsedChunk['records'] = [];
  Papa.parse<string[]>(chunk, { delimiter, newline: '\n', step: (record) => void records.push(record) });
  if (startIndex + length >= text.length)
    return { records, recordCount: records.length, endIndex: text.length };
  if (records.length > 1) records.pop();
  else if (length < MAX_RECORD_LENGTH) return parseChunk(text, delimiter, startIndex, 4 * length);
  // An unclosed quote is left for the caller, which knows its row number.
  else if (!records[0]?.errors.length) enforceImportLimit('import_too_many_columns', length);
  return {
    records,
    recordCount: records.length,
    endIndex: startIndex + (records.at(-1)?.meta.cursor ?? length),
  };
}

/** Empty for a blank record. Trailing empty fields are retained, since extra cells are detected by the header's length. */
function toCells(fields: readonly string[]): string[] {
  const cells: string[] = [];
  fields.forEach((field, index) => storeCell(cells, index, field));
  while (cells.length > 0 && cells.length < Math.min(fields.length, MAX_COLUMN_COUNT)) cells.push('');
  return cells;
}

/** Splits CSV, or cells copied from a spreadsheet. */
export async function readDelimitedText(
  rawText: string,
  { signal, onProgress }: ProgressOptions,
): Promise<SheetRow[]> {
  const slicer = createTimeSlicer(signal);
  const normalizedText = await normalizeLineBreaks(rawText, slicer);
  const delimiter = await findDelimiter(normalizedText, slicer);
  const shortenedText = await removeEmptyFields(normalizedText, delimiter, slicer);
  const text = await replaceBareQuotes(shortenedText, delimiter, slicer);
  const rows: SheetRow[] = [];
  for (let startIndex = 0, firstRowNumber = 1; startIndex < text.length;) {
    const { records, recordCount, endIndex } = parseChunk(text, delimiter, startIndex);
    for (const [index, { data, errors }] of records.entries()) {
      const rowNumber = firstRowNumber + index;
      // An unbalanced quote merges the following rows into one cell.
      if (errors.some(({ type }) => type === 'Quotes')) {
        const parameters = { row: rowNumber };
        throw new AppError('import_quote_unclosed', `Malformed quotes in row=${rowNumber}`, { parameters });
      }
      const cells = toCells(data);
      if (cells.length > 0) enforceReadRowLimit(rows.push({ rowNumber, cells }));
    }
    firstRowNumber += recordCount;
    startIndex = endIndex;
    if (!slicer.isExpired()) continue;
    onProgress?.(startIndex / text.length);
    await slicer.yieldToEventLoop();
  }
  return rows;
}

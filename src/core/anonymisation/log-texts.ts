import { findPhoneNumbers } from '../../domain/anonymisation/find-contact-details';
import type { TemplateMatcher } from '../../domain/anonymisation/template-matcher';
import { listLetterTokens, replaceWords } from '../../domain/anonymisation/term-matcher';
import type { RemainingText } from '../../domain/anonymisation/term-selection';
import { addTermSource, type TermSources } from '../../domain/anonymisation/term-sources';
import { createTimeSlicer, type ProgressOptions } from '../../domain/progress';
import type { DatabaseReader } from '../database/schema';
import { scanEntryValues } from './entry-values';

/** A distinct text that anonymisation redacts instead of deleting it. */
export interface LogText {
  text: string;
  /** Of its first occurrence. */
  field: string;
  isGenerated: boolean;
  seqs: number[];
}

/** `formatQuantity` joins a number and its unit with U+00A0. */
const QUANTITY_PATTERN = /(?<![^ \n(])[1-9]\d{0,5}(?:[.,]\d\d?)?\u00a0(?!\d)/g;

/** Removes the counts and entry numbers that the app wrote, which would otherwise be proposed as phone numbers. */
function removeGeneratedNumbers(text: string, templateMatcher: TemplateMatcher): string {
  if (findPhoneNumbers(text).length === 0) return text;
  return replaceWords(
    text,
    templateMatcher.findWordIndexes(text, () => true),
  ).replace(QUANTITY_PATTERN, '');
}

/** In order of first occurrence. It also adds every value to `sources`. */
export async function collectLogTexts(
  reader: DatabaseReader,
  deploymentId: string,
  templateMatcher: TemplateMatcher,
  options: ProgressOptions,
  sources?: TermSources,
): Promise<LogText[]> {
  const logTexts = new Map<string, LogText>();
  await scanEntryValues(reader, deploymentId, options, (values, { seq }) => {
    for (const { field, value, isPersonalData, isGenerated = false } of values) {
      const logText = logTexts.get(value);
      if (sources && logText?.field !== field)
        addTermSource(
          sources,
          field,
          isGenerated ? removeGeneratedNumbers(value, templateMatcher) : value,
          isGenerated,
        );
      if (isPersonalData) continue;
      if (logText) {
        logText.seqs.push(seq);
        logText.isGenerated &&= isGenerated;
      } else logTexts.set(value, { text: value, field, isGenerated, seqs: [seq] });
    }
  });
  return [...logTexts.values()];
}

const SEGMENT_SEPARATOR_PATTERN = /\n| · /;

/**
 * The typed texts, and each segment of a generated text that has a word from neither the message templates nor a logged
 * field: a reason, a note, or a typed section of a report.
 */
export async function listRemainingTexts(
  logTexts: readonly LogText[],
  templateMatcher: TemplateMatcher,
  signal?: AbortSignal,
): Promise<RemainingText[]> {
  const slicer = createTimeSlicer(signal);
  const isProse = ({ field }: LogText): boolean => field === 'subject' || field === 'text';
  const knownTokens = new Set(templateMatcher.tokens);
  const listedTokens = new Set<string>();
  const visitedSegments = new Set<string>();
  const fieldTexts: RemainingText[] = [];
  const proseTexts: RemainingText[] = [];
  for (const logText of [...logTexts.filter((text) => !isProse(text)), ...logTexts.filter(isProse)]) {
    const { isGenerated, seqs } = logText;
    for (const text of isGenerated ? logText.text.split(SEGMENT_SEPARATOR_PATTERN) : [logText.text]) {
      if (isGenerated && visitedSegments.has(text)) continue;
      visitedSegments.add(text);
      const tokens = listLetterTokens(text);
      if (isGenerated && tokens.every((token) => knownTokens.has(token))) continue;
      const hasNewWord = tokens.some((token) => !listedTokens.has(token));
      (isProse(logText) ? proseTexts : fieldTexts).push({ text, seq: seqs[0] as number, hasNewWord });
      for (const token of tokens) {
        listedTokens.add(token);
        if (!isProse(logText)) knownTokens.add(token);
      }
    }
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
  return proseTexts.concat(fieldTexts);
}

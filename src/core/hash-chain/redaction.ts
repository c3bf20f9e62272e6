import { ANONYMISED_PLACEHOLDER, WORD_PATTERN } from '../../domain/log/log-entry';
import { FREE_TEXT_FIELDS } from '../../domain/log/logged-fields';
import { serializeContent, type ContentColumns } from './canonical-parts';
import { parseJsonColumn } from './json-columns';

type HashFunction = (text: string) => string;
type StringMapper = (text: string, isFreeText: boolean, isInEvent?: boolean) => string;
type RedactableContent = ContentColumns & { redaction_proofs: string | null };

const PROOF_PATTERN = /^[0-9a-f]{64}$/;

/** Replaces the strings inside `value` in place, in canonical order. */
function mapEventStrings(
  value: unknown,
  mapString: StringMapper,
  key = '',
  isInFieldValues = false,
): unknown {
  if (typeof value === 'string') return mapString(value, isInFieldValues && FREE_TEXT_FIELDS.has(key), true);
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value))
    return value.map((item) => mapEventStrings(item, mapString, key, isInFieldValues));
  const members = value as Record<string, unknown>;
  const areFieldValues = isInFieldValues || key === 'field_values';
  for (const childKey of Object.keys(members).sort())
    members[childKey] = mapEventStrings(members[childKey], mapString, childKey, areFieldValues);
  return members;
}

function mapEventColumn(json: string, mapString: StringMapper): string {
  const event = parseJsonColumn(json);
  return event === undefined ? mapString(json, true) : JSON.stringify(mapEventStrings(event, mapString));
}

/** Maps each string value in canonical order, and sets `salt` to null. */
function mapContentStrings(content: ContentColumns, mapString: StringMapper): ContentColumns {
  return {
    control_mark: content.control_mark && mapString(content.control_mark, true),
    event: content.event && mapEventColumn(content.event, mapString),
    medium: content.medium && mapString(content.medium, true),
    salt: null,
    subject: mapString(content.subject, true),
    text: mapString(content.text, true),
    writer_role: content.writer_role && mapString(content.writer_role, true),
  };
}

function isSingleWord(text: string): boolean {
  return text !== '' && !text.includes(' ') && !text.includes('\n');
}

function mapContentWords(
  content: ContentColumns,
  mapWord: (word: string, wordIndex: number, isFreeText: boolean) => string,
): ContentColumns {
  let wordIndex = 0;
  return mapContentStrings(content, (text, isFreeText) =>
    // Most strings of an event are ids, enums and timestamps, for which the pattern would be the larger cost.
    isSingleWord(text)
      ? mapWord(text, wordIndex++, isFreeText)
      : text.replace(WORD_PATTERN, (word) => mapWord(word, wordIndex++, isFreeText)),
  );
}

export function computeRedactableHash(
  content: ContentColumns & { salt: string },
  computeSha256: HashFunction,
): string {
  const hashedContent = mapContentWords(content, (word, wordIndex) =>
    computeSha256(computeSha256(content.salt + wordIndex) + word),
  );
  return computeSha256(serializeContent(hashedContent));
}

function parseProofs(json: string | null): unknown[] {
  const proofs = json === null ? null : parseJsonColumn(json);
  return Array.isArray(proofs) ? proofs : [];
}

/** The `redactable_hash` of a redacted content; null if a proof is malformed or a protected value is redacted. */
export function computeHashFromProofs(
  content: RedactableContent,
  computeSha256: HashFunction,
): string | null {
  const proofs = parseProofs(content.redaction_proofs);
  let validProofCount = 0;
  let wordCount = 0;
  const hashedContent = mapContentWords(content, (word, wordIndex, isFreeText) => {
    wordCount++;
    const proof = proofs[wordIndex];
    const isHidden = word === ANONYMISED_PLACEHOLDER;
    // With another proof length, characters could move between `proof` and `word` without changing the hash.
    if (typeof proof !== 'string' || !PROOF_PATTERN.test(proof) || (isHidden && !isFreeText)) return word;
    validProofCount++;
    return isHidden ? proof : computeSha256(proof + word);
  });
  return validProofCount === wordCount && wordCount === proofs.length
    ? computeSha256(serializeContent(hashedContent))
    : null;
}

/**
 * Redacts words of the free text and keeps `redactable_hash` verifiable. `redactWords` replaces whole words with the
 * placeholder, one for one. An already redacted content can be redacted further. Returns null if no word was redacted.
 */
export function redactContent(
  content: RedactableContent,
  redactWords: (text: string, isInEvent: boolean) => string,
  computeSha256: HashFunction,
): RedactableContent | null {
  const originalTexts: string[] = [];
  let hasRedactedWords = false;
  const redactedContent = mapContentStrings(content, (text, isFreeText, isInEvent = false) => {
    const redactedText = isFreeText ? redactWords(text, isInEvent) : text;
    originalTexts.push(text);
    hasRedactedWords ||= redactedText !== text;
    return redactedText;
  });
  if (!hasRedactedWords) return null;

  const originalWords = originalTexts.flatMap((text) => text.match(WORD_PATTERN) ?? []);
  const previousProofs = parseProofs(content.redaction_proofs);
  const proofs: string[] = [];
  mapContentWords(redactedContent, (word, wordIndex) => {
    const originalWord = originalWords[wordIndex] ?? '';
    const proof =
      content.salt === null ? String(previousProofs[wordIndex]) : computeSha256(content.salt + wordIndex);
    const isWordHash = content.salt === null && originalWord === ANONYMISED_PLACEHOLDER;
    proofs.push(word === ANONYMISED_PLACEHOLDER && !isWordHash ? computeSha256(proof + originalWord) : proof);
    return word;
  });
  return { ...redactedContent, redaction_proofs: JSON.stringify(proofs) };
}

/** Applies `redactWords` to the value of a logged field, as `redactContent` does inside an event. Mutates `value`. */
export function redactFieldValue(
  field: string,
  value: unknown,
  redactWords: (text: string) => string,
): unknown {
  return mapEventStrings(value, (text, isFreeText) => (isFreeText ? redactWords(text) : text), field, true);
}

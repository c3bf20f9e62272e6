import { replaceWords, splitWords, toTermKey } from '../anonymisation/term-matcher';
import type { WriterProfile } from '../profiles/writer-profile';
import { createTimeSlicer } from '../progress';
import type { DeploymentRecords, PersonalData, PersonalDataRecord } from './personal-data';

export interface RecordPart {
  field: string;
  value: string;
  /** The indexes of the words that are proposed for redaction. */
  redactedIndexes: ReadonlySet<number>;
}

/** A log entry that concerns the person, before the user's review. */
export interface CandidateRecord extends Pick<PersonalDataRecord, 'seq' | 'occurred_at' | 'roles'> {
  id: string;
  deployment: Omit<DeploymentRecords, 'records'>;
  parts: RecordPart[];
  /** It may also concern someone else, so it is exported only if the user includes it. */
  needsReview: boolean;
}

export interface CandidateData {
  name: string;
  profiles: WriterProfile[];
  /** By deployment, in log order. */
  records: CandidateRecord[];
}

/** The user's decisions. */
export interface RecordReview {
  isIncludedById: Record<string, boolean>;
  /** A redaction applies to every record, and an exemption from it to only one. */
  redactedWordKeys: string[];
  unredactedWordIds: string[];
}

export const EMPTY_REVIEW: RecordReview = { isIncludedById: {}, redactedWordKeys: [], unredactedWordIds: [] };

/** Null while the record awaits its review. */
export function getInclusion({ id, needsReview }: CandidateRecord, review: RecordReview): boolean | null {
  return review.isIncludedById[id] ?? (needsReview ? null : true);
}

export function setInclusion(
  review: RecordReview,
  records: readonly CandidateRecord[],
  isIncluded: boolean,
): RecordReview {
  const decisions = Object.fromEntries(records.map(({ id }) => [id, isIncluded]));
  return { ...review, isIncludedById: { ...review.isIncludedById, ...decisions } };
}

export interface RecordWord {
  id: string;
  text: string;
  isRedacted: boolean;
}

/** One list for each of the record's parts. */
export function listRecordWords(
  record: CandidateRecord,
  { redactedWordKeys, unredactedWordIds }: RecordReview,
): RecordWord[][] {
  return record.parts.map(({ value, redactedIndexes }, partIndex) =>
    splitWords(value).map((text, wordIndex) => {
      const id = `${record.id}:${partIndex}:${wordIndex}`;
      const isRedactedByUser = redactedWordKeys.length > 0 && redactedWordKeys.includes(toTermKey(text));
      return {
        id,
        text,
        isRedacted: (isRedactedByUser || redactedIndexes.has(wordIndex)) && !unredactedWordIds.includes(id),
      };
    }),
  );
}

export function toggleRecordWord(review: RecordReview, { id, text, isRedacted }: RecordWord): RecordReview {
  const { redactedWordKeys, unredactedWordIds } = review;
  const key = toTermKey(text);
  if (unredactedWordIds.includes(id))
    return { ...review, unredactedWordIds: unredactedWordIds.filter((otherId) => otherId !== id) };
  if (!isRedacted) return { ...review, redactedWordKeys: [...redactedWordKeys, key] };
  return redactedWordKeys.includes(key)
    ? { ...review, redactedWordKeys: redactedWordKeys.filter((otherKey) => otherKey !== key) }
    : { ...review, unredactedWordIds: [...unredactedWordIds, id] };
}

/** The review screen and both file formats show this. */
export function toExportedRecord(record: CandidateRecord, review: RecordReview): PersonalDataRecord {
  const { seq, occurred_at, roles, parts } = record;
  const exportedRecord: PersonalDataRecord = { seq, occurred_at, roles, subject: '', text: '', fields: [] };
  listRecordWords(record, review).forEach((words, partIndex) => {
    const { field, value: originalValue } = parts[partIndex] as RecordPart;
    const value = replaceWords(
      originalValue,
      new Set(words.flatMap(({ isRedacted }, index) => (isRedacted ? index : []))),
    );
    if (field === 'subject' || field === 'text') exportedRecord[field] = value;
    else exportedRecord.fields.push({ field, value });
  });
  return exportedRecord;
}

/** The data subject's export: `records` as included and redacted by `review`. */
export async function applyReview(
  { name, profiles, records }: CandidateData,
  review: RecordReview,
  signal?: AbortSignal,
): Promise<PersonalData> {
  const slicer = createTimeSlicer(signal);
  const includedRecords = records.filter((record) => getInclusion(record, review));
  const deployments: DeploymentRecords[] = [];
  for (const record of includedRecords) {
    if (deployments.at(-1)?.id !== record.deployment.id)
      deployments.push({ ...record.deployment, records: [] });
    deployments.at(-1)?.records.push(toExportedRecord(record, review));
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
  return { name, profiles, deployments, omitted_record_count: records.length - includedRecords.length };
}

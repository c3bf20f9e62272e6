import { replaceWords, splitWords, toTermKey } from '../anonymisation/term-matcher';
import type { WriterProfile } from '../profiles/writer-profile';
import { createTimeSlicer } from '../progress';
import type { DeploymentRecords, PersonalData, PersonalDataRecord } from './personal-data';

export interface RecordPart {
  field: string;
  value: string;
  /** The words that are proposed for hiding. */
  hiddenIndexes: ReadonlySet<number>;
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
  /** A word is hidden in every record, and revealed in only one. */
  hiddenWordKeys: string[];
  revealedWordIds: string[];
}

export const EMPTY_REVIEW: RecordReview = { isIncludedById: {}, hiddenWordKeys: [], revealedWordIds: [] };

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
  isHidden: boolean;
}

/** One list for each of the record's parts. */
export function listRecordWords(
  record: CandidateRecord,
  { hiddenWordKeys, revealedWordIds }: RecordReview,
): RecordWord[][] {
  return record.parts.map(({ value, hiddenIndexes }, partIndex) =>
    splitWords(value).map((text, wordIndex) => {
      const id = `${record.id}:${partIndex}:${wordIndex}`;
      const isHiddenByUser = hiddenWordKeys.length > 0 && hiddenWordKeys.includes(toTermKey(text));
      return {
        id,
        text,
        isHidden: (isHiddenByUser || hiddenIndexes.has(wordIndex)) && !revealedWordIds.includes(id),
      };
    }),
  );
}

export function toggleRecordWord(review: RecordReview, { id, text, isHidden }: RecordWord): RecordReview {
  const { hiddenWordKeys, revealedWordIds } = review;
  const key = toTermKey(text);
  if (revealedWordIds.includes(id))
    return { ...review, revealedWordIds: revealedWordIds.filter((otherId) => otherId !== id) };
  if (!isHidden) return { ...review, hiddenWordKeys: [...hiddenWordKeys, key] };
  return hiddenWordKeys.includes(key)
    ? { ...review, hiddenWordKeys: hiddenWordKeys.filter((otherKey) => otherKey !== key) }
    : { ...review, revealedWordIds: [...revealedWordIds, id] };
}

/** The review screen and both file formats show this. */
export function toExportedRecord(record: CandidateRecord, review: RecordReview): PersonalDataRecord {
  const { seq, occurred_at, roles, parts } = record;
  const exportedRecord: PersonalDataRecord = { seq, occurred_at, roles, subject: '', text: '', fields: [] };
  listRecordWords(record, review).forEach((words, partIndex) => {
    const { field, value: originalValue } = parts[partIndex] as RecordPart;
    const value = replaceWords(
      originalValue,
      new Set(words.flatMap(({ isHidden }, index) => (isHidden ? index : []))),
    );
    if (field === 'subject' || field === 'text') exportedRecord[field] = value;
    else exportedRecord.fields.push({ field, value });
  });
  return exportedRecord;
}

/** What is handed to the person. */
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

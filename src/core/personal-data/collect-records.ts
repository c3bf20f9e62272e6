import { findPhoneNumbers } from '../../domain/anonymisation/find-contact-details';
import { replaceWords, splitWords } from '../../domain/anonymisation/term-matcher';
import { isNameField } from '../../domain/anonymisation/term-sources';
import { memoizeByText } from '../../domain/memoize-by-text';
import { splitPersons, toSpellingKey } from '../../domain/personal-data/name-spellings';
import type { PersonalDataSearchResult, PersonRole } from '../../domain/personal-data/personal-data';
import type { CandidateData, CandidateRecord, RecordPart } from '../../domain/personal-data/record-review';
import { createTextClassifier, type TextClassifier } from '../../domain/personal-data/text-classifier';
import { scaleStepProgress, type ProgressOptions } from '../../domain/progress';
import { scanEntryValues, type EntryValue } from '../anonymisation/entry-values';
import { createLogTemplateMatcher } from '../anonymisation/log-templates';
import type { DatabaseReader } from '../database/schema';
import { listDeployments } from '../deployments/deployment-queries';
import { listProfiles } from '../profiles/profile-queries';
import { isSharedPhoneField } from './search-personal-data';

const ROLE_BY_FIELD: Readonly<Record<string, PersonRole>> = {
  writer_name: 'writer',
  sender: 'sender',
  recipient: 'recipient',
  contact_name: 'contact',
  reporting_contact: 'contact',
};

type RecordContent = Pick<CandidateRecord, 'roles' | 'parts' | 'needsReview'>;

/** The returned function gives null for an entry that does not concern the person. */
function createRecordBuilder(
  classifier: TextClassifier,
  spellingKeys: ReadonlySet<string>,
): (values: readonly EntryValue[]) => RecordContent | null {
  const parseNameField = memoizeByText((value) => {
    const persons = splitPersons(value);
    const dataSubjectFlags = persons.map((person) => spellingKeys.has(toSpellingKey(person)));
    // The separator after each person counts as a separate word.
    const redactionFlags = persons.flatMap((person, index) => [
      ...splitWords(person).map(() => !dataSubjectFlags[index]),
      false,
    ]);
    return {
      hasPerson: dataSubjectFlags.includes(true),
      text: persons.join(' / '),
      redactedIndexes: new Set(redactionFlags.flatMap((isRedacted, index) => (isRedacted ? index : []))),
    };
  });
  const isDataSubjectContactField = ({ contactName }: EntryValue): boolean =>
    !!contactName && parseNameField(contactName).hasPerson;
  const isDataSubjectNameField = ({ field, value }: EntryValue): boolean =>
    isNameField(field) && parseNameField(value).hasPerson;

  function findRole(entryValue: EntryValue): PersonRole | null {
    if (isDataSubjectNameField(entryValue)) return ROLE_BY_FIELD[entryValue.field] ?? 'mentioned';
    if (isDataSubjectContactField(entryValue)) return 'contact';
    return !isNameField(entryValue.field) && classifier.mentionsPerson(entryValue.value) ? 'mentioned' : null;
  }

  function buildPart(entryValue: EntryValue): RecordPart & { needsReview: boolean } {
    const { field, value, isGenerated = false } = entryValue;
    if (isDataSubjectNameField(entryValue)) {
      const { text, redactedIndexes } = parseNameField(value);
      // The number in "Eva Lang / Zugführer 0171 1234567" can be someone else's.
      const hasContactDetails = value.includes('@') || findPhoneNumbers(value).length > 0;
      return {
        field,
        value: text,
        redactedIndexes,
        needsReview: redactedIndexes.size > 0 || hasContactDetails,
      };
    }
    if (field === 'contact_phone' && isDataSubjectContactField(entryValue)) {
      const isShared = isSharedPhoneField(entryValue);
      const redactedIndexes = new Set(isShared ? splitWords(value).keys() : []);
      const isSingleNumber = !/\p{L}/u.test(value) && findPhoneNumbers(value).length <= 1;
      return { field, value, redactedIndexes, needsReview: isShared || !isSingleNumber };
    }
    const redactedIndexes = classifier.findThirdPartyWordIndexes(value, isGenerated);
    return {
      field,
      value,
      redactedIndexes,
      needsReview: !isGenerated || redactedIndexes.size > 0 || !classifier.isOperational(value),
    };
  }

  return (values) => {
    const valueRoles = values.map(findRole);
    const roles = [...new Set(valueRoles.filter((role) => role !== null))];
    if (roles.length === 0) return null;
    // The text of an entry that the data subject only wrote is not their personal data.
    const includesProse = roles.some((role) => role !== 'writer');
    const parts = values
      .filter(
        ({ field }, index) =>
          valueRoles[index] || (includesProse && (field === 'subject' || field === 'text')),
      )
      .map(buildPart);
    return { roles, parts, needsReview: parts.some(({ needsReview }) => needsReview) };
  };
}

/** The profiles and entries of the person whose spellings have `selectedKeys`, with third parties proposed for redaction. */
export async function collectRecords(
  reader: DatabaseReader,
  result: PersonalDataSearchResult,
  selectedKeys: readonly string[],
  options: ProgressOptions = {},
): Promise<CandidateData> {
  const spellingKeys = new Set(selectedKeys);
  const classifier = await createTextClassifier(
    result,
    spellingKeys,
    createLogTemplateMatcher(),
    options.signal,
  );
  const buildRecord = createRecordBuilder(classifier, spellingKeys);
  const deployments = spellingKeys.size > 0 ? await listDeployments(reader) : [];
  const records: CandidateRecord[] = [];
  for (const [index, { id, name, started_at }] of deployments.entries()) {
    const deployment = {
      id,
      started_at,
      name: replaceWords(name, classifier.findThirdPartyWordIndexes(name, false)),
    };
    await scanEntryValues(
      reader,
      id,
      scaleStepProgress(options, index, deployments.length),
      (values, { seq, occurred_at }) => {
        const content = buildRecord(values);
        if (content) records.push({ ...content, id: `${id}:${seq}`, deployment, seq, occurred_at });
      },
    );
  }
  const profiles = (await listProfiles(reader)).filter(({ name }) => spellingKeys.has(toSpellingKey(name)));
  return {
    name: result.spellings.find(({ key }) => spellingKeys.has(key))?.text ?? result.name,
    profiles,
    records,
  };
}

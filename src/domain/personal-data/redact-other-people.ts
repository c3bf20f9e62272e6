import { deriveTerms, listGenitiveTerms } from '../anonymisation/derive-terms';
import { createTermMatcher, tokenizeText } from '../anonymisation/term-matcher';
import { createTimeSlicer } from '../progress';
import {
  createNameMatcher,
  toPersonKey,
  type DeploymentRecords,
  type PersonalData,
  type PersonalDataRecord,
  type PersonalDataSearchResult,
} from './personal-data';

function toDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/**
 * What may be handed to the person. If several recorded names match the query, only an exact match counts as theirs,
 * so that one Müller never receives another's phone number.
 */
export async function redactOtherPeople(
  { name, matchingNames, profiles, deployments, termSources }: PersonalDataSearchResult,
  signal?: AbortSignal,
): Promise<PersonalData> {
  const ownName = (matchingNames.length === 1 && matchingNames[0]) || name;
  const isOwnName = (candidate: string): boolean => toPersonKey(candidate) === toPersonKey(ownName);
  const isOwnField = ({ contactName }: { contactName?: string }): boolean =>
    contactName === undefined || isOwnName(contactName);
  const ownTokens = tokenizeText(ownName);
  const containsOwnName = createNameMatcher(ownName);
  const ownPhoneNumbers = new Set(
    deployments
      .flatMap(({ records }) => records.flatMap(({ fields }) => fields))
      .filter((field) => field.field === 'contact_phone' && isOwnField(field))
      .map(({ value }) => toDigits(value))
      .filter(Boolean),
  );

  function isOwnTerm(text: string): boolean {
    if (text.includes('@')) return ownTokens.length > 1 && containsOwnName(text);
    return (
      ownPhoneNumbers.has(toDigits(text)) || tokenizeText(text).every((token) => ownTokens.includes(token))
    );
  }

  const otherTerms = deriveTerms(termSources).filter(
    ({ text, isSelected }) => isSelected && !isOwnTerm(text),
  );
  const { hideWords } = createTermMatcher(
    [...otherTerms, ...listGenitiveTerms(otherTerms)]
      .map(({ text }) => text)
      .filter((text) => !isOwnTerm(text)),
  );
  const slicer = createTimeSlicer(signal);
  const redactedDeployments: DeploymentRecords[] = [];
  for (const deployment of deployments) {
    const records: PersonalDataRecord[] = [];
    for (const record of deployment.records) {
      const fields = record.fields
        .filter(isOwnField)
        .map(({ field, value }) => ({ field, value: hideWords(value) }));
      records.push({ ...record, subject: hideWords(record.subject), text: hideWords(record.text), fields });
      if (slicer.isExpired()) await slicer.yieldToEventLoop();
    }
    redactedDeployments.push({ ...deployment, name: hideWords(deployment.name), records });
  }
  return {
    name: ownName,
    profiles: profiles.filter((profile) => isOwnName(profile.name)),
    deployments: redactedDeployments,
  };
}

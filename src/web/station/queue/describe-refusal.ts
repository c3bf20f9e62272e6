import { MAX_REPORTED_REFUSAL_COUNT, type StationReport } from '../../../domain/lan/station-api';
import type { Language } from '../../../domain/language';
import { describeConfirmation } from '../../../i18n/confirmations/describe-confirmation';
import { formatError } from '../../../i18n/errors/format-error';
import type { ApiError } from '../../shared/api-client';
import type { QueueEntry } from './queue-entry';

/** Keeps a report far below the limit of a request body. */
const MAX_REPORTED_TEXT_LENGTH = 400;

export function describeRefusal(refusal: ApiError, language: Language): string {
  if (refusal.code !== 'confirmation_required')
    return formatError(Object.values(refusal.fields ?? {})[0] ?? refusal, language);
  const { title, message } = describeConfirmation(refusal.parameters, language);
  return `${title} ${message}`;
}

export function buildStationReport(entries: readonly QueueEntry[], language: Language): StationReport {
  const truncateText = (text: string): string => text.slice(0, MAX_REPORTED_TEXT_LENGTH);
  const refusals = entries.flatMap(({ label, refusal }) =>
    refusal ? { label: truncateText(label), reason: truncateText(describeRefusal(refusal, language)) } : [],
  );
  return {
    queue_length: entries.length,
    refused_count: refusals.length,
    refusals: refusals.slice(0, MAX_REPORTED_REFUSAL_COUNT),
  };
}

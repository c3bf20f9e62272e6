import { MAX_SHORT_TEXT_LENGTH } from '../../../domain/input/field-schemas';
import { MAX_REPORTED_REFUSAL_COUNT, type StationReport } from '../../../domain/lan/station-api';
import type { Language } from '../../../domain/language';
import { describeConfirmation } from '../../../i18n/confirmations/describe-confirmation';
import { formatError } from '../../../i18n/errors/format-error';
import type { ApiError } from '../../shared/api-client';
import type { QueueEntry } from './queue-entry';

export function describeRefusal(refusal: ApiError, language: Language): string {
  return refusal.code === 'confirmation_required'
    ? describeConfirmation(refusal.parameters, language).title
    : formatError(Object.values(refusal.fields ?? {})[0] ?? refusal, language);
}

export function buildStationReport(entries: readonly QueueEntry[], language: Language): StationReport {
  const refusals = entries.flatMap(({ label, refusal }) =>
    refusal
      ? { label: label.slice(0, MAX_SHORT_TEXT_LENGTH), reason: describeRefusal(refusal, language) }
      : [],
  );
  return {
    queue_length: entries.length,
    refused_count: refusals.length,
    refusals: refusals.slice(0, MAX_REPORTED_REFUSAL_COUNT),
  };
}

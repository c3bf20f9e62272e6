import type { UnitValues } from '../../domain/entities/unit';
import { FORCE_FIELDS, pickFields } from '../../domain/history/arrival-fact';
import { findForceSource } from '../../domain/history/fact-corrections';
import { PENDING_SEQ, type HistoryDraft, type UnitDraft } from '../../domain/history/history-draft';
import type { UnitFact } from '../../domain/history/unit-fact';
import { joinTextParts } from '../../domain/join-text-parts';
import type { Language } from '../../domain/language';
import { formatValueChange } from '../../domain/log/log-text';
import { formatDateTime } from '../../domain/time/format-time';
import { findTransition, startsStatusPeriod } from '../../domain/units/unit-history';
import { getUnitLabel } from '../../domain/units/unit-labels';
import { historyLogMessages } from '../../i18n/history-log-messages';
import { statusMessages } from '../../i18n/status-messages';
import { unitLogMessages } from '../../i18n/unit-log-messages';
import { describeUnitEdit } from '../units/describe-unit-edit';

/** A backdated status that a later one has already replaced does not change the row. */
function describeStatus(
  { row, history }: UnitDraft,
  { status = row.status }: UnitValues,
  language: Language,
): string {
  const names = statusMessages[language];
  const starts = history.transitions.filter(
    (item) => startsStatusPeriod(item) || item.fact === history.departure,
  );
  const start = starts.findLast(({ fact }) => fact.seq === PENDING_SEQ);
  if (start && start !== starts.at(-1))
    return joinTextParts([names[start.state.status], unitLogMessages[language].untilNextChange]);
  return status === row.status ? names[status] : `${names[row.status]} → ${names[status]}`;
}

/** Example: `#3 Heros 22/51 · Resting → Deployed`. The task `subjectTaskId` is not named again. */
export function describeUnitChange(unit: UnitDraft, language: Language, subjectTaskId?: string): string {
  const { row, draft, change } = unit;
  const values = change?.field_values as UnitValues;
  const messages = unitLogMessages[language];
  const findTaskNumber = (taskId: string | null | undefined): number | undefined =>
    taskId === subjectTaskId ? undefined : draft.findTask(taskId)?.task_number;
  const describeTask = (
    taskId: string | null | undefined,
    formatText: (taskNumber: number) => string,
  ): string | null => {
    const taskNumber = findTaskNumber(taskId);
    return taskNumber ? formatText(taskNumber) : null;
  };
  const retractedSeqs = change?.retracts?.filter(({ attribute }) => attribute).map(({ seq }) => seq);
  return joinTextParts([
    getUnitLabel(row),
    describeStatus(unit, values, language),
    values.status_reason,
    values.rest_until && messages.restUntil(formatDateTime(values.rest_until, language)),
    'task_id' in values && describeTask(row.task_id, messages.releasedFrom),
    describeTask(values.task_id, messages.onTask),
    'reserved_task_id' in values && describeTask(row.reserved_task_id, messages.reservationEnded),
    values.reserved_task_id &&
      (describeTask(values.reserved_task_id, messages.reservedFor) ?? messages.reserved),
    ...[...new Set(retractedSeqs)].map(historyLogMessages[language].retracted),
  ]);
}

function isBeforeSplit(unit: UnitDraft, fact: UnitFact): boolean {
  return unit.history.facts.some(
    (split) =>
      split.attribute === 'force' &&
      split.value.transfer === 'split' &&
      [findForceSource(unit, 'crew', split), findForceSource(unit, 'vehicles', split)].includes(fact),
  );
}

function describeFactCorrection(unit: UnitDraft, fact: UnitFact, language: Language): string | [] {
  const storedFact = findTransition(unit.storedHistory, fact)?.fact;
  if (!storedFact) return [];
  const messages = historyLogMessages[language];
  const { beforeSplit, retroactiveFrom } = unitLogMessages[language];
  const describeChange = (label: string, formatFact: (item: UnitFact) => string): string | [] =>
    formatFact(storedFact) === formatFact(fact)
      ? []
      : formatValueChange(label, formatFact(storedFact), formatFact(fact));
  const toForceRow = ({ value }: UnitFact): typeof unit.row => ({
    ...unit.row,
    ...pickFields(value, FORCE_FIELDS),
  });
  const valueChanges = [
    describeChange(messages.attributes.status, ({ value }) =>
      joinTextParts([value.status && statusMessages[language][value.status], value.status_reason]),
    ),
    describeUnitEdit(toForceRow(storedFact), toForceRow(fact), language),
  ].flat();
  const timeLabel = messages.timeOf(messages.attributes[fact.attribute], fact.seq);
  const changes = [
    describeChange(timeLabel, ({ valid_from }) => formatDateTime(valid_from, language)),
    describeChange(unitLogMessages[language].fields.status_since, ({ value }) =>
      value.status_since ? formatDateTime(value.status_since, language) : '',
    ),
    valueChanges,
  ].flat();
  if (changes.length === 0) return [];
  const label = getUnitLabel(unit.row);
  return joinTextParts([
    valueChanges.length > 0 && isBeforeSplit(unit, fact) ? beforeSplit(label) : label,
    ...changes,
    valueChanges.length > 0 && retroactiveFrom(formatDateTime(fact.valid_from, language)),
  ]);
}

/** One old → new line for each fact whose corrections the draft adds to or reverts, unless `isIncluded` rejects it. */
export function describeCorrections(
  draft: HistoryDraft,
  language: Language,
  isIncluded: (unit: UnitDraft, fact: UnitFact) => boolean = () => true,
): string[] {
  return draft.listUnits().flatMap((unit) => {
    if (!unit.change) return [];
    const correctedSeqs = new Set(
      [...unit.storedHistory.facts, ...unit.history.facts].flatMap(({ seq, correctionSeqs }) =>
        correctionSeqs.length > 0 ? seq : [],
      ),
    );
    return unit.history.facts
      .filter((fact) => correctedSeqs.has(fact.seq) && isIncluded(unit, fact))
      .flatMap((fact) => describeFactCorrection(unit, fact, language));
  });
}

/** The lines for the earlier periods that correcting the current strength or vehicles has recalculated. */
export function describeCorrectionsBeforeSplits(draft: HistoryDraft, language: Language): string[] {
  return describeCorrections(draft, language, isBeforeSplit);
}

import { createFieldError, parseInput } from '../../../domain/input/parse-input';
import { joinTextParts } from '../../../domain/join-text-parts';
import type { Language } from '../../../domain/language';
import { toCorrectionInput, toEntryInput } from '../../../domain/logbook/entry-form-values';
import { entrySchema } from '../../../domain/logbook/entry-schema';
import type { ListedEntry } from '../../../domain/logbook/open-items';
import { taskEditSchema } from '../../../domain/tasks/task-schemas';
import { resolveEventTime } from '../../../domain/time/event-time';
import { formatDateTime } from '../../../domain/time/format-time';
import { toTimestamp } from '../../../domain/time/timestamp';
import { deskMessages } from '../../../i18n/desk-messages';
import { formatCorrespondents } from '../../../i18n/format-entry';
import { formatCorrectionSubject } from '../../../i18n/format-entry-version';
import { formatTaskTitle } from '../../../i18n/format-request';
import { logbookMessages } from '../../../i18n/logbook-messages';
import type { ServerClock } from '../../shared/server-clock';
import type { CommandDraft, QueueEntry } from '../../station/queue/queue-entry';
import { resolveTypedTimeMs, toShiftedInput } from '../../station/typed-time';
import {
  createCorrectionDraft,
  createEntryDraft,
  createRequestDraft,
  getEventTime,
  summarizeDraft,
  toTypedTime,
  type Draft,
  type EntryDraft,
  type RequestDraft,
} from './draft';

export const ENTRY_COMMAND_NAMES = ['addLogEntry', 'correctLogEntry'];
export const DRAFT_COMMAND_NAMES = [...ENTRY_COMMAND_NAMES, 'createTask'];

interface DraftContext {
  deploymentId?: string;
  clock: ServerClock;
  language: Language;
}

/** Example: `3 Pumps`. It is the default title. */
export function formatRequiredResources(values: RequestDraft['values'], language: Language): string {
  const required_count = Number(values.required_count) || null;
  return formatTaskTitle({ ...values, required_count }, language);
}

function buildEntryCommand(draft: EntryDraft, { deploymentId, clock, language }: DraftContext): CommandDraft {
  const { original, eventTime } = draft;
  const occurred_at = eventTime?.text.trim() ? toShiftedInput(eventTime, 'past', clock) : null;
  const values = { ...draft.values, occurred_at };
  const summary = summarizeDraft(draft);
  const detail = joinTextParts([formatCorrespondents(values), values.text.trim() !== summary && values.text]);
  if (!original) {
    const input = parseInput(entrySchema, toEntryInput(values));
    const label = `${deskMessages[language].draftKinds.entry}: ${summary}`;
    return { commandName: 'addLogEntry', input, label, detail, hasEventTime: true };
  }
  if (original.deployment_id !== deploymentId) throw createFieldError('text', 'deployment_mismatch');
  const defaultValues = { ...createCorrectionDraft(original, language).values, occurred_at: null };
  return {
    commandName: 'correctLogEntry',
    input: {
      ...parseInput(entrySchema, toCorrectionInput(values, defaultValues)),
      original_seq: original.seq,
    },
    baseSeq: original.seq,
    label: `${logbookMessages[language].correctionTitle(original.seq)}: ${summary}`,
    detail,
    hasEventTime: occurred_at !== null,
  };
}

function buildRequestCommand(
  { values, dueTime }: RequestDraft,
  { clock, language }: DraftContext,
): CommandDraft {
  const dueMs = resolveTypedTimeMs(dueTime, 'due', clock, 'due_at');
  const due_at = dueMs ? clock.toServerTimestamp(dueMs) : null;
  const resources = formatRequiredResources(values, language);
  const input = parseInput(taskEditSchema, {
    ...values,
    title: values.title.trim() || resources,
    required_count: values.required_count.trim() || null,
    due_at,
  });
  return {
    commandName: 'createTask',
    input,
    label: `${deskMessages[language].draftKinds.request}: ${input.title}`,
    detail: joinTextParts([
      resources !== input.title && resources,
      input.destination,
      due_at && formatDateTime(due_at, language),
      input.requester,
      input.description,
    ]),
    hasEventTime: true,
  };
}

/** Validates `draft` with the phone's schemas before it is queued. Throws `invalid_input`. */
export function buildDraftCommand(draft: Draft, context: DraftContext): CommandDraft {
  const { clock } = context;
  const command =
    draft.kind === 'entry' ? buildEntryCommand(draft, context) : buildRequestCommand(draft, context);
  const typedMs = resolveTypedTimeMs(getEventTime(draft, clock), 'past', clock);
  if (!typedMs) return command;
  return {
    ...command,
    timeMs: Date.parse(resolveEventTime(toTimestamp(typedMs), toTimestamp(clock.getNowMs()))),
  };
}

function fillValues<Values extends object>(defaultValues: Values, input: QueueEntry['input']): Values {
  const texts = Object.keys(defaultValues).map((field) => [field, [input[field]].flat().join(', ')]);
  return Object.fromEntries(texts);
}

/** The inverse of `buildDraftCommand`, for editing a queued command. A correction requires `original`. */
export function restoreDraft(
  command: QueueEntry,
  original: ListedEntry | null,
  { clock, language }: DraftContext,
): Draft {
  const { commandName, input, hasEventTime, time } = command;
  const editState = {
    isEdited: true,
    startedAtMs: time.timeMs,
    eventTime: hasEventTime ? toTypedTime(time.timeMs, clock) : null,
  };
  if (commandName !== 'createTask') {
    const values = fillValues(createEntryDraft().values, input);
    if (original)
      values.subject = formatCorrectionSubject({ ...original, subject: values.subject }, language);
    return { ...createEntryDraft(values), ...editState, original };
  }
  const draft = createRequestDraft();
  const dueTime = input.due_at ? toTypedTime(Date.parse(String(input.due_at)), clock) : null;
  return { ...draft, ...editState, values: fillValues(draft.values, input), dueTime };
}

import type { TaskPriority } from '../../../domain/entities/task';
import type { Language } from '../../../domain/language';
import { createEntryFormValues, type EntryFormValues } from '../../../domain/logbook/entry-form-values';
import type { ListedEntry } from '../../../domain/logbook/open-items';
import type { LogEntry } from '../../../domain/logbook/readable-entry';
import { formatTime } from '../../../domain/time/format-time';
import { MINUTE_MS } from '../../../domain/time/timestamp';
import { formatCorrectionSubject, summarizeEntry } from '../../../i18n/format-entry-version';
import type { ServerClock } from '../../shared/server-clock';
import { createRandomId } from '../../station/queue/queue-entry';
import type { TypedTime } from '../../station/typed-time';

/** After this duration, a draft's event time defaults to `startedAtMs` instead of the time of saving. */
const MAX_TYPING_DURATION_MS = 3 * MINUTE_MS;

interface BaseDraft {
  id: string;
  isEdited: boolean;
  /** When the first character of the message was typed, on the phone's clock. */
  startedAtMs: number | null;
  /** Null until the field is edited. */
  eventTime: TypedTime | null;
}

export interface EntryDraft extends BaseDraft {
  kind: 'entry';
  values: Omit<EntryFormValues, 'occurred_at'>;
  /** The latest version of the entry that the draft corrects. */
  original: ListedEntry | null;
}

type RequestField =
  | 'title'
  | 'required_count'
  | 'required_category'
  | 'required_vehicle_type'
  | 'destination'
  | 'requester'
  | 'description';

export interface RequestDraft extends BaseDraft {
  kind: 'request';
  values: Record<RequestField, string> & { priority: TaskPriority };
  dueTime: TypedTime | null;
}

export type Draft = EntryDraft | RequestDraft;

function createBaseDraft(): BaseDraft {
  return { id: createRandomId(), isEdited: false, startedAtMs: null, eventTime: null };
}

export function createEntryDraft(values: Partial<EntryDraft['values']> = {}): EntryDraft {
  return {
    ...createBaseDraft(),
    kind: 'entry',
    values: { ...createEntryFormValues(), ...values },
    original: null,
  };
}

export function createReplyDraft({
  sender,
  recipient,
  medium,
}: Pick<LogEntry, 'sender' | 'recipient' | 'medium'>): EntryDraft {
  return createEntryDraft({ sender: recipient ?? '', recipient: sender ?? '', medium: medium ?? '' });
}

export function createCorrectionDraft(original: ListedEntry, language: Language): EntryDraft {
  const values = createEntryFormValues(formatCorrectionSubject(original, language), original);
  return { ...createEntryDraft(values), original };
}

export function createRequestDraft(): RequestDraft {
  return {
    ...createBaseDraft(),
    kind: 'request',
    values: {
      title: '',
      required_count: '',
      required_category: '',
      required_vehicle_type: '',
      destination: '',
      requester: '',
      description: '',
      priority: 'medium',
    },
    dueTime: null,
  };
}

/** The subject or title, else the start of the text. */
export function summarizeDraft({ kind, values }: Draft): string {
  return summarizeEntry(kind === 'entry' ? values : { subject: values.title, text: values.description });
}

/** Whether closing `draft` would lose something that the user typed. `medium` and `priority` are prefilled. */
export function hasTypedContent({ isEdited, values }: Draft): boolean {
  return isEdited && Object.values({ ...values, medium: '', priority: '' }).some((text) => text?.trim());
}

export function editDraft<EditedDraft extends Draft>(
  draft: EditedDraft,
  changes: Partial<EditedDraft>,
  clock: ServerClock,
): EditedDraft {
  const editedDraft = { ...draft, ...changes, isEdited: true };
  const startedAtMs = summarizeDraft(editedDraft) ? (draft.startedAtMs ?? clock.getNowMs()) : null;
  return { ...editedDraft, startedAtMs };
}

export function toTypedTime(timeMs: number, clock: ServerClock): TypedTime {
  return { text: formatTime(clock.toServerTimestamp(timeMs)), typedAtMs: timeMs };
}

/** The value of the time field: `eventTime`, or `startedAtMs` once `MAX_TYPING_DURATION_MS` has elapsed. */
export function getEventTime(draft: Draft, clock: ServerClock): TypedTime | null {
  const { eventTime, startedAtMs } = draft;
  if (eventTime || startedAtMs === null || (draft.kind === 'entry' && draft.original)) return eventTime;
  return clock.getNowMs() - startedAtMs > MAX_TYPING_DURATION_MS ? toTypedTime(startedAtMs, clock) : null;
}

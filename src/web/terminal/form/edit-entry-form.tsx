/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { createFormValues } from '../../../domain/check-in/form-values';
import { describeCheckIn } from '../../../domain/gate/gate-view';
import { formatDateTime } from '../../../domain/time/format-time';
import { getUnitName } from '../../../domain/units/unit-labels';
import { commonMessages } from '../../../i18n/common-messages';
import { gateMessages } from '../../../i18n/gate-messages';
import { Banner } from '../../shared/banner';
import type { QueueEntry } from '../../station/queue/queue-entry';
import { createTypedTime } from '../../station/typed-time';
import { buildCheckInDraft } from '../gate-commands';
import { useGate } from '../use-gate';
import { createDraft } from './form-draft';
import { UnitFields } from './unit-fields';
import { useDraftEditor } from './use-draft-editor';

interface EditEntryFormProps {
  /** Only a refused entry can be edited: the phone may already have stored any other, and would ignore the changes. */
  entry: QueueEntry;
  onClose: () => void;
}

export function EditEntryForm({ entry, onClose }: EditEntryFormProps): ComponentChildren {
  const { client, pollNow, clock, view, config, language } = useGate();
  const messages = commonMessages[language];
  const unit = describeCheckIn(entry.input);
  const title = gateMessages[language].editing(unit ? getUnitName(unit) : entry.label);
  const arrival = createTypedTime(
    formatDateTime(clock.toServerTimestamp(entry.time.timeMs), language),
    clock,
    language,
  );
  const editor = useDraftEditor(
    () => ({ ...createDraft(createFormValues(unit ?? {})), arrival }),
    config,
    clock,
  );

  function handleSubmit(event: Event): void {
    event.preventDefault();
    const result = editor.validateForm();
    if (!result) return;
    const command = buildCheckInDraft(view, { ...entry.input, ...result.input }, language, entry.commandId);
    const isArrivalEdited = editor.draft.arrival?.text !== arrival.text;
    const timeChanges = isArrivalEdited && {
      timeMs: result.arrivalMs ?? clock.getNowMs(),
      confirmations: [],
    };
    client.resubmitEntry(entry.commandId, { ...command, ...timeChanges });
    void pollNow();
    onClose();
  }

  return (
    <form className="stack" aria-label={title} onSubmit={handleSubmit}>
      <Banner tone="selected" title={title} />
      <UnitFields editor={editor} />
      <div className="form-footer tile columns">
        <button type="button" onClick={onClose}>
          {messages.cancel}
        </button>
        <button className="primary large">{messages.save}</button>
      </div>
    </form>
  );
}

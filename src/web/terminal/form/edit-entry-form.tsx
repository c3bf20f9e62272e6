/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { createFormValues } from '../../../domain/check-in/form-values';
import type { TerminalConfig } from '../../../domain/lan/lan-api';
import { getUnitName } from '../../../domain/units/unit-labels';
import { commonMessages } from '../../../i18n/common-messages';
import { terminalMessages } from '../../../i18n/terminal-messages';
import { Banner } from '../../shared/banner';
import { useMessages } from '../../shared/preferences';
import { describeEntry } from '../describe-entry';
import type { QueueEntry } from '../queue/queue-entry';
import type { TerminalServices } from '../terminal-services';
import { createDraft } from './form-draft';
import { UnitFields } from './unit-fields';
import { useDraftEditor } from './use-draft-editor';

interface EditEntryFormProps {
  services: TerminalServices;
  config: TerminalConfig;
  /** Only a rejected entry can be edited: the phone may already have stored any other, and would ignore the changes. */
  entry: QueueEntry;
  onClose: () => void;
}

export function EditEntryForm({ services, config, entry, onClose }: EditEntryFormProps): ComponentChildren {
  const messages = useMessages(commonMessages);
  const unit = describeEntry(entry);
  const title = useMessages(terminalMessages).editing(getUnitName(unit));
  const editor = useDraftEditor(() => createDraft(createFormValues(unit)), config, services.clock);

  function handleSubmit(event: Event): void {
    event.preventDefault();
    const result = editor.validateForm();
    if (!result) return;
    const announced_unit_id = result.input.announced_unit_id ?? entry.input.announced_unit_id;
    services.client.resubmitEntry(entry.key, { ...result.input, announced_unit_id }, result.arrivalMs);
    void services.pollNow();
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

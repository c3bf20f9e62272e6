/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { formatConfirmation } from '../../../domain/commands/confirmations';
import { commonMessages } from '../../../i18n/common-messages';
import { describeConfirmation } from '../../../i18n/confirmations/describe-confirmation';
import { Banner } from '../../shared/banner';
import { usePreferences } from '../../shared/preferences';
import { useStation } from '../station-context';
import { describeRefusal } from './describe-refusal';
import type { QueueEntry } from './queue-entry';

/** The phone's reason or question, with `actions` and the answers. */
export function RefusalPanel({
  entry: { commandId, confirmations, refusal },
  actions,
}: {
  entry: QueueEntry;
  actions?: ComponentChildren;
}): ComponentChildren {
  const { language } = usePreferences();
  const { client, pollNow } = useStation();
  if (!refusal) return null;
  const question =
    refusal.code === 'confirmation_required' ? describeConfirmation(refusal.parameters, language) : null;

  function renderResubmitButton(label: string, answers: string[]): ComponentChildren {
    function resubmitEntry(): void {
      client.resubmitEntry(commandId, { confirmations: [...confirmations, ...answers] });
      void pollNow();
    }
    return (
      <button key={label} onClick={resubmitEntry}>
        {label}
      </button>
    );
  }

  return (
    <>
      <Banner tone="warning" title={question?.title ?? describeRefusal(refusal, language)}>
        {question?.message}
      </Banner>
      <div className="columns">
        {actions ?? (!question && renderResubmitButton(commonMessages[language].retry, []))}
        {Object.entries(question?.answerLabels ?? {}).map(([answer, label]) =>
          renderResubmitButton(label, [formatConfirmation(String(refusal.parameters.reason), answer)]),
        )}
      </div>
    </>
  );
}

/** @jsxImportSource preact */
import { CircleCheck, Hourglass } from 'lucide-preact';
import type { ComponentChildren } from 'preact';
import { getGateUnitLabel } from '../../domain/gate/gate-actions';
import type { GateView } from '../../domain/gate/gate-view';
import { joinTextParts } from '../../domain/join-text-parts';
import type { Language } from '../../domain/language';
import { checkInMessages } from '../../i18n/check-in-messages';
import { commonMessages } from '../../i18n/common-messages';
import { formatRecordField } from '../../i18n/format-record-field';
import { gateMessages } from '../../i18n/gate-messages';
import { Banner } from '../shared/banner';
import { describeRefusal } from '../station/queue/describe-refusal';
import type { Delivery } from '../station/queue/queue-entry';
import { EntryTitle } from '../station/queue/queue-item';
import { useGate } from './use-gate';

const LISTED_DELIVERY_COUNT = 10;

/** The operator's last command, or a notice about an action that queued none. */
export type GateOutcome = { commandId: string } | { notice: string };

function describeDelivery(view: GateView, { commandId, label }: Delivery, language: Language): string {
  const unit = view.findUnit(commandId);
  if (!unit) return label;
  return checkInMessages[language].checkedIn(
    getGateUnitLabel(unit),
    formatRecordField(unit, 'strength', language),
  );
}

export function CommandStatus({
  outcome,
  onChange,
}: {
  outcome: GateOutcome;
  onChange: (outcome: GateOutcome) => void;
}): ComponentChildren {
  const { client, pollNow, state, view, language } = useGate();
  const messages = gateMessages[language];
  if ('notice' in outcome) return <Banner tone="selected" title={outcome.notice} />;
  const delivery = state.deliveries.find(({ commandId }) => commandId === outcome.commandId);
  const entry = delivery ?? state.entries.find(({ commandId }) => commandId === outcome.commandId);
  if (!entry) return null;
  const { commandId, commandName, label, detail, refusal } = entry;

  function revertCommand(): void {
    const notice = messages.reverted(label);
    const revertId = client.revertCommand(commandId, notice);
    onChange(revertId ? { commandId: revertId } : { notice });
    void pollNow();
  }

  const undoButton = commandName !== 'revertEntries' && delivery?.receipt.seqs.length !== 0 && (
    <button className="plain link" onClick={revertCommand}>
      {commonMessages[language].undo}
    </button>
  );
  if (refusal) {
    return (
      <Banner tone="alarm" title={label}>
        {describeRefusal(refusal, language)}
      </Banner>
    );
  }
  return (
    <Banner
      tone={!delivery && state.failure ? 'warning' : 'selected'}
      icon={delivery ? CircleCheck : Hourglass}
      title={delivery ? describeDelivery(view, delivery, language) : label}
      action={undoButton}
    >
      {joinTextParts([detail, !delivery && state.failure && messages.queued])}
    </Banner>
  );
}

export function DeliveryList(): ComponentChildren {
  const { state, view, language } = useGate();
  const { delivered } = gateMessages[language];
  if (state.deliveries.length === 0) return null;
  return (
    <section className="tile fields" aria-label={delivered}>
      <h2 className="caption">{delivered}</h2>
      {state.deliveries
        .slice(-LISTED_DELIVERY_COUNT)
        .reverse()
        .map(({ commandId, label, time }) => {
          const unitNumber = view.findUnit(commandId)?.unit_number;
          return (
            <EntryTitle
              key={commandId}
              entry={{ time, label: unitNumber ? `${label} (#${unitNumber})` : label }}
            />
          );
        })}
    </section>
  );
}

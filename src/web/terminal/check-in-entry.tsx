/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { useMemo, useState } from 'preact/hooks';
import type { GateUnit } from '../../domain/gate/gate-roster';
import { describeCheckIn } from '../../domain/gate/gate-view';
import { markAsDistinct, type GateCheckIn } from '../../domain/gate/resolve-identity';
import { COMPARED_FIELDS, hasFieldValue } from '../../domain/identity/compare-records';
import { commonMessages } from '../../i18n/common-messages';
import { formatRecordField, getRecordFieldLabel } from '../../i18n/format-record-field';
import { gateMessages } from '../../i18n/gate-messages';
import type { QueueEntry } from '../station/queue/queue-entry';
import { IdentityDialog } from './identity-dialog';
import { resolveAsSameUnit } from './resolve-as-same-unit';
import { useGate } from './use-gate';

/** Lists every field, so that the check-in can be passed on by radio or on paper. */
export function CheckInDetail({ entry }: { entry: QueueEntry }): ComponentChildren {
  const { language } = useGate();
  const inputJson = JSON.stringify(entry.input);
  const unit = useMemo(() => describeCheckIn(JSON.parse(inputJson)), [inputJson]);
  if (!unit) return null;
  return COMPARED_FIELDS.filter((field) => field !== 'callsign' && hasFieldValue(unit, field)).map(
    (field) => (
      <p key={field} className="detail entry-detail">
        {`${getRecordFieldLabel(field, language)}: ${formatRecordField(unit, field, language)}`}
      </p>
    ),
  );
}

export function CheckInRefusalActions({
  entry,
  onEdit,
}: {
  entry: QueueEntry;
  onEdit: () => void;
}): ComponentChildren {
  const { client, pollNow, view, language } = useGate();
  const messages = { ...commonMessages[language], ...gateMessages[language] };
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { commandId, refusal } = entry;
  const input = entry.input as GateCheckIn;
  const knownUnit =
    refusal?.code === 'duplicate_unit' ? view.findUnit(refusal.parameters.unit_id) : undefined;
  const presentUnit = knownUnit?.state === 'checked_out' ? undefined : knownUnit;

  function resubmitInput(changedInput: GateCheckIn): void {
    client.resubmitEntry(commandId, { input: changedInput });
    void pollNow();
  }

  function confirmSameUnit(unit: GateUnit): void {
    resolveAsSameUnit({ client, view, language }, entry, unit);
    void pollNow();
  }

  return (
    <>
      <button onClick={onEdit}>{messages.edit}</button>
      {presentUnit && <button onClick={() => setIsDialogOpen(true)}>{messages.review}</button>}
      {!presentUnit && refusal?.code !== 'confirmation_required' && (
        <button onClick={() => resubmitInput(input)}>{messages.retry}</button>
      )}
      {isDialogOpen && presentUnit && (
        <IdentityDialog
          input={input}
          unit={presentUnit}
          closeLabel={messages.cancel}
          onSameUnit={() => confirmSameUnit(presentUnit)}
          onAnotherUnit={() => resubmitInput(markAsDistinct(input, presentUnit))}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

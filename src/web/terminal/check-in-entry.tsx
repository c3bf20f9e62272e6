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
import { buildActionDraft } from './gate-commands';
import { IdentityDialog } from './identity-dialog';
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
  const { client, pollNow, state, view, language } = useGate();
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

  /** The check-in becomes the return of a deployed unit, with its time. Later commands apply to `unit`. */
  function resolveAsSameUnit(unit: GateUnit): void {
    for (const { commandId: laterId, input: laterInput } of state.entries) {
      const unitIds = [laterInput.unit_ids].flat();
      if (!unitIds.includes(commandId)) continue;
      const unit_ids = unitIds.map((id) => (id === commandId ? unit.id : id));
      client.resubmitEntry(laterId, { input: { ...laterInput, unit_ids } });
    }
    const returnDraft = unit.state === 'deployed' && buildActionDraft(view, { units: [unit] }, language);
    if (returnDraft) client.resubmitEntry(commandId, returnDraft);
    else client.discardEntry(commandId);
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
          onSameUnit={() => resolveAsSameUnit(presentUnit)}
          onAnotherUnit={() => resubmitInput(markAsDistinct(input, presentUnit))}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

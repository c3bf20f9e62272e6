/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { getGateUnitLabel } from '../../domain/gate/gate-actions';
import { toGateDescription, type GateUnit } from '../../domain/gate/gate-roster';
import { describeCheckIn } from '../../domain/gate/gate-view';
import { getLinkField, type GateCheckIn } from '../../domain/gate/resolve-identity';
import { COMPARED_FIELDS, compareRecords, hasFieldValue } from '../../domain/identity/compare-records';
import { formatRecordField, getRecordFieldLabel } from '../../i18n/format-record-field';
import { gateMessages } from '../../i18n/gate-messages';
import { identityMessages } from '../../i18n/identity-messages';
import { Dialog } from '../shared/dialog';
import { formatUnitState } from './gate-commands';
import { useGate } from './use-gate';

interface IdentityDialogProps {
  input: GateCheckIn;
  unit: GateUnit;
  closeLabel: string;
  onSameUnit: () => void;
  onAnotherUnit: () => void;
  onClose: () => void;
}

/** A known unit beside the entered one, in the fields that were entered. */
export function IdentityDialog({
  input,
  unit,
  onSameUnit,
  onAnotherUnit,
  ...dialogProps
}: IdentityDialogProps): ComponentChildren {
  const { view, clock, language } = useGate();
  const messages = { ...gateMessages[language], ...identityMessages[language] };
  const description = describeCheckIn(input);
  const candidate = description ? toGateDescription(description) : { vehicles: [] };
  const { differingFields } = compareRecords(unit, candidate);
  return (
    <Dialog
      {...dialogProps}
      title={messages.title}
      confirmLabel={messages.anotherUnit}
      onConfirm={onAnotherUnit}
    >
      <div className="stack record-comparison">
        <div className="label">
          <p>
            {getGateUnitLabel(unit)}
            <span className="detail">{`\n${formatUnitState(view, unit, new Date(clock.getNowMs()), language)}`}</span>
          </p>
          <p>{messages.enteredUnit}</p>
        </div>
        {COMPARED_FIELDS.filter((field) => hasFieldValue(candidate, field)).map((field) => (
          <dl key={field} className={differingFields.includes(field) ? 'warning' : ''}>
            <dt className="caption">
              {getRecordFieldLabel(field, language)}
              {differingFields.includes(field) && ` (${messages.differs})`}
            </dt>
            <dd>{formatRecordField(unit, field, language)}</dd>
            <dd>{formatRecordField(candidate, field, language)}</dd>
          </dl>
        ))}
      </div>
      {differingFields.length > 0 && !getLinkField(unit) && (
        <p className="detail">{messages.differencesNoted}</p>
      )}
      <button onClick={onSameUnit}>
        {unit.state === 'deployed' ? messages.sameUnitReturns : messages.sameUnit}
      </button>
    </Dialog>
  );
}

/** @jsxImportSource preact */
import { Square, SquareCheck } from 'lucide-preact';
import type { ComponentChildren } from 'preact';
import { useState } from 'preact/hooks';
import { suggestArrivalValues } from '../../domain/announced-units/formation-arrival';
import { toAppError, type FieldErrors } from '../../domain/errors/app-error';
import { parseArrivalValues, type ArrivalValuesById } from '../../domain/gate/arrival-values';
import { getGateUnitLabel, type GateTarget } from '../../domain/gate/gate-actions';
import type { GateUnit } from '../../domain/gate/gate-roster';
import { checkInFormMessages } from '../../i18n/check-in-form-messages';
import { commonMessages } from '../../i18n/common-messages';
import { gateMessages } from '../../i18n/gate-messages';
import { Dialog } from '../shared/dialog';
import { TextField } from '../shared/text-field';
import { getTargetLabel } from './gate-commands';
import { useGate } from './use-gate';

interface FormationDialogProps {
  target: GateTarget;
  /** Receives the selected units' values. */
  onConfirm: (valuesById: ArrivalValuesById) => void;
  onClose: () => void;
}

/** Selects the arriving units of an announced formation and edits their strengths. */
export function FormationDialog({ target, onConfirm, onClose }: FormationDialogProps): ComponentChildren {
  const { config, language } = useGate();
  const messages = gateMessages[language];
  const { fields } = checkInFormMessages[language];
  const [absentIds, setAbsentIds] = useState<string[]>([]);
  const [editedValues, setEditedValues] = useState<ArrivalValuesById>({});
  const [errors, setErrors] = useState<FieldErrors>({});
  const selectedUnits = target.units.filter(({ id }) => !absentIds.includes(id));
  const getValues = (unit: GateUnit): ArrivalValuesById[string] =>
    editedValues[unit.id] ?? suggestArrivalValues(unit, config.organizations);

  function confirmArrival(): void {
    try {
      onConfirm(
        parseArrivalValues(Object.fromEntries(selectedUnits.map((unit) => [unit.id, getValues(unit)]))),
      );
    } catch (error) {
      setErrors(toAppError(error).fields ?? {});
      setTimeout(() => document.querySelector<HTMLElement>('dialog [aria-invalid=true]')?.focus());
    }
  }

  function renderField(unit: GateUnit, field: 'org' | 'strength'): ComponentChildren {
    const values = getValues(unit);
    const isAssumed =
      field === 'strength' && unit.crew === null && values.strength !== '' && !editedValues[unit.id];
    return (
      <TextField
        label={fields[field]}
        hint={isAssumed ? messages.assumedStrength : undefined}
        value={values[field]}
        error={errors[`${unit.id}.${field}`]}
        onChange={(text) => {
          setEditedValues({ ...editedValues, [unit.id]: { ...values, [field]: text } });
          setErrors({});
        }}
      />
    );
  }

  return (
    <Dialog
      title={getTargetLabel(target, language)}
      confirmLabel={messages.checkInUnits(selectedUnits.length)}
      closeLabel={commonMessages[language].cancel}
      isConfirmPrimary
      onConfirm={confirmArrival}
      onClose={onClose}
    >
      {target.units.map((unit) => {
        const isSelected = selectedUnits.includes(unit);
        const otherAbsentIds = absentIds.filter((id) => id !== unit.id);
        return (
          <div key={unit.id} className="arrival-row" role="group" aria-label={getGateUnitLabel(unit)}>
            <button
              aria-pressed={isSelected}
              onClick={() => setAbsentIds(isSelected ? [...absentIds, unit.id] : otherAbsentIds)}
            >
              {isSelected ? <SquareCheck /> : <Square />}
              {getGateUnitLabel(unit)}
            </button>
            {isSelected && renderField(unit, 'strength')}
            {isSelected && !suggestArrivalValues(unit, config.organizations).org && renderField(unit, 'org')}
          </div>
        );
      })}
    </Dialog>
  );
}

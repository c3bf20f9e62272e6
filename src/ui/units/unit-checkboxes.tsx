import type { ReactNode } from 'react';
import type { Unit } from '../../domain/entities/unit';
import { joinTextParts } from '../../domain/join-text-parts';
import { formatStrength } from '../../domain/units/strength';
import { formatUnitSummary } from '../../domain/units/unit-labels';
import { toggleUnitId } from '../../domain/units/unit-selection';
import { historyMessages } from '../../i18n/history-messages';
import { useMessages } from '../application';
import { Checkbox, IncrementalList, type ValueProps } from '../components';
import { getUnitTitle } from '../identity/get-unit-title';

/** A choice among `units`, inside a scroll view. `value` holds their ids. */
export function UnitCheckboxes({
  units,
  value,
  onChange,
}: ValueProps<string[]> & { units: readonly Unit[] }): ReactNode {
  const { allUnits } = useMessages(historyMessages);
  const selectedIds = new Set(value);
  return (
    <>
      {units.length > 1 && (
        <Checkbox
          label={allUnits(units.length)}
          value={units.every(({ id }) => selectedIds.has(id))}
          onChange={(isChecked) => onChange(isChecked ? units.map(({ id }) => id) : [])}
        />
      )}
      <IncrementalList
        items={units}
        renderItem={(unit) => (
          <Checkbox
            key={unit.id}
            label={getUnitTitle(unit)}
            description={joinTextParts([formatStrength(unit), formatUnitSummary(unit)])}
            value={selectedIds.has(unit.id)}
            onChange={() => onChange(toggleUnitId(value, unit.id))}
          />
        )}
      />
    </>
  );
}

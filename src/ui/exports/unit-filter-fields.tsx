import { useState, type ReactNode } from 'react';
import { listUnits } from '../../core/units/list-units';
import type { Unit } from '../../domain/entities/unit';
import type { StayFilter } from '../../domain/exports/export-options';
import { filterUnitRecords } from '../../domain/exports/filter-unit-records';
import { groupByHomeStation, groupByOrganization } from '../../domain/exports/group-units';
import { joinTextParts } from '../../domain/join-text-parts';
import { commonMessages } from '../../i18n/common-messages';
import { exportMessages } from '../../i18n/export-messages';
import { useCoreQuery, useDeployment, useMessages } from '../application';
import { PickerSheet, QueryView, SelectField, Tile, type ValueProps } from '../components';
import { getUnitTitle } from '../identity/get-unit-title';

export type UnitFilter = Pick<StayFilter, 'org_id' | 'home_station' | 'unit_id'>;

interface FilterOption {
  value: string | null;
  label: string;
  description?: string;
}

function FilterField({
  label,
  options,
  value,
  onChange,
}: ValueProps<string | null> & { label: string; options: FilterOption[] }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const allOptions = [{ value: null, label: useMessages(commonMessages).all }, ...options];
  const text = allOptions.find((option) => option.value === value)?.label ?? '–';
  if (options.length === 0 && value === null) return null;
  return (
    <>
      <SelectField label={label} text={text} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <PickerSheet
          title={label}
          options={allOptions}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Each field's options are filtered by the preceding fields, and a change resets the following ones. */
function FilterTile({
  units,
  value,
  onChange,
}: ValueProps<UnitFilter> & { units: readonly Unit[] }): ReactNode {
  const messages = useMessages(exportMessages);
  const records = units.map((unit) => ({ unit }));
  const organizationRecords = filterUnitRecords(records, { org_id: value.org_id });
  const stationRecords = filterUnitRecords(organizationRecords, { home_station: value.home_station });
  if (units.length === 0) return null;
  return (
    <Tile>
      <FilterField
        label={messages.organization}
        options={groupByOrganization(records).map(({ name, items }) => ({
          value: items[0]?.unit.org_id ?? null,
          label: name,
        }))}
        value={value.org_id}
        onChange={(org_id) => onChange({ org_id, home_station: null, unit_id: null })}
      />
      <FilterField
        label={messages.homeStation}
        options={groupByHomeStation(organizationRecords).flatMap(({ name }) =>
          name ? { value: name, label: name } : [],
        )}
        value={value.home_station}
        onChange={(home_station) => onChange({ ...value, home_station, unit_id: null })}
      />
      <FilterField
        label={messages.unit}
        options={stationRecords.map(({ unit }) => ({
          value: unit.id,
          label: getUnitTitle(unit),
          description: joinTextParts([unit.org_name, unit.home_station]),
        }))}
        value={value.unit_id}
        onChange={(unit_id) => onChange({ ...value, unit_id })}
      />
    </Tile>
  );
}

export function UnitFilterFields(props: ValueProps<UnitFilter>): ReactNode {
  const deploymentId = useDeployment().deployment.id;
  const query = useCoreQuery(['export-filter-units', deploymentId], ['units'], (reader, { ports }) =>
    listUnits(reader, deploymentId, ports.clock.getNow(), { status: 'all' }),
  );
  return <QueryView query={query}>{({ units }) => <FilterTile {...props} units={units} />}</QueryView>;
}

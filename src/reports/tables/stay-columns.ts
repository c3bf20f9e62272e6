import { getUnitFieldLabels } from '../../domain/check-in/unit-field-definitions';
import { sumResourceMinutes } from '../../domain/exports/force-totals';
import { getDeployedMinutes, type Stay } from '../../domain/exports/stays';
import type { Language } from '../../domain/language';
import { getStrengthTotal } from '../../domain/units/strength';
import { dataFileMessages } from '../../i18n/data-file-messages';
import { forceReportMessages } from '../../i18n/force-report-messages';
import { reportMessages } from '../../i18n/report-messages';
import { statusMessages } from '../../i18n/status-messages';
import { formatStayTasks } from '../forces/stay-remarks';
import type { ReportScope } from '../report-scope';
import type { DataColumn } from './data-column';

type DurationUnit = 'minutes' | 'hours';

function getHighestTotal({ strengthPeriods }: Stay): number {
  return Math.max(...strengthPeriods.map(({ strength }) => getStrengthTotal(strength)));
}

/** A dash keeps the lists of types and plates aligned, as the importer expects. */
function joinVehicleValues({ lastPeriod: { vehicles } }: Stay, field: 'type' | 'plate'): string {
  const placeholder = vehicles.length > 1 ? '–' : '';
  return vehicles.map((vehicle) => vehicle[field] || placeholder).join('; ');
}

function listDurationColumns(language: Language, durationUnit: DurationUnit): DataColumn<Stay>[] {
  return (['durationMin', 'deployedMin', 'personMin', 'vehicleMin', 'trailerMin'] as const).map((field) => {
    const label = dataFileMessages[language][durationUnit][field];
    const getMinutes = (stay: Stay): number =>
      field === 'deployedMin' ? getDeployedMinutes(stay) : sumResourceMinutes(stay.strengthPeriods)[field];
    return durationUnit === 'hours'
      ? [label, (stay) => getMinutes(stay) / 60, 'hours']
      : [label, getMinutes, 'integer'];
  });
}

export function listStayColumns(
  { snapshot, options: { language } }: ReportScope,
  durationUnit: DurationUnit,
): DataColumn<Stay>[] {
  const labels = {
    ...reportMessages[language],
    ...forceReportMessages[language],
    ...dataFileMessages[language],
  };
  return [
    [labels.number, ({ unit }) => unit.unit_number, 'integer'],
    [labels.organization, ({ unit }) => unit.org_name],
    [labels.homeStation, ({ unit }) => unit.home_station],
    [labels.formation, ({ unit }) => unit.formation],
    [labels.callsign, ({ unit }) => unit.callsign],
    [labels.vehicles, (stay) => joinVehicleValues(stay, 'type')],
    [labels.plate, (stay) => joinVehicleValues(stay, 'plate')],
    [labels.vehicleCount, ({ lastPeriod }) => lastPeriod.vehicleCount, 'integer'],
    [labels.trailerCount, ({ lastPeriod }) => lastPeriod.trailerCount, 'integer'],
    [labels.leaders, ({ lastPeriod }) => lastPeriod.strength.leaders, 'integer'],
    [labels.subleaders, ({ lastPeriod }) => lastPeriod.strength.subleaders, 'integer'],
    [labels.crew, ({ lastPeriod }) => lastPeriod.strength.crew, 'integer'],
    [labels.total, ({ lastPeriod }) => getStrengthTotal(lastPeriod.strength), 'integer'],
    [labels.highestTotal, getHighestTotal, 'integer'],
    [labels.status, ({ unit }) => statusMessages[language][unit.status]],
    [labels.arrival, ({ unit }) => unit.checked_in_at, 'time'],
    [labels.departure, ({ unit }) => unit.checked_out_at, 'time'],
    ...listDurationColumns(language, durationUnit),
    [labels.tasks, (stay) => formatStayTasks(stay, snapshot), 'longText'],
    [labels.parkingArea, ({ unit }) => unit.parking_area],
    [labels.contactName, ({ unit }) => unit.contact_name],
    [labels.contactPhone, ({ unit }) => unit.contact_phone],
    [labels.notes, ({ unit }) => unit.notes, 'longText'],
  ];
}

export function listDispatchColumns(language: Language): DataColumn<Stay>[] {
  const labels = getUnitFieldLabels(language);
  return [
    [labels.unit_type, ({ unit }) => unit.unit_type],
    [labels.request_number, ({ unit }) => unit.request_number],
    [labels.available_until, ({ unit }) => unit.available_until, 'time'],
  ];
}

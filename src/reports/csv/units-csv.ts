import type { ExportContent } from '../../core/exports/run-export';
import { splitIntoChunks } from '../../domain/collections';
import { sumResourceMinutes, type ResourceMinutes } from '../../domain/exports/force-totals';
import { getDeployedMinutes, listStays, type Stay } from '../../domain/exports/stays';
import { getStrengthTotal } from '../../domain/units/strength';
import { csvMessages } from '../../i18n/csv-messages';
import { forceReportMessages } from '../../i18n/force-report-messages';
import { reportMessages } from '../../i18n/report-messages';
import { statusMessages } from '../../i18n/status-messages';
import { formatFilterSubtitle } from '../forces/describe-filters';
import { formatStayTasks } from '../forces/stay-remarks';
import type { ReportScope } from '../report-scope';
import { createCsv, type CsvColumn } from './create-csv';

const PAGE_SIZE = 200;

function getHighestTotal({ strengthPeriods }: Stay): number {
  return Math.max(...strengthPeriods.map(({ strength }) => getStrengthTotal(strength)));
}

/** A dash keeps the lists of types and plates aligned, as the importer expects. */
function joinVehicleValues({ lastPeriod: { vehicles } }: Stay, field: 'type' | 'plate'): string {
  const placeholder = vehicles.length > 1 ? '–' : '';
  return vehicles.map((vehicle) => vehicle[field] || placeholder).join('; ');
}

function listColumns({ snapshot, options: { language } }: ReportScope): CsvColumn<Stay & ResourceMinutes>[] {
  const labels = { ...reportMessages[language], ...forceReportMessages[language], ...csvMessages[language] };
  return [
    [labels.number, ({ unit }) => unit.unit_number],
    [labels.organization, ({ unit }) => unit.org_name],
    [labels.homeStation, ({ unit }) => unit.home_station],
    [labels.formation, ({ unit }) => unit.formation],
    [labels.callsign, ({ unit }) => unit.callsign],
    [labels.vehicles, (stay) => joinVehicleValues(stay, 'type')],
    [labels.plate, (stay) => joinVehicleValues(stay, 'plate')],
    [labels.vehicleCount, ({ lastPeriod }) => lastPeriod.vehicleCount],
    [labels.trailerCount, ({ lastPeriod }) => lastPeriod.trailerCount],
    [labels.leaders, ({ lastPeriod }) => lastPeriod.strength.leaders],
    [labels.subleaders, ({ lastPeriod }) => lastPeriod.strength.subleaders],
    [labels.crew, ({ lastPeriod }) => lastPeriod.strength.crew],
    [labels.total, ({ lastPeriod }) => getStrengthTotal(lastPeriod.strength)],
    [labels.highestTotal, getHighestTotal],
    [labels.status, ({ unit }) => statusMessages[language][unit.status]],
    [labels.arrival, ({ unit }) => unit.checked_in_at],
    [labels.departure, ({ unit }) => unit.checked_out_at],
    [labels.durationMin, ({ durationMin }) => durationMin],
    [labels.deployedMin, getDeployedMinutes],
    [labels.personMin, ({ personMin }) => personMin],
    [labels.vehicleMin, ({ vehicleMin }) => vehicleMin],
    [labels.trailerMin, ({ trailerMin }) => trailerMin],
    [labels.tasks, (stay) => formatStayTasks(stay, snapshot)],
    [labels.parkingArea, ({ unit }) => unit.parking_area],
    [labels.contactName, ({ unit }) => unit.contact_name],
    [labels.contactPhone, ({ unit }) => unit.contact_phone],
    [labels.notes, ({ unit }) => unit.notes],
  ];
}

export function createUnitsCsv(scope: ReportScope): ExportContent {
  const { snapshot, options } = scope;
  const rows = listStays(snapshot, options).map((stay) => ({
    ...stay,
    ...sumResourceMinutes(stay.strengthPeriods),
  }));
  const title = `${reportMessages[options.language].units} ${formatFilterSubtitle(scope)}`;
  return createCsv(scope, title, listColumns(scope), splitIntoChunks(rows, PAGE_SIZE));
}

/** @jsxImportSource preact */
import type { ComponentChildren, VNode } from 'preact';
import type { Strength } from '../../domain/entities/unit';
import { computeForceTotals, countPresentForces } from '../../domain/exports/force-totals';
import { groupByHomeStation, groupByOrganization } from '../../domain/exports/group-units';
import type { Stay } from '../../domain/exports/stays';
import { joinTextParts } from '../../domain/join-text-parts';
import type { Language } from '../../domain/language';
import { formatDateTime } from '../../domain/time/format-time';
import { getStrengthTotal } from '../../domain/units/strength';
import { reportMessages } from '../../i18n/report-messages';
import { formatHours } from '../format-values';
import type { ReportBlock, ReportTable, TableRow } from '../pdf/pdf-document';
import { Tiles, type Tile } from './tiles';

/** `1/3/9/13` with the total underlined, as on paper forms. */
export function renderStrength(strength: Strength): VNode {
  return (
    <span className="nowrap">
      {`${strength.leaders}/${strength.subleaders}/${strength.crew}/`}
      <u>{getStrengthTotal(strength)}</u>
    </span>
  );
}

export function createFigureTile(label: string, value: ComponentChildren): Tile {
  return { label, value: <div className="figure">{value}</div>, width: 'fit' };
}

function listFigureTiles(stays: readonly Stay[], language: Language): Tile[] {
  const messages = reportMessages[language];
  const { peak, peakAt, personMin, vehicleMin } = computeForceTotals(stays);
  const openStays = stays.filter(({ lastPeriod }) => lastPeriod.isOpen);
  const presentTile = createFigureTile(
    messages.presentNow,
    renderStrength(countPresentForces(openStays).strength),
  );
  const peakLabel = [messages.peakStrength, peakAt && formatDateTime(peakAt, language)]
    .filter(Boolean)
    .join(', ');
  return [
    ...(openStays.length > 0 ? [presentTile] : []),
    createFigureTile(peakLabel, renderStrength(peak.strength)),
    createFigureTile(messages.personHours, formatHours(personMin, language)),
    createFigureTile(messages.vehicleHours, formatHours(vehicleMin, language)),
  ];
}

function createTotalsTable(
  stays: readonly Stay[],
  language: Language,
  hasHomeStations: boolean,
): ReportTable {
  const messages = reportMessages[language];

  function createRow(
    label: ComponentChildren,
    items: readonly Stay[],
    variant?: TableRow['variant'],
  ): TableRow {
    const { peak, personMin, vehicleMin, trailerMin } = computeForceTotals(items);
    const hours = [personMin, vehicleMin, trailerMin].map((minuteCount) =>
      formatHours(minuteCount, language),
    );
    return { variant, cells: [label, items.length, renderStrength(peak.strength), ...hours] };
  }

  function* generateRows(): Generator<TableRow> {
    for (const organization of groupByOrganization(stays)) {
      const stations = hasHomeStations ? groupByHomeStation(organization.items) : [];
      const label = joinTextParts([organization.name, stations.length === 1 && stations[0]?.name]);
      yield createRow(label, organization.items, hasHomeStations ? 'group' : undefined);
      if (stations.length === 1) continue;
      for (const { name, items } of stations)
        yield createRow(<div className="indent">{name || messages.noHomeStation}</div>, items);
    }
    yield createRow(messages.total, stays, 'total');
  }

  return {
    columns: [
      {
        label: hasHomeStations ? `${messages.organization}, ${messages.homeStation}` : messages.organization,
      },
      { label: messages.stays, widthPercent: 10, isNumeric: true },
      { label: messages.peakStrength, widthPercent: 19, isNumeric: true },
      ...[messages.personHours, messages.vehicleHours, messages.trailerHours].map((label) => ({
        label,
        widthPercent: 13.5,
        isNumeric: true,
      })),
    ],
    rows: generateRows(),
  };
}

/** Peak strength and hours, in total and by organization. */
export function createStrengthOverview(
  stays: readonly Stay[],
  language: Language,
  { hasHomeStations = false, chart }: { hasHomeStations?: boolean; chart?: VNode } = {},
): ReportBlock[] {
  const messages = reportMessages[language];
  const figures = (
    <section>
      <h2>{messages.strengthOverview}</h2>
      <Tiles tiles={listFigureTiles(stays, language)} />
      {chart}
    </section>
  );
  const note = <p className="note">{messages.strengthNote}</p>;
  return [figures, createTotalsTable(stays, language, hasHomeStations), note];
}

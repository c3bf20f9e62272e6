import { getAnnouncedUnitName } from '../../domain/announced-units/announced-details';
import { PRESENT_STATUSES, type PresentStatus, type Unit } from '../../domain/entities/unit';
import { normalizeSingleLine } from '../../domain/input/text';
import { joinTextParts } from '../../domain/join-text-parts';
import type { Language } from '../../domain/language';
import { formatLocation } from '../../domain/location/location-values';
import { FUEL_FIELDS } from '../../domain/meals/supply-needs';
import { formatFuel } from '../../domain/region/fuel-units';
import type { SectionId } from '../../domain/situation-reports/report-schema';
import { formatTacticalTime } from '../../domain/time/format-time';
import type { ForceSummary } from '../../domain/units/force-summary';
import { getUnitLabel } from '../../domain/units/unit-labels';
import { entryMessages } from '../../i18n/entry-messages';
import { formatNameAndRole } from '../../i18n/format-entry';
import { summarizeEntry } from '../../i18n/format-entry-version';
import { formatCategoryCounts, formatForces } from '../../i18n/format-forces';
import { formatHeadCount } from '../../i18n/format-meal-plan';
import { mealMessages } from '../../i18n/meal-messages';
import { openItemMessages } from '../../i18n/open-item-messages';
import { situationTextMessages } from '../../i18n/situation-text-messages';
import { statusMessages, unitStateMessages } from '../../i18n/status-messages';
import { formatDestinationLine, formatPendingTaskLine } from './dispatch-lines';
import { formatExamples, formatLine } from './format-report-line';
import type { Situation } from './get-situation';

/** Names the resting units that are not available, so that the line is not read as what can be sent. */
function formatStatusLine(status: PresentStatus, summary: ForceSummary, language: Language): string {
  const line = formatLine(statusMessages[language][status], formatForces(summary.byStatus[status], language));
  const notes = (['reserved', 'rest_period'] as const)
    .filter((state) => status === 'resting' && summary.byState[state].unitCount > 0)
    .map((state) =>
      formatLine(
        unitStateMessages[language][state],
        situationTextMessages[language].unitCount(summary.byState[state].unitCount),
      ),
    );
  return notes.length > 0 ? `${line} (${notes.join('; ')})` : line;
}

function formatUnitSince(unit: Unit, language: Language): string {
  const time = formatTacticalTime(unit.deployed_since ?? unit.status_since);
  return situationTextMessages[language].unitSince(getUnitLabel(unit), time);
}

/** A section always has the same lines in the same order, which `refreshSectionEdit` relies on. Some can be empty. */
export function buildReportLines(
  situation: Situation,
  recipient: string | null,
  language: Language,
): Record<SectionId, string[]> {
  const { labels, chainBroken, unitExpectedAt } = situationTextMessages[language];
  const { needs } = mealMessages[language];
  const { deployment, summary, movements, dueReliefs, supply, head, writer, longestWaitingUnit } = situation;
  const taskTitles = situation.urgentTasks.map(({ title }) => title);
  const overdueLabels = dueReliefs.longestDue.map((unit) => formatUnitSince(unit, language));
  const announcedLabels = situation.nextAnnouncedUnits.map((unit) =>
    unit.expected_at
      ? unitExpectedAt(getAnnouncedUnitName(unit), formatTacticalTime(unit.expected_at))
      : getAnnouncedUnitName(unit),
  );
  const entryLabels = situation.oldestOpenEntries.map(
    (entry) => `${entryMessages[language].entryNumber(entry.seq)} ${summarizeEntry(entry)}`,
  );
  const fuels = FUEL_FIELDS.map(
    (field) => supply[field] > 0 && `${formatFuel(supply[field], language)} ${needs[field]}`,
  );
  return {
    header: [
      formatLine(labels.from, joinTextParts([deployment.name, deployment.incident_number])),
      formatLine(labels.to, normalizeSingleLine(recipient ?? '')),
      formatLine(labels.asOf, formatTacticalTime(situation.asOf)),
    ],
    location: [
      formatLine(labels.location, formatLocation(deployment)),
      formatLine(labels.freeCapacity, situation.freeCapacity),
    ],
    strength: [
      formatLine(labels.total, formatForces(summary.total, language)),
      ...PRESENT_STATUSES.map((status) => formatStatusLine(status, summary, language)),
      formatDestinationLine(situation.destinations, language),
    ],
    available: [
      formatLine(labels.available, formatForces(summary.available, language)),
      formatLine(labels.categories, formatCategoryCounts(situation.availableCategories, language)),
      formatLine(labels.longestWait, longestWaitingUnit && formatUnitSince(longestWaitingUnit, language)),
    ],
    movements: [
      formatLine(labels.since, formatTacticalTime(situation.since)),
      formatLine(labels.arrivals, movements.arrivalCount),
      formatLine(labels.dispatches, movements.dispatchCount),
      formatLine(labels.departures, movements.departureCount),
    ],
    open_items: [
      formatLine(labels.openTasks, formatExamples(situation.openTaskCount, taskTitles)),
      formatLine(labels.overdueUnits, formatExamples(dueReliefs.unitCount, overdueLabels)),
      formatLine(labels.announcedUnits, formatExamples(situation.announcedCount, announcedLabels)),
      formatLine(openItemMessages[language].title, formatExamples(situation.openEntryCount, entryLabels)),
      formatPendingTaskLine('requests', situation.requests, language),
      formatPendingTaskLine('reservations', situation.reservations, language),
    ],
    supply: [
      formatLine(labels.meals, formatHeadCount(supply, language)),
      formatLine(needs.bed_count, supply.bed_count),
      formatLine(labels.fuel, joinTextParts(fuels)),
    ],
    events: [],
    closing: [
      formatLine(labels.nextReport, formatTacticalTime(situation.nextReportAt)),
      formatLine(entryMessages[language].fields.writer, writer && formatNameAndRole(writer)),
      joinTextParts([
        entryMessages[language].chainHead(head.seq, head.hash),
        situation.chainBreak && chainBroken(situation.chainBreak.seq),
      ]),
    ],
  };
}

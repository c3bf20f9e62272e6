import type { BoardAnnouncement } from '../../domain/board/board-records';
import type { LanRequest, LanState } from '../../domain/lan/lan-api';
import type { Language } from '../../domain/language';
import { getUnitName } from '../../domain/units/unit-labels';
import { boardMessages } from '../../i18n/board-messages';
import { dashboardMessages } from '../../i18n/dashboard-messages';
import { formatResources } from '../../i18n/format-request';
import { taskLogMessages } from '../../i18n/task-log-messages';
import { unitListMessages } from '../../i18n/unit-list-messages';
import { formatClockTime } from '../shared/format-clock-time';
import type { ServerClock } from '../shared/server-clock';
import { ROW_LEVELS, type BoardRow, type BoardSection } from './board-row';
import type { DashboardData } from './dashboard-client';
import { describeDueTime, listUnitSections, type BoardContext } from './unit-sections';

/** A long imported list must not displace the units that are present. */
const MAX_LISTED_ANNOUNCEMENT_COUNT = 12;

function createSection(title: string, rows: Omit<BoardRow, 'level'>[], itemCount?: number): BoardSection {
  const items = rows.map((row) => ({ ...row, level: ROW_LEVELS.item }));
  return { title, itemCount, rows: [{ level: ROW_LEVELS.section, name: title }, ...items] };
}

function buildRequestSection(requests: readonly LanRequest[], context: BoardContext): BoardSection {
  const { language } = context;
  const rows = requests.map((request) => {
    const { task_number, required_category, missing_count, destination, due_at } = request;
    const subject =
      required_category || missing_count > 1
        ? formatResources(missing_count, request, language)
        : taskLogMessages[language].task(task_number);
    return {
      name: destination ? `${subject} → ${destination}` : subject,
      ...describeDueTime(due_at, context),
    };
  });
  return createSection(boardMessages[language].requests, rows, requests.length);
}

function buildAnnouncementSection(
  announcements: BoardAnnouncement[],
  { language, formatTime }: BoardContext,
): BoardSection {
  const rows = announcements
    .map((unit) => ({
      name: getUnitName({ ...unit, org_name: unit.org_name ?? '–' }),
      detail: unit.callsign ? unit.vehicles[0]?.type : undefined,
      value: unit.expected_at ? formatTime(unit.expected_at) : undefined,
      expectedMs: unit.expected_at ? Date.parse(unit.expected_at) : Number.MAX_SAFE_INTEGER,
    }))
    .sort((first, second) => first.expectedMs - second.expectedMs || (first.name < second.name ? -1 : 1));
  const hiddenCount = rows.splice(MAX_LISTED_ANNOUNCEMENT_COUNT).length;
  const lastRows = hiddenCount > 0 ? [{ name: boardMessages[language].moreUnits(hiddenCount) }] : [];
  return createSection(unitListMessages[language].announced, [...rows, ...lastRows], announcements.length);
}

function buildOrganizationSection({ organizations }: LanState, language: Language): BoardSection {
  const rows = organizations.map(({ name, strength, abbreviation, color }) => ({
    name,
    strength,
    organization: { abbreviation, color },
  }));
  const section = createSection(dashboardMessages[language].organizations, rows);
  return { ...section, rows: section.rows.map((row) => ({ ...row, isOptional: true })) };
}

/** Omits the empty sections. */
export function listBoardSections(
  { summary, records }: Pick<DashboardData, 'summary' | 'records'>,
  clock: ServerClock,
  language: Language,
): BoardSection[] {
  const context: BoardContext = {
    tasksById: new Map(records.filter((record) => record.kind === 'task').map((task) => [task.id, task])),
    deployWarnMin: summary.deploy_warn_min,
    now: new Date(clock.getNowMs()),
    language,
    formatTime: (time) => formatClockTime(time, clock, language),
  };
  const units = records.filter((record) => record.kind === 'unit');
  const announcements = records.filter((record) => record.kind === 'announcement');
  return [
    buildRequestSection(summary.requests, context),
    ...listUnitSections(units, context),
    buildAnnouncementSection(announcements, context),
    buildOrganizationSection(summary, language),
  ].filter(({ rows }) => rows.length > 1);
}

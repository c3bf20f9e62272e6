/** @jsxImportSource preact */
import { CircleCheck, CirclePause, ClockAlert, List, Siren, Wrench } from 'lucide-preact';
import type { ComponentChildren } from 'preact';
import type { LanState } from '../../domain/lan/lan-api';
import type { UnitsQuery } from '../../domain/lan/request-schemas';
import { dashboardMessages } from '../../i18n/dashboard-messages';
import { lanPageMessages } from '../../i18n/lan-page-messages';
import { statusMessages } from '../../i18n/status-messages';
import { useMessages } from '../shared/preferences';

export const STATUS_APPEARANCES = {
  all: { Icon: List, tone: '' },
  available: { Icon: CircleCheck, tone: '' },
  resting: { Icon: CirclePause, tone: '' },
  deployed: { Icon: Siren, tone: '' },
  overdue: { Icon: ClockAlert, tone: 'alarm' },
  not_operational: { Icon: Wrench, tone: 'warning' },
};

export type StatusKey = keyof typeof STATUS_APPEARANCES;

export function useStatusLabels(): Record<StatusKey, string> {
  const { available, overdue } = useMessages(lanPageMessages);
  return { ...useMessages(statusMessages), all: useMessages(dashboardMessages).units, available, overdue };
}

function getUnitCount(summary: LanState, statusKey: StatusKey): number {
  if (statusKey === 'overdue') return summary.overdue_unit_count;
  return { all: summary, available: summary.available, ...summary.statuses }[statusKey].unit_count;
}

interface StatusFilterProps {
  summary: LanState;
  status: UnitsQuery['status'];
  onChange: (status: UnitsQuery['status']) => void;
}

/** The unit count of each status. Pressing one filters the list. */
export function StatusFilter({ summary, status, onChange }: StatusFilterProps): ComponentChildren {
  const labels = useStatusLabels();
  return (
    <div className="status-filter" role="group" aria-label={useMessages(lanPageMessages).statusFilter}>
      {(Object.keys(STATUS_APPEARANCES) as StatusKey[]).map((statusKey) => {
        const { Icon, tone } = STATUS_APPEARANCES[statusKey];
        const unitCount = getUnitCount(summary, statusKey);
        return (
          <button
            key={statusKey}
            className={(unitCount > 0 && tone) || 'neutral'}
            aria-pressed={statusKey === (status ?? 'all')}
            onClick={() => onChange(statusKey === 'all' ? undefined : statusKey)}
          >
            <span className="caption">{labels[statusKey]}</span>
            <span className="row">
              <Icon />
              <span className="figure">{unitCount}</span>
            </span>
          </button>
        );
      })}
    </div>
  );
}

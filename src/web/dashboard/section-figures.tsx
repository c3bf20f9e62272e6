/** @jsxImportSource preact */
import { ClockAlert } from 'lucide-preact';
import type { ComponentChildren } from 'preact';
import type { LanState } from '../../domain/lan/lan-api';
import { boardMessages } from '../../i18n/board-messages';
import { dashboardMessages } from '../../i18n/dashboard-messages';
import { unitStateMessages } from '../../i18n/status-messages';
import { StrengthFigure } from '../shared/figures';
import { useMessages } from '../shared/preferences';
import type { BoardSection } from './board-row';

export interface BoardProps {
  summary: LanState;
  sections: readonly BoardSection[];
}

interface FigureProps {
  label: string;
  className?: string;
  children: ComponentChildren;
}

export function Figure({ label, className = 'tile', children }: FigureProps): ComponentChildren {
  return (
    <div className={className}>
      <dt className="caption">{label}</dt>
      <dd className="row figure">{children}</dd>
    </div>
  );
}

/** The totals, which stay in view on every page of the board. */
export function SectionFigures({ summary, sections }: BoardProps): ComponentChildren {
  const messages = useMessages(dashboardMessages);
  const { overdue } = useMessages(boardMessages);
  const { available } = useMessages(unitStateMessages);
  const figures = [
    { title: messages.units, itemCount: summary.unit_count },
    { title: messages.vehicles, itemCount: summary.vehicle_count },
    { title: messages.trailers, itemCount: summary.trailer_count || undefined },
    { title: available, itemCount: sections.some(({ title }) => title === available) ? undefined : 0 },
    ...sections,
  ];
  return (
    <dl className="figures">
      <Figure label={messages.strength}>
        <StrengthFigure strength={summary.strength} />
      </Figure>
      {figures.map(
        ({ title, itemCount }) =>
          itemCount !== undefined && (
            <Figure key={title} label={title}>
              {itemCount}
            </Figure>
          ),
      )}
      {summary.overdue_unit_count > 0 && (
        <Figure label={overdue} className="tile alarm">
          <ClockAlert />
          {summary.overdue_unit_count}
        </Figure>
      )}
    </dl>
  );
}

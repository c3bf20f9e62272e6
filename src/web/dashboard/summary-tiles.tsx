/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import type { LanState } from '../../domain/lan/lan-api';
import { formatStrength } from '../../domain/units/strength';
import { dashboardMessages } from '../../i18n/dashboard-messages';
import { lanPageMessages } from '../../i18n/lan-page-messages';
import { Banner } from '../shared/banner';
import { StrengthFigure } from '../shared/figures';
import { useMessages, usePreferences } from '../shared/preferences';

export function StrengthTiles({ summary }: { summary: LanState }): ComponentChildren {
  const messages = useMessages(dashboardMessages);
  const countsByCaption = {
    [messages.vehicles]: summary.vehicle_count,
    [messages.trailers]: summary.trailer_count,
    [useMessages(lanPageMessages).openTasks]: summary.open_task_count,
  };
  return (
    <>
      {summary.overdue_unit_count > 0 && (
        <Banner tone="alarm" title={messages.overdue(summary.overdue_unit_count)} />
      )}
      <section className="tile">
        <h2 className="caption">{messages.strength}</h2>
        <p
          className="total-strength"
          style={{ '--character-count': formatStrength(summary.strength).length }}
        >
          <StrengthFigure strength={summary.strength} />
        </p>
        <p className="detail">{messages.strengthLegend}</p>
      </section>
      <dl className="counts">
        {Object.entries(countsByCaption).map(([caption, count]) => (
          <div key={caption} className="tile">
            <dt className="caption">{caption}</dt>
            <dd className="figure">{count}</dd>
          </div>
        ))}
      </dl>
    </>
  );
}

export function AvailableTile({ summary }: { summary: LanState }): ComponentChildren {
  const { language } = usePreferences();
  const messages = dashboardMessages[language];
  return (
    <section className="tile list-tile">
      <h2 className="caption">{messages.available}</h2>
      {summary.available.unit_count === 0 ? (
        <p>{messages.noneAvailable}</p>
      ) : (
        <ul className="categories">
          {summary.available_categories.map(({ id, name, unit_count }) => (
            <li key={id} className="label">
              <span className="figure">{unit_count}</span>&nbsp;{name[language]}
            </li>
          ))}
        </ul>
      )}
    </section>
  );
}

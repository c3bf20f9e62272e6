/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { useMemo } from 'preact/hooks';
import type { LanDeployment } from '../../domain/lan/lan-api';
import { formatDuration, formatTacticalTime } from '../../domain/time/format-time';
import { getDurationMs } from '../../domain/time/timestamp';
import { boardMessages } from '../../i18n/board-messages';
import { dashboardMessages } from '../../i18n/dashboard-messages';
import { PageHeader } from '../shared/page-header';
import { useMessages, usePreferences } from '../shared/preferences';
import type { ServerClock } from '../shared/server-clock';
import { useClockValue } from '../shared/use-clock-value';
import { useStoreState, type Store } from '../shared/use-store-state';
import { listBoardSections } from './board-sections';
import { ConnectionNotice } from './connection-notice';
import type { DashboardClient, DashboardData } from './dashboard-client';
import { ScrollingBoard } from './scrolling-board';
import { Figure } from './section-figures';
import { WallBoard } from './wall-board';

/** Timers and due times also advance while the data is unchanged. */
const REFRESH_INTERVAL_MS = 5000;

// dashboard.css has the same condition.
const wallScreenQuery = matchMedia('(min-width: 60em) and (min-height: 35em)');
const wallScreenStore: Store<boolean> = {
  getState: () => wallScreenQuery.matches,
  subscribe(listener) {
    wallScreenQuery.addEventListener('change', listener);
    return () => wallScreenQuery.removeEventListener('change', listener);
  },
};

function HeaderClocks({
  deployment,
  clock,
}: {
  deployment: LanDeployment;
  clock: ServerClock;
}): ComponentChildren {
  const messages = useMessages(dashboardMessages);
  const tacticalTime = useClockValue(clock, (nowMs) => formatTacticalTime(clock.toServerTimestamp(nowMs)));
  const duration = useClockValue(clock, (nowMs) =>
    formatDuration(getDurationMs(deployment.started_at, deployment.ended_at ?? new Date(nowMs))),
  );
  return (
    <dl className="clocks">
      <Figure label={messages.tacticalTime} className="clock">
        {tacticalTime}
      </Figure>
      <Figure label={messages.duration} className="clock">
        {duration}
      </Figure>
    </dl>
  );
}

function Board({
  data: { summary, records },
  clock,
}: {
  data: DashboardData;
  clock: ServerClock;
}): ComponentChildren {
  const { language } = usePreferences();
  const Layout = useStoreState(wallScreenStore) ? WallBoard : ScrollingBoard;
  const refreshIndex = useClockValue(clock, (nowMs) => Math.floor(nowMs / REFRESH_INTERVAL_MS));
  const snapshot = useMemo(() => ({ summary, records, refreshIndex }), [summary, records, refreshIndex]);
  return useMemo(
    () => <Layout summary={snapshot.summary} sections={listBoardSections(snapshot, clock, language)} />,
    [Layout, snapshot, clock, language],
  );
}

export function DashboardPage({
  client,
  clock,
}: {
  client: DashboardClient;
  clock: ServerClock;
}): ComponentChildren {
  const { language } = usePreferences();
  const { data, failure } = useStoreState(client);
  const { noUnitsPresent } = dashboardMessages[language];
  return (
    <>
      <PageHeader pageTitle={boardMessages[language].title} deployment={data?.summary.deployment}>
        {data && <HeaderClocks deployment={data.summary.deployment} clock={clock} />}
      </PageHeader>
      <main>
        <div className="notice">
          <ConnectionNotice receivedAt={data?.receivedAt} failure={failure} clock={clock} />
        </div>
        {data?.summary.unit_count === 0 && <p className="tile label">{noUnitsPresent}</p>}
        {data && <Board data={data} clock={clock} />}
      </main>
    </>
  );
}

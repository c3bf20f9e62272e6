/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import type { LanDeployment } from '../../domain/lan/lan-api';
import { formatDuration, formatTacticalTime } from '../../domain/time/format-time';
import { getDurationMs } from '../../domain/time/timestamp';
import { dashboardMessages } from '../../i18n/dashboard-messages';
import { lanPageMessages } from '../../i18n/lan-page-messages';
import { PageHeader } from '../shared/page-header';
import { useMessages } from '../shared/preferences';
import type { ServerClock } from '../shared/server-clock';
import { useClockValue } from '../shared/use-clock-value';
import { useStoreState } from '../shared/use-store-state';
import { ConnectionNotice } from './connection-notice';
import type { DashboardClient } from './dashboard-client';
import { OrganizationsTile } from './organizations-tile';
import { AvailableTile, StrengthTiles } from './summary-tiles';
import { UnitsPanel } from './units-panel';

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
      <div>
        <dt className="caption">{messages.tacticalTime}</dt>
        <dd className="figure">{tacticalTime}</dd>
      </div>
      <div>
        <dt className="caption">{messages.duration}</dt>
        <dd className="figure">{duration}</dd>
      </div>
    </dl>
  );
}

export function DashboardPage({
  client,
  clock,
}: {
  client: DashboardClient;
  clock: ServerClock;
}): ComponentChildren {
  const messages = useMessages(lanPageMessages);
  const { data, failure } = useStoreState(client);
  return (
    <>
      <PageHeader pageTitle={messages.dashboard} deployment={data?.summary.deployment}>
        {data && <HeaderClocks deployment={data.summary.deployment} clock={clock} />}
      </PageHeader>
      <main>
        <div className="notice">
          <ConnectionNotice receivedAt={data?.receivedAt} failure={failure} clock={clock} />
        </div>
        {data && (
          <div className="panels">
            <div className="stack summary">
              <StrengthTiles summary={data.summary} />
              <AvailableTile summary={data.summary} />
              <OrganizationsTile organizations={data.summary.organizations} />
            </div>
            <UnitsPanel data={data} clock={clock} onQueryChange={client.setUnitsQuery} />
          </div>
        )}
      </main>
    </>
  );
}

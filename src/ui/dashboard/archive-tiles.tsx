import type { ReactNode } from 'react';
import { getAttendanceSummary } from '../../core/units/get-force-summary';
import { formatDateTime } from '../../domain/time/format-time';
import { archiveMessages } from '../../i18n/archive-messages';
import { useCoreQuery, useDeployment, useLanguage } from '../application';
import { KeyValue, QueryView, Tile, TileColumns } from '../components';
import { LinkRow } from '../shell/link-row';
import { DeploymentStrip } from './deployment-strip';
import { OrganizationBars } from './organization-bars';
import { StatusChartTile } from './status-chart-tile';
import { StrengthTile } from './strength-tile';

/** No unit is present in an archived deployment, so its dashboard totals the units that attended. */
export function ArchiveTiles(): ReactNode {
  const language = useLanguage();
  const messages = archiveMessages[language];
  const { id, started_at, ended_at } = useDeployment().deployment;
  const query = useCoreQuery(['attendance', id], ['units'], (reader, { ports }) =>
    getAttendanceSummary(reader, id, ports.clock.getNow()),
  );
  return (
    <QueryView query={query}>
      {({ total, organizations }) => (
        <TileColumns
          first={
            <>
              <DeploymentStrip />
              <Tile>
                <KeyValue label={messages.start} value={formatDateTime(started_at, language)} />
                <KeyValue label={messages.end} value={ended_at && formatDateTime(ended_at, language)} />
              </Tile>
              <StrengthTile total={total} />
            </>
          }
          second={
            <>
              <LinkRow route="archive" />
              <StatusChartTile />
              <OrganizationBars organizations={organizations} />
            </>
          }
        />
      )}
    </QueryView>
  );
}

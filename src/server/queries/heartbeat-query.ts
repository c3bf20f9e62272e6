import { getLanDeployment } from '../../core/share/get-lan-deployment';
import { HEARTBEAT_QUERY } from '../../domain/lan/station-api';
import { implementQuery } from './implement-query';

export const heartbeatQuery = implementQuery(
  HEARTBEAT_QUERY,
  async (report, { context, deploymentId, cache, clients, station, level }) => {
    clients.recordStation({
      id: station.id,
      deploymentId,
      level,
      stationName: station.name,
      operatorName: station.operator_name,
      queueLength: report.queue_length,
      refusedCount: report.refused_count,
      refusals: report.refusals,
    });
    const { value: revision } = await cache.getResource({
      key: 'revision',
      tables: ['log_entries', 'deployments', 'organizations', 'settings'],
      loadValue: async () => ({ value: context.ports.cryptoProvider.createUuid(), expiresAtMs: Infinity }),
    });
    const { value: deployment } = await cache.getResource({
      key: 'deployment',
      tables: ['deployments', 'deployment_states'],
      loadValue: async () => ({
        value: await getLanDeployment(context.database, deploymentId),
        expiresAtMs: Infinity,
      }),
    });
    return { deployment, region: context.getRegion(), revision };
  },
);

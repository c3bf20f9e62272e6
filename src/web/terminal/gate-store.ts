import {
  GATE_CONFIG_QUERY,
  GATE_ROSTER_QUERY,
  type GateConfig,
  type GateRoster,
} from '../../domain/gate/gate-roster';
import { buildGateView, type GateView } from '../../domain/gate/gate-view';
import { createUnitMatcher } from '../../domain/gate/unit-matcher';
import { applyRosterPage } from '../../domain/lan/roster';
import type { Organization } from '../../domain/organizations/organization';
import type { JsonStorage } from '../shared/json-storage';
import type { Delivery } from '../station/queue/queue-entry';
import type { StationClient, StationState } from '../station/station-state';

const ROSTER_KEY = 'gate-roster';
const ORGANIZATIONS_KEY = 'gate-organizations';

/** The gate's copy of the phone's data, which is stored for the time when the phone is unreachable. */
export interface GateStore {
  getConfig(): GateConfig;
  /** Returns the same object until the roster or the pending commands change. */
  getView(state: StationState): GateView;
}

export function createGateStore(client: StationClient, storage: JsonStorage): GateStore {
  const organizations = storage.readValue<Organization[]>(ORGANIZATIONS_KEY) ?? [];
  let config: GateConfig & { etag: string } = { organizations, unit_suggestions: [], etag: '' };
  let roster = storage.readValue<GateRoster & { deploymentId?: string }>(ROSTER_KEY);
  /** Equals `roster`, except between the pages of one load. */
  let partialRoster: GateRoster | null = roster;
  const matchUnits = createUnitMatcher();
  let deliveriesInRoster = new Set<Delivery>();
  let cachedView: { commandsJson: string; view: GateView } | null = null;

  async function loadRoster(): Promise<boolean> {
    const { deliveries, deployment } = client.getState();
    let hasMore = true;
    do {
      const result = await client.sendQuery(GATE_ROSTER_QUERY, { cursor: partialRoster?.cursor ?? null });
      if (!result.isOk) return false;
      partialRoster = applyRosterPage(partialRoster, result.value);
      hasMore = result.value.has_more;
    } while (hasMore);
    const hasChanged = partialRoster.records !== roster?.records;
    roster = { ...partialRoster, deploymentId: deployment?.id };
    deliveriesInRoster = new Set(deliveries);
    if (hasChanged) cachedView = null;
    // Anonymisation cannot reach this copy.
    if (deployment?.status === 'archived') storage.removeValue(ROSTER_KEY);
    else if (hasChanged) storage.writeValue(ROSTER_KEY, roster);
    return true;
  }

  async function loadConfig(): Promise<boolean> {
    const result = await client.sendQuery(GATE_CONFIG_QUERY, { etag: config.etag });
    if (result.isOk && result.value) {
      config = result.value;
      storage.writeValue(ORGANIZATIONS_KEY, config.organizations);
    }
    return result.isOk;
  }

  client.addDataLoader(loadConfig);
  client.addDataLoader(loadRoster);
  return {
    getConfig: () => config,
    getView({ deployment, deliveries, entries }) {
      const commands = [
        ...deliveries.filter((delivery) => !deliveriesInRoster.has(delivery)),
        ...entries.filter((entry) => !entry.refusal && entry.deployment.id === deployment?.id),
      ];
      const commandsJson = JSON.stringify([deployment?.id, commands]);
      if (cachedView?.commandsJson !== commandsJson) {
        const records = roster && roster.deploymentId === deployment?.id ? roster.records : [];
        cachedView = { commandsJson, view: buildGateView(records, commands, matchUnits) };
      }
      return cachedView.view;
    },
  };
}

import type { LanDeployment } from '../../domain/lan/lan-api';
import type { StationIdentity, StationLevel } from '../../domain/lan/station-api';
import type { Region } from '../../domain/region/region';
import type { PageServices } from '../shared/page-services';
import { createRandomId } from './queue/queue-entry';

/** The gate keeps the key that 0.2.0 used. */
const NAME_KEYS = { terminal: 'station-name', desk: 'desk-name' };
const REGION_KEY = 'region';

export type StationNames = Omit<StationIdentity, 'id'>;

/** The stored values with which a page can queue commands while the phone is unreachable. */
export interface IdentityStore {
  getIdentity(): StationIdentity;
  saveNames(names: StationNames): void;
  /** Null until the phone has answered a request with this token. */
  getDeployment(): LanDeployment | null;
  saveDeployment(deployment: LanDeployment): void;
  /** The phone's region setting. */
  getRegion(): Region | null;
  saveRegion(region: Region): void;
}

export function openIdentityStore(
  { token, deviceStorage }: PageServices,
  level: StationLevel,
): IdentityStore {
  const [idKey, operatorKey, deploymentKey] = [`${level}-id`, `${level}-operator`, `${level}-deployment`];
  const id = deviceStorage.readValue<string>(idKey) ?? createRandomId();
  deviceStorage.writeValue(idKey, id);
  let storedDeployment = deviceStorage.readValue<{ token: string; deployment: LanDeployment }>(deploymentKey);
  let region = deviceStorage.readValue<Region>(REGION_KEY);

  return {
    getIdentity: () => ({
      id,
      name: deviceStorage.readValue(NAME_KEYS[level]),
      operator_name: deviceStorage.readValue(operatorKey),
    }),
    saveNames({ name, operator_name }) {
      deviceStorage.writeValue(NAME_KEYS[level], name);
      deviceStorage.writeValue(operatorKey, operator_name);
    },
    getDeployment: () => (storedDeployment?.token === token ? storedDeployment.deployment : null),
    getRegion: () => region,
    saveRegion(nextRegion) {
      if (nextRegion !== region) deviceStorage.writeValue(REGION_KEY, nextRegion);
      region = nextRegion;
    },
    saveDeployment(deployment) {
      if (JSON.stringify(storedDeployment) === JSON.stringify({ token, deployment })) return;
      // Another deployment has another operator.
      if (storedDeployment && storedDeployment.deployment.id !== deployment.id)
        deviceStorage.removeValue(operatorKey);
      storedDeployment = { token, deployment };
      deviceStorage.writeValue(deploymentKey, storedDeployment);
    },
  };
}

import {
  LAN_HEADERS,
  LAN_PATHS,
  type CheckInReceipt,
  type TerminalConfig,
} from '../../../domain/lan/lan-api';
import type { Timestamp } from '../../../domain/time/timestamp';
import type { ApiFailure, ApiSuccess, SendRequest } from '../../shared/api-client';
import type { PageServices } from '../../shared/page-services';
import { createRandomId, type QueueEntry } from './queue-entry';

const CONFIG_KEY = 'terminal-config';
const TERMINAL_ID_KEY = 'terminal-id';
const STATION_PIN_KEY = 'station-pin';

/** The terminal's requests, with its identity, the station PIN and the last configuration. */
export interface TerminalConnection {
  getConfig(): TerminalConfig | null;
  /** The cause of the last failed request; null after a response to a valid one. */
  getFailure(): ApiFailure | null;
  /** After a 401 no request is sent until `setStationPin`. */
  isPinRequired(): boolean;
  setStationPin(stationPin: string): void;
  /** Resolves to the phone's time, or to null on a failure. */
  refreshConfig(report: { station_name: string; queue_length: string }): Promise<Timestamp | null>;
  sendEntry(entry: QueueEntry, arrivalMs: number): Promise<ApiSuccess<CheckInReceipt> | ApiFailure>;
}

/** The phone has read the check-in and refuses it, so the same request would fail again. */
export function isRejection({ status }: ApiFailure): boolean {
  return [400, 409, 413, 423].includes(status);
}

export function createTerminalConnection({
  token,
  sendRequest,
  deviceStorage,
  tabStorage,
}: PageServices): TerminalConnection {
  const terminalId = deviceStorage.readValue<string>(TERMINAL_ID_KEY) ?? createRandomId();
  deviceStorage.writeValue(TERMINAL_ID_KEY, terminalId);
  // A token belongs to one deployment, so a page that opens without the phone can queue for the stored one.
  const storedValue = deviceStorage.readValue<{ token: string; config: TerminalConfig }>(CONFIG_KEY);
  const storedConfig = storedValue?.token === token ? storedValue.config : null;
  let configResult: ApiSuccess<TerminalConfig> | null = null;
  let failure: ApiFailure | null = null;
  const isPinRequired = (): boolean =>
    failure?.error?.code === 'station_pin_required' || failure?.error?.code === 'station_pin_incorrect';

  const sendStationRequest: SendRequest = async <Value>(
    path: string,
    request: Parameters<SendRequest>[1],
  ) => {
    const stationPin = tabStorage.readValue<string>(STATION_PIN_KEY);
    if (failure && isPinRequired() && !stationPin) return failure;
    const headers = {
      ...request?.headers,
      [LAN_HEADERS.terminalId]: terminalId,
      ...(stationPin && { [LAN_HEADERS.stationPin]: encodeURIComponent(stationPin) }),
    };
    const result = await sendRequest<Value>(path, { ...request, headers });
    failure = result.isOk || isRejection(result) ? null : result;
    const isPinUnchanged = tabStorage.readValue(STATION_PIN_KEY) === stationPin;
    if (isPinRequired() && isPinUnchanged) tabStorage.removeValue(STATION_PIN_KEY);
    return result;
  };

  return {
    getConfig: () => configResult?.value ?? storedConfig,
    getFailure: () => failure,
    isPinRequired,
    setStationPin: (stationPin) => tabStorage.writeValue(STATION_PIN_KEY, stationPin),
    async refreshConfig(query) {
      const result = await sendStationRequest<TerminalConfig>(LAN_PATHS.terminalConfig, {
        query,
        cachedResult: configResult,
      });
      if (!result.isOk) return null;
      if (result.value !== configResult?.value) {
        deviceStorage.writeValue(CONFIG_KEY, { token, config: { ...result.value, unit_suggestions: [] } });
      }
      configResult = result;
      return result.serverTime;
    },
    sendEntry: ({ key, input, deployment }, arrivalMs) =>
      sendStationRequest(LAN_PATHS.checkIn, {
        headers: { [LAN_HEADERS.idempotencyKey]: key },
        body: { ...input, deployment_id: deployment.id, occurred_at: new Date(arrivalMs).toISOString() },
      }),
  };
}

import type { ErrorCode } from '../../domain/errors/error-codes';
import { LAN_HEADERS } from '../../domain/lan/lan-api';
import { createChannelCodec } from '../../domain/lan/station-channel';
import type { ApiFailure, ApiResult } from '../shared/api-client';
import type { PageServices } from '../shared/page-services';
import { nobleCipher } from './noble-cipher';

const ACCEPTED_PIN_KEY = 'station-pin';
const PIN_PROMPT_KEY = 'station-pin-prompt';
const PIN_ERROR_CODES: readonly (ErrorCode | undefined)[] = ['station_pin_required', 'station_pin_incorrect'];

/** Set from a PIN error until the phone accepts a request. It persists across a reload and an outage. */
export interface PinPrompt {
  /** `incorrect` refers to a PIN that was just typed, `changed` to one that the phone had accepted. */
  reason: 'required' | 'incorrect' | 'changed';
  /** On the phone's clock. Until then the phone refuses every request from this address. */
  blockedUntilMs: number;
}

/** A station's encrypted requests, with the station PIN. */
export interface StationConnection {
  /** Why the last request did not reach its handler, unless `getPinPrompt` gives the cause. */
  getFailure(): ApiFailure | null;
  getPinPrompt(): PinPrompt | null;
  /** The PIN is sent until the phone answers, and stored only if it is accepted. */
  submitPin: (stationPin: string) => void;
  sendMessage<Value>(path: string, value: object): Promise<ApiResult<Value>>;
}

export function createStationConnection({
  getLinkKey,
  sendRequest,
  deviceStorage,
  tabStorage,
  clock,
}: PageServices): StationConnection {
  const getAcceptedPin = (): string | null => tabStorage.readValue(ACCEPTED_PIN_KEY);
  let typedPin: string | null = null;
  let pinPrompt = getAcceptedPin() ? null : deviceStorage.readValue<PinPrompt>(PIN_PROMPT_KEY);
  let failure: ApiFailure | null = null;
  let lastRequest: Promise<unknown> = Promise.resolve();

  function setPinPrompt(nextPrompt: PinPrompt | null): void {
    pinPrompt = nextPrompt;
    deviceStorage.writeValue(PIN_PROMPT_KEY, pinPrompt);
  }

  /** Returns whether the failure concerns the PIN. */
  function handlePinFailure({ error }: ApiFailure, sentPin: string | null): boolean {
    const isBlocked = error?.code === 'rate_limited';
    if (!PIN_ERROR_CODES.includes(error?.code) && !(isBlocked && pinPrompt)) return false;
    const refusalReason = sentPin === getAcceptedPin() ? 'changed' : 'incorrect';
    setPinPrompt({
      reason: sentPin ? refusalReason : (pinPrompt?.reason ?? 'required'),
      blockedUntilMs: isBlocked ? clock.getNowMs() + Number(error.parameters.retry_after_seconds) * 1000 : 0,
    });
    tabStorage.removeValue(ACCEPTED_PIN_KEY);
    if (typedPin === sentPin) typedPin = null;
    return true;
  }

  async function exchangeMessage<Value>(path: string, value: object): Promise<ApiResult<Value>> {
    const linkKey = getLinkKey();
    if (!linkKey) {
      failure = { isOk: false, status: 401, error: { code: 'link_key_invalid', parameters: {} } };
      return failure;
    }
    const stationPin = typedPin ?? getAcceptedPin();
    const result = await sendRequest<Value>(path, {
      headers: stationPin ? { [LAN_HEADERS.stationPin]: encodeURIComponent(stationPin) } : {},
      message: { value, codec: createChannelCodec(nobleCipher, linkKey, path) },
    });
    failure = null;
    if (!result.isOk && !result.isRefusal) {
      if (!handlePinFailure(result, stationPin)) failure = result;
    } else if (pinPrompt || typedPin) {
      if (stationPin) tabStorage.writeValue(ACCEPTED_PIN_KEY, stationPin);
      typedPin = null;
      setPinPrompt(null);
    }
    return result;
  }

  return {
    getFailure: () => failure,
    getPinPrompt: () => pinPrompt,
    submitPin(stationPin) {
      typedPin = stationPin;
      if (pinPrompt) setPinPrompt({ ...pinPrompt, reason: 'required' });
    },
    sendMessage<Value>(path: string, value: object) {
      // One request at a time, so that a wrong PIN counts once toward the limiter.
      const request = lastRequest.then(() => exchangeMessage<Value>(path, value));
      lastRequest = request;
      return request;
    },
  };
}

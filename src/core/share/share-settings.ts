import { bytesToHex } from '@noble/hashes/utils.js';
import * as z from 'zod';
import { parseInput } from '../../domain/input/parse-input';
import { stationPinSchema } from '../../domain/share/share-schemas';
import type { ShareSecrets } from '../../domain/share/share-state';
import type { CoreContext } from '../context';
import type { DatabaseReader } from '../database/schema';
import { defineDeviceValue } from '../device-values/device-values';
import { saveDeviceValue } from '../device-values/save-device-value';
import type { CryptoProvider } from '../ports/crypto-provider';

const SECRET_BYTE_COUNT = 16;

/** Salted SHA-256 instead of scrypt: each station request checks it, and it is stored in the encrypted database. */
export interface StationPinHash {
  salt: string;
  hash: string;
}

export interface ShareSettings {
  stationPinHash: StationPinHash | null;
  isKioskEnabled: boolean;
}

/** 0.2.0 stored no desk token and no `linkKeys`. */
const secretsValue = defineDeviceValue<{ deploymentId: string } & Partial<ShareSecrets>>('share_tokens');
const stationPinHashValue = defineDeviceValue<StationPinHash>('station_pin_hash');
const kioskEnabledValue = defineDeviceValue<boolean>('kiosk_enabled');

function createSecret(cryptoProvider: CryptoProvider): string {
  return bytesToHex(cryptoProvider.createRandomBytes(SECRET_BYTE_COUNT));
}

export async function getShareSettings(reader: DatabaseReader): Promise<ShareSettings> {
  return {
    stationPinHash: await stationPinHashValue.read(reader),
    isKioskEnabled: (await kioskEnabledValue.read(reader)) ?? false,
  };
}

/** Replaces every secret except `retainedTokens`. */
export async function createShareSecrets(
  context: CoreContext,
  deploymentId: string,
  retainedTokens: Partial<ShareSecrets['tokens']> = {},
): Promise<ShareSecrets> {
  const createValue = (): string => createSecret(context.ports.cryptoProvider);
  const secrets = {
    tokens: { viewer: createValue(), terminal: createValue(), desk: createValue(), ...retainedTokens },
    linkKeys: { terminal: createValue(), desk: createValue() },
  };
  await saveDeviceValue(context, secretsValue, { deploymentId, ...secrets });
  return secrets;
}

/** The stored secrets if they belong to this deployment, else new ones. */
export async function resolveShareSecrets(context: CoreContext, deploymentId: string): Promise<ShareSecrets> {
  const storedValue = await secretsValue.read(context.database);
  if (storedValue?.deploymentId !== deploymentId) return createShareSecrets(context, deploymentId);
  const { tokens, linkKeys } = storedValue;
  return tokens && linkKeys ? { tokens, linkKeys } : createShareSecrets(context, deploymentId, tokens);
}

/** Null removes the PIN. Errors are reported for the field `stationPin`. */
export async function saveStationPin(context: CoreContext, input: string | null): Promise<void> {
  const { stationPin } = parseInput(z.object({ stationPin: stationPinSchema.nullable() }), {
    stationPin: input,
  });
  const { cryptoProvider } = context.ports;
  const salt = createSecret(cryptoProvider);
  const pinHash =
    stationPin === null ? null : { salt, hash: cryptoProvider.computeSha256(salt + stationPin) };
  await saveDeviceValue(context, stationPinHashValue, pinHash);
}

export function isStationPinCorrect(
  cryptoProvider: CryptoProvider,
  pin: string,
  { salt, hash }: StationPinHash,
): boolean {
  return cryptoProvider.computeSha256(salt + pin) === hash;
}

/** False until the leader has chosen for or against kiosk mode. */
export async function hasKioskSetting(reader: DatabaseReader): Promise<boolean> {
  return (await kioskEnabledValue.read(reader)) !== null;
}

export function saveKioskEnabled(context: CoreContext, isEnabled: boolean): Promise<void> {
  return saveDeviceValue(context, kioskEnabledValue, isEnabled);
}

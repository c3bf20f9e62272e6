import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import * as z from 'zod';
import { AppError } from '../../domain/errors/app-error';
import type { DatabaseCredentials } from '../database/open-database';
import type { AesGcmParameters } from '../ports/crypto-provider';
import type { Ports } from '../ports/ports';

const PIN_SCRYPT_PARAMETERS = { N: 2 ** 15, r: 8, p: 1 };

const wrappedKeySchema = z.object({
  version: z.literal(1),
  salt: z.hex().length(32),
  nonce: z.hex().length(24),
  ciphertext: z.hex().length(96),
});

type WrappedKey = z.output<typeof wrappedKeySchema>;

function getItemKey(fileName: string): string {
  return `wrapped-key.${fileName}`;
}

async function deriveCipherParameters(
  { cryptoProvider }: Ports,
  fileName: string,
  pin: string,
  { salt, nonce }: Pick<WrappedKey, 'salt' | 'nonce'>,
): Promise<AesGcmParameters> {
  return {
    key: await cryptoProvider.deriveScryptKey(pin, hexToBytes(salt), PIN_SCRYPT_PARAMETERS),
    nonce: hexToBytes(nonce),
    associatedData: utf8ToBytes(fileName),
  };
}

/** A single secure-store write, so that after a crash exactly one of the old and the new PIN is valid. */
export async function saveWrappedKey(
  ports: Ports,
  { fileName, keyHex }: DatabaseCredentials,
  pin: string,
): Promise<void> {
  const { createRandomBytes, encryptAesGcm } = ports.cryptoProvider;
  const randomValues = { salt: bytesToHex(createRandomBytes(16)), nonce: bytesToHex(createRandomBytes(12)) };
  const parameters = await deriveCipherParameters(ports, fileName, pin, randomValues);
  const ciphertext = bytesToHex(encryptAesGcm(hexToBytes(keyHex), parameters));
  const wrappedKey: WrappedKey = { version: 1, ...randomValues, ciphertext };
  await ports.secureStore.setItem(getItemKey(fileName), JSON.stringify(wrappedKey));
}

export async function readWrappedKey({ secureStore }: Ports, fileName: string): Promise<WrappedKey> {
  try {
    return wrappedKeySchema.parse(JSON.parse((await secureStore.getItem(getItemKey(fileName))) ?? 'null'));
  } catch (cause) {
    throw new AppError('database_unavailable', `No usable wrapped key: fileName=${fileName}`, { cause });
  }
}

/** A failed unwrap is the PIN check; no hash of the PIN is stored. */
export async function unwrapCredentials(
  ports: Ports,
  fileName: string,
  pin: string,
): Promise<DatabaseCredentials> {
  const wrappedKey = await readWrappedKey(ports, fileName);
  const parameters = await deriveCipherParameters(ports, fileName, pin, wrappedKey);
  const key = ports.cryptoProvider.decryptAesGcm(hexToBytes(wrappedKey.ciphertext), parameters);
  if (!key) throw new AppError('pin_incorrect', `pin does not unwrap the key: fileName=${fileName}`);
  return { fileName, keyHex: bytesToHex(key) };
}

export function deleteWrappedKey({ secureStore }: Ports, fileName: string): Promise<void> {
  return secureStore.deleteItem(getItemKey(fileName));
}

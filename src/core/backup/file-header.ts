import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { MAGIC_BYTES } from '../../domain/backup/backup-file';
import { normalizePassword } from '../../domain/backup/password-schema';
import { AppError } from '../../domain/errors/app-error';
import type { CryptoProvider } from '../ports/crypto-provider';

export const HEADER_OFFSETS = {
  version: 8,
  scrypt: 9,
  passwordSalt: 12,
  passwordTag: 28,
  checksum: 44,
  fileSalt: 52,
};
export const HEADER_BYTE_COUNT = 68;
export const SALT_BYTE_COUNT = 16;

const FORMAT_VERSION = 2;
const SCRYPT_PARAMETERS = { N: 2 ** 17, r: 8, p: 1 };
const SCRYPT_BYTES = Uint8Array.of(17, SCRYPT_PARAMETERS.r, SCRYPT_PARAMETERS.p);

/** The output of scrypt, with its salt. */
export interface PasswordKey {
  salt: Uint8Array;
  key: Uint8Array;
}

export async function derivePasswordKey(
  cryptoProvider: CryptoProvider,
  password: string,
  salt: Uint8Array = cryptoProvider.createRandomBytes(SALT_BYTE_COUNT),
): Promise<PasswordKey> {
  return {
    salt,
    key: await cryptoProvider.deriveScryptKey(normalizePassword(password), salt, SCRYPT_PARAMETERS),
  };
}

export function deriveFileKey({ key }: PasswordKey, fileSalt: Uint8Array): Uint8Array {
  return hkdf(sha256, key, fileSalt, utf8ToBytes('brm 2 file key'), 32);
}

export function derivePasswordTag({ key, salt }: PasswordKey): Uint8Array {
  return hkdf(sha256, key, salt, utf8ToBytes('brm 2 password tag'), 16);
}

export function hasBytesAt(bytes: Uint8Array, offset: number, expectedBytes: Uint8Array): boolean {
  return expectedBytes.every((byte, index) => bytes[offset + index] === byte);
}

/** Unkeyed, so that a damaged header is not reported as a wrong password. */
function computeChecksum(header: Uint8Array): Uint8Array {
  const { version, checksum, fileSalt } = HEADER_OFFSETS;
  return sha256(header.subarray(version, checksum)).subarray(0, fileSalt - checksum);
}

export function createHeader(passwordKey: PasswordKey, fileSalt: Uint8Array): Uint8Array {
  const fields = concatBytes(
    MAGIC_BYTES,
    Uint8Array.of(FORMAT_VERSION),
    SCRYPT_BYTES,
    passwordKey.salt,
    derivePasswordTag(passwordKey),
  );
  return concatBytes(fields, computeChecksum(fields), fileSalt);
}

/** The checks that need no password. They are the same for every version. */
export function validateHeader(header: Uint8Array): void {
  const hasMagicBytes = hasBytesAt(header, 0, MAGIC_BYTES);
  const hasValidChecksum = hasBytesAt(header, HEADER_OFFSETS.checksum, computeChecksum(header));
  if (!hasMagicBytes && !hasValidChecksum)
    throw new AppError('backup_unrecognized', 'The magic bytes are missing');
  if (!hasMagicBytes || !hasValidChecksum)
    throw new AppError(
      'backup_damaged',
      `Damaged header: hasMagicBytes=${hasMagicBytes}, hasValidChecksum=${hasValidChecksum}`,
    );
  const version = header[HEADER_OFFSETS.version];
  if (!version || version > FORMAT_VERSION)
    throw new AppError('backup_too_new', `version is ${version}, expected 1 to ${FORMAT_VERSION}`);
  if (!hasBytesAt(header, HEADER_OFFSETS.scrypt, SCRYPT_BYTES)) {
    const actualHex = bytesToHex(header.subarray(HEADER_OFFSETS.scrypt, HEADER_OFFSETS.passwordSalt));
    throw new AppError(
      'backup_parameters_unsupported',
      `The scrypt bytes are ${actualHex}, expected ${bytesToHex(SCRYPT_BYTES)}`,
    );
  }
}

import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';
import { normalizePassword } from '../../domain/backup/password-schema';
import { AppError } from '../../domain/errors/app-error';
import type { AesGcmParameters, CryptoProvider } from '../ports/crypto-provider';

/** Starts and ends each file. */
export const MAGIC_BYTES = Uint8Array.of(0x89, 0x42, 0x52, 0x4d, 0x0d, 0x0a, 0x1a, 0x0a);
export const HEADER_BYTE_COUNT = 52;

const FORMAT_VERSION = 1;
const SCRYPT_PARAMETERS = { N: 2 ** 17, r: 8, p: 1 };
const SCRYPT_BYTES = Uint8Array.of(17, SCRYPT_PARAMETERS.r, SCRYPT_PARAMETERS.p);
const OFFSETS = { version: 8, scrypt: 9, salt: 12, passwordTag: 28, checksum: 44 };
const NONCE_SUFFIXES = { chunk: 0, lastChunk: 1, passwordTag: 2 };

/** The key of one file, with the header fields that every chunk authenticates. */
export type FileKey = Omit<AesGcmParameters, 'nonce'>;

export function getCipherParameters(
  fileKey: FileKey,
  purpose: keyof typeof NONCE_SUFFIXES,
  chunkIndex = 0,
): AesGcmParameters {
  const nonce = new Uint8Array(12);
  new DataView(nonce.buffer).setUint32(7, chunkIndex);
  nonce[11] = NONCE_SUFFIXES[purpose];
  return { ...fileKey, nonce };
}

export function hasBytesAt(bytes: Uint8Array, offset: number, expectedBytes: Uint8Array): boolean {
  return expectedBytes.every((byte, index) => bytes[offset + index] === byte);
}

/** Unkeyed, so that a damaged header is not reported as a wrong password. */
function computeChecksum(header: Uint8Array): Uint8Array {
  return sha256(header.subarray(OFFSETS.version, OFFSETS.checksum)).subarray(
    0,
    HEADER_BYTE_COUNT - OFFSETS.checksum,
  );
}

async function deriveFileKey(
  cryptoProvider: CryptoProvider,
  header: Uint8Array,
  password: string,
): Promise<FileKey> {
  const salt = header.slice(OFFSETS.salt, OFFSETS.passwordTag);
  return {
    key: await cryptoProvider.deriveScryptKey(normalizePassword(password), salt, SCRYPT_PARAMETERS),
    associatedData: header.slice(0, OFFSETS.passwordTag),
  };
}

export async function createHeader(
  cryptoProvider: CryptoProvider,
  password: string,
): Promise<{ header: Uint8Array; fileKey: FileKey }> {
  const salt = cryptoProvider.createRandomBytes(OFFSETS.passwordTag - OFFSETS.salt);
  const fields = concatBytes(MAGIC_BYTES, Uint8Array.of(FORMAT_VERSION), SCRYPT_BYTES, salt);
  const fileKey = await deriveFileKey(cryptoProvider, fields, password);
  const passwordTag = cryptoProvider.encryptAesGcm(
    new Uint8Array(),
    getCipherParameters(fileKey, 'passwordTag'),
  );
  const taggedFields = concatBytes(fields, passwordTag);
  return { header: concatBytes(taggedFields, computeChecksum(taggedFields)), fileKey };
}

/** The checks that need no password. */
export function validateHeader(header: Uint8Array): void {
  const hasMagicBytes = hasBytesAt(header, 0, MAGIC_BYTES);
  const hasValidChecksum = hasBytesAt(header, OFFSETS.checksum, computeChecksum(header));
  if (!hasMagicBytes && !hasValidChecksum)
    throw new AppError('backup_unrecognized', 'The magic bytes are missing');
  if (!hasMagicBytes || !hasValidChecksum)
    throw new AppError(
      'backup_damaged',
      `Damaged header: hasMagicBytes=${hasMagicBytes}, hasValidChecksum=${hasValidChecksum}`,
    );
  const version = header[OFFSETS.version];
  if (version !== FORMAT_VERSION)
    throw new AppError('backup_too_new', `version is ${version}, expected ${FORMAT_VERSION}`);
  if (!hasBytesAt(header, OFFSETS.scrypt, SCRYPT_BYTES)) {
    const actualHex = bytesToHex(header.subarray(OFFSETS.scrypt, OFFSETS.salt));
    throw new AppError(
      'backup_parameters_unsupported',
      `The scrypt bytes are ${actualHex}, expected ${bytesToHex(SCRYPT_BYTES)}`,
    );
  }
}

/** `header` has passed `validateHeader`. */
export async function authenticatePassword(
  cryptoProvider: CryptoProvider,
  header: Uint8Array,
  password: string,
): Promise<FileKey> {
  const fileKey = await deriveFileKey(cryptoProvider, header, password);
  const passwordTag = header.slice(OFFSETS.passwordTag, OFFSETS.checksum);
  if (!cryptoProvider.decryptAesGcm(passwordTag, getCipherParameters(fileKey, 'passwordTag')))
    throw new AppError('password_incorrect', 'password does not match the tag in the header');
  return fileKey;
}

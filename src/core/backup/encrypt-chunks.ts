import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { MAGIC_BYTES } from '../../domain/backup/backup-file';
import type { CryptoProvider } from '../ports/crypto-provider';
import { createHeader, deriveFileKey, SALT_BYTE_COUNT, type PasswordKey } from './file-header';

export const LENGTH_BYTE_COUNT = 4;
export const NONCE_BYTE_COUNT = 12;
export const TAG_BYTE_COUNT = 16;
/** Bounds the allocation that an unauthenticated length can cause. */
export const MAX_CHUNK_BYTE_COUNT = 64 * 1024 * 1024;
/** A chunk ends after the record that reaches this many characters. */
export const CHUNK_TARGET_LENGTH = 128 * 1024;

interface ChunkParameters {
  fileKey: Uint8Array;
  /** The tag of the previous chunk, or the file salt for the first one. */
  previousTag: Uint8Array;
  /** Whether the file may end after this chunk. */
  isComplete: boolean;
}

/** The nonce is random, because a live backup encrypts the same position again after a lost response. */
export function encryptChunk(
  cryptoProvider: CryptoProvider,
  plaintext: string,
  { fileKey, previousTag, isComplete }: ChunkParameters,
): Uint8Array {
  const plaintextBytes = utf8ToBytes(plaintext);
  const byteCount = plaintextBytes.length + TAG_BYTE_COUNT;
  if (byteCount > MAX_CHUNK_BYTE_COUNT)
    throw new RangeError(`The chunk has ${byteCount} bytes, expected at most ${MAX_CHUNK_BYTE_COUNT}`);
  const fields = Uint8Array.of(0, 0, 0, 0, Number(isComplete));
  new DataView(fields.buffer).setUint32(0, byteCount);
  const nonce = cryptoProvider.createRandomBytes(NONCE_BYTE_COUNT);
  const associatedData = concatBytes(previousTag, fields);
  return concatBytes(
    fields,
    nonce,
    cryptoProvider.encryptAesGcm(plaintextBytes, { key: fileKey, nonce, associatedData }),
  );
}

/** Yields the bytes of a whole file. `plaintexts` has at least one item. */
export async function* encryptChunks(
  cryptoProvider: CryptoProvider,
  passwordKey: PasswordKey,
  plaintexts: AsyncIterable<string> | Iterable<string>,
): AsyncGenerator<Uint8Array> {
  const fileSalt = cryptoProvider.createRandomBytes(SALT_BYTE_COUNT);
  const fileKey = deriveFileKey(passwordKey, fileSalt);
  let previousTag = fileSalt;

  function encryptNextChunk(plaintext: string, isComplete: boolean): Uint8Array {
    const chunk = encryptChunk(cryptoProvider, plaintext, { fileKey, previousTag, isComplete });
    previousTag = chunk.slice(-TAG_BYTE_COUNT);
    return chunk;
  }

  yield createHeader(passwordKey, fileSalt);
  let previousPlaintext: string | undefined;
  for await (const plaintext of plaintexts) {
    if (previousPlaintext !== undefined) yield encryptNextChunk(previousPlaintext, false);
    previousPlaintext = plaintext;
  }
  yield encryptNextChunk(previousPlaintext ?? '', true);
  yield MAGIC_BYTES;
}

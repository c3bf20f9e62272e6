import { concatBytes } from '@noble/hashes/utils.js';
import { AppError } from '../../domain/errors/app-error';
import type { CryptoProvider } from '../ports/crypto-provider';
import type { PickedFile } from '../ports/file-picker';
import {
  createHeader,
  getCipherParameters,
  hasBytesAt,
  HEADER_BYTE_COUNT,
  MAGIC_BYTES,
  validateHeader,
  type FileKey,
} from './file-header';

const LENGTH_BYTE_COUNT = 4;
/** Bounds the allocation that an unauthenticated length can cause. */
const MAX_CHUNK_BYTE_COUNT = 64 * 1024 * 1024;

/** Yields the bytes of a whole file. `plaintexts` has at least one item. */
export async function* encryptChunks(
  cryptoProvider: CryptoProvider,
  password: string,
  plaintexts: AsyncIterable<string> | Iterable<string>,
): AsyncGenerator<Uint8Array> {
  const { header, fileKey } = await createHeader(cryptoProvider, password);
  const encoder = new TextEncoder();
  let chunkIndex = 0;

  function encryptChunk(plaintext: string, purpose: 'chunk' | 'lastChunk'): Uint8Array {
    const parameters = getCipherParameters(fileKey, purpose, chunkIndex++);
    const ciphertext = cryptoProvider.encryptAesGcm(encoder.encode(plaintext), parameters);
    if (ciphertext.length > MAX_CHUNK_BYTE_COUNT)
      throw new RangeError(
        `The chunk has ${ciphertext.length} bytes, expected at most ${MAX_CHUNK_BYTE_COUNT}`,
      );
    const lengthBytes = new Uint8Array(LENGTH_BYTE_COUNT);
    new DataView(lengthBytes.buffer).setUint32(0, ciphertext.length);
    return concatBytes(lengthBytes, ciphertext);
  }

  yield header;
  let previousPlaintext: string | undefined;
  for await (const plaintext of plaintexts) {
    if (previousPlaintext !== undefined) yield encryptChunk(previousPlaintext, 'chunk');
    previousPlaintext = plaintext;
  }
  yield encryptChunk(previousPlaintext ?? '', 'lastChunk');
  yield MAGIC_BYTES;
}

function readBytes(file: PickedFile, offset: number, length: number): Promise<Uint8Array> {
  return file.readBytes(offset, length).catch((cause) => {
    throw new AppError('backup_unreadable', `readBytes failed: offset=${offset}, length=${length}`, {
      cause,
    });
  });
}

/** Refuses a foreign, newer or truncated file before the user types a password. */
export async function readHeader(file: PickedFile): Promise<Uint8Array> {
  const header = await readBytes(file, 0, HEADER_BYTE_COUNT);
  validateHeader(header);
  const trailerOffset = file.size - MAGIC_BYTES.length;
  const trailer = await readBytes(file, trailerOffset, MAGIC_BYTES.length);
  if (trailerOffset <= HEADER_BYTE_COUNT || !hasBytesAt(trailer, 0, MAGIC_BYTES))
    throw new AppError('backup_damaged', `The file has no chunk or no trailer: size=${file.size}`);
  return header;
}

/** Yields each authenticated chunk with the fraction of the file that has been read. */
export async function* decryptChunks(
  cryptoProvider: CryptoProvider,
  file: PickedFile,
  fileKey: FileKey,
): AsyncGenerator<{ plaintext: string; fraction: number }> {
  const decoder = new TextDecoder();
  const trailerOffset = file.size - MAGIC_BYTES.length;
  for (let offset = HEADER_BYTE_COUNT, chunkIndex = 0; offset < trailerOffset; chunkIndex++) {
    const lengthBytes = await readBytes(file, offset, LENGTH_BYTE_COUNT);
    const byteCount = lengthBytes.reduce((value, byte) => value * 256 + byte, 0);
    const ciphertextOffset = offset + LENGTH_BYTE_COUNT;
    offset = ciphertextOffset + byteCount;
    if (byteCount > MAX_CHUNK_BYTE_COUNT || offset > trailerOffset)
      throw new AppError(
        'backup_damaged',
        `Invalid chunk length: chunkIndex=${chunkIndex}, byteCount=${byteCount}`,
      );
    const parameters = getCipherParameters(
      fileKey,
      offset === trailerOffset ? 'lastChunk' : 'chunk',
      chunkIndex,
    );
    const bytes = cryptoProvider.decryptAesGcm(
      await readBytes(file, ciphertextOffset, byteCount),
      parameters,
    );
    if (!bytes) throw new AppError('backup_damaged', `Authentication failed: chunkIndex=${chunkIndex}`);
    yield { plaintext: decoder.decode(bytes), fraction: offset / trailerOffset };
  }
}

import { MAGIC_BYTES } from '../../domain/backup/backup-file';
import { AppError } from '../../domain/errors/app-error';
import type { CryptoProvider } from '../ports/crypto-provider';
import type { PickedFile } from '../ports/file-picker';
import { createChunkLayout, type ChunkLayout } from './chunk-layouts';
import { LENGTH_BYTE_COUNT, MAX_CHUNK_BYTE_COUNT, TAG_BYTE_COUNT } from './encrypt-chunks';
import {
  derivePasswordKey,
  hasBytesAt,
  HEADER_BYTE_COUNT,
  HEADER_OFFSETS,
  validateHeader,
} from './file-header';

function readBytes(file: PickedFile, offset: number, length: number): Promise<Uint8Array> {
  return file.readBytes(offset, length).catch((cause) => {
    throw new AppError('backup_unreadable', `readBytes failed: offset=${offset}, length=${length}`, {
      cause,
    });
  });
}

/** Rejects an unrecognized, newer or truncated file before the user types a password. */
export async function readHeader(file: PickedFile): Promise<Uint8Array> {
  const header = await readBytes(file, 0, HEADER_BYTE_COUNT);
  validateHeader(header);
  const trailerOffset = file.size - MAGIC_BYTES.length;
  const trailer = await readBytes(file, trailerOffset, MAGIC_BYTES.length);
  if (trailerOffset <= HEADER_BYTE_COUNT || !hasBytesAt(trailer, 0, MAGIC_BYTES))
    throw new AppError('backup_damaged', `The file has no chunk or no trailer: size=${file.size}`);
  return header;
}

export async function authenticatePassword(
  cryptoProvider: CryptoProvider,
  header: Uint8Array,
  password: string,
): Promise<ChunkLayout> {
  const salt = header.slice(HEADER_OFFSETS.passwordSalt, HEADER_OFFSETS.passwordTag);
  const layout = createChunkLayout(
    cryptoProvider,
    header,
    await derivePasswordKey(cryptoProvider, password, salt),
  );
  if (!layout.isPasswordCorrect)
    throw new AppError('password_incorrect', 'password does not match the tag in the header');
  return layout;
}

/** Yields each authenticated chunk with the fraction of the file that has been read. */
export async function* decryptChunks(
  cryptoProvider: CryptoProvider,
  file: PickedFile,
  { firstChunkOffset, fieldByteCount, getCipherParameters }: ChunkLayout,
): AsyncGenerator<{ plaintext: string; fraction: number }> {
  const decoder = new TextDecoder();
  const trailerOffset = file.size - MAGIC_BYTES.length;
  for (let offset = firstChunkOffset, chunkIndex = 0; offset < trailerOffset; chunkIndex++) {
    const leadingBytes = await readBytes(file, offset - TAG_BYTE_COUNT, TAG_BYTE_COUNT + fieldByteCount);
    const byteCount = leadingBytes
      .subarray(TAG_BYTE_COUNT, TAG_BYTE_COUNT + LENGTH_BYTE_COUNT)
      .reduce((value, byte) => value * 256 + byte, 0);
    const ciphertextOffset = offset + fieldByteCount;
    offset = ciphertextOffset + byteCount;
    if (byteCount > MAX_CHUNK_BYTE_COUNT || offset > trailerOffset)
      throw new AppError(
        'backup_damaged',
        `Invalid chunk length: chunkIndex=${chunkIndex}, byteCount=${byteCount}`,
      );
    const parameters = getCipherParameters({ leadingBytes, chunkIndex, isLast: offset === trailerOffset });
    const bytes =
      parameters &&
      cryptoProvider.decryptAesGcm(await readBytes(file, ciphertextOffset, byteCount), parameters);
    if (!bytes) throw new AppError('backup_damaged', `Authentication failed: chunkIndex=${chunkIndex}`);
    yield { plaintext: decoder.decode(bytes), fraction: offset / trailerOffset };
  }
}

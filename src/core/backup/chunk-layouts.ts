import type { AesGcmParameters, CryptoProvider } from '../ports/crypto-provider';
import { LENGTH_BYTE_COUNT, NONCE_BYTE_COUNT } from './encrypt-chunks';
import {
  deriveFileKey,
  derivePasswordTag,
  hasBytesAt,
  HEADER_BYTE_COUNT,
  HEADER_OFFSETS,
  type PasswordKey,
} from './file-header';

interface ChunkPosition {
  /** The 16 bytes before the chunk, followed by its fields. */
  leadingBytes: Uint8Array;
  chunkIndex: number;
  isLast: boolean;
}

/** The parameters that depend on the container's version. */
export interface ChunkLayout {
  isPasswordCorrect: boolean;
  firstChunkOffset: number;
  /** The bytes of a chunk before its ciphertext. */
  fieldByteCount: number;
  /** Null if the chunk is not valid at this position. */
  getCipherParameters: (position: ChunkPosition) => AesGcmParameters | null;
}

const VERSION_1_NONCE_SUFFIXES = { chunk: 0, lastChunk: 1, passwordTag: 2 };

function createVersion1Layout(
  cryptoProvider: CryptoProvider,
  header: Uint8Array,
  { key }: PasswordKey,
): ChunkLayout {
  function buildParameters(
    purpose: keyof typeof VERSION_1_NONCE_SUFFIXES,
    chunkIndex: number,
  ): AesGcmParameters {
    const nonce = new Uint8Array(NONCE_BYTE_COUNT);
    new DataView(nonce.buffer).setUint32(7, chunkIndex);
    nonce[11] = VERSION_1_NONCE_SUFFIXES[purpose];
    return { key, nonce, associatedData: header.slice(0, HEADER_OFFSETS.passwordTag) };
  }

  const passwordTag = header.slice(HEADER_OFFSETS.passwordTag, HEADER_OFFSETS.checksum);
  return {
    isPasswordCorrect: cryptoProvider.decryptAesGcm(passwordTag, buildParameters('passwordTag', 0)) !== null,
    firstChunkOffset: HEADER_OFFSETS.fileSalt,
    fieldByteCount: LENGTH_BYTE_COUNT,
    getCipherParameters: ({ chunkIndex, isLast }) =>
      buildParameters(isLast ? 'lastChunk' : 'chunk', chunkIndex),
  };
}

function createVersion2Layout(header: Uint8Array, passwordKey: PasswordKey): ChunkLayout {
  const key = deriveFileKey(passwordKey, header.slice(HEADER_OFFSETS.fileSalt));
  return {
    isPasswordCorrect: hasBytesAt(header, HEADER_OFFSETS.passwordTag, derivePasswordTag(passwordKey)),
    firstChunkOffset: HEADER_BYTE_COUNT,
    fieldByteCount: LENGTH_BYTE_COUNT + 1 + NONCE_BYTE_COUNT,
    getCipherParameters({ leadingBytes, isLast }) {
      const associatedData = leadingBytes.slice(0, -NONCE_BYTE_COUNT);
      const isComplete = associatedData[associatedData.length - 1] === 1;
      return isLast && !isComplete
        ? null
        : { key, nonce: leadingBytes.slice(-NONCE_BYTE_COUNT), associatedData };
    },
  };
}

/** `header` has passed `validateHeader`. */
export function createChunkLayout(
  cryptoProvider: CryptoProvider,
  header: Uint8Array,
  passwordKey: PasswordKey,
): ChunkLayout {
  return header[HEADER_OFFSETS.version] === 1
    ? createVersion1Layout(cryptoProvider, header, passwordKey)
    : createVersion2Layout(header, passwordKey);
}

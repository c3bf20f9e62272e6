import { concatBytes } from '@noble/hashes/utils.js';
import { Inflate } from 'fflate';
import { AppError } from '../errors/app-error';
import { ByteReader, createDamagedError } from './byte-reader';
import { createNotRecognizedError } from './qr-payload';

const MAX_RECORD_KIB = 256;
const MAX_SIGNER_COUNT = 32;
const KEY_AND_SIGNATURE_LENGTH = 32 + 64;
/** DEFLATE expands at most 1,032-fold, so one chunk exceeds the limit by about 1 MiB at most. */
const INFLATE_CHUNK_LENGTH = 1024;

function skipSigners(reader: ByteReader): void {
  const signerCount = reader.readVarint();
  if (signerCount < 1 || signerCount > MAX_SIGNER_COUNT) {
    throw createDamagedError(`expected signer_count from 1 to ${MAX_SIGNER_COUNT}, got ${signerCount}`);
  }
  for (let index = 0; index < signerCount; index++) {
    reader.readBytes(KEY_AND_SIGNATURE_LENGTH);
    reader.readBytes(reader.readVarint());
  }
}

function inflateRecord(stream: Uint8Array): Uint8Array {
  const chunks: Uint8Array[] = [];
  let inflatedLength = 0;
  const inflater = new Inflate((chunk) => {
    chunks.push(chunk);
    inflatedLength += chunk.length;
  });
  for (let offset = 0; offset < stream.length; offset += INFLATE_CHUNK_LENGTH) {
    const endOffset = offset + INFLATE_CHUNK_LENGTH;
    try {
      inflater.push(stream.subarray(offset, endOffset), endOffset >= stream.length);
    } catch (error) {
      throw createDamagedError('invalid DEFLATE stream', error);
    }
    if (inflatedLength > MAX_RECORD_KIB * 1024) {
      throw new AppError('scan_too_large', `Inflated record exceeds ${MAX_RECORD_KIB} KiB`, {
        parameters: { max: MAX_RECORD_KIB },
      });
    }
  }
  return concatBytes(...chunks);
}

/** Returns the inflated record. Signatures are skipped: their keys are self-generated and authenticate no sender. */
export function unpackContainer(container: Uint8Array): Uint8Array {
  const [magic] = /^EEB2C?/.exec(String.fromCharCode(...container.subarray(0, 5))) ?? [];
  if (!magic) throw createNotRecognizedError('expected the magic EEB2 or EEB2C');
  const reader = new ByteReader(container.subarray(magic.length));
  if (magic === 'EEB2C') skipSigners(reader);
  return inflateRecord(reader.readBytes(reader.remainingLength));
}

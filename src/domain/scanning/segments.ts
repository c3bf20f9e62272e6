import { concatBytes } from '@noble/hashes/utils.js';
import { AppError } from '../errors/app-error';
import { createDamagedError } from './byte-reader';
import type { QrPayload, SegmentHeader } from './qr-payload';

/** Unsigned 32-bit FNV-1a. */
function computeChecksum(bytes: Uint8Array): number {
  return bytes.reduce((hash, byte) => Math.imul(hash ^ byte, 0x01000193), 0x811c9dc5) >>> 0;
}

/** The chunks of the set that `header` belongs to, by ascending index; undefined where one is missing. */
export function listChunks(
  payloads: readonly QrPayload[],
  header: SegmentHeader,
): (Uint8Array | undefined)[] {
  const chunks = Array.from<Uint8Array | undefined>({ length: header.segmentCount });
  for (const { segment, bytes } of payloads) {
    if (segment?.checksum === header.checksum && segment.segmentCount === header.segmentCount)
      chunks[segment.index - 1] ??= bytes;
  }
  return chunks;
}

/** Throws `scan_incomplete` while a segment of the set is missing. */
export function joinSegments(payloads: readonly QrPayload[], header: SegmentHeader): Uint8Array {
  const chunks = listChunks(payloads, header);
  if (!chunks.every((chunk) => chunk !== undefined)) {
    const missing = chunks.flatMap((chunk, index) => (chunk ? [] : index + 1)).join(', ');
    throw new AppError(
      'scan_incomplete',
      `Missing segments ${missing} of segmentCount=${header.segmentCount}`,
      {
        parameters: { missing, count: header.segmentCount },
      },
    );
  }
  const container = concatBytes(...chunks);
  const checksum = computeChecksum(container);
  if (checksum !== header.checksum)
    throw createDamagedError(`expected checksum=${header.checksum}, got ${checksum}`);
  return container;
}

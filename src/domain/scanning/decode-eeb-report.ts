import { buildEebReport, type EebReport } from './eeb-report';
import { createNotRecognizedError, parseQrPayload } from './qr-payload';
import { readRecord } from './read-record';
import { joinSegments, listChunks } from './segments';
import { unpackContainer } from './unpack-container';

/**
 * Decodes one code, or the parts of a multi-part code in any order. Of several sheets in `qrTexts`, the last complete
 * one is returned. Throws an `AppError`.
 */
export function decodeEebReport(qrTexts: readonly string[]): EebReport {
  const payloads = qrTexts.map(parseQrPayload);
  const payload =
    payloads.findLast(({ segment }) => !segment || listChunks(payloads, segment).every(Boolean)) ??
    payloads.at(-1);
  if (!payload) throw createNotRecognizedError('qrTexts is empty');
  const container = payload.segment ? joinSegments(payloads, payload.segment) : payload.bytes;
  return buildEebReport(readRecord(unpackContainer(container)), payload.isTemplate);
}

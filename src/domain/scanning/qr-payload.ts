import { AppError } from '../errors/app-error';
import { createDamagedError } from './byte-reader';

const BASE41_ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ$*-/:';
const MAX_SEGMENT_COUNT = 100;
/** "https://" as typed by a keyboard scanner with a US layout on a German device, and the reverse. */
const WRONG_LAYOUT_PATTERN = /^https?(Ö--|>&&)/i;

export interface SegmentHeader {
  /** Starts at 1. */
  index: number;
  segmentCount: number;
  checksum: number;
}

export interface QrPayload {
  bytes: Uint8Array;
  isTemplate: boolean;
  /** Null for a complete report. */
  segment: SegmentHeader | null;
}

export function createNotRecognizedError(reason: string): AppError {
  return new AppError('scan_not_recognized', `Not an EEB code: ${reason}`);
}

function decodeBase41(text: string): Uint8Array {
  const bytes: number[] = [];
  for (let offset = 0; offset < text.length; offset += 3) {
    const digits = [...text.slice(offset, offset + 3)].map((character) => BASE41_ALPHABET.indexOf(character));
    const value = digits.reduceRight((sum, digit) => sum * 41 + digit, 0);
    if (digits.length === 1 || digits.includes(-1) || value >= 256 ** (digits.length - 1)) {
      throw createDamagedError(`invalid Base41 group at offset=${offset}`);
    }
    if (digits.length === 3) bytes.push(value >> 8);
    bytes.push(value & 0xff);
  }
  return Uint8Array.from(bytes);
}

function decodeBase64Url(text: string): Uint8Array {
  if (!/^[\w-]+$/.test(text)) throw createNotRecognizedError('neither Base41 nor Base64url');
  const wholeBytesText = text.length % 4 === 1 ? text.slice(0, -1) : text;
  const binaryText = atob(wholeBytesText.replaceAll('-', '+').replaceAll('_', '/'));
  return Uint8Array.from(binaryText, (character) => character.charCodeAt(0));
}

function decodeData(data: string): Uint8Array {
  return data.startsWith('B.') ? decodeBase41(data.slice(2)) : decodeBase64Url(data);
}

/** Reads the fragment of a scanned URL. The part before `#` is never checked or opened. */
export function parseQrPayload(qrText: string): QrPayload {
  const text = qrText.trim();
  if (WRONG_LAYOUT_PATTERN.test(text)) {
    throw new AppError('scan_keyboard_layout', 'The scanner and the device use different keyboard layouts');
  }
  const fragment = text.slice(text.indexOf('#') + 1);
  if (!fragment.startsWith('EEBS.')) {
    const isTemplate = fragment.startsWith('V.');
    return { bytes: decodeData(fragment.slice(isTemplate ? 2 : 0)), isTemplate, segment: null };
  }
  const [header = '', ...fields] = /^EEBS\.(\d+)\.(\d+)\.(\d+)\./.exec(fragment) ?? [];
  const [index = 0, segmentCount = 0, checksum = 0] = fields.map(Number);
  if (segmentCount < 2 || segmentCount > MAX_SEGMENT_COUNT || index < 1 || index > segmentCount) {
    throw createDamagedError(`invalid segment header: index=${index}, segmentCount=${segmentCount}`);
  }
  return {
    bytes: decodeData(fragment.slice(header.length)),
    isTemplate: false,
    segment: { index, segmentCount, checksum },
  };
}

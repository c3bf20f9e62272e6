import { formatTime } from '../time/format-time';
import type { Timestamp } from '../time/timestamp';

/** Keeps a name of two parts under the 255 bytes that file systems allow, at four bytes a character. */
const MAX_PART_LENGTH = 44;

function toFileNamePart(text: string): string {
  const words = text.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? [];
  return [...words.join('-')].slice(0, MAX_PART_LENGTH).join('').replace(/-$/, '');
}

/** A file name without its extension. Example: `Hochwasser-Elbe_2025-03-14_1530_Einsatztagebuch`. */
export function buildFileStem(subject: string | null, createdAt: Timestamp, title: string): string {
  const time = `${createdAt.slice(0, 10)}_${formatTime(createdAt).replace(':', '')}`;
  return [toFileNamePart(subject ?? ''), time, toFileNamePart(title)].filter(Boolean).join('_');
}

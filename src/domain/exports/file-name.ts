import { formatTime } from '../time/format-time';
import type { Timestamp } from '../time/timestamp';

/** Keeps a name of two parts under the 255 bytes that file systems allow. */
const MAX_PART_BYTE_COUNT = 80;

function toFileNamePart(text: string): string {
  const words = text.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? [];
  const characters = [...words.join('-')];
  while (new TextEncoder().encode(characters.join('')).length > MAX_PART_BYTE_COUNT) characters.pop();
  return characters.join('').replace(/-$/, '');
}

/** A file name without its extension. Example: `Hochwasser-Elbe_2025-03-14_1530_Einsatztagebuch`. */
export function buildFileStem(subject: string | null, createdAt: Timestamp, title: string): string {
  const time = `${createdAt.slice(0, 10)}_${formatTime(createdAt).replace(':', '')}`;
  return [toFileNamePart(subject ?? ''), time, toFileNamePart(title)].filter(Boolean).join('_');
}

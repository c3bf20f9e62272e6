import { AppError } from '../errors/app-error';

const MAX_VARINT_BYTE_COUNT = 5;

export function createDamagedError(reason: string, cause?: unknown): AppError {
  return new AppError('scan_damaged', `Invalid EEB payload: ${reason}`, { cause });
}

/** A key of a code table, or free text. */
export type CodedValue = number | string;

/** Reads the primitive types of the EEB wire format. Throws `scan_damaged` past the end. */
export class ByteReader {
  private offset = 0;

  constructor(private readonly bytes: Uint8Array) {}

  get remainingLength(): number {
    return this.bytes.length - this.offset;
  }

  readBytes(length: number): Uint8Array {
    if (length > this.remainingLength) {
      throw createDamagedError(
        `expected ${length} bytes at offset=${this.offset}, got ${this.remainingLength}`,
      );
    }
    return this.bytes.subarray(this.offset, (this.offset += length));
  }

  /** Unsigned, little-endian. */
  readUint(byteCount: 1 | 2 | 4): number {
    return this.readBytes(byteCount).reduceRight((value, byte) => value * 256 + byte, 0);
  }

  readByte(): number {
    return this.readUint(1);
  }

  /** Unsigned LEB128. */
  readVarint(): number {
    let value = 0;
    for (let index = 0; index < MAX_VARINT_BYTE_COUNT; index++) {
      const byte = this.readByte();
      value += (byte & 0x7f) * 128 ** index;
      if (byte < 0x80) return value;
    }
    throw createDamagedError(`varint exceeds ${MAX_VARINT_BYTE_COUNT} bytes at offset=${this.offset}`);
  }

  readString(): string {
    return new TextDecoder().decode(this.readBytes(this.readVarint()));
  }

  readCodedValue(): CodedValue {
    return this.readVarint() || this.readString();
  }

  /** Binary-coded decimal, high nibble first. */
  readDigits(): string {
    const digitCount = this.readVarint();
    const bytes = this.readBytes(Math.ceil(digitCount / 2));
    return [...bytes]
      .flatMap((byte) => [byte >> 4, byte & 0x0f])
      .slice(0, digitCount)
      .join('');
  }

  readList<Item>(readItem: () => Item): Item[] {
    const items: Item[] = [];
    for (let remainingCount = this.readVarint(); remainingCount > 0; remainingCount--) items.push(readItem());
    return items;
  }
}

import { createDecipheriv, createHash, hkdfSync, scryptSync } from 'node:crypto';
import { expect } from 'vitest';

// Follows docs/backup-format.md and imports nothing from the app.

function decryptText(key, nonce, associatedData, ciphertext) {
  const decipher = createDecipheriv('aes-256-gcm', key, nonce)
    .setAAD(associatedData)
    .setAuthTag(ciphertext.subarray(-16));
  return Buffer.concat([decipher.update(ciphertext.subarray(0, -16)), decipher.final()]).toString();
}

function* decryptVersion1(bytes, passwordKey) {
  const decryptChunk = (ciphertext, chunkIndex, nonceSuffix) =>
    decryptText(
      passwordKey,
      Buffer.from([...Array(10).fill(0), chunkIndex, nonceSuffix]),
      bytes.subarray(0, 28),
      ciphertext,
    );
  expect(decryptChunk(bytes.subarray(28, 44), 0, 2)).toBe('');
  for (let offset = 52, chunkIndex = 0; offset < bytes.length - 8; chunkIndex++) {
    const endOffset = offset + 4 + bytes.readUInt32BE(offset);
    yield decryptChunk(
      bytes.subarray(offset + 4, endOffset),
      chunkIndex,
      Number(endOffset === bytes.length - 8),
    );
    offset = endOffset;
  }
}

function* decryptVersion2(bytes, passwordKey) {
  const deriveBytes = (salt, info, length) =>
    Buffer.from(hkdfSync('sha256', passwordKey, salt, info, length));
  expect(bytes.subarray(28, 44)).toEqual(deriveBytes(bytes.subarray(12, 28), 'brm 2 password tag', 16));
  const fileKey = deriveBytes(bytes.subarray(52, 68), 'brm 2 file key', 32);
  for (let offset = 68; offset < bytes.length - 8;) {
    const endOffset = offset + 17 + bytes.readUInt32BE(offset);
    if (endOffset === bytes.length - 8) expect(bytes[offset + 4]).toBe(1);
    yield decryptText(
      fileKey,
      bytes.subarray(offset + 5, offset + 17),
      bytes.subarray(offset - 16, offset + 5),
      bytes.subarray(offset + 17, endOffset),
    );
    offset = endOffset;
  }
}

/** The records of each chunk. */
export function decryptWithNodeCrypto(bytes, password, version) {
  expect(bytes.toString('hex', 0, 12)).toBe(`8942524d0d0a1a0a0${version}110801`);
  expect(bytes.subarray(-8)).toEqual(bytes.subarray(0, 8));
  expect(bytes.subarray(44, 52)).toEqual(
    createHash('sha256').update(bytes.subarray(8, 44)).digest().subarray(0, 8),
  );
  const passwordKey = scryptSync(password, bytes.subarray(12, 28), 32, {
    N: 2 ** 17,
    r: 8,
    p: 1,
    maxmem: 2 ** 28,
  });
  return [...(version === 1 ? decryptVersion1 : decryptVersion2)(bytes, passwordKey)].map((json) =>
    JSON.parse(json),
  );
}

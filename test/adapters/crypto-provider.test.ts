import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';
import * as nodeCrypto from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { nobleCryptoProvider } from '../../dev/fakes/noble-crypto-provider';
import { createCryptoProvider } from '../../src/adapters/crypto-provider';

const nativeProvider = createCryptoProvider(nodeCrypto);
const ZERO_PARAMETERS = {
  key: new Uint8Array(32),
  nonce: new Uint8Array(12),
  associatedData: new Uint8Array(),
};

describe.each([
  ['native', nativeProvider],
  ['noble', nobleCryptoProvider],
])('the %s provider', (_, provider) => {
  test('matches the published vectors of SHA-256, scrypt and AES-256-GCM', async () => {
    expect(provider.computeSha256('abc')).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
    expect(
      bytesToHex(await provider.deriveScryptKey('password', utf8ToBytes('NaCl'), { N: 1024, r: 8, p: 16 })),
    ).toBe('fdbabe1c9d3472007856e7190d01e9fe7c6ad7cbc8237830e77376634b373162');
    expect(bytesToHex(provider.encryptAesGcm(new Uint8Array(16), ZERO_PARAMETERS))).toBe(
      'cea7403d4d606b6e074ec5d3baf39d18d0d1c8a799996bf0265b98b5d48ab919',
    );
  });

  test('returns null for a truncated or changed ciphertext, another key or other associated data', () => {
    const ciphertext = provider.encryptAesGcm(utf8ToBytes('secret'), ZERO_PARAMETERS);
    const results = [
      provider.decryptAesGcm(ciphertext.subarray(0, 5), ZERO_PARAMETERS),
      provider.decryptAesGcm(ciphertext.with(0, ciphertext[0] ^ 1), ZERO_PARAMETERS),
      provider.decryptAesGcm(ciphertext, { ...ZERO_PARAMETERS, key: provider.createRandomBytes(32) }),
      provider.decryptAesGcm(ciphertext, { ...ZERO_PARAMETERS, associatedData: Uint8Array.of(1) }),
    ];
    expect(results).toEqual([null, null, null, null]);
  });
});

test('both providers give equal bytes', async () => {
  const createByteArbitrary = (length) => fc.uint8Array({ minLength: length, maxLength: length });
  const parameterArbitrary = fc.record({
    key: createByteArbitrary(32),
    nonce: createByteArbitrary(12),
    associatedData: fc.uint8Array(),
  });
  const property = fc.asyncProperty(
    fc.string({ unit: 'binary' }),
    fc.uint8Array(),
    parameterArbitrary,
    async (text, bytes, parameters) => {
      const computeResults = async (provider) => [
        provider.computeSha256(text),
        await provider.deriveScryptKey(text, bytes, { N: 16, r: 1, p: 1 }),
        provider.encryptAesGcm(bytes, parameters),
        provider.decryptAesGcm(provider.encryptAesGcm(bytes, parameters), parameters),
      ];
      const results = await computeResults(nativeProvider);
      expect(await computeResults(nobleCryptoProvider)).toEqual(results);
      expect(results.at(-1)).toEqual(bytes);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 50 });
});

import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { LanError } from './lan-api';

export const ENCRYPTED_MEDIA_TYPE = 'application/octet-stream';
const NONCE_BYTE_COUNT = 12;

interface CipherParameters {
  key: Uint8Array;
  nonce: Uint8Array;
  associatedData: Uint8Array;
}

/** The part of `CryptoProvider` that the pages also implement. */
export interface Cipher {
  createRandomBytes: (byteCount: number) => Uint8Array;
  encryptAesGcm: (plaintext: Uint8Array, parameters: CipherParameters) => Uint8Array;
  decryptAesGcm: (ciphertext: Uint8Array, parameters: CipherParameters) => Uint8Array | null;
}

export type ResponseEnvelope<Value = unknown> = { value: Value } | { error: LanError };

/** A message is a random nonce, followed by AES-256-GCM of a JSON value. Decryption gives null if authentication fails. */
export interface ChannelCodec {
  encryptRequest(value: object): Uint8Array;
  decryptRequest(requestBytes: Uint8Array): unknown;
  encryptResponse(envelope: ResponseEnvelope, requestBytes: Uint8Array): Uint8Array;
  decryptResponse(responseBytes: Uint8Array, requestBytes: Uint8Array): ResponseEnvelope | null;
}

/** `linkKey` is the secret in the fragment of a station's link. */
export function createChannelCodec(cipher: Cipher, linkKey: string, path: string): ChannelCodec {
  const key = sha256(utf8ToBytes(linkKey));
  const requestData = utf8ToBytes(`request ${path}`);
  const getResponseData = (requestBytes: Uint8Array): Uint8Array =>
    utf8ToBytes(`response ${path} ${bytesToHex(requestBytes.subarray(0, NONCE_BYTE_COUNT))}`);

  function encryptValue(value: object, associatedData: Uint8Array): Uint8Array {
    const nonce = cipher.createRandomBytes(NONCE_BYTE_COUNT);
    const plaintext = utf8ToBytes(JSON.stringify(value));
    return concatBytes(nonce, cipher.encryptAesGcm(plaintext, { key, nonce, associatedData }));
  }

  function decryptValue<Value>(bytes: Uint8Array, associatedData: Uint8Array): Value | null {
    if (bytes.length <= NONCE_BYTE_COUNT) return null;
    const nonce = bytes.subarray(0, NONCE_BYTE_COUNT);
    const plaintext = cipher.decryptAesGcm(bytes.subarray(NONCE_BYTE_COUNT), { key, nonce, associatedData });
    return plaintext && JSON.parse(new TextDecoder().decode(plaintext));
  }

  return {
    encryptRequest: (value) => encryptValue(value, requestData),
    decryptRequest: (requestBytes) => decryptValue(requestBytes, requestData),
    encryptResponse: (envelope, requestBytes) => encryptValue(envelope, getResponseData(requestBytes)),
    decryptResponse: (responseBytes, requestBytes) =>
      decryptValue(responseBytes, getResponseData(requestBytes)),
  };
}

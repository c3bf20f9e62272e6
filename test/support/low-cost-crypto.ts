import * as nodeCrypto from 'node:crypto';
import { createCryptoProvider } from '../../src/adapters/crypto-provider';

const cryptoProvider = createCryptoProvider(nodeCrypto);

/** Real cryptography with scrypt's N divided by 1024, for tests that derive hundreds of keys. */
export const lowCostCryptoProvider = {
  ...cryptoProvider,
  deriveScryptKey: (password, salt, parameters) =>
    cryptoProvider.deriveScryptKey(password, salt, { ...parameters, N: parameters.N / 1024 }),
};

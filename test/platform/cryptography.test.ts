import { createHash } from 'node:crypto';
import { digestStringAsync, getRandomValues } from 'expo-crypto';
import {
  createRandomBase64,
  cryptography,
} from '../../src/platform/cryptography';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  CryptoEncoding: { BASE64: 'base64' },
  digestStringAsync: jest.fn(),
  getRandomValues: jest.fn(),
}));

test('digests the RFC 7636 example verifier to padded base64', async () => {
  digestStringAsync.mockImplementation(async (algorithm, text, { encoding }) =>
    createHash(algorithm).update(text).digest(encoding),
  );

  const digest = await cryptography.digestSha256(
    'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk',
  );

  expect(digest).toBe('E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw+cM=');
});

test('encodes random bytes above 127 as one byte each', () => {
  getRandomValues.mockImplementation(bytes => bytes.fill(0xfb));

  expect(createRandomBase64(3)).toBe('+/v7');
});

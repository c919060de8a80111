import {
  CryptoDigestAlgorithm,
  CryptoEncoding,
  digestStringAsync,
  getRandomValues,
  randomUUID,
} from 'expo-crypto';
import type { Cryptography } from './app-dependencies';

/** Hermes provides this global, but React Native's types omit it. */
declare function btoa(binaryText: string): string;

export const cryptography: Cryptography = {
  createUuid: randomUUID,
  digestSha256: text =>
    digestStringAsync(CryptoDigestAlgorithm.SHA256, text, {
      encoding: CryptoEncoding.BASE64,
    }),
};

export function createRandomBase64(byteCount: number): string {
  // `getRandomBytes` can fall back to `Math.random`; `getRandomValues` cannot.
  const bytes = getRandomValues(new Uint8Array(byteCount));
  return btoa(String.fromCharCode(...bytes));
}

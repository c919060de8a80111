import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

export const KEY_BYTE_COUNT = 32;

const ALGORITHM = 'aes-256-gcm';
const IV_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

export class DecryptionError extends Error {
  constructor() {
    super('A stored secret cannot be decrypted with ENCRYPTION_KEY');
  }
}

/**
 * Returns the IV, the ciphertext and the authentication tag. `rowId` is
 * associated data, so a value copied to another row does not decrypt.
 */
export function encryptJson(
  key: Buffer,
  rowId: string,
  value: unknown,
): Buffer {
  const iv = randomBytes(IV_BYTE_COUNT);
  const cipher = createCipheriv(ALGORITHM, key, iv).setAAD(Buffer.from(rowId));
  return Buffer.concat([
    iv,
    cipher.update(JSON.stringify(value)),
    cipher.final(),
    cipher.getAuthTag(),
  ]);
}

export function decryptJson(
  key: Buffer,
  rowId: string,
  encrypted: Buffer,
): unknown {
  try {
    const iv = encrypted.subarray(0, IV_BYTE_COUNT);
    const decipher = createDecipheriv(ALGORITHM, key, iv, {
      authTagLength: TAG_BYTE_COUNT,
    })
      .setAAD(Buffer.from(rowId))
      .setAuthTag(encrypted.subarray(-TAG_BYTE_COUNT));
    const plaintext = Buffer.concat([
      decipher.update(encrypted.subarray(IV_BYTE_COUNT, -TAG_BYTE_COUNT)),
      decipher.final(),
    ]);
    return JSON.parse(plaintext.toString());
  } catch {
    throw new DecryptionError();
  }
}

import type { Cryptography } from '../../src/platform/app-dependencies';

export const cryptography: Cryptography = {
  createUuid: () => crypto.randomUUID(),
  async digestSha256(text) {
    const bytes = new TextEncoder().encode(text);
    const digest = await crypto.subtle.digest('SHA-256', bytes);
    return btoa(String.fromCharCode(...new Uint8Array(digest)));
  },
};

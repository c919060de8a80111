import { z } from 'zod';

const LOOPBACK_HOSTNAME_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/;

function hasSecureTransport(value: string): boolean {
  const { protocol, hostname } = new URL(value);
  return protocol === 'https:' || LOOPBACK_HOSTNAME_PATTERN.test(hostname);
}

function hasNoCredentials(value: string): boolean {
  const { username, password } = new URL(value);
  return !username && !password;
}

export const secureUrlSchema = z
  .url({ protocol: /^https?$/, abort: true })
  .refine(hasSecureTransport, 'Must use HTTPS, except on a loopback host')
  .refine(hasNoCredentials, 'Must not contain a username or password');

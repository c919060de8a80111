import { z } from 'zod';
import { KEY_BYTE_COUNT } from './crypto/encryption';
import { describeIssues } from './describe-issues';
import { secureUrlSchema } from './secure-url';

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('Must be set')
    .regex(/^postgres(ql)?:\/\//, 'Must start with postgres://'),
  PUBLIC_URL: z
    .string('Must be set')
    .pipe(secureUrlSchema)
    .transform(value => new URL(value))
    .refine(url => url.href === `${url.origin}/`, 'Must have no path or query'),
  ENCRYPTION_KEY: z
    .string('Must be set')
    .transform(value => Buffer.from(value, 'base64'))
    .refine(
      key => key.length === KEY_BYTE_COUNT,
      `Must be the output of "openssl rand -base64 ${KEY_BYTE_COUNT}"`,
    ),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  TRUST_PROXY_HOPS: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
});

export type ServerConfig = ReturnType<typeof loadConfig>;

export function loadConfig(environment: NodeJS.ProcessEnv) {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    throw new Error(`Invalid environment:\n${describeIssues(error)}`);
  }
  return {
    databaseUrl: data.DATABASE_URL,
    publicUrl: data.PUBLIC_URL.origin,
    encryptionKey: data.ENCRYPTION_KEY,
    host: data.HOST,
    port: data.PORT,
    trustProxyHops: data.TRUST_PROXY_HOPS,
    logLevel: data.LOG_LEVEL,
  };
}

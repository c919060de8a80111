import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import type { Stack } from '../../../dev/stack/start-stack';

const PROCESS_TIMEOUT_MS = 60_000;

/** Runs an entry point against the database of `stack`. Rejects on a nonzero exit code. */
export function runEntryPoint(
  stack: Stack,
  [fileName, ...commandArguments]: string[],
  environment?: NodeJS.ProcessEnv,
) {
  const path = fileURLToPath(new URL(`../../src/${fileName}`, import.meta.url));
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', path, ...commandArguments],
    {
      timeout: PROCESS_TIMEOUT_MS,
      env: {
        DATABASE_URL: stack.databaseUrl,
        PUBLIC_URL: stack.backendUrl,
        ENCRYPTION_KEY: stack.encryptionKey.toString('base64'),
        PORT: '0',
        ...environment,
      },
    },
  );
}

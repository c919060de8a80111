import { execFile, spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const EXPO_CLI_PATH = fileURLToPath(import.meta.resolve('expo/bin/cli'));

const PROCESS_OPTIONS = {
  cwd: fileURLToPath(new URL('..', import.meta.url)),
  env: {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DEPENDENCY_VALIDATION: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  },
};

/** Writes the production build of the preview to the absolute path `outputDirectory`. */
export async function exportPreview(outputDirectory: string) {
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, 'export', '-p', 'web', '--output-dir', outputDirectory],
    PROCESS_OPTIONS,
  );
}

/** Starts the preview's Metro, which ends with this process, and resolves once it listens. */
export function startMetro(port: number): Promise<void> {
  const metro = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', '--localhost', '--port', String(port)],
    { ...PROCESS_OPTIONS, stdio: ['ignore', 'pipe', 'inherit'] },
  );
  process.once('exit', () => metro.kill());

  return new Promise((resolve, reject) => {
    // Earlier output is dropped, because it advertises Metro's own URL as the app's.
    metro.stdout.on('data', function detectListening(output: Buffer) {
      if (output.includes(`localhost:${port}`)) {
        metro.stdout.off('data', detectListening).pipe(process.stdout);
        resolve();
      }
    });
    metro.once('exit', exitCode =>
      reject(new Error(`Metro exited with code ${exitCode}`)),
    );
  });
}

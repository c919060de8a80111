import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { exportPreview } from '../preview/expo-cli';
import { serveFromExport } from '../preview/serve-app';
import { startPreviewStack } from '../preview/start-preview-stack';
import { runCommand, stopOnSignal } from './run-command';

// Playwright's web server: the production build, on a temporary database and ephemeral ports.
await runCommand(async () => {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'foyer-preview-'));
  process.once('exit', () =>
    rmSync(outputDirectory, { recursive: true, force: true }),
  );
  await exportPreview(outputDirectory);

  const stack = await startPreviewStack(serveFromExport(outputDirectory));
  console.log(`Serving the preview at ${stack.backendUrl}`);
  await stopOnSignal(stack.stop);
});

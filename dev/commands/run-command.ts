import { SetupError } from '../stack/setup-error';

/** Runs `command`, and reports a `SetupError` in one line. */
export async function runCommand(command: () => Promise<void>) {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof SetupError)) {
      throw error;
    }
    console.error(error.message);
    process.exit(1);
  }
}

/** Calls `stop` at the first termination signal, then exits. */
export async function stopOnSignal(stop: () => Promise<void>) {
  // The listeners stay: Ctrl-C arrives twice, from the terminal and from npm.
  await new Promise(resolve => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, resolve);
    }
  });
  await stop();
  process.exit();
}

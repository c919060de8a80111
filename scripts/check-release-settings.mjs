// Gradle and Xcode run this in the project root before a release build.
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

const envFile = process.env.ENVFILE || '.env';
const { BACKEND_URL, ...otherSettings } = existsSync(envFile)
  ? parseEnv(readFileSync(envFile, 'utf8'))
  : {};

function reportError(message) {
  console.error(`error: ${message}`);
  process.exitCode = 1;
}

if (!BACKEND_URL?.startsWith('https://') || !URL.canParse(BACKEND_URL)) {
  reportError(`Set BACKEND_URL in ${envFile} to an https:// URL.`);
}
for (const name of Object.keys(otherSettings)) {
  reportError(
    `Remove ${name} from ${envFile}: every value there is compiled into the app.`,
  );
}

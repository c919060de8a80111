import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'] as const;
const OUTPUT_DIRECTORY = 'output/phone';
const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|test|bench|core\/test)\/|\/node_modules\/react-native-web\//;
const ML_KIT_PACKAGE = 'react-native-vision-camera-barcode-scanner';

type Platform = (typeof PLATFORMS)[number];

function assertCheck(condition: boolean, message: string): asserts condition {
  if (!condition) {
    console.error(message);
    process.exit(1);
  }
}

/** Runs `scriptPath`, relative to node_modules, and returns its standard output. */
function runTool(scriptPath: string, ...args: string[]): string {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [path.join('node_modules', scriptPath), ...args],
    {
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  assertCheck(status === 0, `${scriptPath} failed:\n${stdout}${stderr}`);
  return stdout;
}

function runAutolinking<Result>(command: string, platform: Platform): Result {
  return JSON.parse(
    runTool(
      'expo/bin/autolinking',
      command,
      `--platform=${platform}`,
      '--json',
    ),
  );
}

function checkAutolinking(platform: Platform): void {
  // `verify` exits with 0 even when it finds duplicates.
  const { duplicates } = runAutolinking<{ duplicates: { name: string }[] }>(
    'verify',
    platform,
  );
  assertCheck(
    duplicates.length === 0,
    `Native modules are installed twice: ${duplicates.map(({ name }) => name).join(', ')}`,
  );

  const { project, dependencies } = runAutolinking<{
    project: object;
    dependencies: object;
  }>('react-native-config', platform);
  assertCheck(
    platform in project,
    `Autolinking found no project in ${platform}/`,
  );
  const isMlKitLinked = ML_KIT_PACKAGE in dependencies;
  assertCheck(
    isMlKitLinked === (platform === 'android'),
    `${ML_KIT_PACKAGE} must be linked on Android and not on iOS`,
  );
  console.log(
    `${platform}: ${Object.keys(dependencies).length} React Native libraries autolinked`,
  );
}

function checkCodegen(platform: Platform): void {
  runTool(
    'react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${path.join(OUTPUT_DIRECTORY, 'codegen')}`,
  );
  console.log(`${platform}: codegen succeeded`);
}

/** Returns the bundle's path. Its source map is at that path plus `.map`. */
function buildReleaseBundle(platform: Platform): string {
  const exportDirectory = path.join(OUTPUT_DIRECTORY, platform);
  runTool(
    'expo/bin/cli',
    'export',
    `--platform=${platform}`,
    `--output-dir=${exportDirectory}`,
    '--source-maps',
  );
  const metadata = JSON.parse(
    readFileSync(path.join(exportDirectory, 'metadata.json'), 'utf8'),
  );
  return path.join(exportDirectory, metadata.fileMetadata[platform].bundle);
}

function checkReleaseBundle(platform: Platform): void {
  const bundlePath = buildReleaseBundle(platform);
  assertCheck(
    readFileSync(bundlePath).readBigUInt64LE() === HERMES_MAGIC_NUMBER,
    `${bundlePath} is not Hermes bytecode`,
  );

  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  assertCheck(
    sources.includes('/index.js'),
    `${bundlePath}.map lacks /index.js; DEVELOPMENT_SOURCE_PATTERN expects paths from the project root`,
  );
  const developmentSources = sources.filter(source =>
    DEVELOPMENT_SOURCE_PATTERN.test(source),
  );
  assertCheck(
    developmentSources.length === 0,
    `The ${platform} bundle contains development code:\n${developmentSources.join('\n')}`,
  );
  console.log(
    `${platform}: ${sources.length} modules compiled to Hermes bytecode, no development code`,
  );
}

for (const platform of PLATFORMS) {
  checkAutolinking(platform);
  checkCodegen(platform);
  checkReleaseBundle(platform);
}

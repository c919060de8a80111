import { existsSync, readFileSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import packageLock from '../../package-lock.json';

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: tagName =>
    ['uses-permission', 'service', 'receiver'].includes(tagName),
});

const readXml = filePath => xmlParser.parse(readFileSync(filePath, 'utf8'));
const getShortName = element => element['android:name'].split('.').pop();
const isRemoved = element => element['tools:node'] === 'remove';

const { manifest } = readXml('android/app/src/main/AndroidManifest.xml');
const { application } = manifest;

/** Covers npm packages. Only Gradle can read the manifests of Maven artifacts. */
function readLibraryPermissions() {
  return Object.keys(packageLock.packages)
    .map(packagePath => `./${packagePath}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap(filePath => readXml(filePath).manifest['uses-permission'] ?? []);
}

test('requests only the permissions that Foyer uses, libraries included', () => {
  const permissions = [
    ...manifest['uses-permission'],
    ...readLibraryPermissions(),
  ];
  const removedNames = permissions.filter(isRemoved).map(getShortName);

  const mergedNames = permissions
    .map(getShortName)
    .filter(name => !removedNames.includes(name));

  expect(new Set(mergedNames)).toEqual(
    new Set([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]),
  );
});

test('disables backup', () => {
  expect(application['android:allowBackup']).toBe('false');
});

test.each(['root', 'file', 'database', 'sharedpref', 'external'])(
  'excludes the %s domain from device transfer',
  domain => {
    const resourcePath = application['android:dataExtractionRules'].replace(
      '@',
      '',
    );

    const rules = readXml(`android/app/src/main/res/${resourcePath}.xml`);

    expect(
      rules['data-extraction-rules']['device-transfer'].exclude,
    ).toContainEqual({ domain, path: '.' });
  },
);

test.each([
  'TransportBackendDiscovery',
  'JobInfoSchedulerService',
  'AlarmManagerSchedulerBroadcastReceiver',
])("removes ML Kit's telemetry component %s", componentName => {
  const components = [...application.service, ...application.receiver];

  expect(components.filter(isRemoved).map(getShortName)).toContain(
    componentName,
  );
});

test('takes the cleartext setting from the build type', () => {
  expect(application['android:usesCleartextTraffic']).toBe(
    '${usesCleartextTraffic}',
  );
});

test('does not sign with the debug key', () => {
  expect(readFileSync('android/app/build.gradle', 'utf8')).not.toContain(
    'signingConfigs.debug',
  );
});

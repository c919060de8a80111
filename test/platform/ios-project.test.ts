import { readdirSync, readFileSync } from 'node:fs';
import plist from '@expo/plist';
import appConfig from '../../app.json';

const readPlist = filePath => plist.parse(readFileSync(filePath, 'utf8'));

const infoPlist = readPlist('ios/Foyer/Info.plist');

test('asks for the camera permission only', () => {
  const permissionKeys = Object.keys(infoPlist).filter(key =>
    key.endsWith('UsageDescription'),
  );

  expect(permissionKeys).toEqual(['NSCameraUsageDescription']);
});

test.each([
  'NSAppTransportSecurity',
  'CFBundleURLTypes',
  'UIFileSharingEnabled',
])('does not set %s', key => {
  expect(infoPlist).not.toHaveProperty(key);
});

test('permits the background fetch task', () => {
  expect(infoPlist).toMatchObject({
    UIBackgroundModes: ['fetch'],
    BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
  });
});

test('registers every bundled font', () => {
  const fontFiles = readdirSync('src/assets/fonts').filter(fileName =>
    fileName.endsWith('.ttf'),
  );

  expect(new Set(infoPlist.UIAppFonts)).toEqual(new Set(fontFiles));
});

test('declares no tracking', () => {
  expect(readPlist('ios/Foyer/PrivacyInfo.xcprivacy').NSPrivacyTracking).toBe(
    false,
  );
});

test('has the version of app.json in every configuration', () => {
  const project = readFileSync('ios/Foyer.xcodeproj/project.pbxproj', 'utf8');

  const versions = project.match(/(?<=MARKETING_VERSION = )[^;]+/g);

  expect(new Set(versions)).toEqual(new Set([appConfig.expo.version]));
});

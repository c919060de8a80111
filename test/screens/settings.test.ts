import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { StatusBar } from 'react-native';
import { palettes } from '../../src/themes/palettes';
import { scanCard, setSystemColorScheme } from '../support/device-events';
import {
  andreWallace,
  createBuildingSettings,
  NOW,
  oakHall,
  williamOrtiz,
} from '../support/fixtures';
import { renderApp, renderSignedInApp } from '../support/render-app';
import { createResolvedRecord } from '../support/scan-records';
import {
  getBackgroundColor,
  getButton,
  getHeading,
  getScanRows,
  getTexts,
} from '../support/screen-queries';
import {
  openTab,
  pressButton,
  pressDialogButton,
  selectOption,
  signIn,
  signOut,
} from '../support/user-actions';

async function renderSettings(options = {}) {
  const dependencies = await renderSignedInApp(options);
  await openTab('Settings');
  return dependencies;
}

test.each([
  ['the user', 'Maya Chen'],
  ['the institution', 'Alder University'],
  ['the version', 'Version 1.0.0'],
  ['the vendor-independence note', /independent of your housing-system vendor/],
])('shows %s', async (_description, text) => {
  await renderSettings();

  expect(screen.getByText(text)).toBeVisible();
});

describe('theme', () => {
  test.each(['light', 'dark'])(
    'follows a %s system by default',
    async colorScheme => {
      setSystemColorScheme(colorScheme);

      await renderSettings();

      expect(getBackgroundColor(getHeading('Settings'))).toBe(
        palettes[colorScheme].background,
      );
    },
  );

  test('overrides a dark system with Light', async () => {
    setSystemColorScheme('dark');
    await renderSettings();

    await selectOption('Light');

    expect(getBackgroundColor(getHeading('Settings'))).toBe(
      palettes.light.background,
    );
  });

  test('applies to the status bar', async () => {
    await renderSettings();

    await selectOption('Dark');

    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
      'light-content',
    );
  });

  test.each([
    ['keyboard', 'overrideColorScheme'],
    ['navigation bar', 'setNavigationBarScheme'],
  ])('applies to the %s', async (_target, methodName) => {
    const { display } = await renderSettings();

    await selectOption('Dark');

    expect(display[methodName]).toHaveBeenLastCalledWith('dark');
  });

  test('is restored after a restart', async () => {
    const dependencies = await renderSettings();
    await selectOption('Dark');

    screen.unmount();
    await renderApp(dependencies);
    await openTab('Settings');

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });
});

describe('retention', () => {
  const scanRecords = [
    createResolvedRecord(williamOrtiz),
    createResolvedRecord(andreWallace, {
      scannedAt: NOW - 2 * millisecondsInDay,
      flagged: true,
    }),
  ];

  test('changes without a dialog when no scan would be deleted', async () => {
    await renderSettings({ scanRecords: [createResolvedRecord(williamOrtiz)] });

    await selectOption('1 day');

    expect(screen.getByRole('radio', { name: '1 day' })).toBeChecked();
  });

  test('deletes older scans, even flagged ones, after confirmation', async () => {
    await renderSettings({ scanRecords });

    await selectOption('1 day');
    await pressDialogButton('Keep scans for 1 day?', 'Delete 1 scan');
    await openTab('Recent');

    expect(getTexts(/Ortiz|Wallace/)).toEqual(['Bill Ortiz']);
  });

  test('stays at the default of 7 days when the user cancels', async () => {
    await renderSettings({ scanRecords });

    await selectOption('1 day');
    await pressDialogButton('Keep scans for 1 day?', 'Cancel');

    expect(screen.getByRole('radio', { name: '7 days' })).toBeChecked();
  });
});

describe('My building', () => {
  test('shows on Scan after it is chosen in Settings', async () => {
    await renderSettings();

    await pressButton('My building');
    await selectOption('Oak Hall');
    await openTab('Scan');

    expect(getButton('My building: Oak Hall')).toBeVisible();
  });

  test('applies to the next scan after it is chosen on Scan', async () => {
    await renderSignedInApp();

    await pressButton('My building: Not set');
    await selectOption('Birch House');
    await scanCard('A0012345');

    expect(screen.getByText('Lives in another building')).toBeVisible();
  });

  test('is cleared by "No building"', async () => {
    await renderSettings({ settings: createBuildingSettings(oakHall) });

    await pressButton('My building');
    await selectOption('No building');

    expect(getButton('My building')).toHaveTextContent(/Not set/);
  });

  test('is cleared at sign-out', async () => {
    await renderSignedInApp({ settings: createBuildingSettings(oakHall) });

    await signOut();
    await signIn();

    expect(getButton('My building: Not set')).toBeVisible();
  });
});

describe('sign-out', () => {
  const scanRecords = [createResolvedRecord(williamOrtiz)];

  test('keeps the session and its scans when the user cancels', async () => {
    await renderSettings({ scanRecords });

    await pressButton('Sign out');
    await pressDialogButton('Sign out?', 'Cancel');
    await openTab('Recent');

    expect(getScanRows()).toHaveLength(1);
  });

  test('returns to the institution picker even when offline', async () => {
    await renderSignedInApp({ failure: 'network' });

    await signOut();

    expect(getHeading('Welcome to Foyer')).toBeVisible();
  });

  test('leaves Recent empty for the next sign-in', async () => {
    await renderSignedInApp({ scanRecords });

    await signOut();
    await signIn();
    await openTab('Recent');

    expect(getScanRows()).toHaveLength(0);
  });
});

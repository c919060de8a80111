import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  changeAppState,
  decodeFrames,
  emitEvent,
  getScanner,
  scanCard,
  startCamera,
} from '../support/device-events';
import { alder } from '../support/fixtures';
import {
  createSignedInDependencies,
  renderApp,
  renderSignedInApp,
} from '../support/render-app';
import { getButton, getHeading, getScanRows } from '../support/screen-queries';
import { openTab, pressButton, toggleSwitch } from '../support/user-actions';

describe('permission', () => {
  function renderWithPermission(status) {
    const dependencies = createSignedInDependencies();
    dependencies.cameraPermission.getStatus.mockReturnValue(status);
    return renderApp(dependencies);
  }

  test('asks on the first visit and then starts the camera', async () => {
    const { cameraPermission } = await renderWithPermission('undetermined');

    expect(cameraPermission.request).toHaveBeenCalledTimes(1);
    expect(getScanner()).toHaveProp('isActive', true);
  });

  test("offers the phone's settings when it is denied", async () => {
    const { cameraPermission } = await renderWithPermission('denied');

    await pressButton('Open settings');

    expect(cameraPermission.openSettings).toHaveBeenCalledTimes(1);
  });

  test("starts the camera after it is granted in the phone's settings", async () => {
    const { cameraPermission } = await renderWithPermission('denied');

    await changeAppState('background');
    cameraPermission.getStatus.mockReturnValue('granted');
    await changeAppState('active');

    expect(getScanner()).toHaveProp('isActive', true);
  });
});

describe.each([
  {
    destination: 'Resident detail',
    leaveScan: () => scanCard('A0012345'),
    returnToScan: () => pressButton('Scan next'),
  },
  {
    destination: 'another tab',
    leaveScan: () => openTab('Recent'),
    returnToScan: () => openTab('Scan'),
  },
  {
    destination: 'the background',
    leaveScan: () => changeAppState('background'),
    returnToScan: () => changeAppState('active'),
  },
])('leaving Scan for $destination', ({ leaveScan, returnToScan }) => {
  test('stops the camera', async () => {
    await renderSignedInApp();

    await leaveScan();

    expect(getScanner()).toHaveProp('isActive', false);
  });

  test('lets the screen sleep', async () => {
    const { display } = await renderSignedInApp();

    await leaveScan();

    expect(display.setKeepAwake).toHaveBeenLastCalledWith(false);
  });

  test('restarts the camera on return', async () => {
    await renderSignedInApp();
    await leaveScan();

    await returnToScan();

    expect(getScanner()).toHaveProp('isActive', true);
  });

  test('keeps the screen awake on return', async () => {
    const { display } = await renderSignedInApp();
    await leaveScan();

    await returnToScan();

    expect(display.setKeepAwake).toHaveBeenLastCalledWith(true);
  });

  test('turns the torch off', async () => {
    await renderSignedInApp();
    await startCamera();
    await toggleSwitch('Torch');

    await leaveScan();
    await returnToScan();

    expect(getScanner()).toHaveProp('isTorchOn', false);
  });
});

describe('hardware', () => {
  test("enables only the institution's barcode formats", async () => {
    await renderSignedInApp({
      session: { institution: { ...alder, barcodeFormats: ['codabar'] } },
    });

    expect(getScanner()).toHaveProp('formats', ['codabar']);
  });

  test('turns the torch on', async () => {
    await renderSignedInApp();
    await startCamera();

    await toggleSwitch('Torch');

    expect(getScanner()).toHaveProp('isTorchOn', true);
    expect(screen.getByRole('switch', { name: 'Torch' })).toBeChecked();
  });

  test('has no torch switch when the camera has no torch', async () => {
    await renderSignedInApp();

    await startCamera({ hasTorch: false });

    expect(
      screen.queryByRole('switch', { name: 'Torch' }),
    ).not.toBeOnTheScreen();
  });

  test('offers manual search when the camera fails', async () => {
    await renderSignedInApp();

    await emitEvent(getScanner(), 'error');

    expect(getHeading("The camera didn't start")).toBeVisible();
    expect(getButton('Search manually')).toBeVisible();
  });

  test('restarts a failed camera on Retry', async () => {
    await renderSignedInApp();
    await emitEvent(getScanner(), 'error');

    await pressButton('Retry');

    expect(getScanner()).toHaveProp('isActive', true);
  });
});

describe('decoded frames', () => {
  test.each(['https://example.edu/e/2026/0412', '6999990000123451'])(
    'rejects %s with a toast and records no scan',
    async rawValue => {
      await renderSignedInApp();

      await scanCard(rawValue);

      expect(screen.getByText('Card not recognized.')).toBeVisible();
      await openTab('Recent');
      expect(getScanRows()).toHaveLength(0);
    },
  );

  test('scans a card beside an unrelated barcode without a toast', async () => {
    await renderSignedInApp();
    const frame = ['6999990000123451', 'A0012345'];

    await decodeFrames(frame, frame);

    expect(getHeading('Bill Ortiz')).toBeVisible();
    expect(screen.queryByText('Card not recognized.')).not.toBeOnTheScreen();
  });

  test('asks for one card at a time when two are in view', async () => {
    const { residentApi } = await renderSignedInApp();
    const frame = ['A0012345', 'A0027710'];

    await decodeFrames(frame, frame);

    expect(screen.getByText('One card at a time')).toBeVisible();
    expect(residentApi.findResidentsByNumber).not.toHaveBeenCalled();
  });

  test('does not rescan a card that is still in view on return to Scan', async () => {
    const { residentApi } = await renderSignedInApp();
    await scanCard('A0012345');
    await advanceTime(10_000);

    await pressButton('Scan next');
    await scanCard('A0012345');

    expect(residentApi.findResidentsByNumber).toHaveBeenCalledTimes(1);
  });
});

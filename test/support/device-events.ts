import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, useColorScheme } from 'react-native';
import { NOW } from './fixtures';

const FRAME_DURATION_MS = 16;
/** A screen mounts, sends its query, and renders the response in separate frames. */
const FLUSH_FRAME_COUNT = 4;

const appStateListeners = new Set();

/** Sets the fake clock to `NOW`, `AppState` to active and the system color scheme to light. */
export function resetDevice() {
  jest.useFakeTimers({ now: NOW });
  setSystemColorScheme('light');
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
}

export async function flushUpdates() {
  for (let frameIndex = 0; frameIndex < FLUSH_FRAME_COUNT; frameIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(FRAME_DURATION_MS));
  }
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushUpdates();
}

export async function emitEvent(element, eventName, ...args) {
  fireEvent(element, eventName, ...args);
  await flushUpdates();
}

/** Takes effect at the next render. */
export function setSystemColorScheme(colorScheme) {
  useColorScheme.mockReturnValue(colorScheme);
}

export async function changeAppState(status) {
  AppState.currentState = status;
  act(() => appStateListeners.forEach(listener => listener(status)));
  await flushUpdates();
}

async function setConnectivity({ residentApi, connectivity }, isConnected) {
  residentApi.failure = isConnected ? null : 'network';
  act(() => connectivity.reportState(isConnected));
  await flushUpdates();
}

export function disconnectNetwork(dependencies) {
  return setConnectivity(dependencies, false);
}

export function reconnectNetwork(dependencies) {
  return setConnectivity(dependencies, true);
}

/** Also finds the scanner while another screen covers Scan. */
export function getScanner() {
  return screen.getByTestId('barcode-scanner', { includeHiddenElements: true });
}

export function startCamera({ hasTorch = true } = {}) {
  return emitEvent(getScanner(), 'start', { hasTorch });
}

/** Each of `frames` lists the barcodes decoded from one camera frame. */
export async function decodeFrames(...frames) {
  frames.forEach(rawValues => fireEvent(getScanner(), 'decode', rawValues));
  await flushUpdates();
}

/** Decodes `rawValue` twice, because one read does not count. */
export function scanCard(rawValue) {
  return decodeFrames([rawValue], [rawValue]);
}

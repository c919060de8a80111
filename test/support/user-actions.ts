import { screen, within } from '@testing-library/react-native';
import { advanceTime, emitEvent } from './device-events';
import { alder } from './fixtures';
import { getButton, getSignInBrowser } from './screen-queries';

export const DEBOUNCE_DELAY_MS = 300;

export function pressButton(name) {
  return emitEvent(getButton(name), 'press');
}

export function longPressButton(name) {
  return emitEvent(getButton(name), 'longPress');
}

/** Presses the button `name` inside the dialog or sheet labelled `title`. */
export function pressDialogButton(title, name) {
  const dialog = within(screen.getByLabelText(title));
  return emitEvent(dialog.getByRole('button', { name }), 'press');
}

export function selectOption(name) {
  return emitEvent(screen.getByRole('radio', { name }), 'press');
}

export function toggleSwitch(name) {
  return emitEvent(screen.getByRole('switch', { name }), 'press');
}

export function enterText(label, text) {
  return emitEvent(screen.getByLabelText(label), 'changeText', text);
}

/** On iOS, the platform of these tests, a tab has the role `button`. */
export function openTab(name) {
  return pressButton(new RegExp(`^${name}, tab`));
}

export async function swipeToDelete(rowName) {
  await emitEvent(getButton(rowName), 'swipeableOpenStartDrag');
  await pressButton('Delete');
}

export async function submitNumber(text) {
  await enterText('Student number', text);
  await pressButton('Look up');
}

export async function searchByNumber(text) {
  await openTab('Search');
  await submitNumber(text);
}

export async function openNameSearch() {
  await openTab('Search');
  await selectOption('Name');
}

/** Enters `text` and waits for the debounce delay. */
export async function submitName(text) {
  await enterText('Resident name', text);
  await advanceTime(DEBOUNCE_DELAY_MS);
}

export async function searchByName(text) {
  await openNameSearch();
  await submitName(text);
}

export async function openBuilding(buildingName) {
  await openTab('Rooms');
  await pressButton(buildingName);
}

export async function openRoom(buildingName, roomName) {
  await openBuilding(buildingName);
  await pressButton(roomName);
}

/** By default, returns the URL that the backend redirects the open sign-in page to. */
export function createCallbackUrl({
  origin = alder.apiBaseUrl,
  state = new URL(getSignInBrowser().props.url).searchParams.get('state'),
} = {}) {
  return `${origin}/auth/complete?code=one-time-code&state=${state}`;
}

export function navigateBrowser(url) {
  return emitEvent(getSignInBrowser(), 'navigate', url);
}

export function completeSignIn() {
  return navigateBrowser(createCallbackUrl());
}

export async function signIn() {
  await pressButton(alder.name);
  await completeSignIn();
}

export async function signInFromBanner() {
  await pressButton('Your session expired');
  await completeSignIn();
}

export async function signOut() {
  await openTab('Settings');
  await pressButton('Sign out');
  await pressDialogButton('Sign out?', 'Sign out');
}

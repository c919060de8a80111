import type { SessionResponse } from '@foyer/core';
import type { FrameLocator, Page } from '@playwright/test';
import {
  DEV_INSTITUTIONS,
  type InstitutionId,
} from '../../../dev/institutions';
import type { DeviceState } from '../../../dev/stand-ins/device-state';
import { TEST_PASSWORD } from '../../../dev/test-logins';
import { setDeviceState } from './device';

/** The app alone, or its iframe on the preview page. */
type AppRoot = Page | FrameLocator;

export function getCampusPage(app: AppRoot): FrameLocator {
  return app.getByTitle('Campus sign-in').contentFrame();
}

export async function chooseInstitution(
  app: AppRoot,
  institutionId: InstitutionId = 'alder',
) {
  const { name } = DEV_INSTITUTIONS[institutionId].settings;
  await app.getByRole('button', { name }).click();
}

export async function submitCredentials(
  app: AppRoot,
  username: string,
  password = TEST_PASSWORD,
) {
  const campusPage = getCampusPage(app);
  await campusPage.getByLabel('Username').fill(username);
  await campusPage.getByLabel('Password').fill(password);
  await campusPage.getByRole('button', { name: 'Sign in' }).click();
}

export async function submitStarRezToken(app: AppRoot, token: string) {
  const campusPage = getCampusPage(app);
  await campusPage.getByLabel('Web service token').fill(token);
  await campusPage.getByRole('button', { name: 'Link and continue' }).click();
}

interface SignInOptions {
  username?: string;
  institutionId?: InstitutionId;
  deviceState?: Partial<DeviceState>;
}

/** Opens a fresh install and signs in. Resolves when the tabs are showing. */
export async function signIn(
  page: Page,
  {
    username = 'director',
    institutionId,
    deviceState = {},
  }: SignInOptions = {},
): Promise<SessionResponse> {
  await page.goto('/app');
  await setDeviceState(page, deviceState);
  await chooseInstitution(page, institutionId);
  const [response] = await Promise.all([
    page.waitForResponse('/auth/session'),
    submitCredentials(page, username),
  ]);
  await page.getByRole('tablist').waitFor();
  return response.json();
}

/** Ends `session` on the backend, so that the app's next request gets a 401. */
export async function expireSession(page: Page, session: SessionResponse) {
  await page.request.delete('/auth/session', {
    headers: { Authorization: `Bearer ${session.accessToken}` },
    failOnStatusCode: true,
  });
}

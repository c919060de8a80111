import type { Page } from '@playwright/test';
import type { InstitutionId } from '../../../dev/institutions';
import { getCardPath, type CardId } from '../../../dev/preview/sample-cards';
import type { DeviceState } from '../../../dev/stand-ins/device-state';

/** Does what the preview controls do, on a `page` that shows the app alone. */
export async function setDeviceState(
  page: Page,
  changes: Partial<DeviceState>,
) {
  await page.evaluate(values => {
    Object.assign(sessionStorage, values);
    window.dispatchEvent(new StorageEvent('storage'));
  }, changes);
}

/** Holds a sample card in front of the camera. */
export async function showCard(
  page: Page,
  cardId: CardId,
  institutionId: InstitutionId = 'alder',
) {
  // A data URL also loads while the browser is offline.
  const response = await page.request.get(getCardPath(institutionId, cardId), {
    failOnStatusCode: true,
  });
  const svgBase64 = (await response.body()).toString('base64');
  await setDeviceState(page, {
    cardUrl: `data:image/svg+xml;base64,${svgBase64}`,
  });
}

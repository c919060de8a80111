import { CARDHOLDERS } from '../../dev/preview/sample-cards';
import { showCard } from './support/device';
import { expect, test } from './support/fixtures';
import { getScanRows, openTab } from './support/screens';
import { signIn } from './support/sign-in';

async function scanWhileOnline(page, cardIds) {
  for (const cardId of cardIds) {
    await showCard(page, cardId);
    await page
      .getByRole('button', { name: CARDHOLDERS[cardId].lastName })
      .waitFor();
  }
}

async function scanWhileOffline(page, cardIds) {
  await page.context().setOffline(true);
  for (const [index, cardId] of cardIds.entries()) {
    await showCard(page, cardId);
    await page.getByRole('button', { name: `${index + 1} waiting` }).waitFor();
  }
  await page.context().setOffline(false);
}

test('records ten cards without a tap when the network drops halfway', async ({
  page,
}) => {
  await signIn(page);
  await page.getByRole('switch', { name: 'Keep scanning' }).click();

  await scanWhileOnline(page, [
    'williamOrtiz',
    'andreWallace',
    'kathrynAbara',
    'checkedOut',
    'katrinVogel',
  ]);
  await scanWhileOffline(page, [
    'oDell',
    'nunez',
    'smithJones',
    'bozic',
    'otherBuilding',
  ]);
  await openTab(page, 'Recent');

  await expect(getScanRows(page)).toHaveText([
    /Tomek Zielak.*0023981.*Resolved/,
    /Luka Božić.*0017539.*Resolved/,
    /Harriet Smith-Jones.*0063150.*Resolved/,
    /José Núñez.*0058473.*Resolved/,
    /Siobhan O'Dell.*0041962.*Resolved/,
    /Katrin Vogel.*0036054.*Resolved/,
    /Kathryn Doyle.*0031177.*Resolved/,
    /Kathryn Abara.*0048821.*Resolved/,
    /Andre Wallace.*0027710.*Resolved/,
    /Bill Ortiz.*0012345.*Resolved/,
  ]);
});

import { expect, test } from './support/fixtures';
import { openRoom, pressButton } from './support/screens';
import { signIn } from './support/sign-in';

test.beforeEach(async ({ page }) => {
  await signIn(page);
});

test('lists the two current occupants and not the checked-out resident', async ({
  page,
}) => {
  await openRoom(page, 'Oak Hall', '214');

  await expect(page.getByText('2 residents today')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Bed' })).toHaveText([
    /Bill Ortiz/,
    /Andre Wallace/,
  ]);
});

test('steps to the next room, which is empty', async ({ page }) => {
  await openRoom(page, 'Oak Hall', '214');

  await pressButton(page, 'Next: Room 215');

  await expect(
    page.getByText('No one is assigned to this room.'),
  ).toBeVisible();
});

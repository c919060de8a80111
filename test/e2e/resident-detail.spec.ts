import { showCard } from './support/device';
import { expect, test } from './support/fixtures';
import { chooseMyBuilding, pressButton } from './support/screens';
import { signIn } from './support/sign-in';

const AGE_LABEL_PATTERN = /^(Under \d+|Date of birth|Age)$/;

test('shows date of birth and age to a user with the right', async ({
  page,
}) => {
  await signIn(page, { username: 'director' });

  await showCard(page, 'williamOrtiz');

  await expect(page.getByText(AGE_LABEL_PATTERN)).toHaveText([
    'Under 21',
    'Date of birth',
    'Age',
  ]);
});

test('hides date of birth and age from a user without the right', async ({
  page,
}) => {
  await signIn(page, { username: 'assistant' });

  await showCard(page, 'williamOrtiz');

  await expect(page.getByRole('heading', { name: 'Bill Ortiz' })).toBeVisible();
  await expect(page.getByText(AGE_LABEL_PATTERN)).toHaveCount(0);
});

test('shows initials to a user without photo rights', async ({ page }) => {
  await signIn(page, { username: 'desk' });

  await showCard(page, 'williamOrtiz');

  await expect(page.getByText('BO', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Enlarge photo' })).toHaveCount(
    0,
  );
});

test('warns about a resident from outside My building', async ({ page }) => {
  await signIn(page);
  await chooseMyBuilding(page, 'Oak Hall');

  await showCard(page, 'otherBuilding');

  await expect(page.getByText('Lives in another building')).toBeVisible();
});

test("opens the occupants of the resident's room", async ({ page }) => {
  await signIn(page);
  await showCard(page, 'williamOrtiz');

  await pressButton(page, 'Current room');

  await expect(
    page.getByRole('button', { name: 'Andre Wallace' }),
  ).toBeVisible();
});

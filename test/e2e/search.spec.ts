import { expect, test } from './support/fixtures';
import { getResultRow, searchByName } from './support/screens';
import { signIn } from './support/sign-in';

test.beforeEach(async ({ page }) => {
  await signIn(page);
});

for (const { query, name } of [
  { query: 'Bill Ortiz', name: 'William Ortiz' },
  { query: 'Bill Thackeray', name: 'William Thackeray' },
  { query: 'bozic, luka', name: 'Luka Božić' },
]) {
  test(`finds ${name} for "${query}"`, async ({ page }) => {
    await searchByName(page, query);

    await expect(getResultRow(page, name)).toBeVisible();
  });
}

test('suggests Kathryn for "Kathrin"', async ({ page }) => {
  await searchByName(page, 'Kathrin');

  await expect(
    page.getByRole('button', { name: 'Did you mean Kathryn', exact: true }),
  ).toBeVisible();
});

test('opens Resident detail from a result', async ({ page }) => {
  await searchByName(page, 'Andre Wallace');

  await getResultRow(page, 'Andre Wallace').click();

  await expect(
    page.getByRole('heading', { name: 'Andre Wallace' }),
  ).toBeVisible();
});

test('shows the empty state when no name matches', async ({ page }) => {
  await searchByName(page, 'Qxzzvw');

  await expect(page.getByText('No residents match.')).toBeVisible();
});

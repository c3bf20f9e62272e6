import { expect, test } from '../support/app-fixture';
import { fillFields, getUnitRows, pressButton, selectOption } from '../support/ui-steps';

const MAX_RENDERED_ROW_COUNT = 15;
const MAX_SHORT_LIST_LENGTH = 25;

test('a long list renders few rows, keeps its position behind a detail, and starts a search at its top', async ({
  app,
  page,
}) => {
  await app.seedDeployment(async ({ checkInTestUnit }) => {
    for (let unitNumber = 1; unitNumber <= 30; unitNumber++)
      await checkInTestUnit({ callsign: `Florian ${unitNumber}` });
  });
  await app.openUnlocked('/units');
  const rows = getUnitRows(page);
  const getRow = (unitNumber) => rows.filter({ hasText: `#${unitNumber} Florian` });

  await getRow(30).hover();
  // The list's height is an estimate until all rows have been measured.
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(getRow(1)).toBeInViewport({ ratio: 0.9, timeout: 1000 });
  }).toPass({ timeout: 30_000 });
  await getRow(3).click();
  await selectOption(page, 'Not operational');
  await pressButton(page, 'Back');
  await expect(getRow(3)).toContainText('Not operational');
  await expect(getRow(3)).toBeInViewport();
  expect(await rows.count()).toBeLessThanOrEqual(MAX_RENDERED_ROW_COUNT);

  await page.getByRole('searchbox').fill('Florian');
  await expect(getRow(30)).toBeInViewport();
});

test('a short list keeps its scroll offset when a further row makes it virtualized', async ({
  app,
  page,
}) => {
  await app.seedDeployment(async ({ checkInTestUnit }) => {
    for (let unitNumber = 1; unitNumber <= MAX_SHORT_LIST_LENGTH; unitNumber++)
      await checkInTestUnit({ callsign: `Florian ${unitNumber}` });
  });
  await app.openUnlocked('/units?status=deployed');
  const presentChip = page.getByRole('radio', { name: 'Present' });
  await presentChip.click();
  const rows = getUnitRows(page);
  await expect(rows).toHaveCount(MAX_SHORT_LIST_LENGTH);
  await rows.last().scrollIntoViewIfNeeded();

  await pressButton(page, 'Check in');
  await fillFields(page, { Callsign: 'Heros 99', Strength: '0/1/8' });
  await pressButton(page, 'Check in');
  await expect(presentChip).toContainText(String(MAX_SHORT_LIST_LENGTH + 1));
  await expect(rows.filter({ hasText: '#6 Florian' })).toBeInViewport();
  expect(await rows.count()).toBeLessThan(MAX_SHORT_LIST_LENGTH);
});

test('the unit list is preloaded behind the dashboard, and shows a check-in made before its first visit', async ({
  app,
  page,
}) => {
  await app.seedDeployment(({ checkInTestUnit }) => checkInTestUnit({ callsign: 'Florian 1' }));
  await app.openUnlocked();
  await expect(page.locator('[aria-hidden="true"]').getByTestId('unit-row')).toHaveCount(1);

  await pressButton(page, 'Check in');
  await fillFields(page, { Callsign: 'Florian 2', Strength: '0/1/8' });
  await pressButton(page, 'Check in');
  await page.getByRole('tab', { name: 'Units' }).click();
  await expect(getUnitRows(page).filter({ hasText: 'Florian 2' })).toBeInViewport();
  await expect(getUnitRows(page)).toHaveCount(2);
});

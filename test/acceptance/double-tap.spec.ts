import { expect, test } from '../support/app-fixture';

test('the second tap on a unit row does not reach the screen that the first one opens', async ({
  app,
  page,
}) => {
  await app.seedDeployment(({ checkInTestUnit }) => checkInTestUnit({ callsign: 'Heros 22/51' }));
  await page.clock.install();
  await app.openUnlocked('/units');
  const row = page.getByRole('button', { name: /Heros 22\/51/ }).first();
  await row.click({ trial: true });
  const { x, y, width, height } = await row.boundingBox();
  const point = [x + width / 2, y + height / 2];
  const isScreenAtPoint = () =>
    page.evaluate((coordinates) => {
      const [topElement, ...lowerElements] = document.elementsFromPoint(...coordinates);
      return lowerElements[0].contains(topElement);
    }, point);

  await page.clock.pauseAt(Date.now() + 5000);
  await page.mouse.click(...point);
  await page.clock.runFor(100);
  await expect(page).toHaveURL(/\/unit\//);
  await expect.poll(isScreenAtPoint).toBe(false);
  await page.clock.resume();
  await expect.poll(isScreenAtPoint).toBe(true);
});

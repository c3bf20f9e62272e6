import AxeBuilder from '@axe-core/playwright';
import { createBoardScenario } from '../support/board-scenario';
import { expect, test } from '../support/lan-fixture';
import { pressButton } from '../support/ui-steps';

/** Runs in the page. Counts the callsign numbers that nothing clips, and finds the smallest font. */
function measureBoard() {
  const walker = document.createTreeWalker(document.getElementById('page'), NodeFilter.SHOW_TEXT);
  const visibleNumbers = new Set();
  let minFontSize = Infinity;
  while (walker.nextNode()) {
    const { data, parentElement } = walker.currentNode;
    minFontSize = Math.min(minFontSize, parseFloat(getComputedStyle(parentElement).fontSize));
    const range = new Range();
    range.selectNode(walker.currentNode);
    const { right, top, height } = range.getBoundingClientRect();
    const isVisible = document.elementFromPoint(right - 1, top + height / 2) === parentElement;
    if (data.endsWith('/44-1') && isVisible) visibleNumbers.add(data);
  }
  return { unitCount: visibleNumbers.size, minFontSize, scrollHeight: document.documentElement.scrollHeight };
}

test('150 units fit one 1920×1080 screen, a smaller one is paginated, and a phone scrolls @req:lan-dashboard', async ({
  phone,
  openLanPage,
}) => {
  await createBoardScenario(phone);
  const page = await openLanPage('about:blank');
  await page.setViewportSize({ width: 1920, height: 1080 });
  await page.clock.install();
  await page.goto(phone.getPageUrl('dashboard'));
  await expect(page.getByText('3 Pumps → Norddeich')).toBeVisible();
  const measurement = await page.evaluate(measureBoard);
  expect(measurement).toMatchObject({ unitCount: 150, scrollHeight: 1080 });
  expect(measurement.minFontSize).toBeGreaterThanOrEqual(16);
  await expect(page.getByRole('img', { name: 'Overdue' })).toHaveCount(7);

  await page.setViewportSize({ width: 1024, height: 600 });
  await expect(page.getByText(/^Page 1 of/)).toBeVisible();
  await expect(async () => {
    await page.clock.fastForward(20_000);
    await expect(page.getByText(/^Page [2-9] of/)).toBeVisible({ timeout: 1000 });
  }).toPass();
  await pressButton(page, 'Turn pages automatically');
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

  await page.setViewportSize({ width: 360, height: 640 });
  await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));
  await page.getByRole('heading', { name: /^Deployed/ }).click();
  await expect(page.getByText('Florian Bad Neuenahr-Ahrweiler 1/44-1')).toBeVisible();
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(360);
});

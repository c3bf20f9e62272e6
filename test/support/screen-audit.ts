import AxeBuilder from '@axe-core/playwright';
import { TARGET_SIZES } from '../../src/theme/scales';

const TARGET_SELECTOR =
  'a, button, input, select, summary, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';

async function listSeriousViolations(page) {
  // Parsing axe costs more than running it, so it is injected once per page load.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

async function listSmallTargets(page, largeTargetPattern, minTargetSize = TARGET_SIZES.standard) {
  const targets = await page.locator(TARGET_SELECTOR).evaluateAll((elements) =>
    elements.map((element) => {
      const { offsetWidth, offsetHeight } = element.closest('label') ?? element;
      const name = element.dataset.testid ?? element.ariaLabel ?? element.textContent;
      const groupName = element.closest('[role=radiogroup]')?.ariaLabel;
      return { name: groupName ? `${groupName}: ${name}` : name, width: offsetWidth, height: offsetHeight };
    }),
  );
  const visibleTargets = targets.filter(({ width }) => width > 0);
  const isLarge = ({ name }) => largeTargetPattern?.test(name);
  if (largeTargetPattern && !visibleTargets.some(isLarge)) return [`no target matches ${largeTargetPattern}`];
  return visibleTargets
    .filter(
      (target) =>
        Math.min(target.width, target.height) < (isLarge(target) ? TARGET_SIZES.large : minTargetSize),
    )
    .map(({ name, width, height }) => `${name}: ${width}x${height}`);
}

async function countGreenOrBluePixels(page) {
  const screenshot = await page.screenshot({ caret: 'initial' });
  return page.evaluate(async (base64) => {
    const image = Object.assign(new Image(), { src: `data:image/png;base64,${base64}` });
    await image.decode();
    const canvasContext = new OffscreenCanvas(image.width, image.height).getContext('2d');
    canvasContext.drawImage(image, 0, 0);
    const { data } = canvasContext.getImageData(0, 0, image.width, image.height);
    let pixelCount = 0;
    for (let index = 0; index < data.length; index += 4) if (data[index + 1] || data[index + 2]) pixelCount++;
    return pixelCount;
  }, screenshot.toString('base64'));
}

/**
 * Returns one line per violation on the visible screen. `largeTargetPattern` matches the test id or the name of the
 * targets that must have the large size.
 */
export async function listScreenViolations(page, { isNight = true, largeTargetPattern, minTargetSize } = {}) {
  const pixelCount = isNight ? await countGreenOrBluePixels(page) : 0;
  return [
    ...(await listSeriousViolations(page)),
    ...(await listSmallTargets(page, largeTargetPattern, minTargetSize)),
    ...(pixelCount > 0 ? [`${pixelCount} green or blue pixels`] : []),
  ];
}

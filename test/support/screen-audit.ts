import AxeBuilder from '@axe-core/playwright';
import { TARGET_SIZES } from '../../src/theme/scales';

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

function listSmallTargets(page) {
  return page
    .locator('button, input, textarea, [role=checkbox], [role=radio], [role=switch], [role=tab]')
    .evaluateAll(
      (elements, minSize) =>
        elements.flatMap((element) => {
          const { offsetWidth, offsetHeight, ariaLabel, textContent } = element;
          const isTooSmall = offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < minSize;
          return isTooSmall ? [`${ariaLabel ?? textContent}: ${offsetWidth}x${offsetHeight}`] : [];
        }),
      TARGET_SIZES.standard,
    );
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

/** Returns one line per fault of the visible screen, which must be in the night theme. */
export async function listScreenFaults(page) {
  const pixelCount = await countGreenOrBluePixels(page);
  return [
    ...(await listSeriousViolations(page)),
    ...(await listSmallTargets(page)),
    ...(pixelCount > 0 ? [`${pixelCount} green or blue pixels`] : []),
  ];
}

import { setTimeout as waitForDuration } from 'node:timers/promises';
import { expect, vi } from 'vitest';
import { createProcessScope } from './browser-process';

const DRIVER_TIMEOUT_MS = 50_000;
const WAIT_OPTIONS = { timeout: 60_000, interval: 100 };

/** WebDriver's code points. */
export const KEYS = { enter: '\uE006', control: '\uE009', arrowDown: '\uE015' };

/** Runs in the page. A label stands for its field, and `elementFromPoint` rejects a covered or inert element. */
function findClickPoint(text) {
  const element = [...document.querySelectorAll('button, label')].findLast(
    (candidate) => candidate.textContent.trim() === text,
  );
  const target = element?.control ?? element;
  if (!target) return null;
  target.scrollIntoView({ block: 'center' });
  const { left, top, width, height } = target.getBoundingClientRect();
  const point = { x: Math.round(left + width / 2), y: Math.round(top + height / 2) };
  return target.contains(document.elementFromPoint(point.x, point.y)) ? point : null;
}

function applyDriverTimeout(promise, operationName) {
  const timeout = waitForDuration(DRIVER_TIMEOUT_MS, null, { ref: false }).then(() => {
    throw new Error(`Driver timeout: operation=${operationName} exceeded ${DRIVER_TIMEOUT_MS} ms`);
  });
  return Promise.race([promise, timeout]);
}

/** User actions in a new browser, which ends with the test. Each waits for a condition, and none for a duration. */
export async function openBrowserPage(startSession) {
  const driver = await applyDriverTimeout(startSession(await createProcessScope()), 'startSession');
  const callDriver = (operationName, argument) =>
    applyDriverTimeout(driver[operationName](argument), operationName);
  const evaluateFunction = async (pageFunction, argument) =>
    JSON.parse(
      await callDriver(
        'evaluateText',
        `(async () => JSON.stringify((await (${pageFunction})(${JSON.stringify(argument)})) ?? null))()`,
      ),
    );
  const performKeyActions = (actions) =>
    callDriver('performActions', [{ type: 'key', id: 'keyboard', actions }]);
  const listKeyActions = (keys) => [
    ...keys.map((value) => ({ type: 'keyDown', value })),
    ...keys.map((value) => ({ type: 'keyUp', value })).reverse(),
  ];
  const pollPage = (pageFunction) => expect.poll(() => evaluateFunction(pageFunction), WAIT_OPTIONS);
  const typeText = (text) => performKeyActions([...text].flatMap((key) => listKeyActions([key])));

  async function clickElement(text) {
    const point = await vi.waitUntil(() => evaluateFunction(findClickPoint, text), WAIT_OPTIONS);
    const actions = [
      { type: 'pointerMove', ...point },
      { type: 'pointerDown', button: 0 },
      { type: 'pointerUp', button: 0 },
    ];
    await callDriver('performActions', [{ type: 'pointer', id: 'mouse', actions }]);
  }

  return {
    loadUrl: (url) => callDriver('loadUrl', url),
    evaluateFunction,
    pollPage,
    typeText,
    clickElement,
    pressKeys: (...keys) => performKeyActions(listKeyActions(keys)),
    waitForText: (text) => pollPage(() => document.getElementById('page')?.textContent ?? '').toContain(text),
    async fillField(label, text) {
      // A notice can move the field between the measurement and the click.
      await vi.waitUntil(async () => {
        await clickElement(label);
        return (await evaluateFunction(() => document.activeElement.labels?.[0]?.textContent)) === label;
      }, WAIT_OPTIONS);
      await typeText(text);
      await pollPage(() => document.activeElement.value).toBe(text);
    },
  };
}

import { updateSettings } from '../../src/core/settings/settings';
import { lockMessages } from '../../src/i18n/lock-messages';
import { shellMessages } from '../../src/i18n/shell-messages';
import { ROUTE_PATTERNS, seedRouteParameters } from '../support/app-routes';
import { archiveDeployment, voidUnit } from '../support/commands';
import { expect, signIn, test } from '../support/lan-fixture';
import { listScreenViolations } from '../support/screen-audit';
import { pressButton, selectOption } from '../support/ui-steps';

const { notFound, error, links } = shellMessages.de;
const ARCHIVE_ROUTES = ['/anonymise', '/successor'];
const ACTIVE_ROUTES = ROUTE_PATTERNS.filter((pattern) => !['/', ...ARCHIVE_ROUTES].includes(pattern));
const LIGHT_THEME_ROUTES = ['/dashboard', '/units', '/tasks', '/logbook', '/more', '/check-in', '/unit/[id]'];
const PIN_KEY_PATTERN = /^pin-/;
const LARGE_TARGET_PATTERNS = {
  '/dashboard': /^Einheit anmelden$/,
  '/units': /^Anmelden$/,
  '/check-in': /^Anmelden$/,
  '/unit/[id]': /^Status: /,
};
const LAN_PAGES = [
  { pageName: 'dashboard', expectedText: 'Stärke' },
  { pageName: 'terminal', expectedText: 'Stärke', largeTargetPattern: /^Anmelden$/ },
  // With a mouse, the minimum of WCAG 2.5.8 applies.
  { pageName: 'desk', expectedText: 'Nr. 2', minTargetSize: 24, viewport: { width: 1280, height: 720 } },
];

async function auditScreen(page, screenName, options) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  expect.soft(await listScreenViolations(page, options), screenName).toEqual([]);
}

/** Navigates without a page load, and returns the title, which must differ from that of the previous screen. */
async function openRoute(page, route) {
  const heading = page.getByRole('banner').getByRole('heading');
  const previousTitle = await heading.textContent();
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, route);
  await expect(heading).not.toHaveText(previousTitle);
  return heading.textContent();
}

async function auditRoutes(page, patterns, { resolveRoute = (pattern) => pattern, isNight } = {}) {
  for (const pattern of patterns) {
    const title = await openRoute(page, resolveRoute(pattern));
    expect(title, pattern).not.toBe(error);
    expect(title === notFound, pattern).toBe(pattern === '/+not-found');
    await auditScreen(page, pattern, { isNight, largeTargetPattern: LARGE_TARGET_PATTERNS[pattern] });
  }
}

test.use({ locale: 'de', viewport: { width: 360, height: 640 } });

test.describe('axe, target sizes and night colors', () => {
  test('the first start @req:themes', async ({ app, page }) => {
    await app.ports.secureStore.setItem('theme', 'night');
    await app.openPage();
    await expect(page.getByText(lockMessages.de.intro.tagline)).toBeVisible();
    await auditScreen(page, 'introduction');
    await pressButton(page, lockMessages.de.intro.setUp);
    await app.enterPin();
    await auditScreen(page, 'new PIN', { largeTargetPattern: PIN_KEY_PATTERN });
    await app.enterPin();
    await expect(page.getByRole('textbox', { name: 'Name' })).toBeVisible();
    await auditScreen(page, '/');
  });

  test('the lock screen and every route of an active deployment @req:themes', async ({ app, page }) => {
    test.slow();
    const resolveRoute = await app.seedDeployment(async (scope) => {
      // `openRoute` is no user activity, so it does not restart the idle timeout.
      await updateSettings(scope.context, { idle_min: 120 });
      await scope.checkInTestUnit({ org: 'THW', vehicle: 'GKW' });
      return seedRouteParameters(scope);
    });
    await app.ports.secureStore.setItem('theme', 'night');
    await app.openPage('/settings');
    await expect(page.getByTestId('pin-submit')).toBeVisible();
    await auditScreen(page, 'lock', { largeTargetPattern: PIN_KEY_PATTERN });
    await app.enterPin();
    await page.getByRole('button', { name: 'Einsatzzeit-Warnung' }).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await auditScreen(page, 'dialog');
    await pressButton(page, 'Schließen');
    await auditRoutes(page, ACTIVE_ROUTES, { resolveRoute });

    expect(await openRoute(page, '/settings')).toBe(links.settings);
    await selectOption(page, 'Hell');
    await auditRoutes(page, LIGHT_THEME_ROUTES, { resolveRoute, isNight: false });
  });

  test('the routes of an archive, whose dashboard totals the units that attended @req:themes', async ({
    app,
    page,
  }) => {
    await app.seedDeployment(async ({ context, deploymentId, checkInTestUnit }) => {
      await checkInTestUnit({ vehicle: 'LF 20', contact_name: 'Kim Example' });
      await checkInTestUnit({ org: 'THW', crew: 3 });
      await voidUnit(context, deploymentId, (await checkInTestUnit()).id, {});
      await archiveDeployment(context, deploymentId);
    });
    await app.ports.secureStore.setItem('theme', 'night');
    await app.openUnlocked('/dashboard');
    await expect(page.getByTestId('total-strength')).toHaveText('0/2/11/13');
    await auditScreen(page, '/dashboard');
    await auditRoutes(page, ['/archive', ...ARCHIVE_ROUTES]);
  });

  test('the wall board, the gate and the desk @req:themes', async ({ phone, openLanPage }) => {
    await phone.checkInTestUnit({ callsign: 'Florian 1', vehicle: 'LF 20' });
    for (const { pageName, expectedText, viewport, ...options } of LAN_PAGES) {
      const page = await openLanPage(phone.getPageUrl(pageName));
      if (viewport) await page.setViewportSize(viewport);
      if (pageName !== 'dashboard') await signIn(page);
      await expect(page.getByText(expectedText, { exact: true })).toBeVisible();
      for (const name of [/Dunkel/, /Nacht/]) await page.getByRole('button', { name }).click();
      await auditScreen(page, pageName, options);
      await page.getByRole('button', { name: /Hell/ }).click();
    }
  });
});

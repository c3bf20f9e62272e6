import { createTask } from '../../src/core/tasks/task-commands';
import { shellMessages } from '../../src/i18n/shell-messages';
import { expect, test } from '../support/app-fixture';
import { listScreenFaults } from '../support/screen-audit';

const { links, tabs, notFound, error } = shellMessages.de;
const SETTINGS_ROUTES = ['security', 'privacy', 'procedure', 'compliance', 'about'];
const ARCHIVE_ROUTES = ['anonymise', 'successor'];
const MENU_ROUTES = Object.keys(links).filter(
  (route) => ![...SETTINGS_ROUTES, ...ARCHIVE_ROUTES].includes(route),
);

const BUTTON_NAMES_BY_TAB = {
  dashboard: ['Einheit anmelden'],
  units: ['Florian Adenau'],
  tasks: ['Keller auspumpen', 'Neuer Auftrag'],
  logbook: ['Keller auspumpen', 'Neuer Eintrag'],
  more: MENU_ROUTES.map((route) => links[route]),
};

test.use({ locale: 'de', viewport: { width: 360, height: 640 } });

test('every menu link opens a screen that is accessible, has 56 dp targets and is red only at night @req:themes', async ({
  app,
  page,
}) => {
  test.slow();
  await app.seedDeployment(async ({ context, deploymentId, checkInTestUnit }) => {
    const unit = await checkInTestUnit({ callsign: 'Florian Adenau 1/44', vehicle: 'LF 20' });
    await checkInTestUnit({ org: 'THW', vehicle: 'GKW' });
    await createTask(context, deploymentId, { title: 'Keller auspumpen', unit_ids: [unit.id] });
  });
  await app.ports.secureStore.setItem('theme', 'night');
  await app.openUnlocked();

  async function auditScreen(screenName) {
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    expect([notFound, error]).not.toContain(
      await page.getByRole('banner').getByRole('heading').textContent(),
    );
    expect.soft(await listScreenFaults(page), screenName).toEqual([]);
  }

  async function auditLinkedScreens(buttonNames) {
    for (const name of buttonNames) {
      const button = await page.getByRole('main').getByRole('button', { name }).first().elementHandle();
      await button.click();
      await button.waitForElementState('hidden');
      await auditScreen(name);
      await page.getByRole('button', { name: 'Zurück', exact: true }).click();
      await button.waitForElementState('visible');
    }
  }

  for (const [tabName, buttonNames] of Object.entries(BUTTON_NAMES_BY_TAB)) {
    await page.getByRole('tab', { name: tabs[tabName] }).click();
    await expect(page.getByRole('tab', { selected: true })).toHaveText(tabs[tabName]);
    await auditScreen(tabName);
    await auditLinkedScreens(buttonNames);
  }
  await page.getByRole('button', { name: links.settings }).click();
  await auditLinkedScreens(SETTINGS_ROUTES.map((route) => links[route]));
  await page.getByRole('button', { name: 'Einsatzzeit-Warnung' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await auditScreen('dialog');
});

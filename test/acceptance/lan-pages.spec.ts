import AxeBuilder from '@axe-core/playwright';
import { captureDownload, pickFile } from '../support/browser-actions';
import { checkOutUnits, updateDeployment } from '../support/commands';
import { expect, signIn, test } from '../support/lan-fixture';
import { fillFields, pressButton } from '../support/ui-steps';

test('the gate validates, suggests, keeps a convoy and asks about duplicates @req:lan-terminal', async ({
  phone,
  openLanPage,
}) => {
  const earlierUnit = await phone.checkInTestUnit({
    org: 'THW',
    callsign: 'Heros Sinzig 22/51',
    plate: 'THW-8123',
    home_station: 'Sinzig',
  });
  await checkOutUnits(phone.getContext(), phone.deploymentId, { unit_ids: [earlierUnit.id] });
  const page = await signIn(await openLanPage(phone.getPageUrl('terminal')));
  await pressButton(page, 'Check in');
  await expect(page.getByLabel('Organization', { exact: true })).toHaveAccessibleDescription(
    'This field is required.',
  );

  await page.getByLabel('Plate').press('Enter');
  await expect(page.getByLabel('Callsign')).toBeFocused();
  await fillFields(page, { Callsign: 'sinz' });
  await page.getByRole('button', { name: 'Heros Sinzig 22/51' }).click();
  await page.getByText('More details').click();
  await fillFields(page, { Formation: 'TZ 1' });
  await page.reload();
  await pressButton(page, 'Save and next');
  await expect(page.getByText('#2 Heros Sinzig 22/51 checked in')).toBeVisible();

  await fillFields(page, { Plate: 'thw 8123', Strength: '0/1/2' });
  await pressButton(page, 'Check in');
  await expect(page.getByRole('dialog', { name: 'Same unit?' })).toContainText('#2 Heros Sinzig 22/51');
  await pressButton(page, 'Back to the form');
  await expect(page.getByText('The phone has every entry.')).toBeVisible();
  await pressButton(page, 'Check in');
  await pressButton(page, 'Another unit');
  await expect(page.getByText('#3 thw 8123 checked in')).toBeVisible();
  const convoyFields = { org_abbreviation: 'THW', home_station: 'Sinzig', formation: 'TZ 1' };
  expect(await phone.listUnits()).toMatchObject([convoyFields, { ...convoyFields, callsign: null, crew: 2 }]);
});

test('the queue survives a closed tab, moves to a new address, and holds a duplicate @req:lan-terminal', async ({
  phone,
  openLanPage,
}) => {
  const firstTab = await signIn(await openLanPage(phone.getPageUrl('terminal')));
  await expect(firstTab.getByText('Connected')).toBeVisible();
  await phone.lockPhone();
  await fillFields(firstTab, { Callsign: 'Florian 1', Strength: '0/1/5' });
  await pressButton(firstTab, 'Check in');
  await expect(firstTab.getByText('Waiting to be sent', { exact: true })).toBeVisible();
  await firstTab.close();

  const cachedTab = await openLanPage(phone.getPageUrl('terminal'));
  await fillFields(cachedTab, { Callsign: 'Florian 2', Strength: '0/1/2' });
  await pressButton(cachedTab, 'Check in');
  await expect(cachedTab.getByText('Waiting to be sent (2)')).toBeVisible();
  const file = await captureDownload(cachedTab, () => pressButton(cachedTab, 'Save to file'));
  await cachedTab.close();

  await phone.unlockPhone();
  await phone.checkInTestUnit({ callsign: 'Florian 1' });
  await phone.share.startSharing(phone.deploymentId, 0);
  const page = await signIn(await openLanPage(phone.getPageUrl('terminal')));
  await pickFile(page, file, () => pressButton(page, 'Load file'));
  await expect(page.getByText('1 entry needs a decision')).toBeVisible();
  await expect(page.getByText('Check-in: Florian 2 (#2)')).toBeVisible();
  await pressButton(page, 'Review');
  await expect(page.getByRole('dialog', { name: 'Same unit?' })).toContainText('#1 Florian 1');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Edit');
  await fillFields(page, { Callsign: 'Florian 3' });
  await pressButton(page, 'Save');
  await expect(page.getByText('The phone has every entry.')).toBeVisible();
  expect(await phone.listUnits()).toMatchObject([
    { crew: 8 },
    { callsign: 'Florian 2' },
    { callsign: 'Florian 3', crew: 5 },
  ]);
});

test('markup in any field stays text on both pages', async ({ phone, openLanPage }) => {
  const markup = `"'></script><b id=markup>&amp;</b>`;
  await updateDeployment(phone.getContext(), phone.deploymentId, { name: markup, incident_number: markup });
  const terminal = await signIn(await openLanPage(phone.getPageUrl('terminal')), {
    operatorName: markup,
    stationName: markup,
  });
  await terminal.getByText('More details').click();
  await phone.lockPhone();
  const labels = [
    'Vehicle',
    'Plate',
    'Callsign',
    'Organization',
    'Home station',
    'Formation',
    'Parking area',
    'Contact',
    'Phone',
    'Notes',
  ];
  for (const strength of ['0/0/1', '0/0/2']) {
    await fillFields(terminal, {
      ...Object.fromEntries(labels.map((label) => [label, markup])),
      Strength: strength,
    });
    await pressButton(terminal, 'Check in');
  }
  await expect(terminal.getByRole('dialog')).toContainText(markup);
  await expect(terminal.getByText(`Notes: ${markup}`)).toBeVisible();
  await phone.unlockPhone();
  await expect(terminal.getByRole('dialog')).toContainText(`#1 ${markup}`);
  const dashboard = await openLanPage(phone.getPageUrl('dashboard'));
  await expect(dashboard.getByRole('main').getByText(markup, { exact: true })).toHaveCount(3);
  for (const page of [terminal, dashboard]) {
    await expect(page.locator('h1')).toHaveText(markup);
    await expect(page.locator('#markup')).toHaveCount(0);
  }
});

test.describe('on a small German phone in another time zone', () => {
  test.use({ locale: 'de', viewport: { width: 360, height: 640 }, timezoneId: 'Asia/Tokyo' });

  test('both pages offer both languages and three themes, and pass the accessibility checks', async ({
    phone,
    openLanPage,
  }) => {
    await phone.checkInTestUnit({ callsign: 'Florian Bad Neuenahr-Ahrweiler 1/46-1', vehicle: 'HLF 20' });
    for (const pageName of ['dashboard', 'terminal']) {
      const page = await openLanPage(phone.getPageUrl(pageName));
      if (pageName === 'terminal') await signIn(page);
      await expect(page.getByText('Stärke', { exact: true })).toBeVisible();
      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(360);
      expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
      await pressButton(page, 'English');
      for (const [themeName, textColor] of Object.entries({
        Dark: '241, 243, 244',
        Night: '255, 0, 0',
        Light: '17, 21, 24',
      })) {
        await pressButton(page, `Switch theme to ${themeName}`);
        await expect(page.locator('body')).toHaveCSS('color', `rgb(${textColor})`);
      }
      await pressButton(page, 'Deutsch');
    }
  });

  test("a typed arrival time is read in the phone's time zone", async ({ phone, openLanPage }) => {
    const { checked_in_at } = await phone.checkInTestUnit();
    const page = await signIn(await openLanPage(phone.getPageUrl('terminal')));
    await pressButton(page, 'LF 20');
    await page.getByText('Weitere Angaben').click();
    await fillFields(page, { Ankunft: checked_in_at.slice(11, 16) });
    await pressButton(page, 'Anmelden');
    await expect(page.getByText('#2 LF 20 angemeldet')).toBeVisible();
    expect((await phone.listUnits())[1].checked_in_at).toContain(checked_in_at.slice(0, 16));
  });
});

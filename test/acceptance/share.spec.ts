import { expect, scanQrCode, signIn, test } from '../support/lan-fixture';
import { createStablePort } from '../support/test-phone';
import { fillFields, pressButton } from '../support/ui-steps';

test('the QR codes lead to a dashboard and a terminal, which keeps ten check-ins while the phone is locked @req:lan-dashboard @req:lan-terminal @req:lan-lifecycle', async ({
  app,
  page,
  openLanPage,
}) => {
  await app.seedDeployment();
  await app.openUnlocked('/share');
  await page.getByRole('switch', { name: 'Station PIN' }).click();
  await page.getByRole('textbox', { name: 'Station PIN' }).fill('4711');
  await pressButton(page, 'Save');
  const occupiedPort = new URL(page.url()).port;
  await fillFields(page, { Port: occupiedPort });
  await pressButton(page, 'Start server');
  await pressButton(page, 'Lock and pause');
  await expect(page.getByText(`Port ${occupiedPort} is in use. Choose another one.`)).toBeVisible();
  await fillFields(page, { Port: String(createStablePort()) });
  await pressButton(page, 'Start server');

  const dashboard = await openLanPage(await scanQrCode(page, 'Wall board'));
  const terminal = await openLanPage(await scanQrCode(page, 'Gate'));
  await fillFields(terminal, {
    'Your name': 'Robin Test',
    'Station name': 'North gate',
    'Station PIN': '0000',
  });
  await pressButton(terminal, 'Continue');
  await expect(terminal.getByText('Station PIN incorrect')).toBeVisible();
  await fillFields(terminal, { 'Station PIN': '4711' });
  await pressButton(terminal, 'Continue');
  await pressButton(terminal, 'LF 20');
  await fillFields(terminal, { Callsign: 'Florian 1/44' });
  await terminal.getByRole('button', { name: 'Check in', exact: true }).dblclick();
  await expect(terminal.getByText('#1 Florian 1/44 checked in, 0/1/8/9')).toBeVisible();
  await expect(dashboard.getByText('Florian 1/44')).toBeVisible();
  await expect(page.getByText('North gate · Robin Test')).toBeVisible();
  await expect(page.getByText('1 device connected').first()).toBeVisible();
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Units' }).click();
  await expect(page.getByText('Florian 1/44')).toBeVisible();

  await page.getByRole('tab', { name: 'More' }).click();
  await pressButton(page, 'Lock now');
  await expect(dashboard.getByText(/These figures are from \d\d:\d\d, \d+\s(s|min) old/)).toBeVisible();
  await expect(terminal.getByText('No connection to the phone')).toBeVisible();
  for (let crew = 1; crew <= 10; crew++) {
    await fillFields(terminal, { Organization: 'THW', Strength: `0/0/${crew}` });
    await pressButton(terminal, 'Check in');
  }
  await expect(
    terminal.getByRole('region', { name: 'Waiting to be sent (10)' }).getByRole('listitem'),
  ).toHaveCount(10);

  await app.enterPin();
  await expect(terminal.getByText('The phone has every entry.')).toBeVisible();
  await expect(dashboard.getByRole('definition').getByText('0/1/63/64')).toBeVisible();
  const units = await app.executeRawSql('SELECT crew FROM units ORDER BY unit_number');
  expect(units.map(({ crew }) => crew)).toEqual([8, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  expect(await app.executeRawSql("SELECT seq FROM log_entries WHERE text LIKE '%North gate%'")).toHaveLength(
    11,
  );

  await terminal.getByText('More details').click();
  await fillFields(terminal, { Callsign: 'Florian 2/44', Strength: '0/1/5', Arrival: '2020-01-01 08:00' });
  await pressButton(terminal, 'Check in');
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await expect(page.getByText('North gate: 1 entry not recorded')).toBeVisible();
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Server running/ }).click();
  await expect(page.getByText(/30\sdays/)).toBeVisible();
  await pressButton(page, 'Stop server');
  await pressButton(page.getByRole('dialog'), 'Stop server');
  await expect(page.getByRole('button', { name: 'Start server' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'A station has no connection' })).toBeVisible();
  for (const name of [/^Situation report$/, /^Transfer to another device/, /^Archive deployment/]) {
    await page.getByRole('button', { name }).click();
    await expect(page.getByText('North gate: no connection')).toBeVisible();
    await pressButton(page, 'Back');
  }
});

test('after the idle timeout, kiosk mode shows a read-only dashboard and keeps serving @req:lan-lifecycle @req:idle-lock', async ({
  app,
  page,
  openLanPage,
}) => {
  await app.seedDeployment(({ checkInTestUnit }) => checkInTestUnit({ vehicle: 'LF 20' }));
  await page.clock.install();
  await app.openUnlocked('/share');
  await fillFields(page, { Port: String(createStablePort()) });
  await pressButton(page, 'Start server');
  await pressButton(page, 'Keep serving');
  const terminalUrl = await scanQrCode(page, 'Gate');

  await page.clock.fastForward('05:00');
  await expect(page.getByRole('heading', { name: 'Locked' })).toBeVisible();
  await expect(page.getByTestId('total-strength')).toHaveText('0/1/8/9');
  // The button without text switches the theme.
  await expect(page.getByRole('button')).toHaveText(['', 'Unlock']);
  await expect(page.getByRole('tab')).toHaveCount(0);

  const terminal = await signIn(await openLanPage(terminalUrl));
  await fillFields(terminal, { Organization: 'THW', Strength: '0/0/3' });
  await pressButton(terminal, 'Check in');
  await expect(page.getByTestId('total-strength')).toHaveText('0/1/11/12');
  await expect(page.getByText('Situation report due')).toBeVisible();
  await expect(page.getByText('A station has no connection')).toBeHidden();
  await terminal.close();
  await page.clock.fastForward('00:20');
  await expect(page.getByText('A station has no connection')).toBeVisible();

  await pressButton(page, 'Unlock');
  await app.enterPin();
  await expect(page.getByRole('button', { name: 'Stop server' })).toBeVisible();
});

import { expect, test } from '../support/app-fixture';
import { announceUnits, archiveDeployment, checkOutUnits, createTask } from '../support/commands';
import { createTapCounter } from '../support/tap-counter';
import { getButton, getField, pressButton } from '../support/ui-steps';

const listUnitRows = (app) =>
  app.executeRawSql('SELECT * FROM units WHERE voided_at IS NULL ORDER BY unit_number');

test('acceptance 1: a second ABC123 is created only after confirming @req:duplicate-check', async ({
  app,
  page,
}) => {
  await app.seedDeployment();
  await app.openUnlocked('/dashboard');
  for (let index = 0; index < 2; index++) {
    await expect(getField(page, 'Plate')).toBeHidden();
    await pressButton(page, 'Check in');
    await pressButton(page, 'LF 20');
    await getField(page, 'Plate').fill('ABC123');
    await pressButton(page, 'Check in');
  }

  await expect(page.getByRole('dialog', { name: 'Possible duplicate' })).toContainText('LF 20 (ABC123)');
  expect(await listUnitRows(app)).toHaveLength(1);
  await pressButton(page, 'Check in anyway');
  await expect(page.getByText('#2 LF 20 (ABC123) checked in')).toBeVisible();
  expect(await listUnitRows(app)).toHaveLength(2);
});

test.describe('in German at 390×844', () => {
  test.use({ locale: 'de', viewport: { width: 390, height: 844 } });

  test('"Feuerwehr, LF 20, ABC123, 1/1/7" takes 5 taps and no scrolling @req:check-in', async ({
    app,
    page,
  }) => {
    const counter = createTapCounter(page);
    await app.seedDeployment();
    await app.openUnlocked('/dashboard');
    await counter.tapButton(/anmelden$/i);
    await counter.tapButton('LF 20');
    await counter.fillField('Kennzeichen', 'ABC123');
    await counter.fillField('Stärke', '1/1/7');
    await expect(page.getByTestId('entered-strength')).toHaveText('1/1/7/9');
    await expect(getButton(page, 'Weitere Angaben')).toBeInViewport({ ratio: 1 });
    await counter.tapButton('Anmelden');

    await expect(page.getByText('angemeldet, 1/1/7/9')).toBeVisible();
    expect(counter.tapCount).toBeLessThanOrEqual(5);
    const [unit] = await listUnitRows(app);
    expect(unit).toMatchObject({ org_name: 'Feuerwehr', leaders: 1, subleaders: 1, crew: 7 });
    expect(JSON.parse(unit.vehicles)).toEqual([{ type: 'LF 20', plate: 'ABC123', is_trailer: false }]);
  });
});

test('a convoy of 20 vehicles takes at most 85 taps', async ({ app, page }) => {
  const counter = createTapCounter(page);
  await app.seedDeployment();
  await app.openUnlocked('/dashboard');
  await counter.tapButton('Check in');
  for (let number = 1; number <= 20; number++) {
    if (number % 2 === 1) await counter.tapButton('LF 20');
    else await counter.fillField('Vehicle', 'TLF 3000');
    await counter.fillField('Plate', `AW-FW ${number}`);
    await counter.fillField('Callsign', `Florian ${number}`);
    await counter.tapButton('Save and next');
    await expect(page.getByText(`#${number} Florian ${number} checked in`)).toBeVisible();
  }
  await counter.tapButton('Back');

  expect(counter.tapCount).toBeLessThanOrEqual(85);
  expect((await listUnitRows(app)).map(({ org_name, crew }) => [org_name, crew])).toEqual(
    Array.from({ length: 20 }, (_, index) => ['Fire service', index % 2 === 0 ? 8 : 2]),
  );
  await expect.poll(() => app.executeRawSql('SELECT key FROM drafts')).toEqual([]);
});

test('invalid input names its field, the draft survives a restart, and a double tap creates one unit', async ({
  app,
  page,
}) => {
  await app.seedDeployment();
  await app.openUnlocked('/check-in');
  await getField(page, 'Strength').fill('1/8/9');
  await pressButton(page, 'More details');
  await getField(page, 'Formation').fill('Zug 1');
  await getField(page, 'Beds needed').fill('many');
  await pressButton(page, 'Check in');
  await expect(page.getByText('Enter 0/1/8/9 or 1/8/9/18.')).toBeVisible();
  await expect(page.getByText('This field is required.')).toBeVisible();
  await expect(getField(page, 'Beds needed')).toHaveAttribute('aria-invalid', 'true');
  await expect
    .poll(async () => JSON.stringify(await app.executeRawSql('SELECT value FROM drafts')))
    .toContain('many');

  await app.openUnlocked('/check-in');
  await expect(getField(page, 'Strength')).toHaveValue('1/8/9');
  await getField(page, 'Strength').fill('1/8');
  await pressButton(page, 'Increase Leaders');
  await pressButton(page, 'All organizations');
  await page.getByRole('dialog').getByLabel('Search').fill('Deichverband');
  await pressButton(page, 'Use “Deichverband”');
  await pressButton(page, 'More details');
  await getField(page, 'Beds needed').fill('4');
  await page.getByRole('radio', { name: '−30 min' }).click();
  await getButton(page, 'Save and next').dblclick();

  await expect(page.getByText('checked in, 1/1/8/10')).toBeVisible();
  await expect(getButton(page, 'More details')).toHaveText(/Zug 1$/);
  const units = await listUnitRows(app);
  expect(units).toMatchObject([{ org_name: 'Deichverband', formation: 'Zug 1', bed_count: 4 }]);
  expect(Date.now() - Date.parse(units[0].checked_in_at)).toBeGreaterThanOrEqual(30 * 60_000);
  await pressButton(page, 'Undo');
  await expect.poll(() => listUnitRows(app)).toEqual([]);
});

test('a unit that has left is suggested while typing, and can be checked in again', async ({ app, page }) => {
  const unitId = await app.seedDeployment(async ({ context, deploymentId, checkInTestUnit }) => {
    const vehicles = { vehicle: 'GKW', plate: 'THW-99001', additional_vehicles: [{ type: 'Anh NEA' }] };
    const { id } = await checkInTestUnit({ org: 'THW', callsign: 'Heros Sinzig 22/51', ...vehicles });
    await checkOutUnits(context, deploymentId, { unit_ids: [id] });
    return id;
  });
  await app.openUnlocked('/check-in');
  await getField(page, 'Plate').fill('thw 990');
  await pressButton(page, /^Heros Sinzig 22\/51/);
  await expect(getField(page, 'Vehicle 2')).toHaveValue('Anh NEA');

  await app.openUnlocked(`/unit/${unitId}`);
  await pressButton(page, 'Check in again');
  await pressButton(page, 'Remove vehicle 2');
  await pressButton(page, 'Check in');
  await expect(page.getByText('#2 Heros Sinzig 22/51 checked in')).toBeVisible();
  const [, unit] = await listUnitRows(app);
  expect([unit.previous_unit_id, JSON.parse(unit.vehicles).length]).toEqual([unitId, 1]);
  await expect(page.getByRole('heading', { name: '#2 Heros Sinzig 22/51' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getButton(page, 'Open current stay #2')).toBeVisible();
});

test('a possible match is shown side by side, and the answer combines, links or adds', async ({
  app,
  page,
}) => {
  const [announcedUnitId] = await app.seedDeployment(async ({ context, deploymentId, checkInTestUnit }) => {
    await checkInTestUnit({ vehicle: 'LF 20', plate: 'K-LE 112' });
    const { id } = await checkInTestUnit({ callsign: 'Florian 1/44-1' });
    await checkOutUnits(context, deploymentId, { unit_ids: [id] });
    return announceUnits(context, deploymentId, [
      { callsign: 'Florian 9', strength: '1/5', contact_name: 'Mara Test' },
    ]);
  });
  async function submitUnit(field, text) {
    await pressButton(page, 'LF 20');
    await getField(page, field).fill(text);
    await pressButton(page, 'Save and next');
  }
  await app.openUnlocked(`/check-in?announcedUnitId=${announcedUnitId}`);
  await getField(page, 'Plate').fill('X 1');
  await pressButton(page, 'Other unit');
  await expect(getField(page, 'Callsign')).toHaveValue('');
  await expect.poll(() => app.executeRawSql('SELECT key FROM drafts')).toEqual([]);

  await submitUnit('Plate', 'KL-E 112');
  await expect(page.getByRole('dialog', { name: 'Same unit?' })).toContainText(
    'LF 20 (K-LE 112)LF 20 (KL-E 112)',
  );
  await pressButton(page, 'Another unit');
  await expect(page.getByText('#3 LF 20 (KL-E 112) checked in')).toBeVisible();
  await submitUnit('Callsign', '1/44');
  await pressButton(page, 'Same unit');
  await expect(page.getByText('#4 1/44 checked in')).toBeVisible();
  await submitUnit('Callsign', 'Fl. 9');
  await pressButton(page, 'Same unit');
  await page.getByRole('radio', { name: '0/1/5/6, Announced' }).click();
  await pressButton(page, 'Apply');
  await expect(page.getByText('#5 Florian 9 checked in, 0/1/5/6')).toBeVisible();

  const units = await listUnitRows(app);
  expect(units.slice(3)).toMatchObject([{ previous_unit_id: units[1].id }, { contact_name: 'Mara Test' }]);
});

test('a unit without a vehicle is checked in once although the read after the commit fails, and is listed by name', async ({
  app,
  page,
}) => {
  await app.seedDeployment();
  const { sqlDriver } = app.ports;
  const openConnection = sqlDriver.openConnection;
  const remainingPatterns = [/into "?units\b/i, /^commit/i, /^select \* from "units" where "id" =/];
  sqlDriver.openConnection = async (fileName) => {
    const connection = await openConnection(fileName);
    async function executeQuery(sql, parameters) {
      if (remainingPatterns[0]?.test(sql) && remainingPatterns.shift() && remainingPatterns.length === 0)
        throw new Error('disk I/O error');
      return connection.executeQuery(sql, parameters);
    }
    return { ...connection, executeQuery };
  };
  await app.openUnlocked('/units');
  await pressButton(page, 'Check in');
  await pressButton(page, /^THW,/);
  await getField(page, 'Strength').fill('1');
  await pressButton(page, '0/0/1');
  await pressButton(page, 'More details');
  await getField(page, 'Contact').fill('Mara Test');
  await pressButton(page, 'Check in');

  await expect(page.getByText('Unit checked in')).toBeVisible();
  await expect(page.getByTestId('unit-row')).toContainText('#1 Mara Test');
  expect(JSON.stringify(await app.executeRawSql('SELECT subject, text FROM log_entries'))).not.toContain(
    'Mara',
  );
});

test('an archived deployment refuses a check-in', async ({ app, page }) => {
  await app.seedDeployment(({ context, deploymentId }) => archiveDeployment(context, deploymentId, {}));
  await app.openUnlocked('/check-in');
  await expect(page.getByText('Deployment sealed')).toBeVisible();
  await expect(getButton(page, 'Check in')).toBeHidden();
});

test('"Same unit" in the duplicate warning adds the new details, offers the return and leaves no draft', async ({
  app,
  page,
}) => {
  await app.seedDeployment(async ({ context, deploymentId, checkInTestUnit }) => {
    const unit = await checkInTestUnit({ callsign: 'Florian Ahr 1/44', vehicle: 'LF 20' });
    await createTask(context, deploymentId, { title: 'Pump', unit_ids: [unit.id] });
  });
  await app.openUnlocked('/dashboard');
  await pressButton(page, 'Check in');
  await pressButton(page, 'LF 20');
  await getField(page, 'Plate').fill('AW-F 1');
  await getField(page, 'Callsign').fill('Florian Ahr 1/44');
  await pressButton(page, 'Check in');
  await expect(page.getByRole('dialog')).toContainText('Deployed');
  await pressButton(page, 'Same unit');
  await pressButton(page, 'It is back');

  await expect(page.getByText('#1 Florian Ahr 1/44 is back')).toBeVisible();
  expect(await listUnitRows(app)).toMatchObject([
    { status: 'resting', task_id: null, vehicles: expect.stringContaining('AW-F 1') },
  ]);
  await expect(getField(page, 'Plate')).toBeHidden();
  await pressButton(page, 'Check in');
  await expect(getField(page, 'Callsign')).toBeEmpty();
});

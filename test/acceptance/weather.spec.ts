import { expect, test } from '../support/app-fixture';
import { goOffline } from '../support/browser-actions';
import { updateDeployment } from '../support/commands';

test('acceptance 12: offline, the dashboard loads and shows the weather cache age @req:weather @req:offline', async ({
  app,
  page,
}) => {
  await app.seedDeployment(({ context, deploymentId }) =>
    updateDeployment(context, deploymentId, { location_lat: 50.3356, location_lon: 6.9475 }),
  );
  const blockedUrls = await goOffline(page);
  await page.clock.setFixedTime('2040-03-14T15:30:00+01:00');
  await app.openUnlocked('/dashboard');
  const strip = page.getByTestId('weather-strip');
  await expect(strip).toContainText(/Typical values, not a forecast[^]*Cache age 0\smin/);
  await expect(strip.getByTestId('typical-range')).toHaveCount(4);
  await page.clock.setFixedTime('2040-03-14T15:34:00+01:00');
  await expect(strip).toContainText('Cache age 4 min');

  await page.getByRole('button', { name: 'Enter forecast' }).click();
  await expect(page.getByText('Deutscher Wetterdienst')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Typical at' })).toHaveCount(24);
  await page.getByRole('radio', { name: 'Heavy rain' }).click();
  await page.getByRole('textbox', { name: 'Temperature' }).fill('-1,4');
  await page.getByRole('textbox', { name: 'Until' }).fill('0600');
  await page.getByRole('button', { name: 'Add period' }).click();
  await page
    .getByRole('radio', { name: /^\+3\sh/ })
    .last()
    .click();
  await expect(page.getByRole('textbox', { name: 'Until' }).last()).toHaveValue('09:00');
  await page.getByRole('button', { name: 'Remove period' }).last().click();
  await page.getByRole('button', { name: 'Save forecast' }).click();
  await expect(strip.getByRole('img', { name: 'Heavy rain · -1 °C' })).toHaveCount(15);
  await expect(strip.getByTestId('typical-range')).toHaveCount(2);
  expect(blockedUrls).toEqual([]);
});

test('the location is typed without permission, and comes from GPS with it @req:location', async ({
  app,
  page,
}) => {
  await app.seedDeployment();
  await app.openUnlocked('/weather');
  await expect(page.getByText('No weather data')).toBeVisible();
  await page.getByRole('button', { name: 'Add coordinates' }).click();
  const coordinatesField = page.getByRole('textbox', { name: 'Coordinates' });
  const addressField = page.getByRole('textbox', { name: 'Location or address' });
  await page.context().grantPermissions([]);
  await page.getByRole('button', { name: 'Use GPS position' }).click();
  await expect(page.getByText('Location access is off')).toBeVisible();
  await coordinatesField.fill('LA 539 779');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('The grid zone is missing')).toBeVisible();
  await coordinatesField.fill('50,3356 N 6,9475 O');
  await expect(page.getByText('MGRS 32U LA 53935 77959')).toBeVisible();

  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 50.34, longitude: 6.95 });
  await page.getByRole('button', { name: 'Use GPS position' }).click();
  await expect(coordinatesField).toHaveValue('50.34, 6.95');
  await expect(addressField).toHaveValue('');
  await page.getByRole('button', { name: 'coordinates leave the device' }).click();
  await expect(addressField).toHaveValue(/Nürburgring/);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Typical values, not a forecast')).toBeVisible();
});

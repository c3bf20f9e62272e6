import { describe, expect, test } from 'vitest';
import { createFakeClock } from '../../../dev/fakes/fake-clock';
import { createFakeWeatherSource } from '../../../dev/fakes/fake-weather-source';
import { removeForecast, saveForecast, updateDeployment } from '../../../test/support/commands';
import { createTestDeployment, START_TIME } from '../../../test/support/test-context';
import { createForecastFormValues, toPeriodInputs } from '../../domain/weather/forecast-form-values';
import { getWeatherUnits } from '../../domain/weather/weather-units';
import { getDeployment } from '../deployments/deployment-queries';
import { getLogEntry } from '../logbook/entry-queries';
import { loadWeatherOutlook } from './load-weather-outlook';
import { createWeatherSource } from './weather-source';
import { getForecastValue } from './weather-values';

const STORM = { condition: 'heavy_rain', temperature: '7,5', wind_speed: '72', precip_prob: '95' };

async function createLocatedDeployment(options) {
  const { context, deploymentId, clock } = await createTestDeployment(options);
  await updateDeployment(context, deploymentId, { location_lat: 50.3356, location_lon: 6.9475 });
  return { context, clock, deployment: await getDeployment(context.database, deploymentId) };
}

describe('bundled climatology', () => {
  const source = createWeatherSource(createFakeClock('2021-07-14T22:10:00+02:00'));

  test('@req:weather gives 24 hours marked as typical, with only 31 % rain for the night of the Ahr flood', async () => {
    const hours = await source.getHourly(50.3356, 6.9475);
    expect(hours[0].precip_prob).toBe(31);
    expect(hours).toHaveLength(24);
    expect([hours[0].time, hours[23].time]).toEqual(['2021-07-14T20:00Z', '2021-07-15T19:00Z']);
    expect(hours.every((hour) => hour.is_typical && hour.code >= 0 && hour.code <= 8)).toBe(true);
  });

  test('a US region has no precipitation frequency', async () => {
    const [hour] = await source.getHourly(25.76, -80.19);
    expect(hour.precip_prob).toBeNull();
    expect(hour.temp_c).toBeGreaterThan(25);
  });

  test.each([
    ['Paris', 48.86, 2.35],
    ['Prague', 50.08, 14.44],
    ['Los Angeles', 34.05, -118.25],
  ])('%s is outside the bundled regions', async (_city, lat, lon) => {
    expect(await source.getHourly(lat, lon)).toEqual([]);
  });
});

describe('loadWeatherOutlook', () => {
  test('@req:weather a forecast takes precedence until it ends, and its age counts from its entry', async () => {
    const { context, clock, deployment } = await createLocatedDeployment();
    expect((await loadWeatherOutlook(context, deployment)).forecast).toBeNull();
    await saveForecast(context, deployment.id, [{ ...STORM, until: '2025-03-14T18:00:00+01:00' }]);
    expect((await loadWeatherOutlook(context, deployment)).forecast.hours).toHaveLength(6);
    expect((await getLogEntry(context.database, deployment.id, 3)).text).toBe(
      'Until 2025-03-14 18:00: Heavy rain · 8\u00a0°C · wind 72\u00a0km/h · precipitation 95\u00a0%',
    );

    clock.advanceMinutes(120);
    const { forecast, typical } = await loadWeatherOutlook(context, deployment);
    expect(forecast.hours[0]).toMatchObject({
      time: '2025-03-14T13:00Z',
      temp_c: 7.5,
      wind_ms: 20,
      code: 65,
    });
    expect([forecast.hours.length, typical.hours.length]).toEqual([4, 20]);
    expect([forecast.updatedAt, typical.updatedAt]).toEqual([START_TIME, '2025-03-14T14:00:00+01:00']);

    clock.advanceMinutes(240);
    expect((await loadWeatherOutlook(context, deployment)).forecast).toBeNull();
  });

  test('without coordinates only a forecast is shown', async () => {
    const { context, deploymentId } = await createTestDeployment();
    const deployment = await getDeployment(context.database, deploymentId);
    await saveForecast(context, deploymentId, [{ ...STORM, wind_speed: '', precip_prob: ' ' }]);
    const { forecast } = await loadWeatherOutlook(context, deployment);
    expect(forecast.hours[23]).toMatchObject({ wind_ms: null, precip_prob: null });
    await removeForecast(context, deploymentId);
    expect(await loadWeatherOutlook(context, deployment)).toEqual({ forecast: null, typical: null });
  });

  test('reads the source once an hour, and keeps the cache with its age when the source fails', async () => {
    const { context, clock, deployment } = await createLocatedDeployment();
    const source = createFakeWeatherSource(clock);
    await loadWeatherOutlook(context, deployment, () => source);
    clock.advanceMinutes(59);
    await loadWeatherOutlook(context, deployment, () => source);
    expect(source.readCount).toBe(1);

    source.isFailing = true;
    clock.advanceMinutes(61);
    const { typical } = await loadWeatherOutlook(context, deployment, () => source);
    expect([typical.updatedAt, typical.hours.length]).toEqual([START_TIME, 22]);
    await expect(
      loadWeatherOutlook(context, { ...deployment, location_lat: 53 }, () => source),
    ).rejects.toThrow();
  });
});

describe('saveForecast', () => {
  test('an hour shows its worst period', async () => {
    const { context, deployment } = await createLocatedDeployment();
    const clearPeriod = { condition: 'clear', temperature: '15', wind_speed: '', precip_prob: '0' };
    await saveForecast(context, deployment.id, [
      { ...clearPeriod, until: '2025-03-14T13:15:00+01:00' },
      { ...STORM, until: '2025-03-14T14:00:00+01:00' },
      { ...clearPeriod, condition: 'rain', until: '2025-03-14T15:30:00+01:00' },
      { ...clearPeriod, wind_speed: '108', until: '2025-03-14T15:45:00+01:00' },
    ]);
    expect((await loadWeatherOutlook(context, deployment)).forecast.hours).toMatchObject([
      { code: 0, wind_ms: null },
      { code: 65, wind_ms: 20, precip_prob: 95, temp_c: 7.5 },
      { code: 61, wind_ms: null },
      { code: 61, wind_ms: 30 },
    ]);
  });

  test.each(['DE', 'US'])('an unchanged form keeps the age and logs nothing in region %s', async (region) => {
    const localeSource = { getLanguageTag: () => 'en', getRegionCode: () => region };
    const { context, clock, deployment } = await createLocatedDeployment({ localeSource });
    await saveForecast(context, deployment.id, [{ ...STORM, until: '2025-03-14T13:00:00+01:00' }, STORM]);
    clock.advanceMinutes(300);
    const forecast = await getForecastValue(deployment.id).read(context.database);
    const periods = toPeriodInputs(
      createForecastFormValues(
        forecast,
        clock.getNow(),
        getWeatherUnits(region === 'US' ? 'en-US' : 'en'),
        'en',
      ),
    );
    const getUpdateTime = async () => (await loadWeatherOutlook(context, deployment)).forecast.updatedAt;

    expect((await saveForecast(context, deployment.id, periods)).seqs).toEqual([]);
    expect(await getUpdateTime()).toBe(START_TIME);
    await saveForecast(context, deployment.id, [{ ...periods[0], wind_speed: '73' }]);
    expect(await getUpdateTime()).toBe('2025-03-14T17:00:00+01:00');
  });

  test('reads Fahrenheit and miles per hour in the US', async () => {
    const localeSource = { getLanguageTag: () => 'en-US', getRegionCode: () => 'US' };
    const { context, deployment } = await createLocatedDeployment({ localeSource });
    await saveForecast(context, deployment.id, [{ ...STORM, temperature: '95', wind_speed: '100' }]);
    const [hour] = (await loadWeatherOutlook(context, deployment)).forecast.hours;
    expect(hour.temp_c).toBeCloseTo(35);
    expect(hour.wind_ms).toBeCloseTo(44.704);
  });

  test.each([
    [[{ ...STORM, condition: null }], 'periods.0.condition', 'value_required'],
    [[{ ...STORM, temperature: '' }], 'periods.0.temperature', 'value_required'],
    [[{ ...STORM, temperature: '5-8' }], 'periods.0.temperature', 'decimal_required'],
    [[{ ...STORM, precip_prob: '120' }], 'periods.0.precip_prob', 'number_out_of_range'],
    [[STORM, STORM], 'periods.0.until', 'value_required'],
    [
      [
        { ...STORM, until: '2025-03-14T20:00:00+01:00' },
        { ...STORM, until: '2025-03-14T18:00:00+01:00' },
      ],
      'periods.1.until',
      'period_ends_before_start',
    ],
  ])('names the invalid field (%#)', async (periods, path, code) => {
    const { context, deploymentId } = await createTestDeployment();
    await expect(saveForecast(context, deploymentId, periods)).rejects.toMatchObject({
      fields: { [path]: { code } },
    });
  });
});

import { Location } from 'expo-location/next';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { geocoder } from '../../src/adapters/geocoder';
import { locationSource } from '../../src/adapters/location-source';

vi.mock('expo-location/next', () => ({
  Location: { requestForegroundPermissions: vi.fn(), getPosition: vi.fn(), reverseGeocode: vi.fn() },
  LocationProfile: { OTHER_NAVIGATION: 'otherNavigation' },
}));

const COORDINATES = { lat: 50.3, lon: 6.9 };

const createFix = (overrides) => ({
  coordinates: { latitude: 50.3, longitude: 6.9 },
  horizontalAccuracy: 8,
  timestamp: Date.now(),
  ...overrides,
});

beforeEach(() => {
  vi.useFakeTimers();
  Location.requestForegroundPermissions.mockResolvedValue({ granted: true });
});
afterEach(() => vi.useRealTimers());

test('requests a satellite fix with the timeout in seconds @req:location', async () => {
  Location.getPosition.mockResolvedValue(createFix());
  expect(await locationSource.getPosition(20_000)).toEqual(COORDINATES);
  expect(Location.getPosition).toHaveBeenCalledWith({ timeout: 20, profile: 'otherNavigation' });
});

test('reports a denied permission', async () => {
  Location.requestForegroundPermissions.mockResolvedValue({ granted: false });
  await expect(locationSource.getPosition(1000)).rejects.toMatchObject({
    code: 'location_permission_denied',
  });
});

test.each([
  ['no fix', async () => null],
  ['a cached fix from the drive to the site', async () => createFix({ timestamp: Date.now() - 300_000 })],
  ['an approximate fix', async () => createFix({ horizontalAccuracy: 2000 })],
  ['disabled location services', () => Promise.reject(new Error('Location services are disabled'))],
])('treats %s as unavailable', async (_, getPosition) => {
  Location.getPosition.mockImplementation(getPosition);
  await expect(locationSource.getPosition(1000)).rejects.toMatchObject({ code: 'location_unavailable' });
});

test.each([
  ['several lines', async () => [{ formattedAddress: 'Ring 1\n53520 Nürburg' }], 'Ring 1, 53520 Nürburg'],
  ['no result', async () => [], null],
  ['an error', () => Promise.reject(new Error('Service not available')), null],
  ['no answer', () => new Promise(() => undefined), null],
])('an address lookup settles on %s', async (_, reverseGeocode, expectedAddress) => {
  Location.reverseGeocode.mockImplementation(reverseGeocode);
  const lookup = geocoder.lookUpAddress(COORDINATES);
  await vi.runAllTimersAsync();
  expect(await lookup).toBe(expectedAddress);
  expect(Location.reverseGeocode).toHaveBeenLastCalledWith({ latitude: 50.3, longitude: 6.9 });
});

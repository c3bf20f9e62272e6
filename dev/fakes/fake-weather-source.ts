import type { Clock } from '../../src/core/ports/clock';
import type { WeatherSource } from '../../src/core/weather/weather-source';
import { listOutlookTimes } from '../../src/domain/weather/weather-hour';

interface FakeWeatherSource extends WeatherSource {
  readCount: number;
  isFailing: boolean;
}

/** Returns the same typical values for every position and hour. */
export function createFakeWeatherSource(clock: Clock): FakeWeatherSource {
  return {
    readCount: 0,
    isFailing: false,
    async getHourly() {
      this.readCount++;
      if (this.isFailing) throw new Error('getHourly failed: isFailing=true');
      const values = { temp_c: 8.4, wind_ms: 4.1, precip_prob: 20, code: 7, is_typical: true };
      return listOutlookTimes(clock.getNow()).map((time) => ({ time, ...values }));
    },
  };
}

import { expect, test } from 'vitest';
import { createFakeClock } from '../../dev/fakes/fake-clock';
import { createRateLimiter } from './rate-limiter';

test('a block affects one address, and setting the clock back does not prolong it', () => {
  const clock = createFakeClock('2025-03-14T12:00:00Z');
  const limiter = createRateLimiter(clock);
  for (let index = 0; index < 4; index++) limiter.recordFailure('first');
  expect(() => limiter.recordFailure('first')).toThrow('blocked');
  expect(() => limiter.recordFailure('second')).not.toThrow();
  expect(() => limiter.assertNotBlocked('first')).toThrow('blocked');
  clock.advanceMinutes(-60);
  expect(() => limiter.assertNotBlocked('first')).not.toThrow();
});

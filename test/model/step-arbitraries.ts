import fc from 'fast-check';
import { OPERATIONS } from './unit-operations';

export const OPERATION_NAMES = [...Object.keys(OPERATIONS), 'undo'];
const FREQUENT_OPERATION_NAMES = ['checkIn', 'changeStatus', 'createTask', 'undo'];

function createStepArbitrary(...names) {
  return fc.record({
    name: fc.constantFrom(...names),
    // No advance gives changes in the same second; a negative one is a clock that jumps back.
    clockMinutes: fc.oneof(
      { weight: 2, arbitrary: fc.constant(0) },
      { weight: 7, arbitrary: fc.integer({ min: 1, max: 90 }) },
      { weight: 1, arbitrary: fc.integer({ min: -300, max: -1 }) },
    ),
    backdatingMinutes: fc.oneof(fc.constant(0), fc.nat(120)),
    unitOffsets: fc.array(fc.nat(3), { minLength: 1, maxLength: 2 }),
    status: fc.constantFrom('resting', 'deployed', 'not_operational'),
    crew: fc.integer({ min: 1, max: 20 }),
    restMinutes: fc.constantFrom(null, 60),
  });
}

export const sequenceArbitrary = fc.tuple(
  ...['checkIn', 'checkIn', 'createTask'].map((name) =>
    createStepArbitrary(name).map((step) => ({ ...step, backdatingMinutes: 0 })),
  ),
  fc.array(createStepArbitrary(...OPERATION_NAMES, ...FREQUENT_OPERATION_NAMES), {
    maxLength: 80,
    size: 'max',
  }),
);

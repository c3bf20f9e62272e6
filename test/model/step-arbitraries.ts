import fc from 'fast-check';
import { INPUT_BUILDERS } from './unit-operations';

export const COMMAND_NAMES = Object.keys(INPUT_BUILDERS);
const FREQUENT_COMMAND_NAMES = [
  'checkInUnit',
  'checkInUnit',
  'changeUnitStatus',
  'createTask',
  'reserveUnits',
];

export function createStepArbitrary(names, overrides = {}) {
  return fc.record({
    name: fc.constantFrom(...names),
    // No advance gives changes in the same second.
    clockMinutes: fc.oneof(
      { weight: 1, arbitrary: fc.constant(0) },
      { weight: 4, arbitrary: fc.integer({ min: 1, max: 90 }) },
    ),
    backdatingMinutes: fc.oneof(
      { weight: 2, arbitrary: fc.constant(0) },
      { weight: 1, arbitrary: fc.nat(120) },
    ),
    unitOffsets: fc.uniqueArray(fc.nat(4), { minLength: 1, maxLength: 2 }),
    status: fc.constantFrom('resting', 'deployed', 'not_operational'),
    crew: fc.integer({ min: 3, max: 60 }),
    restMinutes: fc.constantFrom(null, 60, 60),
    ...overrides,
  });
}

export function createSequenceArbitrary(names, length, overrides) {
  const frequentNames = FREQUENT_COMMAND_NAMES.filter((name) => names.includes(name));
  return fc.array(createStepArbitrary([...names, ...frequentNames], overrides), {
    minLength: length,
    maxLength: length,
  });
}

/** Five units: one resting, one reserved, one in a rest period after a completed task, and a split one on an open task. */
export const SETUP_STEPS = [
  ...Array.from({ length: 4 }, () => ['checkInUnit', 0]),
  ['createTask', 1],
  ['completeTask', 1],
  ['createTask', 0],
  ['reserveUnits', 2],
  ['splitUnit', 0],
].map(([name, offset]) => ({
  name,
  unitOffsets: [offset],
  clockMinutes: 10,
  backdatingMinutes: 0,
  crew: 8,
  restMinutes: 600,
}));

import { expect, test } from 'vitest';
import * as z from 'zod';
import { checkInSchema } from '../check-in/check-in-schema';
import { parseInput } from './parse-input';

const INVALID_ITEMS = Array(30_000).fill(1);
const CHECK_IN = { org: 'THW', leaders: 0, subleaders: 0, crew: 1 };

test.each([
  [
    'vehicles',
    checkInSchema,
    { ...CHECK_IN, additional_vehicles: INVALID_ITEMS },
    'additional_vehicles',
    'too_many_vehicles',
  ],
  [
    'a bounded list',
    z.object({ ids: z.array(z.string()).max(100) }),
    { ids: INVALID_ITEMS },
    'ids',
    'too_many_items',
  ],
  [
    'an unbounded list',
    z.object({ ids: z.array(z.string()) }),
    { ids: INVALID_ITEMS },
    'ids',
    'value_invalid',
  ],
  ['a short list', z.object({ ids: z.array(z.string()) }), { ids: ['a', 1] }, 'ids.1', 'value_invalid'],
])('invalid items in %s give one error', (_, schema, input, path, code) => {
  expect(() => parseInput(schema, input)).toThrow(
    expect.objectContaining({ fields: { [path]: expect.objectContaining({ code }) } }),
  );
});

import { expect, test, vi } from 'vitest';
import { MAX_MEMOIZED_TEXT_COUNT, memoizeByText } from './memoize-by-text';

test('a result, also a falsy one, is computed once until the cache is full', () => {
  const computeLength = vi.fn((text) => text.length);
  const getLength = memoizeByText(computeLength);
  expect(['', 'ab', '', 'ab'].map(getLength)).toEqual([0, 2, 0, 2]);
  expect(computeLength).toHaveBeenCalledTimes(2);

  for (let index = 0; index < MAX_MEMOIZED_TEXT_COUNT; index++) getLength(String(index));
  expect(getLength('ab')).toBe(2);
  expect(computeLength).toHaveBeenLastCalledWith('ab');
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { AppError } from '../../domain/errors/app-error';
import { createRequestParser } from './request-parser';

const BODY = '{"org":"Löschzug Süd 🚒"}';
const REQUEST = new TextEncoder().encode(
  `POST /api/checkin?t=a%20b HTTP/1.1\r\nX-Station-PIN: 4711\r\nContent-Length: ${Buffer.byteLength(BODY)}\r\n\r\n${BODY}`,
);

test('any split into chunks gives the same request, with the last chunk', () => {
  const splitIndexes = fc.uniqueArray(fc.integer({ min: 1, max: REQUEST.length - 1 }), {
    maxLength: 80,
    size: 'max',
  });
  fc.assert(
    fc.property(splitIndexes, (indexes) => {
      const offsets = [0, ...indexes.sort((first, second) => first - second)];
      const results = offsets
        .map((offset, index) => REQUEST.slice(offset, offsets[index + 1]))
        .map(createRequestParser());
      const { method, path, query, getHeader, body } = results.pop();
      expect(results.filter(Boolean)).toEqual([]);
      expect([
        method,
        path,
        query.get('t'),
        getHeader('x-station-pin'),
        new TextDecoder().decode(body),
      ]).toEqual(['POST', '/api/checkin', 'a b', '4711', BODY]);
    }),
    { seed: 4, numRuns: 200 },
  );
});

test('a damaged request fails only with an AppError', () => {
  const replacements = fc.array(fc.tuple(fc.nat(REQUEST.length - 1), fc.nat(255)), { minLength: 1 });
  const errors = fc.sample(replacements, { seed: 4, numRuns: 500 }).flatMap((pairs) => {
    const bytes = REQUEST.slice();
    for (const [index, value] of pairs) bytes[index] = value;
    try {
      createRequestParser()(bytes);
      return [];
    } catch (error) {
      return error;
    }
  });
  expect(errors.length).toBeGreaterThan(0);
  expect(errors.filter((error) => !(error instanceof AppError))).toEqual([]);
});

import { expect, test } from 'vitest';
import { groupByDestination, toDestinationKey } from './group-by-destination';

test('a destination is one group in any spelling, named as it was first written', () => {
  const destinations = ['Norddeich', 'Mühlenstr. 5', null, 'nord-deich', 'MUEHLENSTRASSE 5', 'Nord Deich'];

  expect(groupByDestination(destinations, (destination) => destination)).toEqual([
    { name: '', items: [null] },
    { name: 'Mühlenstr. 5', items: ['Mühlenstr. 5', 'MUEHLENSTRASSE 5'] },
    { name: 'Norddeich', items: ['Norddeich', 'nord-deich', 'Nord Deich'] },
  ]);
});

test.each([
  ['Deich km 1,2', 'Deich km 12'],
  ['Division A', 'Division B'],
  ['?', null],
])('%s and %s are different destinations', (first, second) => {
  expect(toDestinationKey(first)).not.toBe(toDestinationKey(second));
});

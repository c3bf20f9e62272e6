import { expect, test } from 'vitest';
import { parseUnitList } from './parse-unit-list';

const HEADER = 'Resource name or identifier;ST or TF;Order request #;Personnel;Kind';

async function listSummaryRowNumbers(rows) {
  const lines = rows.map((row) => `${row.replace(/;(\d+)$/, ';0/0/$1')};Engine`);
  const { units, errors } = await parseUnitList(Buffer.from([HEADER, ...lines].join('\n')), 'ics-211.csv');
  const summaryErrors = errors.filter(({ code }) => code === 'import_team_summary');
  expect(units).toHaveLength(rows.length - summaryErrors.length);
  return summaryErrors.map(({ rowNumber }) => rowNumber);
}

test.each([
  ['its name', ['ST 9110C;;;9', 'E-361;;;4', 'E-362;;;4', 'E-7;;;3']],
  ['its code', ['9110C;ST;;9', 'E-361;;;4', 'E-362;;;4']],
  ['the formation of its members', ['9110C;;;', 'E-361;ST 9110C;;4', 'E-362;ST 9110C;;4']],
  ['the request numbers of its members', ['9110C;ST;E-12;12', 'E-361;ST;E-12.1;4', 'E-362;ST;E-12.2;4']],
])('a summary line is recognized by %s', async (_, rows) => {
  expect(await listSummaryRowNumbers(rows)).toEqual([2]);
});

test.each([
  ['a team without member rows', ['ST 9110C;ST;E-12;21', 'E-7;;E-13;3', 'E-8;;E-14;3']],
  ['the leader’s separate line', ['ST 9110C;ST;E-12;1', 'E-361;;E-12.1;4', 'E-362;;E-12.2;4']],
  ['the only line with a strength', ['ST 9110C;ST;E-12;9', 'E-361;;E-12.1;', 'E-362;;E-12.2;']],
  ['a callsign of the district ST', ['Florian ST 1/46;;;9', 'Florian 1/19;;;4', 'Florian 1/33;;;4']],
  ['a row with ST in another column', ['Florian 1/46;;ST;9', 'Florian 1/19;;;4', 'Florian 1/33;;;4']],
  ['a member with the sum of the next two', ['E-361;TF;;4', 'WT-1;TF;;2', 'WT-2;TF;;2']],
])('%s is a unit', async (_, rows) => {
  expect(await listSummaryRowNumbers(rows)).toEqual([]);
});

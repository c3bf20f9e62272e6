import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

const listStrings = (value) =>
  typeof value === 'object' ? Object.values(value).flatMap(listStrings) : [value];

async function listLabels(language) {
  const fileNames = readdirSync('src/i18n').filter((name) => name.endsWith('-messages.ts'));
  const modules = await Promise.all(fileNames.map((name) => import(/* @vite-ignore */ `./${name}`)));
  return modules.flatMap(Object.values).flatMap((catalog) => listStrings(catalog[language]));
}

test.each([
  ['en', 'docs/user-guide.md'],
  ['de', 'docs/user-guide.de.md'],
])('each bold phrase is a label of the app in %s: %s', async (language, filePath) => {
  const labels = new Set(await listLabels(language));
  const phrases = [...readFileSync(filePath, 'utf8').matchAll(/\*\*([^*]+)\*\*/g)].map(
    ([, phrase]) => phrase,
  );

  expect(phrases.length).toBeGreaterThan(50);
  expect(phrases.filter((phrase) => !labels.has(phrase))).toEqual([]);
});

import { expect, test } from 'vitest';
import { createMentionFinder, splitPersons } from './name-spellings';

test.each([
  ['MUELLER, Anna', ['MUELLER, Anna']],
  ['Rückruf Anna Muller wegen Pumpe', ['Anna Muller']],
  ['Anna Maria Luise Müller', ['Anna Maria Luise Müller']],
  ['Anna Schmidt und Bernd Müller', ['Anna Schmidt', 'Bernd Müller']],
  ['Peter Müller, Anna Schmidt', ['Peter Müller', 'Anna Schmidt']],
  ['Frau Müller und A. Müller in Müllers Haus', ['Frau Müller', 'A. Müller', 'Müllers Haus']],
  ['Anna\nMüller', ['Anna', 'Müller']],
  ['Müllerstraße', []],
])('the mentions of Anna Müller in %j are %j', (text, expected) => {
  expect(
    createMentionFinder('Anna Müller')
      .findMentions(text)
      .map((mention) => mention.text),
  ).toEqual(expected);
});

test.each([
  ['Eva Lang/Karl Roth', ['Eva Lang', 'Karl Roth']],
  ['Eva Lang, Karl Roth und Kim', ['Eva Lang', 'Karl Roth', 'Kim']],
  ['Eva Lang 0171/123456; Roth +49 172 1', ['Eva Lang 0171/123456', 'Roth +49 172 1']],
  ['Lang, Eva (Zugführerin)', ['Lang, Eva (Zugführerin)']],
  ['Eva Lang-Roth', ['Eva Lang-Roth']],
])('the persons in %j are %j', (value, expected) => {
  expect(splitPersons(value)).toEqual(expected);
});

import { expect, test } from 'vitest';
import { deriveTerms, listGenitiveTerms } from './derive-terms';
import { findContactDetails } from './find-contact-details';
import { createTermMatcher } from './term-matcher';
import { addTermSource, createTermSources } from './term-sources';

/** Hides the default terms of `fieldValues` in `text`, with `_` for the placeholder. */
function hideDefaultTerms(fieldValues, text) {
  const sources = createTermSources();
  for (const [field, value] of Object.entries({ ...fieldValues, text })) addTermSource(sources, field, value);
  const terms = deriveTerms(sources).filter(({ isSelected }) => isSelected);
  const { hideWords } = createTermMatcher([...terms, ...listGenitiveTerms(terms)].map((term) => term.text));
  return hideWords(text).replaceAll('[anonymised]', '_');
}

test.each([
  [{ contact_name: 'Jörg Müller' }, 'MÜLLER, (Mueller) Joerg\nMüllers Müllerstraße', '_ _ _\n_ Müllerstraße'],
  [{ contact_name: 'Mara Test' }, "Mara's Testlauf Test/Meier", '_ Testlauf _'],
  [{ contact_name: 'Şükrü Yılmaz' }, 'YILMAZ and Yilmaz', '_ and _'],
  [{ contact_name: 'Anna Meier-Schulz' }, 'Frau Schulz kommt', 'Frau _ kommt'],
  [{ contact_name: 'Herr von der Heide' }, 'Anruf von der Wache für Heide', 'Anruf von der Wache für _'],
  [{ contact_name: 'Johannes Adler' }, 'Johannes und Adler', '_ und _'],
  [{ contact_name: 'Kit Command' }, 'Kit called command', '_ called command'],
  [{ writer_name: 'M. T.' }, 'signed M. T. at 5 m', 'signed _ _ at 5 m'],
  [{ contact_name: 'Schmitz/01711234567', sender: 'Kaya0171/7654321' }, 'Schmitz und Kaya', '_ und _'],
  [{}, 'call 0171\u00a01234567 or +49\u202f171\u20117654321', 'call _ or _'],
  [{ contact_phone: '(555) 123-4567' }, '5551234567, 555.765.4321 or (555) 222-3333', '_ _ or _ _'],
  [{ contact_name: '王' }, '王 called', '_ called'],
  [{ contact_name: 'Florian 0171 1234567' }, 'Florian called', '_ called'],
  [
    { writer_name: 'Florian Weber', callsign: 'Florian Sinzig 1/46-1' },
    'Florian Weber: Florian Sinzig 1/46-1, 1/3/18/22, 14.03.2025, AW-FW 112',
    '_ _ Florian Sinzig 1/46-1, 1/3/18/22, 14.03.2025, AW-FW 112',
  ],
  [{ contact_name: 'Mara Test', callsign: 'Mara Test 1' }, 'Mara called', '_ called'],
  [{ sender: 'Leitstelle', recipient: 'THW' }, 'Leitstelle an THW', 'Leitstelle an THW'],
  [
    { sender: 'Heros Bonn 22/51', recipient: 'Abschnitt 1' },
    'Heros Bonn 22/51, 1/3/18/22',
    'Heros Bonn 22/51, 1/3/18/22',
  ],
  [{ sender: 'Leitstelle, Herr Kaya' }, 'Leitstelle meldet über Kaya', 'Leitstelle meldet über _'],
  [{ contact_phone: 'Handy Schmitz 0171 1234567' }, 'Schmitz hat kein Handy', '_ hat kein Handy'],
  [{ contact_phone: '55 123' }, 'call 55-123 or mara@example.org.', 'call _ or _'],
])('the default terms of %j hide the right words @req:anonymisation', (fieldValues, text, expected) => {
  expect(hideDefaultTerms(fieldValues, text)).toBe(expected);
});

test.each([
  ['Tel. 0171 1234567.', ['0171 1234567']],
  ['Tel.:02642/98 76-54', ['02642/98 76-54']],
  ['+49 (0) 171 / 123 45 67', ['+49 (0) 171 / 123 45 67']],
  ['(0171) 1234567 14:30', ['0171) 1234567']],
  ['0171 1234567 1/3/18/22', ['0171 1234567']],
  ['0171 1234567 2025-03-14', ['0171 1234567']],
  ['0171 1234567,0172 7654321', ['0171 1234567', '0172 7654321']],
  ['Tel.0171.1234567', ['0171.1234567']],
  ['012.345678', ['012.345678']],
  ['0 - 1 - 2 - 3 - 4 - 5 - 6 - 7 - 8', ['0 - 1 - 2 - 3 - 4 - 5 - 6 - 7 - 8']],
  ['0/12/108/120', []],
  ['01-46-01 0/1/8/9', []],
  ['2025-03-14 08:00 03.04.2025 0800 141530MAR25', []],
  ['50.0123456789, 6.9475', []],
  ['32U LA 03935 07959', []],
  ['0123456789abcdef', []],
])('finds the phone numbers in %j', (text, expected) => {
  expect(findContactDetails(text)).toEqual(expected);
});

import { expect, test } from 'vitest';
import { deriveTerms } from './derive-terms';
import { findPhoneNumbers } from './find-contact-details';
import { getOverdueRetentionDays } from './retention';
import { createTermMatcher } from './term-matcher';
import { EMPTY_SELECTION, getCorrespondentType, listSelectedTerms, toggleWord } from './term-selection';
import { addTermSource, createTermSources } from './term-sources';

const LONG_POST = 'Technische Einsatzleitung Landkreis Ahrweiler Sachgebiet S3 Einsatz';
const KNOWN_NUMBERS = 'THW 87654, 11/46-1, 141530MAR25, 50.3356, 32U LA 53935 77959';

function deriveFromFields(fieldValues) {
  const sources = createTermSources();
  for (const [field, value] of Object.entries(fieldValues)) addTermSource(sources, field, value);
  return deriveTerms(sources);
}

function createMatcher(preview, selection) {
  return createTermMatcher(listSelectedTerms(preview, selection).map(({ key }) => key));
}

/** Redacts the selected terms of `fieldValues` in `text`, with `_` for the placeholder. */
async function redactTerms(fieldValues, text, selection) {
  const { redactWords } = createMatcher(await deriveFromFields({ ...fieldValues, text }), selection);
  return redactWords(text).replaceAll('[anonymised]', '_');
}

test.each([
  [{ contact_name: 'Jörg Müller' }, 'MÜLLER, (Mueller) Joerg\nMüllers Müllerstraße', '_ _ _\n_ Müllerstraße'],
  [{ contact_name: 'Mara Test' }, "Mara's Testlauf Test/Meier", '_ Testlauf _'],
  [{ contact_name: 'Şükrü Yılmaz' }, 'YILMAZ and Yilmaz', '_ and _'],
  [{ contact_name: 'Anna Meier-Schulz' }, 'Frau Schulz kommt', '_ _ kommt'],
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
  [{ contact_name: 'Berg, Anna', callsign: 'Anna Berg' }, 'Anna Berg, Berg', '_ _ _'],
  [
    { contact_name: 'Dr. Jens Uwe Kranz 0171 1234567', org_name: 'Hof Jens Kranz' },
    'Hof Jens Kranz',
    'Hof _ _',
  ],
  [{ sender: 'Leitstelle', recipient: 'THW' }, 'Leitstelle an THW', 'Leitstelle an THW'],
  [
    { sender: 'Heros Bonn 22/51', recipient: 'Abschnitt 1' },
    'Heros Bonn 22/51, 1/3/18/22',
    'Heros Bonn 22/51, 1/3/18/22',
  ],
  [{ sender: 'Leitstelle, Herr Kaya' }, 'Leitstelle meldet über Kaya', 'Leitstelle meldet über _'],
  [{ contact_phone: 'Handy Schmitz 0171 1234567' }, 'Schmitz hat kein Handy', '_ hat kein Handy'],
  [{ contact_phone: '55 123' }, 'call 55-123 or mara@example.org.', 'call _ or _'],
  [{}, 'a 02691 303 b 555 123 4567 c 1/44/0171 9999999 d 987655.', 'a _ _ b _ _ _ c _ _ d _'],
  [{ contact_phone: '0171 7654321' }, 'S3 76 543 21, Kaya0171/55', 'S3 _ _ _ _'],
  [{ plate: 'THW-87654', callsign: 'Florian 11/46-1' }, KNOWN_NUMBERS, KNOWN_NUMBERS],
  [
    { callsign: 'Bagger 0171 1234567', request_number: '2025-0417' },
    '0171 1234567, 2025-0417',
    '_ _ 2025-0417',
  ],
  [{}, 'MR SMITH, DR. KOCH, dr. roth, Fam. Lenz, Capt. Miller', '_ _ _ _ _ _ _ _ _ _'],
  [{}, 'Herr al-Hassan, Frau Anna Maria Lenz, Frau "Roth", Frau berg', '_ _ _ _ _ _ _ _ _ _'],
  [{}, "Mrs Brown's dog bit Brown", '_ _ dog bit _'],
  [{}, 'MR AB 123, FR RK 12, MS Boot 1', 'MR AB 123, FR RK 12, MS Boot 1'],
  [{}, 'a 0171_1234 b 0172 - / 1234 c ０１７３ １２３４ d 0174\u200e 1234', 'a _ b _ _ _ _ c _ _ d _ _'],
  [{ contact_name: 'Jörg Öztürk' }, 'Jorg and Ozturk', '_ and _'],
  [{ writer_name: 'Florian Weber (S2)', sender: 'Johannes Roth, Zug 1' }, 'Weber an Roth', '_ an _'],
  [{}, 'Frau Lenz ruft an, Lenz wartet', '_ _ ruft an, _ wartet'],
  [{}, 'frau lenz und HERR ÖZ, Mr. van Dyke', '_ _ und _ _ _ _ _'],
  [
    { contact_name: 'Heinz Schneider', callsign: 'Bagger Schneider' },
    'Herr Schneider, Bagger Schneider',
    '_ _ Bagger Schneider',
  ],
  [
    { sender: LONG_POST, recipient: 'S2 Lage', requester: 'Task force 2' },
    'Einsatz, Lage, Task 2 in Ahrweiler',
    'Einsatz, Lage, Task 2 in Ahrweiler',
  ],
  [{ reporting_contact: 'Abschnittsleiter Brandt' }, 'Abschnittsleiter ist Brandt', 'Abschnittsleiter ist _'],
])(
  'the default terms of %j redact the expected words in %j @req:anonymisation',
  async (fieldValues, text, expected) => {
    expect(await redactTerms(fieldValues, text)).toBe(expected);
  },
);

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
  ['01-46-01 0/1/8/9', ['01-46-01']],
  ['2025-03-14 08:00 03.04.2025 0800 141530MAR25', []],
  ['50.0123456789, 6.9475', []],
  ['32U LA 03935 07959', []],
  ['0123456789abcdef'.repeat(4), []],
  ['hash 3f9a 0124 7789 d210 5e68', []],
  ['0171 1234567 / 0172 7654321', ['0171 1234567', '0172 7654321']],
  ['06.12.34.56.78', ['06.12.34.56.78']],
])('finds the phone numbers in %j', (text, expected) => {
  expect(findPhoneNumbers(text)).toEqual(expected);
});

test('a known plate, time or coordinate is listed as unselected', async () => {
  const { terms } = await deriveFromFields({
    plate: 'THW-87654',
    callsign: 'Florian 11/46-1',
    text: KNOWN_NUMBERS,
  });
  expect(terms.map(({ isSelected }) => isSelected)).toEqual(Array(5).fill(false));
});

test.each([
  [LONG_POST, 'post'],
  ['Florian Bonn 1/46-1', 'post'],
  ['Mara Test', 'person'],
  ['Deichwache', null],
  ['Leitstelle Kaya', null],
  ['Schneider', null],
])('the preselected type of the sender %j is %s', async (sender, expected) => {
  const { correspondents } = await deriveFromFields({
    sender,
    contact_name: 'Mara Test',
    callsign: 'Bagger Schneider',
  });
  expect(getCorrespondentType(correspondents[0], EMPTY_SELECTION)).toBe(expected);
});

test.each([
  ['post', 'Deichwache Mitte, der Deichwache'],
  ['person', '_ _ der _'],
])('the answer %j applies to every word of a correspondent', async (type, expected) => {
  const selection = { ...EMPTY_SELECTION, correspondentTypes: { 'deichwache mitte': type } };
  expect(
    await redactTerms({ sender: 'Deichwache Mitte' }, 'Deichwache Mitte, der Deichwache', selection),
  ).toBe(expected);
});

test.each([
  [[0], '_ Ahrweg 12 um 12:30, _ _'],
  [[0, 0], 'Okonkwo, Ahrweg 12 um 12:30, Okonkwo _'],
  [[2, 1, 1], 'Okonkwo, _ _ um 12:30, Okonkwo _'],
  [[2], 'Okonkwo, _ _ um 12:30, Okonkwo _'],
  [[6], 'Okonkwo, Ahrweg 12 um 12:30, Okonkwo Mara'],
])('toggling the words %j gives %j', async (wordIndexes, expected) => {
  const text = 'Okonkwo, Ahrweg 12 um 12:30, Okonkwo Mara';
  const fields = { contact_name: 'Mara' };
  const preview = await deriveFromFields(fields);
  const selection = wordIndexes.reduce(
    (previous, wordIndex) => toggleWord(previous, createMatcher(preview, previous), text, wordIndex),
    EMPTY_SELECTION,
  );
  expect(await redactTerms(fields, text, selection)).toBe(expected);
});

test.each([
  [{}, '2025-04-01T12:00:00Z', null],
  [{}, '2025-04-02T12:00:00Z', 91],
  [{ anonymised: true }, '2026-01-01T12:00:00Z', null],
])('the overdue retention of an archive with %j on %s is %s', (overrides, now, expected) => {
  const deployment = {
    status: 'archived',
    anonymised: false,
    ended_at: '2025-01-01T12:00:00Z',
    ...overrides,
  };
  expect(getOverdueRetentionDays(deployment, new Date(now))).toBe(expected);
});

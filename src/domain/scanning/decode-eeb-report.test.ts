import fc from 'fast-check';
import { expect, test } from 'vitest';
import { invalid_vectors, vectors } from '../../../test/fixtures/eeb-vectors.json';
import { encodeQrText, encodeTestRecord } from '../../../test/support/eeb-encoder';
import { createFormValues } from '../check-in/form-values';
import { decodeEebReport } from './decode-eeb-report';
import { addScannedText, INITIAL_SCAN_STATE } from './scan-state';
import { toScannedUnit } from './scanned-unit';

const getQrTexts = (id) => vectors.find((vector) => vector.id === id).qr_texts;
const SEGMENT_TEXTS = [...new Set(getQrTexts('segments-unordered-duplicate'))];

function expectErrorCode(qrTexts, code) {
  expect(() => decodeEebReport(qrTexts)).toThrow(expect.objectContaining({ name: 'AppError', code }));
}

test.each(vectors)('decodes $id', ({ qr_texts, expected }) => {
  expect(decodeEebReport(qr_texts)).toEqual(expected);
});

test.each(invalid_vectors)('refuses $id', ({ qr_texts, expected_code }) => {
  expectErrorCode(qr_texts, expected_code);
});

test.each([2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13])(
  'reads the fields of schema %i, forwarded twice',
  (version) => {
    expect(decodeEebReport([encodeQrText(encodeTestRecord({ version, notes: 'Tor 2' }), 3)])).toMatchObject({
      schema_version: version,
      callsign: version >= 12 ? 'Florian 1' : '',
      strength: { leaders: 0, subleaders: 1, crew: 8 },
      vehicles: [
        { plate: 'XX-FW 112', seat_count: version >= 9 ? 9 : null, symbol_color: version >= 13 ? 2 : null },
      ],
      contact: { name: 'Mara Test', phone: '01234' },
      diet: { vegetarian: 2 },
      needs: { diesel_liters: 300 },
      notes: 'Tor 2',
    });
  },
);

test.each([
  ['no text', [], 'scan_not_recognized'],
  ['a record over 256 KiB', [encodeQrText(Buffer.alloc(256 * 1024 + 1, 5))], 'scan_too_large'],
  ['trailing bytes', [encodeQrText(Buffer.concat([encodeTestRecord(), Buffer.of(0)]))], 'scan_damaged'],
  ['a wrong checksum', SEGMENT_TEXTS.map((text) => text.replace('.2312683883.', '.1.')), 'scan_damaged'],
  ['a segment count of 4 billion', ['EEBS.1.4000000000.1.B.LMA'], 'scan_damaged'],
  ['another keyboard layout', ['httpsÖ--erfassungsbogen.app-§B.LMAD3A'], 'scan_keyboard_layout'],
])('names the cause for %s', (_, qrTexts, code) => {
  expectErrorCode(qrTexts, code);
});

test('throws only scan errors for fuzzed texts, containers and records', () => {
  const mutateBytes = (bytes, minByte = 0, maxByte = 255) =>
    fc
      .tuple(
        fc.array(fc.tuple(fc.nat(bytes.length - 1), fc.integer({ min: minByte, max: maxByte })), {
          maxLength: 4,
        }),
        fc.option(fc.nat(bytes.length), { nil: undefined, freq: 2 }),
      )
      .map(([edits, length]) => {
        const copy = Buffer.from(bytes);
        for (const [index, byte] of edits) copy[index] = byte;
        return copy.subarray(0, length);
      });
  const qrText = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc
      .constantFrom(...vectors.flatMap(({ qr_texts }) => qr_texts))
      .chain((text) => mutateBytes(Buffer.from(text), 45, 90))
      .map(String),
    fc
      .integer({ min: 2, max: 13 })
      .chain((version) => mutateBytes(encodeTestRecord({ version })))
      .map((record) => encodeQrText(record)),
  );
  const outcomes = new Set();
  for (const text of fc.sample(qrText, { seed: 20250314, numRuns: 5000 })) {
    try {
      createFormValues(toScannedUnit(decodeEebReport([text])));
      outcomes.add('decoded');
    } catch (error) {
      outcomes.add(error.name === 'AppError' ? error.code : `${error} for ${text}`);
    }
  }
  expect([...outcomes].sort()).toEqual([
    'decoded',
    'scan_damaged',
    'scan_incomplete',
    'scan_not_recognized',
    'scan_version_unsupported',
  ]);
});

test('collects parts in any order, and keeps them while other codes are scanned', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(SEGMENT_TEXTS, { minLength: 7 }), ([lastText, ...otherTexts]) => {
      const interruptions = ['https://example.org/menu', 'EEBS.1.2.99.B.LMA', ...getQrTexts('v5-thw')];
      const state = [...otherTexts, ...interruptions, otherTexts[0]].reduce(
        addScannedText,
        INITIAL_SCAN_STATE,
      );
      expect(state.report).toBeNull();
      expect(state.receivedParts.filter(Boolean)).toHaveLength(6);
      expect(addScannedText(state, lastText).report.callsign).toBe('Heros Musterstadt 21/10');
    }),
    { seed: 1, numRuns: 10 },
  );
});

test.each(['\n', ' ', ''])('finds links separated by %j in a pasted message', (separator) => {
  const { report } = addScannedText(INITIAL_SCAN_STATE, `Unser Bogen: ${SEGMENT_TEXTS.join(separator)} Gruß`);
  expect(report.callsign).toBe('Heros Musterstadt 21/10');
});

test.each(['%.', '(%).', '„%“,', '<%>', '%!?', '%…'])(
  'reads every link within the punctuation %s',
  (template) => {
    for (const { qr_texts, expected } of vectors) {
      const text = qr_texts.map((qrText) => template.split('%').join(qrText.trim())).join(' ');
      expect(addScannedText(INITIAL_SCAN_STATE, text).report).toEqual(expected);
    }
  },
);

test('reads the end time with its zone, and a request number and a parking area from the remarks', () => {
  const notes = 'Tor 2\nAnforderungs-ID: A-17; Stellplatz: B3';
  expect(toScannedUnit(decodeEebReport([encodeQrText(encodeTestRecord({ notes }))]))).toMatchObject({
    unit_type: 'Löschgruppe',
    available_until: '2027-01-08T18:00:00+01:00',
    request_number: 'A-17',
    parking_area: 'B3',
  });
  expect(toScannedUnit(decodeEebReport(getQrTexts('template'))).available_until).toBeNull();
});

test('prefills the form with trailers, needs and the contact', () => {
  expect(createFormValues(toScannedUnit(decodeEebReport(getQrTexts('v5-thw'))))).toMatchObject({
    org: 'THW',
    callsign: 'Heros Musterstadt 22/51',
    vehicles: [
      { type: 'GKW', plate: 'THW-99001' },
      { type: 'Anh 2t', is_trailer: true },
    ],
    strength: '0/2/7',
    contact_name: 'Mara Test',
    vegetarian_count: '2',
    bed_count: '9',
    diesel_liters: '300',
    unit_type: 'Bergungsgruppe',
    available_until: '2027-01-08T23:59:00+01:00',
  });
});

test('returns no name other than the contact', () => {
  const record = encodeTestRecord();
  expect(record.toString()).toContain('Unlisted');
  expect(JSON.stringify(decodeEebReport([encodeQrText(record)]))).not.toMatch(/Olaf|Unlisted/);
});

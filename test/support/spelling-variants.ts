import fc from 'fast-check';

const ORIGINALS = [
  ['Feuerwehr', ['Florian', 'Fl.', 'FF'], 'Sinzig', '1/44-1', 'AW-FW 44'],
  ['Feuerwehr', ['Florian', 'FL', 'Feuerwehr'], 'Hannover-Land', '20/45-05', 'H-HV 3523'],
  ['Feuerwehr', ['Florian', 'Flo', 'BF'], 'Flensburg', '10/48-01', 'FL-BF 112'],
  ['Feuerwehr', ['Florian', 'Fl'], 'RD', '12/47', 'RD-F 7'],
  ['Feuerwehr', ['Florian', 'Fl'], 'Oldenburg', '3-HLF20-1', 'OL-F 320'],
  ['DRK', ['Rotkreuz', 'Rot Kreuz', 'RK', 'DRK'], 'Bonn', '1/83', 'BN-RK 1'],
  ['THW', ['Heros', 'HE', 'THW', 'THW Heros'], 'Bad Münstereifel', '22/51', 'THW-84001'],
  ['JUH', ['Akkon', 'Johanniter'], 'Köln', 'RTW 2', 'K-JU 8302'],
  ['Feuerwehr', [''], 'Engine', '12', '7ABC123'],
].map(([org, prefixes, name, number, plate]) => ({ org, prefixes, name, number, plate }));

const spacingArbitrary = fc.constantFrom(
  (text) => text,
  (text) => text.replaceAll(' ', ''),
  (text) => text.replace(/[ /-]/g, ''),
  (text) => text.replace(/[/-]/g, ' '),
  (text) => text.replace(/[ /-]/g, ' - '),
);
export const spellingVariationArbitrary = fc.record({
  index: fc.nat(ORIGINALS.length - 1),
  prefixIndex: fc.nat(4),
  prefixSeparator: fc.constantFrom('', ' ', '  '),
  spacings: fc.tuple(spacingArbitrary, spacingArbitrary, spacingArbitrary),
  caseMethod: fc.constantFrom('toString', 'toLowerCase', 'toUpperCase'),
  missingField: fc.constantFrom('none', 'callsign', 'plate', 'type', 'org_name'),
});

export function createSpellingVariant({
  index,
  prefixIndex,
  prefixSeparator,
  spacings,
  caseMethod,
  missingField,
}) {
  const { org, prefixes, name, number, plate } = ORIGINALS[index];
  const { type, ...fields } = {
    org_name: org,
    callsign: `${prefixes[prefixIndex] ?? ''}${prefixSeparator}${spacings[0](name)} ${spacings[1](number)}`[
      caseMethod
    ](),
    type: 'MTW',
    plate: spacings[2](plate)[caseMethod](),
    [missingField]: '',
  };
  return { ...fields, vehicles: [{ type, plate: fields.plate, is_trailer: false }] };
}

/** The units that `createSpellingVariant` spells differently, by `index`. */
export const ORIGINAL_RECORDS = ORIGINALS.map(({ org, prefixes, name, number, plate }) => ({
  org,
  org_name: org,
  callsign: `${prefixes[0]} ${name} ${number}`.trim(),
  plate,
  vehicles: [{ type: 'MTW', plate, is_trailer: false }],
}));

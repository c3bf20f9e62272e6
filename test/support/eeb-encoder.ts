import { deflateRawSync } from 'node:zlib';

function encodeVarint(value) {
  return value < 128 ? [value] : [(value % 128) + 128, ...encodeVarint(Math.floor(value / 128))];
}

function encodeString(text) {
  const bytes = Buffer.from(text);
  return [...encodeVarint(bytes.length), ...bytes];
}

function encodePerson(version, firstName, lastName, role, contacts) {
  return [
    [encodeString(firstName), encodeString(lastName), role << 6],
    version >= 3 ? 1 : [], // diet
    version >= 8 ? [2, 3, 4] : [], // additional_licenses
    version >= 10 ? encodeString('Nebenort') : [], // home_station
    [1, 0, encodeString('Maschinist')], // functions
    [contacts.length, contacts],
    [1, 5], // qualifications
  ];
}

function encodeVehicle(version, plate) {
  const flags = (version >= 9 ? 0x20 : 0) | (version >= 13 ? 0x40 : 0);
  return [
    flags,
    0,
    encodeString('LF 20'),
    encodeString(plate),
    version >= 9 ? 9 : [],
    version >= 13 ? 2 : [],
  ];
}

/** The record of a fire crew from Probedorf that uses every field that `version` has added. */
export function encodeTestRecord({
  version = 13,
  strength = [0, 1, 8],
  plate = 'XX-FW 112',
  notes = '',
} = {}) {
  const contacts = [
    [0x04, 5, 0x01, 0x23, 0x4f],
    ...(version >= 12 ? [[0x03, encodeString('Florian 1')]] : []),
  ];
  const fields = [
    [version, version >= 7 ? [0x42, 0x49, 0x38, 0] : [1, 10]], // schema_version, modified_at
    [2, 0, 0, encodeString('Löschgruppe'), 0, 1, 0, 1, encodeString('Probedorf')], // unit
    [version >= 11 ? 0x0c : 0, 1, 10, 4, 10, encodeString('Hochwasser')], // mission
    version >= 11 ? [0xe0, 1, 132, 0x38, 4, 132] : [], // period times
    [0x03, strength, 2], // personnel_flags, manual_strength, person count
    encodePerson(version, 'Olaf', 'Unlisted', 0, []),
    encodePerson(version, 'Mara', 'Test', 1, contacts),
    [1, encodeVehicle(version, plate)],
    [1, 9, version === 2 ? 2 : [], encodeVarint(300), 20, 0, 1], // needs
    notes ? [1, encodeString(notes)] : 0,
  ];
  return Buffer.from(fields.flat(Infinity));
}

/** The link of an unsigned container, or of one with `signerCount` dummy signatures. */
export function encodeQrText(record, signerCount = 0) {
  const signer = [...Buffer.alloc(96, 7), 3, 1, 1, 65];
  const signers = signerCount ? [0x43, signerCount, ...Array(signerCount).fill(signer).flat()] : [];
  const container = Buffer.concat([Buffer.from('EEB2'), Buffer.from(signers), deflateRawSync(record)]);
  return `https://erfassungsbogen.app/#${container.toString('base64url')}`;
}

import canonicalize from 'canonicalize';
import { hash } from 'node:crypto';
import { expect, test } from 'vitest';
import vectors from '../../../test/fixtures/log-format-vectors.json';
import { createTestPorts, openTestContext } from '../../../test/support/test-context';
import { createProfile } from '../profiles/profile-commands';
import { appendLogEntry } from './append-log-entry';
import { serializeContent, serializeHeader, serializePersonalData } from './canonical-parts';
import { EntryVerifier } from './entry-verifier';
import { toExportedEntry, toStoredEntry } from './exported-entry';
import { computeHashFromProofs, redactContent } from './redaction';
import { getChainHead, readEntryPages } from './stored-entries';
import { insertEntries } from './write-entries';

// The vectors were computed by a separate implementation of docs/log-format.md. Stored hashes cannot be migrated,
// so a failure here means that the code is wrong, never the vectors.

const computeSha256 = (text) => hash('sha256', text);
const roundTripJson = (value) => JSON.parse(JSON.stringify(value));
const createWordRedactor = (redactedWords) => (text) =>
  text.replace(/[^ \n]+/g, (word) => (redactedWords.includes(word) ? '[anonymised]' : word));

function verifyEntries(entries) {
  const verifier = new EntryVerifier(computeSha256);
  for (const entry of entries) {
    const chainBreak = verifier.verifyEntry(toStoredEntry(entry));
    if (chainBreak) return chainBreak;
  }
  return verifier.verifyEnd();
}

function createAnonymisedEntries() {
  return structuredClone(
    vectors.entries.map((entry) => ({
      ...entry,
      personal_data: null,
      content: vectors.redactions.find(({ seq }) => seq === entry.header.seq)?.content ?? entry.content,
    })),
  );
}

test('appendLogEntry reproduces the version 1 vectors @req:hash-chain', async () => {
  const { ports } = createTestPorts();
  let uuidCount = 0;
  let saltCount = 0;
  ports.cryptoProvider.createUuid = () => `00000000-0000-4000-8000-${String(++uuidCount).padStart(12, '0')}`;
  ports.cryptoProvider.createRandomBytes = (byteCount) => new Uint8Array(byteCount).fill(++saltCount);
  const context = await openTestContext(ports);
  const writer = await createProfile(context, { name: 'Alex Example', role: 'Leader' });
  const deploymentId = vectors.entries[0].header.deployment_id;

  for (const entry of structuredClone(vectors.entries)) {
    const { header, content, personal_data } = entry;
    if (personal_data.changes) content.event.changes[0].field_values.contact_name = 'Mara Test';
    await context.runTransaction([], async (transaction) => {
      // Only earlier releases write an entry without an event.
      if (!content.event) {
        uuidCount++;
        saltCount += 2;
        return insertEntries(transaction, [toStoredEntry(entry)]);
      }
      const previous = await getChainHead(transaction, deploymentId);
      const target = { ...ports, transaction, deploymentId, now: header.ts, writer, previous };
      await appendLogEntry(target, { ...header, ...content, ...personal_data });
    });
  }

  const { value: entries } = await readEntryPages(context.database, deploymentId).next();
  expect(roundTripJson(entries.map(toExportedEntry))).toEqual(vectors.entries);
});

test('the fixed key order equals RFC 8785', () => {
  for (const entry of vectors.entries) {
    const storedEntry = toStoredEntry(entry);
    expect(serializeHeader(storedEntry)).toBe(canonicalize(entry.header));
    expect(serializeContent(storedEntry)).toBe(canonicalize(entry.content));
    expect(serializePersonalData(storedEntry)).toBe(canonicalize(entry.personal_data));
  }
});

test.each(vectors.redactions)(
  'redacting entry $seq word by word reproduces its proofs @req:anonymisation',
  (redaction) => {
    let entry = toStoredEntry(vectors.entries[redaction.seq - 1]);
    for (const word of redaction.hidden_words)
      entry = { ...entry, ...redactContent(entry, createWordRedactor([word]), computeSha256) };

    expect(roundTripJson(toExportedEntry(entry).content)).toEqual(redaction.content);
    expect(computeHashFromProofs(entry, computeSha256)).toBe(entry.redactable_hash);
  },
);

test('redaction never replaces an id, enum or timestamp', () => {
  const entry = toStoredEntry(vectors.entries[0]);
  const protectedWords = ['active', 'deployment', 'deployment_created', entry.ts, entry.deployment_id];
  expect(redactContent(entry, createWordRedactor(protectedWords), computeSha256)).toBeNull();
});

test('the original and the anonymised log verify', () => {
  expect(verifyEntries(vectors.entries)).toBeNull();
  expect(verifyEntries(createAnonymisedEntries())).toBeNull();
});

test.each([
  ['a changed word', 3, (content) => (content.text = content.text.replace('called', 'left'))],
  ['a changed number', 2, (content) => (content.event.changes[0].field_values.crew = 80)],
  ['a removed space', 3, (content) => (content.text = content.text.replace('  ', ' '))],
  [
    'an added __proto__ key',
    2,
    (content) => Object.defineProperty(content.event, '__proto__', { value: 1, enumerable: true }),
  ],
  ['an extra proof', 3, (content) => content.redaction_proofs.push('0'.repeat(64))],
  [
    'a character moved into its proof',
    3,
    (content) => {
      content.control_mark = 'one';
      content.redaction_proofs[0] += 'd';
    },
  ],
  [
    'a redacted enum with its correct word hash',
    2,
    (content) => {
      // The word "expected" follows the entity id, the entity type and the contact's placeholder.
      content.event.changes[0].field_values.state = '[anonymised]';
      content.redaction_proofs[3] = computeSha256(`${content.redaction_proofs[3]}expected`);
    },
  ],
])('%s in a redacted entry is a break @req:tamper-detection', (_name, seq, alterContent) => {
  const entries = createAnonymisedEntries();
  alterContent(entries[seq - 1].content);
  expect(verifyEntries(entries)).toEqual({ seq, cause: 'content' });
});

test('omissions are a break unless the log is archived and has no personal data', () => {
  expect(verifyEntries(createAnonymisedEntries().slice(0, 3))).toEqual({ seq: 1, cause: 'personal_data' });
  expect(verifyEntries(vectors.entries.with(1, { ...vectors.entries[1], personal_data: null }))).toEqual({
    seq: 2,
    cause: 'personal_data',
  });
  expect(
    verifyEntries(vectors.entries.with(2, { ...vectors.entries[2], content: vectors.redactions[1].content })),
  ).toEqual({ seq: 3, cause: 'content' });
});

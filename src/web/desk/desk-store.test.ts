import { expect, test } from 'vitest';
import { createTestBrowser } from '../../../test/support/test-browser';
import { startTestServer } from '../../../test/support/test-server';
import { createCommandExecutor } from '../../core/commands/execute-command';
import { listLogEntries } from '../../core/logbook/entry-queries';
import { listCompletions } from '../../domain/desk/list-completions';
import { isBackdated } from '../../domain/logbook/readable-entry';
import { toTimestamp } from '../../domain/time/timestamp';
import { listAmendmentNotes } from '../../i18n/format-entry';
import { DESK_QUERIES } from '../../server/queries/desk-queries';
import { createJsonStorage } from '../shared/json-storage';
import { createDeskStore } from './desk-store';
import { createCorrectionDraft, createEntryDraft, createRequestDraft, editDraft } from './drafts/draft';
import { buildDraftCommand, restoreDraft } from './drafts/draft-commands';
import { createDraftStore } from './drafts/draft-store';
import { listKindOptions, parseKindValue } from './drafts/required-kinds';

async function startDesk() {
  const server = await startTestServer();
  const client = createTestBrowser(server).openTab({ level: 'desk' });
  const store = createDeskStore(
    client,
    createJsonStorage(() => null),
  );
  await client.synchronize();

  async function listAllEntries(filter, beforeSeq) {
    const page = await listLogEntries(server.getContext().database, server.deploymentId, filter, beforeSeq);
    return [...page.items, ...(page.nextCursor ? await listAllEntries(filter, page.nextCursor) : [])];
  }

  const executeCommand = createCommandExecutor(server.getContext(), server.deploymentId);
  return { server, client, store, executeCommand, listAllEntries };
}

function createDraftContext(time = '2025-03-14T12:00:00+01:00') {
  return { language: 'en', clock: { getNowMs: () => Date.parse(time), toServerTimestamp: toTimestamp } };
}

function typeValues(draft, values) {
  return editDraft(draft, { values: { ...draft.values, ...values } }, createDraftContext().clock);
}

const typeTime = (text) => ({ text, typedAtMs: createDraftContext().clock.getNowMs() });

test('the logbook, a search and the open entries equal the phone’s after each change', async () => {
  const { client, store, executeCommand, listAllEntries } = await startDesk();
  const filter = { searchText: 'dike', kind: null };
  store.searchResults.setFilter(filter);
  for (const [commandName, input, expectedOpenSeqs] of [
    ['addLogEntry', { text: 'Dike leaks', control_mark: 'Open' }, [2]],
    ['addLogEntry', { text: 'Fuel', control_mark: 'Offen' }, [2, 3]],
    ['correctLogEntry', { original_seq: 2, text: 'Dam leaks', control_mark: 'Open' }, [4, 3]],
    ['resolveEntry', { seq: 2 }, [3]],
    ['reopenEntry', { seq: 2 }, [4, 3]],
    ['correctLogEntry', { original_seq: 3, text: 'Fuel at the dike' }, [4]],
  ]) {
    await executeCommand(commandName, input);
    await client.synchronize();
    expect(store.allEntries.getLog().entries).toEqual(await listAllEntries());
    expect(store.searchResults.getLog().entries).toEqual(await listAllEntries(filter));
    expect(store.openEntries.getList().items.map(({ seq }) => seq)).toEqual(expectedOpenSeqs);
  }
});

test('a loaded entry is marked once it is reverted, as on the phone', async () => {
  const { server, client, store, executeCommand, listAllEntries } = await startDesk();
  await server.checkInTestUnit();
  await client.synchronize();
  await executeCommand('revertEntries', { seqs: [2] });
  await client.synchronize();
  for (const entries of [store.allEntries.getLog().entries, await listAllEntries()])
    expect(entries.map((entry) => listAmendmentNotes(entry, 'en'))).toEqual([
      [],
      [{ seq: 3, text: 'Undo in no. 3' }],
      [],
    ]);
});

test('the live list is bounded, and paging leaves no gap after a backlog', async () => {
  const { client, store, executeCommand, listAllEntries } = await startDesk();
  const { getLog, requestOlderEntries } = store.allEntries;
  for (const entryCount of [41, 40, 40, 40, 40, 5]) {
    for (let index = 0; index < entryCount; index++) await executeCommand('addLogEntry', { text: 'Level' });
    await client.synchronize();
  }
  expect(getLog().entries).toHaveLength(200);
  while (getLog().next_before_seq !== null) {
    requestOlderEntries();
    await client.synchronize();
  }
  expect(getLog().entries).toEqual(await listAllEntries());
});

test('the terminal token is refused every query of the desk', async () => {
  const { sendQuery } = await startTestServer();
  for (const query of DESK_QUERIES)
    expect(await sendQuery(query, {})).toMatchObject({ status: 403, error: { code: 'access_denied' } });
});

test('a request reaches the phone, and is listed before the other tasks', async () => {
  const { server, client, store, executeCommand } = await startDesk();
  const unit = await server.checkInTestUnit({ callsign: 'Florian 1' });
  await executeCommand('createTask', { title: 'Sandbags', priority: 'high', unit_ids: [unit.id] });
  const draft = typeValues(createRequestDraft(), { required_count: ' 3', required_category: 'pump' });
  client.enqueueCommand(buildDraftCommand({ ...draft, dueTime: typeTime('1400') }, createDraftContext()));
  const [command] = client.getState().entries;
  const restoredDraft = restoreDraft(command, null, createDraftContext());
  expect(buildDraftCommand(restoredDraft, createDraftContext()).input).toEqual(command.input);
  await client.synchronize();
  expect(store.openTasks.getList().items).toMatchObject([
    { title: '3 Pumps', missing_count: 3, due_at: '2025-03-14T14:00:00+01:00' },
    { title: 'Sandbags', missing_count: 0, unit_labels: ['#1 Florian 1'] },
  ]);
});

test('a request can require a vehicle type', async () => {
  const { client, store } = await startDesk();
  for (const selectedLabel of ['Excavator', 'Pumps']) {
    const [value] = listKindOptions('en-US').find(([, label]) => label === selectedLabel);
    const draft = typeValues(createRequestDraft(), { required_count: '3', ...parseKindValue(value) });
    client.enqueueCommand(buildDraftCommand(draft, createDraftContext()));
  }
  await client.synchronize();
  expect(store.openTasks.getList().items).toMatchObject([
    { title: '3 × Excavator', required_vehicle_type: 'Excavator' },
    { title: '3 Pumps', required_vehicle_type: null },
  ]);
});

test('an interrupted message keeps the time at which typing began, unless the field is cleared', () => {
  const draft = typeValues(createEntryDraft(), { text: 'Dike' });
  const getTimeMs = (savedDraft, time) =>
    buildDraftCommand(savedDraft, createDraftContext(`2025-03-14T${time}:00+01:00`)).timeMs;
  expect(getTimeMs(draft, '12:02')).toBeUndefined();
  expect(getTimeMs(draft, '12:20')).toBe(Date.parse('2025-03-14T12:00:00+01:00'));
  expect(getTimeMs({ ...draft, eventTime: typeTime('') }, '12:20')).toBeUndefined();
  expect(() => getTimeMs({ ...draft, eventTime: typeTime('1230') }, '12:00')).toThrow('day_ambiguous');
});

test('an entry that crosses a minute boundary in transit is not backdated', () => {
  const ts = '2025-03-14T12:01:00+01:00';
  expect(isBackdated({ ts, occurred_at: '2025-03-14T12:00:59+01:00' })).toBe(false);
  expect(isBackdated({ ts, occurred_at: '2025-03-14T12:00:00+01:00' })).toBe(true);
});

test('a correction is not applied to the same seq of another deployment', async () => {
  const { store } = await startDesk();
  const draft = typeValues(createCorrectionDraft(store.allEntries.getLog().entries[0], 'en'), { text: 'x' });
  expect(() => buildDraftCommand(draft, { ...createDraftContext(), deploymentId: 'successor' })).toThrow(
    'deployment_mismatch',
  );
});

test('a draft that the storage refuses is reported until it is stored', () => {
  let localStorage = null;
  const drafts = createDraftStore(createJsonStorage(() => localStorage));
  const draft = typeValues(createEntryDraft(), { text: 'Dike' });
  expect(drafts.getState().isPersisted).toBe(true);
  drafts.setActiveDraft(draft);
  expect(drafts.getState()).toMatchObject({ activeDraft: draft, isPersisted: false });
  localStorage = createTestBrowser().localStorage;
  drafts.setActiveDraft(draft);
  expect(drafts.getState()).toMatchObject({ activeDraft: draft, isPersisted: true });
});

test('a draft that one tab saves leaves the other tab’s form', () => {
  const storage = createJsonStorage(() => null);
  const firstTab = createDraftStore(storage);
  firstTab.setActiveDraft(typeValues(createEntryDraft(), { text: 'Dike' }));
  const secondTab = createDraftStore(storage);
  expect(secondTab.getState().activeDraft.values.text).toBe('Dike');
  secondTab.replaceActiveDraft(createEntryDraft());
  expect(firstTab.getState()).toMatchObject({ activeDraft: { values: { text: '' } }, inactiveDrafts: [] });
});

test.each([
  ['el', ['ELW 1', 'Pelikan 22/51']],
  ['2251', ['Pelikan 22/51']],
  ['ozt frau', ['Frau Öztürk']],
  ['ELW 1', []],
])('"%s" is completed to %j', (text, expectedCompletions) => {
  expect(listCompletions(['Pelikan 22/51', 'ELW 1', 'Frau Öztürk', 'ELW 1'], text)).toEqual(
    expectedCompletions,
  );
});

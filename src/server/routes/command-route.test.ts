import { expect, test } from 'vitest';
import { announceUnit } from '../../../test/support/commands';
import { CHECK_IN_INPUT } from '../../../test/support/core-access';
import { startTestServer } from '../../../test/support/test-server';
import { COMMANDS } from '../../core/commands/command-registry';
import { selectStoredEntries } from '../../core/hash-chain/stored-entries';
import { createChannelCodec } from '../../domain/lan/station-channel';
import { nobleCipher } from '../../web/station/noble-cipher';
import { STATION_QUERIES } from '../queries/query-registry';

const ALLOWED_LEVELS_BY_TOKEN = { viewer: [], terminal: ['terminal'], desk: ['terminal', 'desk'] };

const listEntries = ({ getContext, deploymentId }) =>
  selectStoredEntries(getContext().database, deploymentId).where('entry.seq', '>', 1).execute();

test('each token is refused every command and query above its level @req:lan-authentication', async () => {
  const server = await startTestServer();
  for (const [level, allowedLevels] of Object.entries(ALLOWED_LEVELS_BY_TOKEN)) {
    for (const [commandName, { accessLevel }] of Object.entries(COMMANDS)) {
      const { status } = await server.sendCommand(commandName, {}, { level });
      expect(status, `${level} ${commandName}`).toBe(allowedLevels.includes(accessLevel) ? 400 : 403);
    }
    for (const query of STATION_QUERIES) {
      const { status } = await server.sendQuery(query, 'invalid', { level });
      expect(status, `${level} ${query.name}`).toBe(allowedLevels.includes(query.accessLevel) ? 400 : 403);
    }
  }
  expect((await server.sendCommand('constructor', {})).error.fields).toHaveProperty('command_name');
  expect(await listEntries(server)).toEqual([]);
});

test('no station may run a command that can reach another deployment', () => {
  const stationCommands = Object.values(COMMANDS).filter(({ accessLevel }) => accessLevel !== 'leader');
  expect(new Set(stationCommands.map(({ scope }) => scope))).toEqual(new Set(['deployment']));
});

test('a repeated command is logged once, under its operator with the station as the role', async () => {
  const server = await startTestServer();
  const sendCheckIn = (options) => server.sendCommand('checkInUnit', CHECK_IN_INPUT, options);
  const results = await Promise.all([1, 2].map(() => sendCheckIn({ command_id: 'a'.repeat(32) })));
  expect(results.map(({ value }) => value.seqs)).toEqual([[2], [2]]);
  await sendCheckIn({ level: 'desk', station: { name: '', operator_name: 'Kim Test' } });
  await sendCheckIn();
  expect((await sendCheckIn({ deployment_id: 'other' })).error.code).toBe('deployment_mismatch');
  expect(await listEntries(server)).toMatchObject([
    { writer_name: 'Robin Test', writer_role: 'North gate', writer_number: 2 },
    { writer_name: 'Kim Test', writer_role: 'Desk', writer_number: 3 },
    { writer_name: 'Robin Test', writer_number: 2 },
  ]);
});

test("without an operator, a station cannot write under the phone's writer", async () => {
  const { sendCommand, checkInTestUnit } = await startTestServer();
  const input = { unit_ids: [(await checkInTestUnit()).id] };
  const { error } = await sendCommand('checkOutUnits', input, { station: { operator_name: ' ' } });
  expect(Object.keys(error.fields)).toEqual(['station.operator_name']);
});

test("a command can name a unit by its check-in's key or by its announced unit", async () => {
  const { sendCommand, listUnits, getContext, deploymentId } = await startTestServer();
  const [announced_unit_id] = (await announceUnit(getContext(), deploymentId, { callsign: 'Florian 1' }))
    .entity_ids;
  await sendCommand('checkInUnit', { ...CHECK_IN_INPUT, announced_unit_id });
  await sendCommand('checkInUnit', { ...CHECK_IN_INPUT, idempotency_key: 'key-1' });
  expect((await sendCommand('checkOutUnits', { unit_ids: ['key-1', 'key-2'] })).status).toBe(404);
  expect(await listUnits()).toHaveLength(2);
  await sendCommand('checkOutUnits', { unit_ids: [announced_unit_id, 'key-1'] });
  expect(await listUnits()).toEqual([]);
});

test('the PIN is checked before the key, and a wrong key does not count toward the limiter @req:lan-authentication', async () => {
  const { share, sendCommand, getSession } = await startTestServer();
  await share.setStationPin('4711');
  const headers = { 'X-Station-Pin': '4711' };
  const linkKey = getSession().linkKeys.desk;
  const getErrorCode = async (options) =>
    (await sendCommand('checkInUnit', CHECK_IN_INPUT, options)).error?.code;
  expect(await getErrorCode({ linkKey })).toBe('station_pin_required');
  for (let index = 0; index < 6; index++)
    expect(await getErrorCode({ linkKey, headers })).toBe('link_key_invalid');
  expect(await getErrorCode({ headers })).toBeUndefined();
});

test('a message is bound to its route and direction, and a response to its request', () => {
  const codec = createChannelCodec(nobleCipher, 'key', '/api/commands');
  const [request, otherRequest] = [codec.encryptRequest({ id: 1 }), codec.encryptRequest({ id: 1 })];
  const response = codec.encryptResponse({ value: 2 }, request);
  expect([codec.decryptRequest(request), codec.decryptResponse(response, request)]).toEqual([
    { id: 1 },
    { value: 2 },
  ]);
  expect([
    createChannelCodec(nobleCipher, 'key', '/api/queries').decryptRequest(request),
    codec.decryptResponse(response, otherRequest),
    codec.decryptResponse(request, request),
    codec.decryptRequest(response),
    codec.decryptRequest(request.subarray(0, 5)),
  ]).toEqual(Array(5).fill(null));
});

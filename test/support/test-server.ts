import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { onTestFinished } from 'vitest';
import { createFakeClock } from '../../dev/fakes/fake-clock';
import { createChannelCodec } from '../../src/domain/lan/station-channel';
import { createApiClient } from '../../src/web/shared/api-client';
import { createJsonStorage } from '../../src/web/shared/json-storage';
import { nobleCipher } from '../../src/web/station/noble-cipher';
import { CHECK_IN_INPUT } from './core-access';
import { createTemporaryDirectory, START_TIME } from './test-context';
import { startTestPhone } from './test-phone';

/** A sharing phone with a fake clock, and clients for its loopback port. It is locked when the test ends. */
export async function startTestServer(portOverrides = {}) {
  const clock = createFakeClock(START_TIME);
  const phone = await startTestPhone(createTemporaryDirectory(), { clock, ...portOverrides });
  onTestFinished(phone.stopPhone);
  const getOrigin = () => `http://127.0.0.1:${phone.getSession().port}`;

  /** Uses the terminal token unless `token` is given; null sends none. */
  async function sendRequest(path, { token = phone.getSession().tokens.terminal, headers, ...options } = {}) {
    const response = await fetch(getOrigin() + path, {
      ...options,
      headers: { ...(token && { Authorization: `Bearer ${token}` }), ...headers },
    });
    const text = await response.text();
    const isJson = text && response.headers.get('Content-Type').startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      text,
      json: isJson ? JSON.parse(text) : null,
    };
  }

  const postCheckIn = (input = {}, headers = {}) =>
    sendRequest('/api/checkin', {
      method: 'POST',
      headers,
      body: JSON.stringify({ ...CHECK_IN_INPUT, ...input }),
    });

  /** Resolves to `{isOk, value}` or `{isOk, status, error}`. Token and key are those of `level`. */
  function sendEncrypted(path, value, { level = 'terminal', linkKey, headers, station } = {}) {
    const { tokens, linkKeys } = phone.getSession();
    const codec = createChannelCodec(nobleCipher, linkKey ?? linkKeys[level] ?? '', path);
    const identity = { id: `${level}-1`, name: 'North gate', operator_name: 'Robin Test', ...station };
    const sendApiRequest = createApiClient(
      getOrigin(),
      tokens[level],
      createJsonStorage(() => null),
    );
    return sendApiRequest(path, { headers, message: { codec, value: { ...value, station: identity } } });
  }

  const sendQuery = ({ name }, input, options) =>
    sendEncrypted('/api/queries', { query_name: name, input }, options);

  const sendCommand = (
    command_name,
    input,
    {
      command_id = randomBytes(16).toString('hex'),
      deployment_id = phone.deploymentId,
      confirmations,
      ...options
    } = {},
  ) =>
    sendEncrypted(
      '/api/commands',
      { command_id, command_name, deployment_id, confirmations, input },
      options,
    );

  /** `responsePromise` resolves to all received text once the server has closed the connection. */
  async function openSocket() {
    const socket = connect({ port: phone.getSession().port, host: '127.0.0.1', noDelay: true });
    onTestFinished(() => socket.destroy());
    const chunks = [];
    socket.on('data', (chunk) => chunks.push(chunk)).on('error', () => undefined);
    const responsePromise = new Promise((resolve) =>
      socket.once('close', () => resolve(Buffer.concat(chunks).toString())),
    );
    await once(socket, 'connect');
    return { socket, responsePromise };
  }

  return { ...phone, clock, getOrigin, sendRequest, postCheckIn, sendQuery, sendCommand, openSocket };
}

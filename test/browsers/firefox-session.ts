import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { WebSocket } from 'ws';

const PREFERENCES = {
  // Firefox's own services are then unreachable, as they are on a staging area's network.
  'network.dns.disabled': true,
  'intl.accept_languages': 'en',
};

async function connectBidi(url) {
  const socket = new WebSocket(url);
  await once(socket, 'open');
  socket.on('error', () => undefined);
  socket.on('message', (data) => {
    const message = JSON.parse(data);
    socket.emit(`response ${message.id}`, message);
  });
  let lastId = 0;
  return async (method, params) => {
    socket.send(JSON.stringify({ id: ++lastId, method, params }));
    const [{ error, message, result }] = await once(socket, `response ${lastId}`);
    if (error || result.exceptionDetails)
      throw new Error(`${method}: ${message ?? result.exceptionDetails.text}`);
    return result;
  };
}

/** Headless Firefox over WebDriver BiDi. */
export async function startFirefoxSession({ homeDirectory, startProcess }) {
  const preferenceLines = Object.entries(PREFERENCES).map(
    ([name, value]) => `user_pref("${name}", ${JSON.stringify(value)});\n`,
  );
  await writeFile(path.join(homeDirectory, 'user.js'), preferenceLines);
  const options = ['--headless', '--no-remote', '--remote-debugging-port=0', '--profile', homeDirectory];
  const waitForOutput = await startProcess('firefox-esr', options);
  const [, origin] = await waitForOutput(/listening on (ws:\S+)\n/);
  const sendCommand = await connectBidi(`${origin}/session`);
  await sendCommand('session.new', {
    capabilities: { alwaysMatch: { unhandledPromptBehavior: { default: 'accept' } } },
  });
  const { context } = await sendCommand('browsingContext.create', { type: 'tab' });
  await sendCommand('browsingContext.setViewport', { context, viewport: { width: 1366, height: 900 } });
  return {
    loadUrl: (url) => sendCommand('browsingContext.navigate', { context, url, wait: 'complete' }),
    evaluateText: async (expression) =>
      (await sendCommand('script.evaluate', { expression, target: { context }, awaitPromise: true })).result
        .value,
    performActions: (actions) => sendCommand('input.performActions', { context, actions }),
  };
}

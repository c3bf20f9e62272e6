import { vi } from 'vitest';
import { findFreePort } from '../../dev/host/find-free-port';

/** WebKitGTK on a virtual display, over WebDriver. Its screenshot command hangs on a page that does not repaint. */
export async function startWebKitSession({ startProcess }) {
  const waitForOutput = await startProcess('Xvfb', [
    '-displayfd',
    '1',
    '-screen',
    '0',
    '1920x1200x24',
    '-noreset',
  ]);
  const [, displayNumber] = await waitForOutput(/^(\d+)\n/m);
  const port = await findFreePort();
  await startProcess('WebKitWebDriver', ['--host=127.0.0.1', `--port=${port}`], {
    DISPLAY: `:${displayNumber}`,
    NO_AT_BRIDGE: '1',
    WEBKIT_DISABLE_COMPOSITING_MODE: '1',
  });

  async function sendRequest(path, body) {
    const response = await fetch(
      `http://127.0.0.1:${port}${path}`,
      body && { method: 'POST', body: JSON.stringify(body) },
    );
    const { value } = await response.json();
    if (!response.ok) throw new Error(`${path}: ${value.error} ${value.message}`);
    return value;
  }

  await vi.waitFor(() => sendRequest('/status'), { timeout: 60_000 });
  const { sessionId } = await sendRequest('/session', {
    capabilities: {
      alwaysMatch: {
        unhandledPromptBehavior: 'accept',
        'webkitgtk:browserOptions': { args: ['--automation', '--geometry=1366x900'] },
      },
    },
  });
  const sendCommand = (name, body) => sendRequest(`/session/${sessionId}/${name}`, body);
  return {
    loadUrl: (url) => sendCommand('url', { url }),
    evaluateText: (expression) => sendCommand('execute/sync', { script: `return ${expression}`, args: [] }),
    performActions: (actions) => sendCommand('actions', { actions }),
  };
}

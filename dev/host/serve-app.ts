import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as waitForDuration } from 'node:timers/promises';
import { spawnExpo } from './expo-cli';
import { findFreePort } from './find-free-port';
import { createNodePorts } from './node-ports';
import { startHost } from './start-host';
import { createProxySource, type WebAppSource } from './web-app-source';

const DEFAULT_PORT = 8081;
const POLL_INTERVAL_MS = 200;

async function waitForResponse(url: string): Promise<Response> {
  for (;;) {
    const response = await fetch(url).catch(() => null);
    if (response) return response;
    await waitForDuration(POLL_INTERVAL_MS);
  }
}

/** Requests the page's script once, so that Metro has built it when the first browser arrives. */
async function buildBundle(metroUrl: string): Promise<void> {
  const html = await (await waitForResponse(metroUrl)).text();
  const scriptPath = /<script src="([^"]+)"/.exec(html)?.[1] ?? '';
  await (await waitForResponse(metroUrl + scriptPath)).arrayBuffer();
}

function deferSource(source: WebAppSource, readiness: Promise<unknown>): WebAppSource {
  return {
    handleRequest: (request, response) => void readiness.then(() => source.handleRequest(request, response)),
    handleUpgrade: (request, socket) => void readiness.then(() => source.handleUpgrade(request, socket)),
  };
}

/** Runs the host on `PORT` with Metro behind it, and exits the process on a signal or when Metro exits. */
export async function serveApp(dataDirectory: string): Promise<void> {
  const metroPort = String(await findFreePort());
  const metroUrl = `http://localhost:${metroPort}`;
  const host = await startHost({
    port: Number(process.env.PORT || DEFAULT_PORT),
    ports: createNodePorts(dataDirectory, process.env.LAN_HOST || undefined),
    webAppSource: deferSource(createProxySource(metroUrl), waitForResponse(metroUrl)),
  }).catch((error: Error) => {
    console.error(`Cannot start the dev host; set PORT to a free port. ${error.message}`);
    return process.exit(1);
  });

  // Metro's standard output would advertise its internal port, where the app has no host.
  const metro = spawnExpo(['start', 'dev', '--localhost', '--port', metroPort], { stdout: 'ignore' });
  for (const eventName of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit']) process.on(eventName, () => metro.kill());
  void once(metro, 'exit').then(async ([exitCode]) => {
    await host.close();
    process.exit(metro.killed ? 0 : (exitCode ?? 1));
  });

  console.log('Bundling the app. The first start takes about a minute.');
  await buildBundle(metroUrl);
  console.log(`Ready: open ${host.url} (data directory: ${path.resolve(dataDirectory)})`);
}

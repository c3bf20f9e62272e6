import { readFile } from 'node:fs/promises';
import { request as sendRequest, type IncomingMessage, type RequestListener } from 'node:http';
import { connect } from 'node:net';
import path from 'node:path';
import { pipeline, type Duplex } from 'node:stream';

/** Answers the requests for the app's page, scripts and assets. */
export interface WebAppSource {
  handleRequest: RequestListener;
  handleUpgrade(request: IncomingMessage, socket: Duplex): void;
}

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.png': 'image/png',
  '.ttf': 'font/ttf',
};

/** Serves the output of `expo export`. A path without an extension is a route of the app. */
export function createStaticSource(exportDirectory: string): WebAppSource {
  return {
    handleRequest(request, response) {
      // The URL parser removes dot segments, so the path stays inside `exportDirectory`.
      const { pathname } = new URL(`http://localhost${request.url}`);
      const filePath = path.join(exportDirectory, path.extname(pathname) ? pathname : 'index.html');
      const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
      readFile(filePath).then(
        (content) => response.writeHead(200, { 'Content-Type': contentType }).end(content),
        () => response.writeHead(404).end(),
      );
    },
    handleUpgrade: (_request, socket) => void socket.destroy(),
  };
}

/** Forwards requests, and the WebSockets of fast refresh, to the dev server at `serverUrl`. */
export function createProxySource(serverUrl: string): WebAppSource {
  const { hostname, port } = new URL(serverUrl);
  return {
    handleRequest(request, response) {
      const { method, url, headers } = request;
      const upstream = sendRequest(
        { hostname, port, method, path: url, headers, agent: false },
        (upstreamResponse) => {
          // `pipeline` throws for a destroyed destination, which a reload during bundling leaves behind.
          if (response.destroyed) return void upstreamResponse.destroy();
          pipeline(
            upstreamResponse,
            response.writeHead(upstreamResponse.statusCode ?? 502, upstreamResponse.headers),
            () => undefined,
          );
        },
      );
      request.pipe(upstream).on('error', () => response.destroy());
    },
    handleUpgrade(request, socket) {
      const headerLines = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}\r\n`);
      const upstream = connect(Number(port), hostname);
      upstream.write(`GET ${request.url} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
      pipeline(socket, upstream, socket, () => undefined);
    },
  };
}

import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { connect } from 'node:net';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { runInThisContext } from 'node:vm';
import { openPickedFile } from '../../dev/host/node-file-store';
import { createNodePorts } from '../../dev/host/node-ports';
import { lowCostCryptoProvider } from '../support/low-cost-crypto';
import { restrictGlobals } from './restrict-globals';

// The child process of phone-runtime.test.ts. `directory` holds the bundle and the input files.

const [, , directory, lanPort] = process.argv;
const readBytes = (filePath) => new Uint8Array(readFileSync(path.resolve(directory, filePath)));

const environment = {
  ports: {
    ...createNodePorts(directory),
    cryptoProvider: lowCostCryptoProvider,
    // Playwright needs Node's globals, so Chromium has printed the page in advance.
    pdfPrinter: { printHtml: async () => readBytes('page.pdf') },
  },
  lanPort: Number(lanPort),
  openPickedFile,
  readBytes,
  async sendRequest(port, requestText) {
    const socket = connect(port, '127.0.0.1');
    await once(socket, 'connect');
    socket.write(requestText);
    return text(socket);
  },
};

restrictGlobals();
const { runScenario } = runInThisContext(`${readFileSync(path.join(directory, 'scenario.js'))}; scenario`);
runScenario(environment).then((results) => console.log(JSON.stringify(results)));

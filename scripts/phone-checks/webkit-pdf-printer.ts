import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { PdfPrinter } from '../../src/core/ports/pdf-printer';

const PREREQUISITES_MESSAGE = 'it needs the Debian packages python3-gi, gir1.2-webkit2-4.1, xvfb and xauth';

interface WebKitPdfPrinter extends PdfPrinter {
  close(): void;
}

/** Prints with WebKitGTK on a virtual display, through files in `temporaryDirectory`. */
export async function startWebKitPdfPrinter(temporaryDirectory: string): Promise<WebKitPdfPrinter> {
  const scriptPath = path.join(__dirname, 'print_with_webkit.py');
  const child = spawn('xvfb-run', ['--auto-servernum', '/usr/bin/python3', scriptPath], {
    // GTK translates the name of its file printer.
    env: { ...process.env, GTK_PRINT_BACKENDS: 'file', LC_ALL: 'C.UTF-8', LANGUAGE: 'C', NO_AT_BRIDGE: '1' },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  await once(child, 'spawn').catch((cause: unknown) => {
    throw new Error(`Cannot start WebKitGTK; ${PREREQUISITES_MESSAGE}`, { cause });
  });
  // An early exit is reported by the missing response.
  child.stdin.on('error', () => undefined);
  const responses = createInterface(child.stdout)[Symbol.asyncIterator]();
  let requestCount = 0;
  return {
    async printHtml(html, layout) {
      const outputPath = path.join(temporaryDirectory, `webkit-${requestCount++}.pdf`);
      child.stdin.write(`${JSON.stringify({ html, layout, output_path: outputPath })}\n`);
      const { value = `the process ended; ${PREREQUISITES_MESSAGE}` } = await responses.next();
      if (value !== 'ok') throw new Error(`WebKitGTK failed: ${value}`);
      return new Uint8Array(await readFile(outputPath));
    },
    close: () => void child.stdin.end(),
  };
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

const PREREQUISITES_MESSAGE = 'it needs the Debian packages firefox-esr, webkit2gtk-driver and xvfb';

/** Processes with a temporary home directory. They and their descendants end with the test. */
export async function createProcessScope() {
  const homeDirectory = await mkdtemp(path.join(tmpdir(), 'browser-'));
  const children = [];

  /** Resolves to a function that waits until the process's output matches a pattern. */
  async function startProcess(command, commandArguments, variables = {}) {
    const env = { PATH: process.env.PATH, HOME: homeDirectory, LC_ALL: 'C.UTF-8', ...variables };
    const child = spawn(command, commandArguments, { env, detached: true });
    await once(child, 'spawn').catch((cause) => {
      throw new Error(`Cannot start command=${command}; ${PREREQUISITES_MESSAGE}`, { cause });
    });
    const exitPromise = once(child, 'exit');
    children.unshift({ child, exitPromise });
    let output = '';
    const streams = [child.stdout, child.stderr];
    for (const stream of streams) stream.on('data', (chunk) => (output += chunk));
    return (pattern) =>
      new Promise((resolve, reject) => {
        const checkOutput = () => pattern.test(output) && resolve(pattern.exec(output));
        for (const stream of streams) stream.on('data', checkOutput);
        checkOutput();
        void exitPromise.then(() => reject(new Error(`command=${command} exited with output: ${output}`)));
      });
  }

  async function stopProcesses() {
    for (const { child, exitPromise } of children) {
      if (child.exitCode === null && child.signalCode === null) process.kill(-child.pid, 'SIGKILL');
      await exitPromise;
    }
    await rm(homeDirectory, { recursive: true, force: true, maxRetries: 10 });
  }

  onTestFinished(stopProcesses);
  return { homeDirectory, startProcess };
}

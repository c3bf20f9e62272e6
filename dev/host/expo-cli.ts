import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** No telemetry, version check or DevTools download, and no edit of tsconfig.json. */
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  // The URL of a lazy chunk cannot address a file outside the project root dev/.
  EXPO_NO_METRO_LAZY: '1',
};

interface ExpoOptions {
  workingDirectory?: string;
  stdout?: 'inherit' | 'ignore';
}

export function spawnExpo(
  cliArguments: string[],
  { workingDirectory = PROJECT_DIRECTORY, stdout = 'inherit' }: ExpoOptions = {},
): ChildProcess {
  const nodeArguments = [
    '--require',
    require.resolve('./node-20-polyfills'),
    require.resolve('expo/bin/cli'),
  ];
  return spawn(process.execPath, [...nodeArguments, ...cliArguments], {
    cwd: workingDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: ['ignore', stdout, 'inherit'],
  });
}

export async function runExpo(cliArguments: string[], options?: ExpoOptions): Promise<void> {
  const [exitCode] = await once(spawnExpo(cliArguments, options), 'exit');
  if (exitCode !== 0) throw new Error(`expo ${cliArguments.join(' ')} failed: exitCode=${exitCode}`);
}

import { spawnSync } from 'node:child_process';
import { checkBundles } from './phone-checks/check-bundles';
import { checkNativeProjects } from './phone-checks/check-native-projects';

async function runPhoneChecks(): Promise<void> {
  await checkNativeProjects();
  await checkBundles();
  process.exitCode =
    spawnSync(process.execPath, [require.resolve('jest/bin/jest')], { stdio: 'inherit' }).status ?? 1;
}

void runPhoneChecks();

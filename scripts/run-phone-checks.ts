import { execFileSync } from 'node:child_process';
import { checkBundles } from './phone-checks/check-bundles';
import { checkNativeProjects } from './phone-checks/check-native-projects';
import { checkPrinting } from './phone-checks/check-printing';

const STEPS = new Map<string, () => unknown>([
  ['native-projects', checkNativeProjects],
  ['bundles', checkBundles],
  ['printing', checkPrinting],
  ['screens', () => execFileSync(process.execPath, [require.resolve('jest/bin/jest')], { stdio: 'inherit' })],
]);

/** Runs every step if `stepNames` is empty. */
async function runPhoneChecks(stepNames: string[]): Promise<void> {
  const unknownName = stepNames.find((name) => !STEPS.has(name));
  if (unknownName) throw new Error(`Unknown step "${unknownName}"; expected ${[...STEPS.keys()].join(', ')}`);
  for (const [name, runStep] of STEPS) {
    if (stepNames.length === 0 || stepNames.includes(name)) await runStep();
  }
}

void runPhoneChecks(process.argv.slice(2));

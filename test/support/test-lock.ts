import { onTestFinished } from 'vitest';
import { createLockController } from '../../src/core/lock/create-lock-controller';
import { createEventEmitter } from '../../src/domain/event-emitter';
import { lowCostCryptoProvider } from './low-cost-crypto';
import { createTestPorts } from './test-context';

export const PIN = '246810';

/** A controller as after a start of the app. It is locked when the test ends. */
export async function startLockController(ports) {
  const lock = createLockController(ports);
  onTestFinished(() => lock.lock());
  await lock.start();
  return lock;
}

/** A new, unlocked database. */
export async function setUpTestLock() {
  const visibilityChanges = createEventEmitter();
  const environment = createTestPorts({
    appStateSource: visibilityChanges,
    cryptoProvider: lowCostCryptoProvider,
  });
  const lock = await startLockController(environment.ports);
  await lock.setUpPin(PIN);
  return { ...environment, lock, context: lock.getState().context, setVisibility: visibilityChanges.emit };
}

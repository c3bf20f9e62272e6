import { randomInt } from 'node:crypto';
import { createNodePorts } from '../../dev/host/node-ports';
import { generatedAssets } from '../../generated/assets';
import { listUnits } from '../../src/core/units/list-units';
import { createApplication } from '../../src/create-application';
import { createEventEmitter } from '../../src/domain/event-emitter';
import { buildPageUrl } from '../../src/domain/share/share-state';
import { bindCheckIn, createWriterAndDeployment } from './core-access';
import { lowCostCryptoProvider } from './low-cost-crypto';
import { TEST_PIN } from './test-device';

/** The whole application without its UI, sharing a new deployment on a free loopback port. End with `stopPhone`. */
export async function startTestPhone(dataDirectory, portOverrides = {}) {
  const visibilityChanges = createEventEmitter();
  const ports = {
    ...createNodePorts(dataDirectory),
    appStateSource: visibilityChanges,
    cryptoProvider: lowCostCryptoProvider,
    ...portOverrides,
  };
  let { lock, share } = createApplication(ports, generatedAssets);
  const getContext = () => lock.getState().context;
  const getSession = () => share.getState().session;
  await lock.start();
  await lock.setUpPin(TEST_PIN);
  const { deploymentId } = await createWriterAndDeployment(getContext());
  await startOnStablePort(share, deploymentId);

  function waitForListening(isListening) {
    return new Promise((resolve) => {
      const checkState = () => getSession()?.isListening === isListening && resolve(unsubscribe());
      const unsubscribe = share.subscribe(checkState);
      checkState();
    });
  }

  return {
    ports,
    lock,
    share,
    deploymentId,
    getContext,
    getSession,
    waitForListening,
    setVisibility: visibilityChanges.emit,
    getPageUrl: (pageName) => buildPageUrl(pageName, getSession()),
    lockPhone: () => lock.lock().then(() => waitForListening(false)),
    unlockPhone: () => lock.unlockWithPin(TEST_PIN).then(() => waitForListening(true)),
    stopPhone: () => share.stopSharing().then(lock.lock),
    /** Starts and unlocks a second application on the same files. The properties `lock` and `share` keep the first. */
    async restartPhone() {
      await lock.lock().then(() => waitForListening(false));
      ({ lock, share } = createApplication(ports, generatedAssets));
      await lock.start();
      await lock.unlockWithPin(TEST_PIN).then(() => waitForListening(true));
    },
    checkInTestUnit: (input) => bindCheckIn(getContext(), deploymentId)(input),
    listUnits: async (id = deploymentId) =>
      (await listUnits(getContext().database, id, ports.clock.getNow())).units,
  };
}

async function startOnStablePort(share, deploymentId, remainingAttemptCount = 10) {
  try {
    await share.startSharing(deploymentId, createStablePort());
  } catch (error) {
    if (remainingAttemptCount === 0) throw error;
    await startOnStablePort(share, deploymentId, remainingAttemptCount - 1);
  }
}

/** Below the ephemeral range, so that no outgoing connection takes the port while the phone is locked. */
export function createStablePort() {
  return randomInt(20_000, 32_000);
}

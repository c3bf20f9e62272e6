import { createProfile } from '../../src/core/profiles/profile-commands';
import { bindCheckIn } from './core-access';
import { lowCostCryptoProvider } from './low-cost-crypto';
import { createTestDeployment, createTestPorts, openTestContext } from './test-context';

/** A deployment with four entries: its creation, and the check-ins of the plates AW-1 to AW-3. */
export async function createSourceDevice() {
  const device = await createTestDeployment({ cryptoProvider: lowCostCryptoProvider });
  for (const plate of ['AW-1', 'AW-2', 'AW-3'])
    await device.checkInTestUnit({ plate, contact_name: 'Mara Test' });
  return device;
}

/** A second device, on which `deploymentId` is yet to be restored. `writerName` null leaves it without a profile. */
export async function createTargetDevice({ deploymentId, clock }, writerName = 'Kim Spare') {
  const environment = createTestPorts({ cryptoProvider: lowCostCryptoProvider, clock });
  const context = await openTestContext(environment.ports);
  if (writerName) await createProfile(context, { name: writerName });
  const checkInTestUnit = bindCheckIn(context, deploymentId, {
    org: 'THW',
    leaders: 0,
    subleaders: 1,
    crew: 2,
  });
  return { ...environment, context, deploymentId, checkInTestUnit };
}

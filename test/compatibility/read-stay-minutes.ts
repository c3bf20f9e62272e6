import { readLogSnapshot } from '../../src/core/exports/read-log-snapshot';
import { verifyAllChains } from '../../src/core/hash-chain/verify-chain';
import { sumResourceMinutes } from '../../src/domain/exports/force-totals';
import { collectStays, getDeployedMinutes } from '../../src/domain/exports/stays';

const REPORT_TIME = '2025-03-15T12:00:00+01:00';

/** The minutes that the force report counts for each unit of the device, by unit id. */
export async function readStayMinutes(context) {
  const minutesByUnitId = {};
  for (const [deploymentId, verification] of await verifyAllChains(context)) {
    const snapshot = await readLogSnapshot(context, deploymentId, verification);
    for (const stay of await collectStays({ ...snapshot, createdAt: REPORT_TIME }))
      minutesByUnitId[stay.unit.id] = {
        ...sumResourceMinutes(stay.strengthPeriods),
        deployedMin: getDeployedMinutes(stay),
      };
  }
  return minutesByUnitId;
}

import { createCommandExecutor } from '../../src/core/commands/execute-command';
import { HOUR_MS, toTimestamp } from '../../src/domain/time/timestamp';

const TOWNS = [
  'Bad Neuenahr-Ahrweiler',
  'Sinzig',
  'Villingen-Schwenningen',
  'Remagen',
  'Neustadt am Rübenberge',
];
const UNIT_KINDS = [
  ...['LF 20', 'HLF 20', 'TLF 3000', 'ELW 1', 'DLK 23', 'RW', 'MTF'].map((vehicle) => [
    'Feuerwehr',
    'Florian',
    vehicle,
  ]),
  ...['GKW', 'MzKW + MZB'].map((vehicle) => ['THW', 'Heros', vehicle]),
  ['DRK', 'Rotkreuz', 'RTW'],
  ['DLRG', 'Pelikan', 'KTW'],
];

/**
 * 150 present units with long callsigns: 75 at 25 destinations, of which 6 are overdue, 10 reserved, 10 in a rest
 * period, 5 not operational and 50 available. Also 2 requests.
 */
export async function createBoardScenario(phone) {
  const executeCommand = createCommandExecutor(phone.getContext(), phone.deploymentId);
  const getTime = (hourCount) => toTimestamp(phone.ports.clock.getNow().getTime() + hourCount * HOUR_MS);
  await executeCommand('updateDeployment', { name: 'Flood', started_at: getTime(-9) });
  const unitIds = [];
  for (let index = 0; index < 150; index++) {
    const [org, callsignPrefix, vehicle] = UNIT_KINDS[index % UNIT_KINDS.length];
    const callsign = `${callsignPrefix} ${TOWNS[index % TOWNS.length]} ${index + 1}/44-1`;
    unitIds.push((await phone.checkInTestUnit({ org, vehicle, callsign, occurred_at: getTime(-8) })).id);
  }
  for (let index = 0; index < 25; index++) {
    await executeCommand('createTask', {
      title: 'Secure the dike',
      destination: `Deichabschnitt ${TOWNS[index % TOWNS.length]} km ${index + 1}`,
      unit_ids: unitIds.splice(0, 3),
      occurred_at: getTime(index < 2 ? -5 : -1),
    });
  }
  const task = { title: 'Pump out', destination: 'Norddeich', due_at: getTime(2) };
  await executeCommand('createTask', { ...task, reserved_unit_ids: unitIds.splice(0, 10) });
  await executeCommand('createTask', { ...task, required_count: 3, required_category: 'pump' });
  await executeCommand('createTask', { ...task, due_at: getTime(-0.5) });
  await executeCommand('setRestPeriod', { unit_ids: unitIds.splice(0, 10), rest_until: getTime(3) });
  await executeCommand('changeUnitStatus', { unit_ids: unitIds.splice(0, 5), status: 'not_operational' });
}

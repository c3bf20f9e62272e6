import { createCommandExecutor } from '../../src/core/commands/execute-command';
import { getEntityId } from '../../src/domain/commands/command-request';

const toStrength = (crew) => ({ leaders: 0, subleaders: 0, crew });

/** Writes a fact of every attribute, a correction and a partial revert, one minute apart. */
export async function seedUnitFacts(context, deploymentId, onStep) {
  const executeCommand = createCommandExecutor(context, deploymentId);
  function runStep(commandName, input) {
    context.ports.clock.advanceMinutes(1);
    onStep();
    return executeCommand(commandName, input, { confirmations: ['later_strengths:keep_later'] });
  }

  const arrival = await runStep('checkInUnit', {
    org: 'THW',
    callsign: 'Heros 47/43',
    unit_type: 'Pump group',
    ...toStrength(18),
  });
  const unit_id = getEntityId(arrival);
  const reliefId = getEntityId(
    await runStep('checkInUnit', { org: 'DRK', vehicle: 'RTW', ...toStrength(6) }),
  );
  const task_id = getEntityId(
    await runStep('createTask', {
      title: 'Levee',
      required_count: 3,
      reporting_contact: 'Mara Test',
      reserved_unit_ids: [unit_id],
    }),
  );
  await runStep('dispatchUnits', { task_id });
  await runStep('changeCrew', { unit_id, strength: toStrength(7), contact_name: 'Jo Muster' });
  await runStep('correctFacts', {
    facts: [{ unit_id, seq: arrival.seqs[0], attribute: 'arrival' }],
    strength: toStrength(8),
  });
  const partId = getEntityId(await runStep('splitUnit', { unit_id: reliefId, ...toStrength(2) }), 1);
  await runStep('joinUnits', { unit_ids: [reliefId, partId] });
  await runStep('relieveUnit', { unit_id, relief_unit_ids: [reliefId] });
  await runStep('releaseUnits', { task_id, unit_ids: [unit_id], rest_period_min: 60 });
  await runStep('changeUnitStatus', {
    unit_ids: [unit_id],
    status: 'not_operational',
    status_reason: 'Flat tire',
  });
  const { seqs } = await runStep('checkOutUnits', { unit_ids: [unit_id, reliefId] });
  await runStep('revertEntries', { seqs, unit_ids: [reliefId] });
}

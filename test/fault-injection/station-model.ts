import { createCommandExecutor } from '../../src/core/commands/execute-command';
import { createRandomId } from '../../src/web/station/queue/queue-entry';
import { buildActionDraft } from '../../src/web/terminal/gate-commands';
import { CHECK_IN_INPUT } from '../support/core-access';

/** Every personal value and log text of the run contains it. */
export const PRIVATE_MARKER = 'Confidential';

/** By state: the event and the next state after the gate's action. */
const GATE_TRANSITIONS = {
  resting: ['unit_checked_out', 'checked_out'],
  reserved: ['task_units_dispatched', 'deployed'],
  deployed: ['task_units_released', 'resting'],
};

/**
 * Issues random commands and predicts their results without the application's rules. Only one gate acts on each unit,
 * so the prediction does not depend on how the stations' requests interleave.
 */
export function createStationModel(server, getRandomInteger) {
  /** `[command_id, writer_name, event type]` */
  const expectedEntries = [];
  /** `[command_id, error code]`; the code is null for a command that follows a refused one. */
  const expectedQueueEntries = [];
  const units = [];
  const pickItem = (items) => items[getRandomInteger(items.length)];
  const getOperatorName = (station) => station.getState().identity.operator_name;
  const enqueueCommand = (station, commandName, input, orderingKeys) =>
    station.enqueueCommand({ commandName, input, orderingKeys, label: PRIVATE_MARKER, hasEventTime: true });

  function createUnit(gate) {
    // Without a plate or callsign, the duplicate check cannot hide a repeated delivery.
    const input = {
      notes: `${PRIVATE_MARKER} note ${units.length}`,
      contact_name: `${PRIVATE_MARKER} contact ${units.length}`,
    };
    units.push({ gate, input, state: 'resting' });
    return units.at(-1);
  }

  function enqueueAction({ gate, alias }) {
    const view = gate.getView();
    return gate.enqueueCommand(buildActionDraft(view, { units: [view.findUnit(alias)] }, 'en'));
  }

  function issueGateCommand(gate) {
    const gateUnits = units.filter(
      (unit) => unit.gate === gate && unit.state !== 'checked_out' && !unit.isBlocked,
    );
    const percentage = getRandomInteger(100);
    const unit = pickItem(
      percentage < 70 ? gateUnits.filter(({ state }) => state !== 'resting') : gateUnits.slice(-5),
    );
    if (percentage < 3) {
      expectedQueueEntries.push([gate.enqueueUnit({ crew: 1000, notes: PRIVATE_MARKER }), 'invalid_input']);
    } else if (percentage < 35 || !unit) {
      const newUnit = createUnit(gate);
      newUnit.alias = gate.enqueueUnit(newUnit.input);
      expectedEntries.push([newUnit.alias, getOperatorName(gate), 'unit_checked_in']);
    } else if (percentage < 97) {
      const [eventType, nextState] = GATE_TRANSITIONS[unit.state];
      expectedEntries.push([enqueueAction(unit), getOperatorName(gate), eventType]);
      unit.state = nextState;
    } else {
      expectedQueueEntries.push([
        enqueueCommand(gate, 'voidUnit', { unit_id: unit.alias }, [unit.alias]),
        'access_denied',
      ]);
      expectedQueueEntries.push([enqueueAction(unit), null]);
      unit.isBlocked = true;
    }
  }

  function issueDeskCommand(desk) {
    const percentage = getRandomInteger(100);
    const text = `${PRIVATE_MARKER} text ${expectedEntries.length}`;
    if (percentage < 5)
      expectedQueueEntries.push([
        enqueueCommand(desk, 'createTask', { title: text, unit_ids: ['1'] }),
        'access_denied',
      ]);
    else if (percentage < 25)
      expectedEntries.push([
        enqueueCommand(desk, 'createTask', { title: text }),
        getOperatorName(desk),
        'task_created',
      ]);
    else
      expectedEntries.push([
        enqueueCommand(desk, 'addLogEntry', { text }),
        getOperatorName(desk),
        'entry_added',
      ]);
  }

  function executeOnPhone(commandName, input, eventType) {
    const command_id = createRandomId();
    expectedEntries.push([command_id, 'Alex Example', eventType]);
    return createCommandExecutor(server.getContext(), server.deploymentId)(commandName, input, {
      command_id,
    });
  }

  const issuePhoneCommand = () =>
    getRandomInteger(2) === 0
      ? executeOnPhone('addLogEntry', { text: `${PRIVATE_MARKER} order` }, 'entry_added')
      : executeOnPhone('checkInUnit', { ...CHECK_IN_INPUT, ...createUnit(null).input }, 'unit_checked_in');

  /** Requires that the gates have delivered their queues. */
  async function reserveUnits(unitCount) {
    const [task_id] = (await executeOnPhone('createTask', { title: PRIVATE_MARKER }, 'task_created'))
      .entity_ids;
    for (const unit of units
      .filter(({ gate, state, isBlocked }) => gate && state === 'resting' && !isBlocked)
      .slice(0, unitCount)) {
      const unit_ids = [unit.gate.getView().findUnit(unit.alias).id];
      await executeOnPhone('reserveUnits', { task_id, unit_ids }, 'task_units_reserved');
      unit.state = 'reserved';
    }
  }

  return {
    expectedEntries,
    expectedQueueEntries,
    units,
    issueGateCommand,
    issueDeskCommand,
    issuePhoneCommand,
    reserveUnits,
  };
}

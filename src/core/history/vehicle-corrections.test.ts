import { expect, test } from 'vitest';
import { createUnitScenario } from '../../../test/support/unit-scenario';
import { formatVehicles } from '../../domain/units/unit-labels';

/** An ELW 1 and an LF 20 arrive at 12:00. */
async function createVehicleScenario() {
  const scenario = await createUnitScenario();
  const { id } = await scenario.checkInTestUnit({
    vehicle: 'ELW 1',
    additional_vehicles: [{ type: 'LF 20' }],
  });
  scenario.setTime('13:00');
  return {
    ...scenario,
    id,
    async correctVehicles(factIndex, types, confirmations = []) {
      const { seq, attribute } = (await scenario.getUnitHistory(id)).facts.at(factIndex);
      const input = { facts: [{ unit_id: id, seq, attribute }], vehicles: types.map((type) => ({ type })) };
      return scenario.executeCommand('correctFacts', input, { confirmations });
    },
    listVehicles: async (unitId = id) =>
      (await scenario.getUnitHistory(unitId)).strengthPeriods.map(({ vehicles }) =>
        vehicles
          .map(({ type }) => type)
          .sort()
          .join(', '),
      ),
  };
}

test.each([
  ['correct_later', 'HLF 20'],
  ['keep_later', 'LF 20'],
])(
  'correcting the vehicles of an earlier period requires a confirmation for the later ones: %s',
  async (answer, expectedType) => {
    const scenario = await createVehicleScenario();
    await scenario.updateUnit(scenario.id, { vehicle: 'LF 20', additional_vehicles: [], mode: 'change' });

    await expect(scenario.correctVehicles(0, ['ELW 1', 'HLF 20'])).rejects.toMatchObject({
      parameters: { reason: 'later_vehicles' },
    });
    await scenario.correctVehicles(0, ['ELW 1', 'HLF 20'], [`later_vehicles:${answer}`]);
    // The later period does not have this vehicle, so there is no question.
    await scenario.correctVehicles(0, ['KdoW', 'HLF 20']);
    expect(await scenario.listVehicles()).toEqual(['HLF 20, KdoW', expectedType]);
    expect(formatVehicles((await scenario.getUnit(scenario.id)).vehicles)).toBe(expectedType);
  },
);

test.each([0, -1])(
  'a vehicle corrected in fact %i is corrected on both sides of a split and a join',
  async (factIndex) => {
    const scenario = await createVehicleScenario();
    const { newUnit } = await scenario.splitUnit(scenario.id, {
      leaders: 0,
      subleaders: 0,
      crew: 3,
      vehicle_indexes: [1],
    });
    scenario.setTime('14:00');
    await scenario.executeCommand('joinUnits', { unit_ids: [scenario.id, newUnit.id] });
    const storedVehicles = await scenario.listVehicles();

    const receipt = await scenario.correctVehicles(factIndex, ['ELW 1', 'HLF 20', 'MTW']);
    expect(await scenario.listVehicles()).toEqual(['ELW 1, HLF 20, MTW', 'ELW 1, MTW', 'ELW 1, HLF 20, MTW']);
    expect(await scenario.listVehicles(newUnit.id)).toEqual(['HLF 20']);
    await scenario.revertEntries(receipt);
    expect(await scenario.listVehicles()).toEqual(storedVehicles);
  },
);

import {
  toVehicles,
  unitDetailsSchema,
  vehicleSchema,
  type UnitDetailsInput,
} from '../../domain/check-in/check-in-schema';
import { RANKS } from '../../domain/check-in/parse-strength';
import type { Unit, UnitValues, Vehicle } from '../../domain/entities/unit';
import { pickFields } from '../../domain/history/arrival-fact';
import { parseInput } from '../../domain/input/parse-input';
import { pickChangedValues } from '../../domain/log/logged-fields';
import { toUnitDetailsInput, type UnitEditInput } from '../../domain/units/unit-schemas';
import { resolveUnitDetails } from '../check-in/resolve-unit-details';
import type { CommandScope } from '../commands/command-transaction';
import { isUnchangedValue, listPatchedFields } from '../history/field-edits';

type VehicleRow = Partial<Record<keyof Vehicle, unknown>>;

const VEHICLE_FIELDS: readonly string[] = ['vehicle', 'plate', 'is_trailer', 'additional_vehicles'];

/** The fields of an edit's input that set `loggedField`. */
export function listInputFields(loggedField: string): readonly string[] {
  if (loggedField === 'vehicles') return VEHICLE_FIELDS;
  return [loggedField === 'org_name' ? 'org' : loggedField];
}

function findUnchangedVehicle({ vehicles }: Unit, row: VehicleRow): Vehicle | undefined {
  return vehicles.find(
    ({ type, plate, is_trailer }) =>
      isUnchangedValue(vehicleSchema.shape.type, type, row.type ?? '') &&
      isUnchangedValue(vehicleSchema.shape.plate, plate, row.plate ?? '') &&
      is_trailer === (row.is_trailer ?? is_trailer),
  );
}

function resolveVehicles(
  unit: Unit,
  patch: Partial<UnitDetailsInput>,
  requiredInput: UnitDetailsInput,
): Vehicle[] {
  const storedInput = toUnitDetailsInput(unit);
  // A new vehicle type determines the default of `is_trailer`.
  if ('vehicle' in patch) delete storedInput.is_trailer;
  const { vehicle, plate, is_trailer, additional_vehicles = [] } = { ...storedInput, ...patch };
  const rows = [{ type: vehicle, plate, is_trailer }, ...additional_vehicles];
  const unchangedVehicles = rows.map((row) => findUnchangedVehicle(unit, row));
  const storedTypes = rows.map((row) => unit.vehicles.find(({ type }) => type && type === row.type)?.type);
  const [firstRow, ...otherRows] = rows.map((row, index) =>
    unchangedVehicles[index] ? {} : { ...row, ...(storedTypes[index] && { type: null }) },
  ) as typeof rows;
  const details = parseInput(unitDetailsSchema, {
    ...requiredInput,
    ...firstRow,
    vehicle: firstRow?.type,
    additional_vehicles: otherRows,
  });
  return [{ ...details, type: details.vehicle }, ...details.additional_vehicles].flatMap(
    (row, index) =>
      unchangedVehicles[index] ?? toVehicles([{ ...row, type: storedTypes[index] ?? row.type }]),
  );
}

/** The fields of `unit` that `input` changes. A changed strength has all three ranks. */
export async function resolveUnitPatch(
  scope: CommandScope,
  unit: Unit,
  input: UnitEditInput,
): Promise<UnitValues> {
  const patchedFields = listPatchedFields(unitDetailsSchema.shape, toUnitDetailsInput(unit), input);
  const scalarFields = patchedFields.filter((field) => !VEHICLE_FIELDS.includes(field));
  const requiredInput = { org: unit.org_id, ...pickFields(unit, RANKS) };
  const details = parseInput(unitDetailsSchema, { ...requiredInput, ...pickFields(input, scalarFields) });
  const { org, ...values }: UnitValues & { org?: string } = pickFields(details, scalarFields);
  // An untouched name is not resolved again: the organization may since have been renamed, or be unknown on this device.
  if (org && org !== unit.org_name) {
    const fields = await resolveUnitDetails(scope, {
      ...details,
      home_station: { ...unit, ...values }.home_station,
    });
    Object.assign(
      values,
      pickFields(fields, ['org_id', 'org_name', 'org_abbreviation', 'org_color', 'home_station']),
    );
  }
  if (scalarFields.length < patchedFields.length)
    values.vehicles = resolveVehicles(
      unit,
      pickFields(input, [...patchedFields, 'is_trailer']),
      requiredInput,
    );
  const changedValues = pickChangedValues<UnitValues>(unit, values);
  return RANKS.some((rank) => rank in changedValues)
    ? { ...pickFields(details, RANKS), ...changedValues }
    : changedValues;
}

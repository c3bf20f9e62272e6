import { AppError, toAppError, type ErrorDescriptor, type FieldErrors } from '../errors/app-error';
import type { UnitRecord } from '../identity/unit-identity';
import { parseInput } from '../input/parse-input';
import type { Timestamp } from '../time/timestamp';
import { resolveTimestampInput } from '../time/timestamp-input';
import { assertDietCounts, listVehicles, unitDetailsSchema, type UnitDetailsInput } from './check-in-schema';
import { readStrength } from './form-updates';
import { OPTIONAL_FIELDS, type CheckInFormValues } from './form-values';
import { parseStrengthField } from './strength-input';

export function toFormPath(inputPath: string): string {
  return inputPath
    .replace(/^additional_vehicles\.(\d+)/, (_, index) => `vehicles.${Number(index) + 1}`)
    .replace(/^additional_vehicles$/, 'vehicles')
    .replace(/^vehicle$/, 'vehicles.0.type')
    .replace(/^plate$/, 'vehicles.0.plate')
    .replace(/^(leaders|subleaders|crew)$/, 'strength');
}

/** Renames the paths of field errors to the form's, for example `plate` to `vehicles.0.plate`. */
export function toFormErrors(fields: FieldErrors = {}): FieldErrors {
  return Object.fromEntries(Object.entries(fields).map(([path, error]) => [toFormPath(path), error]));
}

/** Throws a field error for a typed time that cannot be read. */
export function resolveAvailableUntil({
  available_until,
}: Pick<CheckInFormValues, 'available_until'>): Timestamp | null {
  if (typeof available_until === 'string') return available_until;
  return resolveTimestampInput(available_until, 'available_until') ?? null;
}

/** The input of `checkInUnit` and `POST /api/checkin`. Throws `invalid_input` with every invalid field by form path. */
export function toCheckInInput(
  values: CheckInFormValues,
  isValidated: (formPath: string) => boolean = () => true,
): UnitDetailsInput {
  const [firstVehicle, ...additionalVehicles] = values.vehicles;
  const input: UnitDetailsInput = {
    org: values.org,
    callsign: values.callsign,
    vehicle: firstVehicle?.type,
    plate: firstVehicle?.plate,
    is_trailer: firstVehicle?.is_trailer,
    additional_vehicles: additionalVehicles,
    ...readStrength(values.strength),
  };
  for (const field of OPTIONAL_FIELDS) input[field] = values[field].trim() || null;

  const fields: Record<string, ErrorDescriptor> = {};
  const validations = [
    () => assertDietCounts(parseInput(unitDetailsSchema, input)),
    () => (input.available_until = resolveAvailableUntil(values)),
    () => parseStrengthField(values.strength),
  ];
  for (const validateFields of validations) {
    try {
      validateFields();
    } catch (error) {
      Object.assign(fields, toFormErrors(toAppError(error).fields));
    }
  }
  for (const path of Object.keys(fields)) if (!isValidated(path)) delete fields[path];
  const paths = Object.keys(fields);
  if (paths.length > 0)
    throw new AppError('invalid_input', `Invalid form fields: ${paths.join()}`, { fields });
  return input;
}

/** `input` as a candidate for `matchUnit`. */
export function toUnitRecord(input: UnitDetailsInput): UnitRecord {
  const details = parseInput(unitDetailsSchema, input);
  return { ...details, org_name: details.org, vehicles: listVehicles(details) };
}

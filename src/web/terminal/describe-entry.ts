import { listVehicles, unitDetailsSchema, type UnitDetails } from '../../domain/check-in/check-in-schema';
import type { UnitFields } from '../../domain/entities/unit';
import { parseInput } from '../../domain/input/parse-input';
import type { QueueEntry } from './queue/queue-entry';

/** An entry in the shape of a unit, for the shared formatters and the form. */
export function describeEntry({
  input,
}: QueueEntry): UnitDetails & Pick<UnitFields, 'org_name' | 'vehicles'> {
  const details = parseInput(unitDetailsSchema, input);
  return { ...details, org_name: details.org, vehicles: listVehicles(details) };
}

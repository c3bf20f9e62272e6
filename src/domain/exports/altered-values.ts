import * as z from 'zod';
import type { DeploymentFields } from '../entities/deployment';
import type { Timestamp } from '../time/timestamp';
import type { UnitHistoryRecord } from './log-snapshot';

// The events of an altered log can hold values of any type, and such a log must still export.

const optionalTextSchema = z.string().nullish();
const strengthShape = { leaders: z.number(), subleaders: z.number(), crew: z.number() };
const vehiclesSchema = z.array(z.object({ type: z.string(), plate: z.string() }));
const periodShape = { start: z.string(), end: optionalTextSchema };

const printableUnitSchema = z.object({
  unit: z.object({
    ...strengthShape,
    unit_number: z.number(),
    org_name: z.string(),
    vehicles: vehiclesSchema,
    status_since: z.string(),
    rest_until: optionalTextSchema,
    home_station: optionalTextSchema,
  }),
  statusPeriods: z.array(z.object(periodShape)),
  strengthPeriods: z.array(
    z.object({ ...periodShape, strength: z.object(strengthShape), vehicles: vehiclesSchema }),
  ),
});

export function isPrintableUnit(record: UnitHistoryRecord): boolean {
  return printableUnitSchema.safeParse(record).success;
}

/** Replaces each missing or malformed field with a neutral value. */
export function parseDeploymentFields(values: object, fallbackStart: Timestamp): DeploymentFields {
  const textSchema = z.string().nullable().catch(null);
  const coordinateSchema = z.number().nullable().catch(null);
  const schema = z.object({
    name: z.string().catch(''),
    incident_number: textSchema,
    is_exercise: z.boolean().catch(false),
    location_lat: coordinateSchema,
    location_lon: coordinateSchema,
    address: textSchema,
    started_at: z.string().catch(fallbackStart),
    ended_at: textSchema,
    status: z.enum(['active', 'archived']).catch('active'),
    predecessor_id: textSchema,
    predecessor_master_hash: textSchema,
  });
  return schema.parse(values);
}

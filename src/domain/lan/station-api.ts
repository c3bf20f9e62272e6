import * as z from 'zod';
import { ACCESS_LEVELS, COMMAND_ID_PATTERN, type AccessLevel } from '../commands/command-request';
import { optionalShortTextSchema } from '../input/field-schemas';
import type { Region } from '../region/region';
import type { LanDeployment } from './lan-api';

// The plaintext of `POST /api/commands` and `POST /api/queries`.

export const STATION_ID_PATTERN = /^[\w-]{1,64}$/;
export const MAX_REPORTED_REFUSAL_COUNT = 10;

export type StationLevel = Exclude<AccessLevel, 'leader'>;
export type TokenLevel = 'viewer' | StationLevel;

export function hasAccess(level: TokenLevel, requiredLevel: TokenLevel | AccessLevel): boolean {
  const levels = ['viewer', ...ACCESS_LEVELS];
  return levels.indexOf(level) >= levels.indexOf(requiredLevel);
}

export const stationIdentitySchema = z.object({
  id: z.string().regex(STATION_ID_PATTERN),
  name: optionalShortTextSchema,
  operator_name: optionalShortTextSchema,
});

export type StationIdentity = z.output<typeof stationIdentitySchema>;

export const stationCommandSchema = z.object({
  command_id: z.string().regex(COMMAND_ID_PATTERN),
  command_name: z.string(),
  deployment_id: z.string(),
  /** As it was when the command was queued. */
  station: stationIdentitySchema,
  input: z.record(z.string(), z.unknown()),
  base_seq: z.int().optional(),
  confirmations: z.array(z.string()).default([]),
});

export type StationCommand = z.output<typeof stationCommandSchema>;

export const stationQueryRequestSchema = z.object({
  query_name: z.string(),
  station: stationIdentitySchema,
  input: z.unknown(),
});

/** The contract of an encrypted query, which a page passes to `sendQuery` and the server to `implementQuery`. */
export interface StationQuery<Schema extends z.ZodType = z.ZodType, Result = unknown> {
  name: string;
  /** The lowest level that may run the query. */
  accessLevel: StationLevel;
  inputSchema: Schema;
  /** A phantom property that is never set: it declares the result type. */
  resultType?: Result;
}

const stationReportSchema = z.object({
  /** The commands that wait on the station, including the refused ones. */
  queue_length: z.int().min(0),
  refused_count: z.int().min(0),
  /** The oldest refused commands, as the operator reads them. */
  refusals: z.array(z.object({ label: z.string(), reason: z.string() })).max(MAX_REPORTED_REFUSAL_COUNT),
});

export type StationReport = z.output<typeof stationReportSchema>;

export interface Heartbeat {
  deployment: LanDeployment;
  region: Region;
  /** Changes with each commit that can change the result of a query. */
  revision: string;
}

export const HEARTBEAT_QUERY: StationQuery<typeof stationReportSchema, Heartbeat> = {
  name: 'heartbeat',
  accessLevel: 'terminal',
  inputSchema: stationReportSchema,
};

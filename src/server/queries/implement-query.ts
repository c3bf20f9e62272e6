import type * as z from 'zod';
import type { StationIdentity, StationLevel, StationQuery } from '../../domain/lan/station-api';
import type { RouteContext } from '../routes/route';

export interface QueryContext extends RouteContext {
  station: StationIdentity;
  level: StationLevel;
}

export interface QueryImplementation<
  Schema extends z.ZodType = z.ZodType,
  Result = unknown,
> extends StationQuery<Schema, Result> {
  /** The result is sent as JSON. */
  handleQuery(input: z.output<Schema>, queryContext: QueryContext): Promise<Result>;
}

export function implementQuery<Schema extends z.ZodType, Result>(
  query: StationQuery<Schema, Result>,
  handleQuery: QueryImplementation<Schema, NoInfer<Result>>['handleQuery'],
): QueryImplementation<Schema, Result> {
  return { ...query, handleQuery };
}

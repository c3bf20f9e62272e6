import { sql, type RawBuilder } from 'kysely';
import type { DatabaseReader, DatabaseTransaction } from '../database/schema';

/** A JSON value in the table `device_values`: encrypted, and outside the log. A backup holds only the forecasts. */
export interface DeviceValue<Value> {
  read(reader: DatabaseReader): Promise<Value | null>;
  /** The SQL form of `read`, for a string or a number. */
  buildSubquery(): RawBuilder<Value>;
  write(transaction: DatabaseTransaction, value: Value | null): Promise<void>;
}

/** Anonymisation does not rewrite device values, so they hold no personal data. */
export function defineDeviceValue<Value>(key: string): DeviceValue<Value> {
  return {
    async read(reader) {
      const row = await reader
        .selectFrom('device_values')
        .select('value')
        .where('key', '=', key)
        .executeTakeFirst();
      return row ? JSON.parse(row.value) : null;
    },
    buildSubquery: () => sql`(SELECT value ->> '$' FROM device_values WHERE key = ${key})`,
    async write(transaction, value) {
      await transaction
        .replaceInto('device_values')
        .values({ key, value: JSON.stringify(value) })
        .execute();
    },
  };
}

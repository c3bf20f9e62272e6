import * as z from 'zod';
import { ACTIVITY_TYPES } from '../../domain/activity/activity-record';
import { BACKUP_KINDS } from '../../domain/backup/restore-plan';
import { storedTimestampSchema } from '../../domain/input/field-schemas';
import { CHAIN_BREAK_CAUSES } from '../../domain/log/log-entry';
import { DEFAULT_SETTINGS, settingsSchema } from '../../domain/settings/settings';
import { forecastSchema } from '../../domain/weather/forecast';
import { TABLE_BY_ENTITY_TYPE } from '../database/entity-rows';
import { exportedEntrySchema } from '../hash-chain/exported-entry';

const manifestSchema = z.object({ kind: z.enum(BACKUP_KINDS), created_at: storedTimestampSchema });

/** Starts a deployment's section, which its `entry` and `row` records follow. */
const sectionSchema = z.object({
  id: z.string(),
  name: z.string().nullable(),
  chain_break: z.object({ seq: z.int().positive(), cause: z.enum(CHAIN_BREAK_CAUSES) }).nullable(),
  /** Null if there is none; omitted if it is unknown. */
  forecast: forecastSchema.nullish(),
});

const rowSchema = z.object({
  table: z.enum(TABLE_BY_ENTITY_TYPE),
  columns: z.record(z.string(), z.union([z.string(), z.number(), z.null()])),
});

/** Written by a live backup. It replaces these values of the manifest and of the current section. */
const updateSchema = sectionSchema.pick({ name: true, forecast: true }).extend({
  created_at: storedTimestampSchema,
  /** Discards the earlier `profile`, `organization` and `settings` records. */
  replaces_configuration: z.boolean(),
});

// These schemas check types only. An input rule that a later release adds must not refuse or change stored data.

const storedProfileSchema = z.object({
  id: z.string(),
  name: z.string(),
  role: z.string().nullable().default(null),
  created_at: storedTimestampSchema,
});

export const storedOrganizationSchema = z.object({
  id: z.string(),
  name: z.string(),
  abbreviation: z.string().default(''),
  color: z.string().regex(/^#[0-9a-f]{6}$/i),
});

const storedSettingsSchema = z
  .object(
    Object.fromEntries(
      Object.keys(DEFAULT_SETTINGS satisfies Record<string, number>).map((key) => [
        key,
        z.int().positive().optional(),
      ]),
    ),
  )
  .extend({ region: settingsSchema.shape.region });

const activityRecordSchema = z.object({
  id: z.string(),
  ts: storedTimestampSchema,
  type: z.enum(ACTIVITY_TYPES),
  deployment_id: z.string().nullable(),
  detail: z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.array(z.string())])),
});

export const backupRecordSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('manifest'), value: manifestSchema }),
  z.object({ type: z.literal('deployment'), value: sectionSchema }),
  z.object({ type: z.literal('entry'), value: exportedEntrySchema }),
  z.object({ type: z.literal('row'), value: rowSchema }),
  z.object({ type: z.literal('update'), value: updateSchema }),
  z.object({ type: z.literal('profile'), value: storedProfileSchema }),
  z.object({ type: z.literal('organization'), value: storedOrganizationSchema }),
  z.object({ type: z.literal('settings'), value: storedSettingsSchema }),
  z.object({ type: z.literal('activity_record'), value: activityRecordSchema }),
]);

export type BackupRecord = z.output<typeof backupRecordSchema>;
export type Manifest = z.output<typeof manifestSchema>;
export type DeploymentSection = z.output<typeof sectionSchema>;
export type BackupRow = z.output<typeof rowSchema>;
/** The records outside the logs. */
export type DeviceRecord = Exclude<
  BackupRecord,
  { type: 'manifest' | 'deployment' | 'entry' | 'row' | 'update' }
>;

/** Omits a row that was altered outside the app, because the reader would refuse the whole file. */
export function toValidRecords(type: DeviceRecord['type'], values: readonly object[] = []): BackupRecord[] {
  return values.flatMap((value) => backupRecordSchema.safeParse({ type, value }).data ?? []);
}

import * as z from 'zod';
import { createIntegerSchema } from '../input/field-schemas';
import { REGIONS } from '../region/region';

export const settingsSchema = z.object({
  idle_min: createIntegerSchema(1, 120),
  report_interval_min: createIntegerSchema(5, 1440),
  deploy_warn_min: createIntegerSchema(30, 1440),
  rest_period_min: createIntegerSchema(5, 1440),
  server_port: createIntegerSchema(1024, 65535),
  /** Without it, the device's region applies. */
  region: z.enum(REGIONS).optional(),
});

export type Settings = z.output<typeof settingsSchema>;
export type SettingsInput = Partial<z.input<typeof settingsSchema>>;

export type NumericSettings = Omit<Settings, 'region'>;

export const DEFAULT_SETTINGS: NumericSettings = {
  idle_min: 5,
  report_interval_min: 60,
  deploy_warn_min: 240,
  rest_period_min: 60,
  server_port: 8080,
};

import { parseInput } from '../../domain/input/parse-input';
import {
  DEFAULT_SETTINGS,
  settingsSchema,
  type Settings,
  type SettingsInput,
} from '../../domain/settings/settings';
import type { CoreContext } from '../context';
import type { DatabaseReader } from '../database/schema';

export async function getSettings(reader: DatabaseReader): Promise<Settings> {
  const rows = await reader.selectFrom('settings').selectAll().execute();
  return {
    ...DEFAULT_SETTINGS,
    ...Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)])),
  };
}

export async function updateSettings(context: CoreContext, input: SettingsInput): Promise<void> {
  const rows = Object.entries(parseInput(settingsSchema.partial(), input))
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => ({ key, value: JSON.stringify(value) }));
  if (rows.length === 0) return;
  await context.runTransaction(['settings'], (transaction) =>
    transaction.replaceInto('settings').values(rows).execute(),
  );
}

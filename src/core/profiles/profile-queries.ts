import type { Expression } from 'kysely';
import { createFieldError } from '../../domain/input/parse-input';
import { toNameKey } from '../../domain/input/text';
import type { WriterProfile } from '../../domain/profiles/writer-profile';
import type { DatabaseReader } from '../database/schema';
import { defineDeviceValue } from '../device-values/device-values';

/** The writer of new entries. */
export const activeWriterIdValue = defineDeviceValue<string>('active_writer_id');

export async function findProfile(
  reader: DatabaseReader,
  profileId: string | Expression<string>,
): Promise<WriterProfile | null> {
  return (
    (await reader.selectFrom('writer_profiles').selectAll().where('id', '=', profileId).executeTakeFirst()) ??
    null
  );
}

export function getActiveWriter(reader: DatabaseReader): Promise<WriterProfile | null> {
  return findProfile(reader, activeWriterIdValue.buildSubquery());
}

export function listProfiles(reader: DatabaseReader): Promise<WriterProfile[]> {
  return reader
    .selectFrom('writer_profiles')
    .selectAll()
    .orderBy('name', (order) => order.collate('nocase'))
    .execute();
}

/** Two writers of one name would be indistinguishable in the log. `profileId` is the profile that gets `name`. */
export async function assertUniqueName(
  reader: DatabaseReader,
  name: string,
  profileId?: string,
): Promise<void> {
  const profiles = await listProfiles(reader);
  if (profiles.some((profile) => profile.id !== profileId && toNameKey(profile.name) === toNameKey(name)))
    throw createFieldError('name', 'writer_name_taken');
}

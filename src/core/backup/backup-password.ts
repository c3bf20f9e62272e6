import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { newPasswordSchema, type NewPasswordInput } from '../../domain/backup/password-schema';
import { AppError } from '../../domain/errors/app-error';
import { createFieldError, parseInput } from '../../domain/input/parse-input';
import type { Timestamp } from '../../domain/time/timestamp';
import { getNow, type CoreContext } from '../context';
import { ignoreCorruption } from '../database/ignore-corruption';
import type { DatabaseReader } from '../database/schema';
import { defineDeviceValue } from '../device-values/device-values';
import { restartStreams } from '../live-backup/live-backup-rows';
import { derivePasswordKey, type PasswordKey } from './file-header';

/** `salt` and `key` are hex. The password itself is never stored. */
const passwordKeyValue = defineDeviceValue<{ salt: string; key: string; set_at: Timestamp }>(
  'backup_password_key',
);

/** Null if no password is set, or if its key is on an unreadable page. */
export async function getPasswordSetTime(reader: DatabaseReader): Promise<Timestamp | null> {
  return (await passwordKeyValue.read(reader).catch(ignoreCorruption))?.set_at ?? null;
}

export async function getPasswordKey(reader: DatabaseReader): Promise<PasswordKey> {
  const value = await passwordKeyValue.read(reader);
  if (!value) throw new AppError('backup_password_required', 'No backup password is set');
  return { salt: hexToBytes(value.salt), key: hexToBytes(value.key) };
}

export function deriveNewPasswordKey(context: CoreContext, input: NewPasswordInput): Promise<PasswordKey> {
  return derivePasswordKey(context.ports.cryptoProvider, parseInput(newPasswordSchema, input).password);
}

export function savePasswordKey(context: CoreContext, { salt, key }: PasswordKey): Promise<void> {
  return context.runTransaction(['device_values', 'live_backups'], async (transaction) => {
    await passwordKeyValue.write(transaction, {
      salt: bytesToHex(salt),
      key: bytesToHex(key),
      set_at: getNow(context),
    });
    await restartStreams(context, transaction);
  });
}

/** Sets the password of all later backups and live backups. Existing files keep theirs. */
export function setBackupPassword(context: CoreContext, input: NewPasswordInput): Promise<void> {
  return context.trackWork(async () => savePasswordKey(context, await deriveNewPasswordKey(context, input)));
}

/** Rejects with `password_incorrect` for the field `password`. */
export async function verifyBackupPassword(context: CoreContext, password: string): Promise<void> {
  const { salt, key: expectedKey } = await getPasswordKey(context.database);
  const { key } = await derivePasswordKey(context.ports.cryptoProvider, password, salt);
  if (bytesToHex(key) !== bytesToHex(expectedKey)) throw createFieldError('password', 'password_incorrect');
}

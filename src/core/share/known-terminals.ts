import type { TerminalStatus } from '../../domain/share/share-state';
import type { CoreContext } from '../context';
import type { DatabaseReader } from '../database/schema';
import { defineDeviceValue } from '../device-values/device-values';
import { saveDeviceValue } from '../device-values/save-device-value';

export type KnownTerminal = Pick<TerminalStatus, 'id' | 'deploymentId'>;

/** Stored so that the warning about a cut-off terminal survives a restart of the app. */
const knownTerminalsValue = defineDeviceValue<KnownTerminal[]>('known_terminals');

export async function listKnownTerminals(reader: DatabaseReader): Promise<KnownTerminal[]> {
  return (await knownTerminalsValue.read(reader)) ?? [];
}

/** Stores only the ids: a station's name is typed text and can name a person. */
export function saveKnownTerminals(context: CoreContext, terminals: readonly KnownTerminal[]): Promise<void> {
  const value = terminals.map(({ id, deploymentId }) => ({ id, deploymentId }));
  return saveDeviceValue(context, knownTerminalsValue, value);
}

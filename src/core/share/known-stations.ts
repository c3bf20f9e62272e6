import type { StationStatus } from '../../domain/share/share-state';
import type { CoreContext } from '../context';
import type { DatabaseReader } from '../database/schema';
import { defineDeviceValue } from '../device-values/device-values';
import { saveDeviceValue } from '../device-values/save-device-value';

/** 0.2.0 stored no `level`. */
export type KnownStation = Pick<StationStatus, 'id' | 'deploymentId'> & Partial<Pick<StationStatus, 'level'>>;

/** Stored so that the warning about a disconnected station survives a restart of the app. */
const knownStationsValue = defineDeviceValue<KnownStation[]>('known_terminals');

export async function listKnownStations(reader: DatabaseReader): Promise<KnownStation[]> {
  return (await knownStationsValue.read(reader)) ?? [];
}

/** Omits the names of the station and its operator, because anonymisation does not rewrite device values. */
export function saveKnownStations(context: CoreContext, stations: readonly KnownStation[]): Promise<void> {
  const value = stations.map(({ id, deploymentId, level }) => ({ id, deploymentId, level }));
  return saveDeviceValue(context, knownStationsValue, value);
}

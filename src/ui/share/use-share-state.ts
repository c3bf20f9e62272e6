import { useSyncExternalStore } from 'react';
import { listUnsyncedStations, type ShareState, type StationStatus } from '../../domain/share/share-state';
import { useApplication, useOptionalDeployment } from '../application';

export function useShareState(): ShareState {
  const { share } = useApplication();
  return useSyncExternalStore(share.subscribe, share.getState);
}

/** The stations that may hold commands for the selected deployment; none once it is read-only. */
export function useUnsyncedStations(): StationStatus[] {
  const state = useShareState();
  const selection = useOptionalDeployment();
  return selection && !selection.isReadOnly ? listUnsyncedStations(state, selection.deployment.id) : [];
}

export function useHasDisconnectedStation(): boolean {
  return useUnsyncedStations().some(({ isConnected }) => !isConnected);
}

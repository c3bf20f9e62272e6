import { router } from 'expo-router';
import Wifi from 'lucide-react-native/icons/wifi';
import { useState, type ReactNode } from 'react';
import { endLiveBackup, startLiveBackup } from '../../core/live-backup/live-backup-commands';
import type { BackupStation } from '../../domain/live-backup/live-backup';
import { liveBackupMessages } from '../../i18n/live-backup-messages';
import { shareMessages } from '../../i18n/share-messages';
import { useCommand, useCoreContext, useMessages, useOptionalDeployment } from '../application';
import { NewPasswordDialog } from '../backup/password-dialogs';
import { ListRow, Text, Tile } from '../components';
import { useShareState } from '../share/use-share-state';
import { LiveBackupRow } from './live-backup-row';
import { useBackupOverview } from './use-backup-overview';

/** Lists the selected deployment's connected stations and those that hold a copy. */
export function LiveBackupSection({ hasPassword }: { hasPassword: boolean }): ReactNode {
  const context = useCoreContext();
  const messages = useMessages(liveBackupMessages);
  const pageNames = useMessages(shareMessages).pages;
  const selection = useOptionalDeployment();
  const deploymentId = selection?.deployment.id ?? '';
  const liveBackups = useBackupOverview()?.liveBackups;
  const { stations } = useShareState();
  const [pendingStation, setPendingStation] = useState<BackupStation | null>(null);
  const startCommand = useCommand((station: BackupStation) =>
    startLiveBackup(context, deploymentId, station),
  );
  const endCommand = useCommand((stationId: string) => endLiveBackup(context, deploymentId, stationId));
  if (!selection || !liveBackups) return null;

  const nameByStationId = new Map<string, string | null>(
    stations
      .filter((station) => station.deploymentId === deploymentId && station.isConnected)
      .map(({ id, level, stationName }) => [id, stationName ?? pageNames[level]]),
  );
  for (const { station_id, station_name } of liveBackups)
    if (!nameByStationId.has(station_id)) nameByStationId.set(station_id, station_name);
  if (selection.isReadOnly && nameByStationId.size === 0) return null;
  return (
    <>
      <Tile caption={messages.title} isCompact>
        <Text variant="detail" color="secondaryText">
          {messages.explanation}
        </Text>
      </Tile>
      {[...nameByStationId].map(([id, name]) => (
        <LiveBackupRow
          key={id}
          stationName={name ?? messages.unnamedStation}
          liveBackup={liveBackups.find(({ station_id }) => station_id === id)}
          onStart={() => (hasPassword ? startCommand.run : setPendingStation)({ id, name })}
          onEnd={() => endCommand.run(id)}
        />
      ))}
      {nameByStationId.size === 0 && (
        <ListRow icon={Wifi} title={messages.connectStation} onPress={() => router.navigate('/share')} />
      )}
      {pendingStation && (
        <NewPasswordDialog
          isChange={false}
          onSaved={() => startCommand.run(pendingStation)}
          onClose={() => setPendingStation(null)}
        />
      )}
    </>
  );
}

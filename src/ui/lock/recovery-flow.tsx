import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Database from 'lucide-react-native/icons/database';
import FilePlus from 'lucide-react-native/icons/file-plus';
import { useState, type ReactNode } from 'react';
import { lockMessages } from '../../i18n/lock-messages';
import { useApplication, useCommand, useMessages } from '../application';
import { Banner, ErrorBanner, ListRow, Screen, SectionHeader, ThemeSwitchButton } from '../components';
import { NewPinFlow } from './new-pin-flow';
import { openStartRoute, type SetupMode } from './open-start-route';
import { useInactiveDatabases } from './use-lock-queries';

interface RecoveryFlowProps {
  title: string;
  /** Returns to the PIN pad, also after another database was activated. */
  onBack: (() => void) | null;
  /** Explains why the active database cannot be opened. */
  children: ReactNode;
}

/** Replaces the active database with an empty one, a restored one or an inactive one. */
export function RecoveryFlow({ title, onBack, children }: RecoveryFlowProps): ReactNode {
  const { lock } = useApplication();
  const messages = useMessages(lockMessages).recovery;
  const { data: databases = [], refetch } = useInactiveDatabases();
  const [setupMode, setSetupMode] = useState<SetupMode | null>(null);
  const activateCommand = useCommand(lock.activateDatabase, {
    isErrorInline: true,
    onSuccess() {
      void refetch();
      openStartRoute();
      onBack?.();
    },
  });

  if (setupMode) {
    return (
      <NewPinFlow
        onConfirm={(pin) => lock.createNewDatabase(pin).then(() => openStartRoute(setupMode))}
        onCancel={() => setSetupMode(null)}
      />
    );
  }
  return (
    <Screen title={title} onBack={onBack} actions={<ThemeSwitchButton />}>
      {children}
      <ListRow
        icon={ArchiveRestore}
        title={messages.restore}
        subtitle={messages.restoreHint}
        onPress={() => setSetupMode('restore')}
      />
      <ListRow
        icon={FilePlus}
        title={messages.startEmpty}
        subtitle={messages.startEmptyHint}
        onPress={() => setSetupMode('empty')}
      />
      <Banner message={messages.nothingDeleted} />
      {databases.length > 0 && <SectionHeader title={messages.otherDatabases} />}
      <ErrorBanner error={activateCommand.error} />
      {databases.map((database) => (
        <ListRow
          key={database.fileName}
          icon={Database}
          title={database.title}
          subtitle={messages.openHint}
          onPress={() => activateCommand.run(database.fileName)}
        />
      ))}
    </Screen>
  );
}

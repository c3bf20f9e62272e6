import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Database from 'lucide-react-native/icons/database';
import FilePlus from 'lucide-react-native/icons/file-plus';
import { useState, type ReactNode } from 'react';
import { lockMessages } from '../../i18n/lock-messages';
import { useApplication, useCommand, useMessages } from '../application';
import { Banner, ErrorBanner, ListRow, Screen, SectionHeader, ThemeSwitchButton } from '../components';
import { NewPinFlow } from './new-pin-flow';
import { openStartRoute, type SetupGoal } from './open-start-route';
import { useInactiveDatabases } from './use-lock-queries';

interface RecoveryFlowProps {
  title: string;
  /** Returns to the PIN pad, also after another database was activated. */
  onBack: (() => void) | null;
  /** Explains why the active database cannot be opened. */
  children: ReactNode;
}

/** The ways to continue without the active database: a new one, a backup, or an inactive one. */
export function RecoveryFlow({ title, onBack, children }: RecoveryFlowProps): ReactNode {
  const { lock } = useApplication();
  const messages = useMessages(lockMessages).recovery;
  const { data: databases = [], refetch } = useInactiveDatabases();
  const [goal, setGoal] = useState<SetupGoal | null>(null);
  const activation = useCommand(lock.activateDatabase, {
    isErrorInline: true,
    onSuccess() {
      void refetch();
      openStartRoute();
      onBack?.();
    },
  });

  if (goal) {
    return (
      <NewPinFlow
        onConfirm={(pin) => lock.createNewDatabase(pin).then(() => openStartRoute(goal))}
        onCancel={() => setGoal(null)}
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
        onPress={() => setGoal('restore')}
      />
      <ListRow
        icon={FilePlus}
        title={messages.startEmpty}
        subtitle={messages.startEmptyHint}
        onPress={() => setGoal('empty')}
      />
      <Banner message={messages.nothingDeleted} />
      {databases.length > 0 && <SectionHeader title={messages.otherDatabases} />}
      <ErrorBanner error={activation.error} />
      {databases.map((database) => (
        <ListRow
          key={database.fileName}
          icon={Database}
          title={database.title}
          subtitle={messages.openHint}
          onPress={() => activation.run(database.fileName)}
        />
      ))}
    </Screen>
  );
}

import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Truck from 'lucide-react-native/icons/truck';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { aboutMessages } from '../../i18n/about-messages';
import { commonMessages } from '../../i18n/common-messages';
import { lockMessages } from '../../i18n/lock-messages';
import { SPACING } from '../../theme/scales';
import { useApplication, useMessages } from '../application';
import { AppLogo, Banner, Button, ListRow, Screen, Text, ThemeSwitchButton, Tile } from '../components';
import { NewPinFlow } from './new-pin-flow';
import { openStartRoute, type SetupMode } from './open-start-route';

const FEATURES = [
  ['forces', Truck],
  ['logbook', NotebookPen],
  ['offline', WifiOff],
] as const;

const styles = StyleSheet.create({ title: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm } });

/** The first start: the introduction, then the PIN setup. */
export function SetupFlow(): ReactNode {
  const { lock } = useApplication();
  const messages = useMessages(lockMessages).intro;
  const { appName } = useMessages(commonMessages);
  const { unofficialNotice } = useMessages(aboutMessages);
  const [setupMode, setSetupMode] = useState<SetupMode | null>(null);

  if (setupMode) {
    return (
      <NewPinFlow
        onConfirm={(pin) => lock.setUpPin(pin).then(() => openStartRoute(setupMode))}
        onCancel={() => setSetupMode(null)}
      />
    );
  }
  const footer = (
    <>
      <Button label={messages.restore} icon={ArchiveRestore} onPress={() => setSetupMode('restore')} />
      <Button label={messages.setUp} variant="primary" onPress={() => setSetupMode('empty')} />
    </>
  );
  return (
    <Screen title={messages.title} onBack={null} actions={<ThemeSwitchButton />} footer={footer}>
      <Tile style={styles.title}>
        <AppLogo size={64} />
        <Text variant="figure">{appName}</Text>
        <Text color="secondaryText">{messages.tagline}</Text>
      </Tile>
      {FEATURES.map(([name, icon]) => (
        <ListRow key={name} icon={icon} {...messages[name]} />
      ))}
      <Banner message={unofficialNotice} />
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { lockMessages } from '../../i18n/lock-messages';
import { useMessages } from '../application';
import { ProgressBar, Screen, Text, Tile } from '../components';

export function UpgradeScreen({ fraction }: { fraction: number }): ReactNode {
  const messages = useMessages(lockMessages);
  return (
    <Screen title={messages.upgrading} onBack={null}>
      <Tile>
        <Text variant="figure">{`${Math.round(fraction * 100)} %`}</Text>
        <ProgressBar fraction={fraction} label={messages.upgrading} />
        <Text>{messages.upgradingHint}</Text>
      </Tile>
    </Screen>
  );
}

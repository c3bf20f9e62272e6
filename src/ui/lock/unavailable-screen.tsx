import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import type { UnavailableCause } from '../../core/lock/lock-controller';
import { commonMessages } from '../../i18n/common-messages';
import { lockMessages } from '../../i18n/lock-messages';
import { useApplication, useMessages } from '../application';
import { Banner, ListRow } from '../components';
import { RecoveryFlow } from './recovery-flow';

export function UnavailableScreen({ cause }: { cause: UnavailableCause }): ReactNode {
  const { lock } = useApplication();
  const messages = useMessages(lockMessages).recovery;
  const { retry } = useMessages(commonMessages);
  const isPartlyReadable = cause === 'database_corrupt';
  return (
    <RecoveryFlow title={messages.unavailableTitle} onBack={null}>
      <Banner tone="alarm" title={messages.causes[cause]} />
      <ListRow
        icon={RotateCw}
        title={isPartlyReadable ? messages.useReadableData : retry}
        subtitle={isPartlyReadable ? messages.useReadableDataHint : null}
        onPress={() => void lock.start()}
      />
    </RecoveryFlow>
  );
}

import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import type { DeploymentOverview } from '../../core/deployments/get-selection';
import { formatDateTime } from '../../domain/time/format-time';
import { activityMessages } from '../../i18n/activity-messages';
import { chainBreakCauseMessages } from '../../i18n/chain-messages';
import { useLanguage } from '../application';
import { Badge, ListRow, Text } from '../components';

/** The result of a deployment's last verification. */
export function IntegrityRow({ deployment, chainBreak, verifiedAt }: DeploymentOverview): ReactNode {
  const language = useLanguage();
  const messages = activityMessages[language];
  return (
    <ListRow
      testID="integrity-result"
      title={deployment.name}
      subtitle={verifiedAt ? messages.verifiedAt(formatDateTime(verifiedAt, language)) : messages.notVerified}
      trailing={!chainBreak && verifiedAt !== null && <Badge icon={ShieldCheck} label={messages.intact} />}
    >
      {chainBreak && (
        <>
          <Badge tone="alarm" icon={OctagonAlert} label={messages.brokenAt(chainBreak.seq)} />
          <Text variant="detail">{chainBreakCauseMessages[language][chainBreak.cause]}</Text>
        </>
      )}
    </ListRow>
  );
}

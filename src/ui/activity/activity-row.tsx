import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileDown from 'lucide-react-native/icons/file-down';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Save from 'lucide-react-native/icons/save';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import {
  listRecordDeploymentIds,
  type ActivityDetail,
  type ActivityRecord,
} from '../../domain/activity/activity-record';
import type { Language } from '../../domain/language';
import { formatDateTime } from '../../domain/time/format-time';
import { activityMessages } from '../../i18n/activity-messages';
import { chainBreakCauseMessages } from '../../i18n/chain-messages';
import { exportKindMessages } from '../../i18n/export-kind-messages';
import { useLanguage } from '../application';
import { Badge, ListRow, Text } from '../components';

const ACTIVITY_ICONS = {
  tamper_detected: OctagonAlert,
  checkpoint_unreadable: TriangleAlert,
  anonymised: EyeOff,
  backup: Save,
  restore: ArchiveRestore,
  export: FileDown,
  server_start: Wifi,
};

function formatDetail(
  { cause, item_keys, kind, port, redacted_entry_count }: ActivityDetail,
  language: Language,
): string | undefined {
  const messages = activityMessages[language];
  const namesByValue: Record<string, string> = cause
    ? chainBreakCauseMessages[language]
    : exportKindMessages[language];
  if (item_keys !== undefined) return messages.checkpointUnreadable;
  if (port !== undefined) return messages.port(String(port));
  if (redacted_entry_count !== undefined) return messages.redactedEntries(Number(redacted_entry_count));
  return namesByValue[String(cause ?? kind)];
}

interface ActivityRowProps {
  record: ActivityRecord;
  deploymentNames: ReadonlyMap<string, string>;
}

export function ActivityRow({ record, deploymentNames }: ActivityRowProps): ReactNode {
  const language = useLanguage();
  const messages = activityMessages[language];
  const names = listRecordDeploymentIds(record).map(
    (id) => deploymentNames.get(id) ?? messages.missingDeployment,
  );
  const transferTitle = record.type === 'backup' ? messages.transferCreated : messages.transferReceived;
  const titlesByKind: Record<string, string> = { transfer: transferTitle, live: messages.liveBackupStarted };
  const description = [formatDetail(record.detail, language), names.join(', ')].filter(Boolean).join('\n');
  const isFinding = record.type === 'tamper_detected';
  const time = formatDateTime(record.ts, language);
  return (
    <ListRow
      testID={`activity-${record.type}`}
      icon={ACTIVITY_ICONS[record.type]}
      title={titlesByKind[String(record.detail.kind)] ?? messages.types[record.type]}
      // Audit documents refer to a finding by its type code.
      subtitle={isFinding ? `${time} · ${record.type}` : time}
    >
      {isFinding && <Badge tone="alarm" label={messages.entry(String(record.detail.seq))} />}
      {!!description && <Text variant="detail">{description}</Text>}
    </ListRow>
  );
}

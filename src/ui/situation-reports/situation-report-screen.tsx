import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { getLanguage, getNow } from '../../core/context';
import type { SituationReport } from '../../core/situation-reports/compose-report';
import { appendContacts } from '../../core/situation-reports/dispatch-lines';
import { getSituation } from '../../core/situation-reports/get-situation';
import { MINUTE_MS } from '../../domain/time/timestamp';
import { commonMessages } from '../../i18n/common-messages';
import { formatSharedText } from '../../i18n/format-entry';
import { situationReportMessages } from '../../i18n/situation-report-messages';
import {
  goBack,
  useClockValue,
  useCoreQuery,
  useDeployment,
  useLanguage,
  useMessages,
  useRouteState,
} from '../application';
import { BackupOffer } from '../backup/backup-offer';
import { Button, QueryScreen, Screen, ShareTextButton, Text, Tile } from '../components';
import { ReadOnlyScreen } from '../shell/read-only-screen';
import { DestinationContactRows, useDestinationContacts } from './destination-contacts';
import { ReportDueText } from './report-countdown';
import { ReportForm } from './report-form';

function DraftScreen({ onFiled }: { onFiled: (report: SituationReport) => void }): ReactNode {
  const { id } = useDeployment().deployment;
  const minuteIndex = useClockValue((now) => Math.floor(now.getTime() / MINUTE_MS));
  const query = useCoreQuery(
    ['situation', id, minuteIndex],
    ['log_entries', 'settings'],
    (reader, context) => getSituation(reader, id, getNow(context), getLanguage(context)),
    { keepsPreviousData: true },
  );
  return (
    <QueryScreen title={useMessages(situationReportMessages).title} query={query}>
      {(situation) => <ReportForm situation={situation} onFiled={onFiled} />}
    </QueryScreen>
  );
}

function FiledScreen({ report }: { report: SituationReport }): ReactNode {
  const messages = useMessages(situationReportMessages);
  const { done } = useMessages(commonMessages);
  const language = useLanguage();
  const contacts = useDestinationContacts();
  return (
    <Screen title={messages.title} footer={<Button variant="primary" label={done} onPress={goBack} />}>
      <Tile icon={CircleCheck} caption={messages.filed}>
        <Text variant="title">{report.subject}</Text>
        <ReportDueText />
        <ShareTextButton text={appendContacts(formatSharedText(report), contacts, language)} />
      </Tile>
      <BackupOffer />
      <Tile>
        <Text selectable>{report.text}</Text>
      </Tile>
      <DestinationContactRows contacts={contacts} />
    </Screen>
  );
}

export function SituationReportScreen(): ReactNode {
  const [filedReport, setFiledReport] = useRouteState<SituationReport | null>('filed-report', null);
  const { title } = useMessages(situationReportMessages);
  if (useDeployment().isReadOnly) return <ReadOnlyScreen title={title} />;
  return filedReport ? <FiledScreen report={filedReport} /> : <DraftScreen onFiled={setFiledReport} />;
}

import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { getLanguage, getNow } from '../../core/context';
import { getLogEntry } from '../../core/logbook/entry-queries';
import { buildReportLines } from '../../core/situation-reports/build-report-lines';
import { composeReport, type SituationReport } from '../../core/situation-reports/compose-report';
import { appendContacts } from '../../core/situation-reports/dispatch-lines';
import { getSituation, type Situation } from '../../core/situation-reports/get-situation';
import { getLastSeq } from '../../domain/commands/command-request';
import { joinTextParts } from '../../domain/join-text-parts';
import { PRECEDENCES, SECTION_IDS } from '../../domain/situation-reports/report-schema';
import { commonMessages } from '../../i18n/common-messages';
import { formatSharedText } from '../../i18n/format-entry';
import { situationReportMessages } from '../../i18n/situation-report-messages';
import { situationTextMessages } from '../../i18n/situation-text-messages';
import { useAppForm, useCoreContext, useLanguage } from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import {
  Collapsible,
  DraftNotice,
  FormSegmented,
  IconButton,
  Screen,
  SubmitButton,
  Text,
  Tile,
} from '../components';
import { ControlField } from '../logbook/control-field';
import { StationWarnings } from '../share/station-warnings';
import { DestinationContactRows, useDestinationContacts } from './destination-contacts';
import { ReportDueText } from './report-countdown';
import { ReportSection, type ReportFormValues } from './report-section';

interface ReportFormProps {
  situation: Situation;
  onFiled: (report: SituationReport) => void;
}

const NO_EDITS = Object.fromEntries(SECTION_IDS.map((id) => [id, null])) as ReportFormValues['edits'];

export function ReportForm({ situation, onFiled }: ReportFormProps): ReactNode {
  const context = useCoreContext();
  const executeCommand = useCommandExecutor();
  const language = useLanguage();
  const messages = situationReportMessages[language];
  const { subject, precedences } = situationTextMessages[language];
  const deploymentId = situation.deployment.id;
  const contacts = useDestinationContacts();

  /** Returns false, because a shared draft is still to be filed. */
  async function shareDraft(values: ReportFormValues): Promise<false> {
    const currentSituation = await getSituation(
      context.database,
      deploymentId,
      getNow(context),
      getLanguage(context),
    );
    await context.ports.shareSheet.shareText(
      appendContacts(formatSharedText(composeReport(currentSituation, values, language)), contacts, language),
    );
    return false;
  }

  async function fileReport(values: ReportFormValues): Promise<SituationReport> {
    const receipt = await executeCommand('fileSituationReport', values);
    return getLogEntry(context.database, deploymentId, getLastSeq(receipt));
  }

  const form = useAppForm<ReportFormValues, SituationReport, 'share'>({
    defaultValues: {
      recipient: situation.lastAddressing?.recipient ?? '',
      medium: situation.lastAddressing?.medium ?? '',
      precedence: 'routine',
      edits: NO_EDITS,
    },
    draftKey: { deploymentId, key: 'situation-report' },
    onSubmit: (values, action) => (action === 'share' ? shareDraft(values) : fileReport(values)),
    onSuccess: onFiled,
  });
  const { control } = form;
  const [recipient, medium, precedence] = useWatch({ control, name: ['recipient', 'medium', 'precedence'] });
  const lines = buildReportLines(situation, recipient, language);

  return (
    <Screen
      title={subject(situation.reportNumber)}
      actions={
        <IconButton
          icon={Share2}
          label={commonMessages[language].shareAsText}
          onPress={() => form.submit('share')}
        />
      }
      footer={<SubmitButton form={form} label={messages.fileReport} />}
    >
      <StationWarnings />
      <DraftNotice form={form} />
      <Tile isCompact>
        <ReportDueText />
        <Text variant="detail" color="secondaryText">
          {messages.draftHint}
        </Text>
      </Tile>
      <Collapsible
        title={messages.addressing}
        summary={joinTextParts([recipient, medium, precedences[precedence]])}
        hasError={!!(form.formState.errors.recipient ?? form.formState.errors.medium)}
      >
        <ControlField control={control} name="recipient" />
        <ControlField control={control} name="medium" />
        <FormSegmented
          control={control}
          name="precedence"
          label={messages.precedence}
          options={PRECEDENCES.map((value) => ({ value, label: precedences[value] }))}
        />
      </Collapsible>
      {SECTION_IDS.map((id) => (
        <ReportSection key={id} control={control} sectionId={id} lines={lines[id]} />
      ))}
      <DestinationContactRows contacts={contacts} />
    </Screen>
  );
}

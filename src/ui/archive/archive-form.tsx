import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { previewArchive } from '../../core/archive/archive-preview';
import { resolveEndTime } from '../../core/archive/resolve-end-time';
import { getNow } from '../../core/context';
import { formatDateTime } from '../../domain/time/format-time';
import { resolveTimestampInput, type TimestampInput } from '../../domain/time/timestamp-input';
import { archiveMessages } from '../../i18n/archive-messages';
import { useAppForm, useCoreContext, useCoreQuery, useDeployment, useLanguage } from '../application';
import { BackupOffer } from '../backup/backup-offer';
import { useCommandExecutor } from '../commands/use-command-executor';
import { DraftNotice, QueryView, Screen, SubmitButton, Text, Tile, useConfirm } from '../components';
import { FutureTimesBanner } from '../history/future-times-banner';
import { OpenEntriesRow } from '../logbook/open-entries-row';
import { StationWarnings } from '../share/station-warnings';
import { FormTimestampField } from '../time/timestamp-field';
import { ArchivePreviewList } from './archive-preview-list';

export function ArchiveForm(): ReactNode {
  const language = useLanguage();
  const messages = archiveMessages[language];
  const context = useCoreContext();
  const executeCommand = useCommandExecutor();
  const requestConfirmation = useConfirm();
  const { deployment } = useDeployment();
  const query = useCoreQuery(['archive-preview', deployment.id], ['units', 'tasks'], (reader, { ports }) =>
    previewArchive(reader, deployment.id, ports.clock.getNow()),
  );
  const form = useAppForm<{ ended_at: TimestampInput }>({
    defaultValues: { ended_at: null },
    draftKey: { deploymentId: deployment.id, key: 'archive' },
    async onSubmit(values) {
      const statedTime = resolveTimestampInput(values.ended_at, 'ended_at');
      const endedAt = await resolveEndTime(context.database, deployment, statedTime, getNow(context));
      const unitCount = query.data?.presentUnits.length;
      const consequences = [
        messages.confirmEnd(deployment.name, formatDateTime(endedAt, language)),
        unitCount && messages.confirmUnits(unitCount),
      ];
      const isConfirmed = await requestConfirmation({
        title: messages.confirmTitle,
        message: consequences.filter(Boolean).join(' '),
        acknowledgement: messages.acknowledgement,
        confirmLabel: messages.confirm,
        isDestructive: true,
      });
      return isConfirmed && executeCommand('archiveDeployment', { ended_at: statedTime });
    },
  });

  const header = (
    <>
      <FutureTimesBanner />
      <StationWarnings />
      <DraftNotice form={form} />
      <Tile>
        <Text variant="heading">{deployment.name}</Text>
        <FormTimestampField
          control={form.control}
          name="ended_at"
          label={messages.endedAt}
          offsetMinutes={[]}
        />
        <Text>{messages.explanation}</Text>
      </Tile>
      <OpenEntriesRow />
      <BackupOffer />
    </>
  );
  return (
    <Screen
      title={messages.title}
      isScrollable={false}
      footer={<SubmitButton form={form} icon={Archive} label={messages.archive} />}
    >
      <QueryView query={query}>
        {(preview) => <ArchivePreviewList preview={preview} header={header} />}
      </QueryView>
    </Screen>
  );
}

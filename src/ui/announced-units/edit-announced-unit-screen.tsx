import { useLocalSearchParams } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState, type ReactNode } from 'react';
import { getAnnouncedUnit } from '../../core/announced-units/announced-unit-queries';
import { getAnnouncedUnitName } from '../../domain/announced-units/announced-details';
import {
  createAnnouncementFormValues,
  parseAnnouncementForm,
} from '../../domain/announced-units/announcement-form';
import type { AnnouncedUnit } from '../../domain/entities/unit';
import { pickChangedValues } from '../../domain/log/logged-fields';
import { announcedUnitMessages } from '../../i18n/announced-unit-messages';
import { commonMessages } from '../../i18n/common-messages';
import {
  goBack,
  useAppForm,
  useApplication,
  useCommand,
  useCoreQuery,
  useDeployment,
  useLanguage,
  useMessages,
} from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import { Button, QueryScreen, Screen, SubmitButton } from '../components';
import { ReadOnlyScreen } from '../shell/read-only-screen';
import { useChangeToast } from '../units/use-change-toast';
import { AnnouncementFields } from './announcement-fields';

function EditForm({ unit }: { unit: AnnouncedUnit }): ReactNode {
  const { clock } = useApplication().ports;
  const executeCommand = useCommandExecutor();
  const language = useLanguage();
  const messages = announcedUnitMessages[language];
  const showChangeToast = useChangeToast();
  const [defaultValues] = useState(() => createAnnouncementFormValues(unit, clock.getNow(), language));
  const form = useAppForm({
    defaultValues,
    draftKey: { deploymentId: unit.deployment_id, key: `announced-unit:${unit.id}` },
    isEdit: true,
    onSubmit: (values, _options, editOptions) =>
      executeCommand(
        'updateAnnouncedUnit',
        {
          announced_unit_id: unit.id,
          patch: pickChangedValues(parseAnnouncementForm(defaultValues), parseAnnouncementForm(values)),
        },
        editOptions,
      ),
    onSuccess(receipt) {
      showChangeToast(messages.updated, receipt);
      goBack();
    },
  });
  const cancelCommand = useCommand(async () => {
    const receipt = await executeCommand('cancelAnnouncements', { announced_unit_ids: [unit.id] });
    form.discardDraft();
    showChangeToast(messages.cancelled(getAnnouncedUnitName(unit)), receipt);
    goBack();
  });
  const footer = (
    <>
      {unit.state === 'expected' && (
        <Button icon={CalendarX} label={messages.cancelUnit} onPress={cancelCommand.run} />
      )}
      <SubmitButton form={form} label={commonMessages[language].save} />
    </>
  );
  return (
    <Screen title={messages.editTitle} footer={footer}>
      <AnnouncementFields form={form} />
    </Screen>
  );
}

export function EditAnnouncedUnitScreen(): ReactNode {
  const { editTitle } = useMessages(announcedUnitMessages);
  const { id } = useLocalSearchParams<{ id: string }>();
  const { deployment, isReadOnly } = useDeployment();
  const query = useCoreQuery(['announced-unit', deployment.id, id], ['announced_units'], (reader) =>
    getAnnouncedUnit(reader, deployment.id, id),
  );
  if (isReadOnly) return <ReadOnlyScreen title={editTitle} />;
  return (
    <QueryScreen title={editTitle} query={query}>
      {(unit) => <EditForm unit={unit} />}
    </QueryScreen>
  );
}

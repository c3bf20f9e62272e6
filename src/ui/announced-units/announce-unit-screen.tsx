import type { ReactNode } from 'react';
import { listConflictingUnits } from '../../core/announced-units/announced-unit-queries';
import { buildAnnouncementPatch, toAnnouncedDetails } from '../../domain/announced-units/announced-details';
import {
  parseAnnouncementForm,
  type AnnouncementFormValues,
} from '../../domain/announced-units/announcement-form';
import { createFormValues } from '../../domain/check-in/form-values';
import { AppError } from '../../domain/errors/app-error';
import { combineRecords } from '../../domain/identity/combine-records';
import { announcedUnitMessages } from '../../i18n/announced-unit-messages';
import { goBack, useAppForm, useCoreContext, useDeployment, useMessages, useToast } from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import { Screen, SubmitButton } from '../components';
import { useIdentityDialog } from '../identity/use-identity-dialog';
import { ReadOnlyScreen } from '../shell/read-only-screen';
import { AnnouncementFields } from './announcement-fields';

export function AnnounceUnitScreen(): ReactNode {
  const { database } = useCoreContext();
  const executeCommand = useCommandExecutor();
  const messages = useMessages(announcedUnitMessages);
  const showToast = useToast();
  const { deployment, isReadOnly } = useDeployment();
  const { promptForIdentity, identityDialog } = useIdentityDialog();

  /** Announces a unit, or updates the expected one that the user recognizes. Resolves to the toast's message. */
  async function saveAnnouncement(values: AnnouncementFormValues): Promise<string> {
    const announcement = parseAnnouncementForm(values);
    const record = toAnnouncedDetails(announcement);
    const knownUnits = await listConflictingUnits(database, deployment.id, record);
    for (const unit of knownUnits) {
      const isExpected = 'state' in unit;
      const choices = await promptForIdentity({
        known: { label: messages.knownStates[isExpected ? 'expected' : 'present'], record: unit },
        candidate: { label: messages.newAnnouncement, record },
        combinesRecords: isExpected,
      });
      if (!choices) continue;
      if (!isExpected)
        throw new AppError('duplicate_unit', `Unit is present as unit_number=${unit.unit_number}`);
      const patch = buildAnnouncementPatch(unit, combineRecords(unit, record, choices));
      await executeCommand('updateAnnouncedUnit', { announced_unit_id: unit.id, patch });
      return messages.updated;
    }
    await executeCommand('announceUnit', {
      ...announcement,
      distinct_unit_ids: knownUnits.map(({ id }) => id),
    });
    return messages.announced(1);
  }

  const form = useAppForm<AnnouncementFormValues, string>({
    defaultValues: { ...createFormValues(), expected_at: null },
    draftKey: { deploymentId: deployment.id, key: 'announced-unit' },
    onSubmit: saveAnnouncement,
    onSuccess(message) {
      showToast({ message });
      goBack();
    },
  });
  if (isReadOnly) return <ReadOnlyScreen title={messages.announceUnit} />;
  return (
    <Screen title={messages.announceUnit} footer={<SubmitButton form={form} label={messages.announceUnit} />}>
      <AnnouncementFields form={form} />
      {identityDialog}
    </Screen>
  );
}

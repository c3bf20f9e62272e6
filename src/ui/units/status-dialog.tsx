import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { PRESENT_STATUSES } from '../../domain/entities/unit';
import { createFieldError } from '../../domain/input/parse-input';
import { resolveTimestampInput, type TimestampInput } from '../../domain/time/timestamp-input';
import { formatUnitGroup } from '../../i18n/format-unit-group';
import { statusMessages } from '../../i18n/status-messages';
import { unitActionMessages } from '../../i18n/unit-action-messages';
import { useAppForm, useDeployment, useLanguage } from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import { FormDialog, Text } from '../components';
import { FormTimestampField } from '../time/timestamp-field';
import { StatusFields, type StatusValues } from './status-fields';
import { TaskReleaseWarning } from './task-release-warning';
import { buildDialogDraftKey, type UnitDialogProps } from './unit-dialog-props';
import { useChangeToast } from './use-change-toast';

interface StatusFormValues extends StatusValues {
  occurred_at: TimestampInput;
}

/** A status change with a time. If all units already have the status, the time corrects its start. */
export function StatusDialog({ units, onClose, onDone }: UnitDialogProps): ReactNode {
  const executeCommand = useCommandExecutor();
  const deploymentId = useDeployment().deployment.id;
  const language = useLanguage();
  const messages = unitActionMessages[language];
  const showChangeToast = useChangeToast();
  const commonStatus =
    PRESENT_STATUSES.find((status) => units.every((unit) => unit.status === status)) ?? null;
  const unit_ids = units.map(({ id }) => id);
  const groupLabel = formatUnitGroup(units, language);

  async function saveStatus({ status, status_reason, ...values }: StatusFormValues): Promise<void> {
    if (!status) throw createFieldError('status', 'value_required');
    const occurred_at = resolveTimestampInput(values.occurred_at);
    const change = { unit_ids, status, status_reason };
    if (status !== commonStatus || !occurred_at) {
      const receipt = await executeCommand('changeUnitStatus', { ...change, occurred_at });
      return showChangeToast(`${groupLabel}: ${statusMessages[language][status]}`, receipt);
    }
    const { seqs } = await executeCommand('correctStatusStarts', { unit_ids, status_since: occurred_at });
    const reasonSeqs = status_reason ? (await executeCommand('changeUnitStatus', change)).seqs : [];
    showChangeToast(`${groupLabel}: ${messages.statusTimeCorrected}`, { seqs: [...seqs, ...reasonSeqs] });
  }

  const form = useAppForm<StatusFormValues>({
    defaultValues: { status: commonStatus, status_reason: '', occurred_at: null },
    draftKey: buildDialogDraftKey(deploymentId, 'unit-status', units),
    mapErrorPath: (path) => (path === 'status_since' ? 'occurred_at' : path),
    onSubmit: saveStatus,
    onSuccess: onDone,
  });
  const { control } = form;
  const status = useWatch({ control, name: 'status' });
  return (
    <FormDialog title={messages.changeStatus} form={form} submitLabel={messages.setStatus} onClose={onClose}>
      <Text variant="strong">{groupLabel}</Text>
      <StatusFields control={control} />
      <FormTimestampField control={control} name="occurred_at" label={messages.since} />
      {status && status !== 'deployed' && <TaskReleaseWarning units={units} />}
    </FormDialog>
  );
}

import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { PresentStatus } from '../../domain/entities/unit';
import { createFieldError } from '../../domain/input/parse-input';
import { resolveTimestampInput, type TimestampInput } from '../../domain/time/timestamp-input';
import { formatUnitGroup } from '../../i18n/format-unit-group';
import { statusMessages } from '../../i18n/status-messages';
import { unitActionMessages } from '../../i18n/unit-action-messages';
import { unitListMessages } from '../../i18n/unit-list-messages';
import { useAppForm, useDeployment, useLanguage } from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import { FormDialog, FormSegmented, Text } from '../components';
import { FormTimestampField } from '../time/timestamp-field';
import { listStatusOptions } from './status-options';
import { TaskReleaseWarning } from './task-release-warning';
import { buildDialogDraftKey, type UnitDialogProps } from './unit-dialog-props';
import { useChangeToast } from './use-change-toast';

interface StatusFormValues {
  status: PresentStatus | null;
  occurred_at: TimestampInput;
}

/** A status change with a time. For one unit that keeps its status, the time corrects that status's start. */
export function StatusDialog({ units, onClose, onDone }: UnitDialogProps): ReactNode {
  const executeCommand = useCommandExecutor();
  const deploymentId = useDeployment().deployment.id;
  const language = useLanguage();
  const messages = unitActionMessages[language];
  const showChangeToast = useChangeToast();
  const singleUnit = units.length === 1 ? units[0] : undefined;
  const groupLabel = formatUnitGroup(units, language);

  async function saveStatus({ status, occurred_at }: StatusFormValues): Promise<void> {
    if (!status) throw createFieldError('status', 'value_required');
    const statedTime = resolveTimestampInput(occurred_at);
    if (singleUnit?.status === status && statedTime) {
      const receipt = await executeCommand('updateUnit', {
        status_since: statedTime,
        unit_id: singleUnit.id,
      });
      return showChangeToast(`${groupLabel}: ${messages.statusTimeCorrected}`, receipt);
    }
    const input = { unit_ids: units.map(({ id }) => id), status, occurred_at: statedTime };
    showChangeToast(
      `${groupLabel}: ${statusMessages[language][status]}`,
      await executeCommand('changeUnitStatus', input),
    );
  }

  const form = useAppForm<StatusFormValues>({
    defaultValues: { status: (singleUnit?.status ?? null) as PresentStatus | null, occurred_at: null },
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
      <FormSegmented
        control={control}
        name="status"
        label={unitListMessages[language].status}
        isLabelHidden
        isLarge
        options={listStatusOptions(language)}
      />
      <FormTimestampField control={control} name="occurred_at" label={messages.since} />
      {status && status !== 'deployed' && <TaskReleaseWarning units={units} />}
    </FormDialog>
  );
}

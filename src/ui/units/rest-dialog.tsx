import type { ReactNode } from 'react';
import { createFieldError } from '../../domain/input/parse-input';
import { formatDateTime } from '../../domain/time/format-time';
import { resolveTimestampInput, type TimestampInput } from '../../domain/time/timestamp-input';
import { isInRestPeriod } from '../../domain/units/unit-state';
import { formatUnitGroup } from '../../i18n/format-unit-group';
import { unitActionMessages } from '../../i18n/unit-action-messages';
import { unitLogMessages } from '../../i18n/unit-log-messages';
import { useAppForm, useClockValue, useDeployment, useLanguage } from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import { Button, Column, FormDialog, Text } from '../components';
import { FormTimestampField } from '../time/timestamp-field';
import { TaskReleaseWarning } from './task-release-warning';
import { buildDialogDraftKey, type UnitDialogProps } from './unit-dialog-props';
import { useChangeToast } from './use-change-toast';

type RestFormValues = Record<'rest_until' | 'occurred_at', TimestampInput>;

export function RestDialog({ units, onClose, onDone }: UnitDialogProps): ReactNode {
  const executeCommand = useCommandExecutor();
  const deploymentId = useDeployment().deployment.id;
  const language = useLanguage();
  const messages = unitActionMessages[language];
  const showChangeToast = useChangeToast();
  const hasRestPeriod = useClockValue((now) => units.some((unit) => isInRestPeriod(unit, now)));
  const groupLabel = formatUnitGroup(units, language);

  async function saveRestPeriod(values: RestFormValues, action?: 'end'): Promise<void> {
    const rest_until = action === 'end' ? null : resolveTimestampInput(values.rest_until, 'rest_until');
    if (rest_until === undefined) throw createFieldError('rest_until', 'value_required');
    const receipt = await executeCommand('setRestPeriod', {
      unit_ids: units.map(({ id }) => id),
      rest_until,
      occurred_at: resolveTimestampInput(values.occurred_at),
    });
    const { restUntil, restEnded } = unitLogMessages[language];
    showChangeToast(
      `${groupLabel}: ${rest_until ? restUntil(formatDateTime(rest_until, language)) : restEnded}`,
      receipt,
    );
  }

  const form = useAppForm<RestFormValues, void, 'end'>({
    defaultValues: { rest_until: null, occurred_at: null },
    draftKey: buildDialogDraftKey(deploymentId, 'unit-rest', units),
    onSubmit: saveRestPeriod,
    onSuccess: onDone,
  });
  return (
    <FormDialog
      title={messages.restPeriod}
      form={form}
      submitLabel={messages.setRest}
      onClose={onClose}
      actions={hasRestPeriod && <Button label={messages.endRest} onPress={() => form.submit('end')} />}
    >
      <Column gap="gap">
        <Text variant="strong">{groupLabel}</Text>
        <Text variant="detail" color="secondaryText">
          {messages.restHint}
        </Text>
      </Column>
      <FormTimestampField
        control={form.control}
        name="rest_until"
        label={messages.restUntil}
        direction="future"
      />
      <TaskReleaseWarning units={units} />
      {units.some(({ status }) => status !== 'resting') && (
        <FormTimestampField
          control={form.control}
          name="occurred_at"
          label={messages.restStart}
          offsetMinutes={[]}
        />
      )}
    </FormDialog>
  );
}

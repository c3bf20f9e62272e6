import type { ReactNode } from 'react';
import { resolveTimestampInput, type TimestampInput } from '../../domain/time/timestamp-input';
import { formatUnitGroup } from '../../i18n/format-unit-group';
import { statusMessages } from '../../i18n/status-messages';
import { unitActionMessages } from '../../i18n/unit-action-messages';
import { useAppForm, useDeployment, useLanguage } from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import { FormDialog, ItemList } from '../components';
import { CollapsibleTimeField } from '../time/collapsible-time-field';
import { CheckoutTotals } from './checkout-totals';
import { TaskReleaseWarning } from './task-release-warning';
import { buildDialogDraftKey, type UnitDialogProps } from './unit-dialog-props';
import { UnitRow } from './unit-row';
import { useChangeToast } from './use-change-toast';

/** The preview of a checkout, and its confirmation. */
export function CheckoutDialog({ units, onClose, onDone }: UnitDialogProps): ReactNode {
  const executeCommand = useCommandExecutor();
  const deploymentId = useDeployment().deployment.id;
  const language = useLanguage();
  const messages = unitActionMessages[language];
  const showChangeToast = useChangeToast();
  const form = useAppForm({
    defaultValues: { occurred_at: null as TimestampInput },
    draftKey: buildDialogDraftKey(deploymentId, 'unit-checkout', units),
    async onSubmit({ occurred_at }) {
      const receipt = await executeCommand('checkOutUnits', {
        unit_ids: units.map(({ id }) => id),
        occurred_at: resolveTimestampInput(occurred_at),
      });
      showChangeToast(
        `${formatUnitGroup(units, language)}: ${statusMessages[language].checked_out}`,
        receipt,
      );
    },
    onSuccess: onDone,
  });
  const header = (
    <>
      <CheckoutTotals units={units} />
      <TaskReleaseWarning units={units} />
      <CollapsibleTimeField control={form.control} name="occurred_at" label={messages.departure} />
    </>
  );
  return (
    <FormDialog
      title={messages.checkoutPreview}
      isScrollable={false}
      form={form}
      submitLabel={messages.confirmCheckout(units.length)}
      onClose={onClose}
    >
      <ItemList
        items={units}
        header={header}
        getKey={({ id }) => id}
        renderItem={(unit) => <UnitRow unit={unit} />}
        empty={null}
      />
    </FormDialog>
  );
}

import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { unitActionMessages } from '../../i18n/unit-action-messages';
import { goBack, useAppForm, useDeployment, useMessages } from '../application';
import { DraftNotice, Screen, SubmitButton } from '../components';
import { ReadOnlyScreen } from '../shell/read-only-screen';
import { UnitChecklist } from './unit-checklist';
import { useUnitDialog } from './use-unit-dialog';

export function CheckoutScreen(): ReactNode {
  const messages = useMessages(unitActionMessages);
  const { deployment, isReadOnly } = useDeployment();
  const { dialog, openDialog } = useUnitDialog('checkout', finishCheckout);
  const form = useAppForm<{ unit_ids: string[] }>({
    defaultValues: { unit_ids: [] },
    draftKey: { deploymentId: deployment.id, key: 'checkout' },
    // The preview runs the command, so the draft stays until that is done.
    async onSubmit({ unit_ids }) {
      openDialog('checkout', unit_ids);
      return false;
    },
  });
  const { field } = useController({ control: form.control, name: 'unit_ids' });

  function finishCheckout(): void {
    form.discardDraft();
    goBack();
  }

  if (isReadOnly) return <ReadOnlyScreen title={messages.batchCheckout} />;
  return (
    <Screen
      title={messages.batchCheckout}
      isScrollable={false}
      footer={
        <SubmitButton
          form={form}
          label={messages.preview(field.value.length)}
          isDisabled={field.value.length === 0}
        />
      }
    >
      <UnitChecklist
        selectedIds={field.value}
        onChange={field.onChange}
        header={<DraftNotice form={form} />}
      />
      {dialog}
    </Screen>
  );
}

import type { ReactNode } from 'react';
import type { Unit } from '../../domain/entities/unit';
import type { UnitAction } from '../../domain/tasks/task-form';
import { dispatchMessages } from '../../i18n/dispatch-messages';
import { useMessages } from '../application';
import type { FormStatus } from '../application/use-app-form';
import { Button, Columns, FormError, Text } from '../components';

interface UnitActionButtonsProps {
  form: FormStatus<UnitAction>;
  units: readonly Unit[];
  /** For the button that is shown when nothing can be reserved. */
  label: string;
  offersReservation: boolean;
  /** The form's `occurred_at` is set. */
  isBackdated: boolean;
  isDisabled?: boolean;
}

/** The footer of a form that sends or reserves `units`. Where both are possible, neither is the primary action. */
export function UnitActionButtons({
  form,
  units,
  label,
  offersReservation,
  isBackdated,
  isDisabled,
}: UnitActionButtonsProps): ReactNode {
  const messages = useMessages(dispatchMessages);
  const isBusy = form.isSubmitting;
  const sendProps = { isBusy, isDisabled, onPress: () => form.submit('send') };
  const reserveProps = {
    isBusy,
    isDisabled,
    label: messages.reserve,
    onPress: () => form.submit('reserve'),
  };

  function renderButtons(): ReactNode {
    if (units.some(({ task_id }) => task_id)) {
      return (
        <>
          <Text variant="detail">{messages.reserveOnlyHint}</Text>
          <Button variant="primary" {...reserveProps} />
        </>
      );
    }
    if (!offersReservation || units.length === 0)
      return <Button variant="primary" label={label} {...sendProps} />;
    return (
      <Columns gap="xs">
        <Button {...reserveProps} />
        <Button label={isBackdated ? messages.sendUnits : messages.sendNow} {...sendProps} />
      </Columns>
    );
  }

  return (
    <>
      <FormError form={form} />
      {renderButtons()}
    </>
  );
}

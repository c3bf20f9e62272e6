import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { getUnit } from '../../core/units/get-unit';
import type { ErrorDescriptor } from '../../domain/errors/app-error';
import { formatDateTime } from '../../domain/time/format-time';
import { checkInFormMessages } from '../../i18n/check-in-form-messages';
import { checkInMessages } from '../../i18n/check-in-messages';
import { identityMessages } from '../../i18n/identity-messages';
import { useCoreQuery, useDeployment, useLanguage, useMessages } from '../application';
import { Banner, Button, Column, Dialog, KeyValue, Text } from '../components';
import { UnitStateBadge } from '../units/unit-state-badge';

interface DuplicateDialogProps {
  /** A `duplicate_unit` error, whose parameters describe the existing unit. */
  error: ErrorDescriptor;
  confirmLabel: string;
  onConfirm: () => void;
  /** Offers the answer that the input describes the existing unit. */
  onSameUnit?: () => void;
  /** Also called before `onConfirm` and `onSameUnit`. */
  onClose: () => void;
}

export function DuplicateDialog({
  error,
  confirmLabel,
  onConfirm,
  onSameUnit,
  onClose,
}: DuplicateDialogProps): ReactNode {
  const language = useLanguage();
  const messages = useMessages(checkInMessages);
  const { fields } = useMessages(checkInFormMessages);
  const unit = error.parameters;
  const deploymentId = useDeployment().deployment.id;
  const { data: storedUnit } = useCoreQuery(['duplicate-unit', unit.unit_id], ['units'], (reader) =>
    getUnit(reader, deploymentId, String(unit.unit_id)),
  );

  function submitAnswer(onAnswer: () => void): void {
    onClose();
    onAnswer();
  }

  function openExistingUnit(): void {
    onClose();
    router.navigate(`/unit/${unit.unit_id}`);
  }

  // The last button has the position of the form's submit button, so it must not confirm on a double tap.
  const actions = (
    <>
      <Button label={confirmLabel} onPress={() => submitAnswer(onConfirm)} />
      {onSameUnit && (
        <Button label={identityMessages[language].sameUnit} onPress={() => submitAnswer(onSameUnit)} />
      )}
      <Button label={messages.openExistingUnit} onPress={openExistingUnit} />
      <Button label={messages.backToForm} variant="primary" isLarge onPress={onClose} />
    </>
  );
  return (
    <Dialog title={messages.duplicateTitle} onClose={onClose} actions={actions}>
      <Banner tone="warning" message={messages.duplicateMessage} />
      <Column gap="xs">
        <Text variant="heading">{`#${unit.unit_number} ${unit.callsign || unit.org_name}`}</Text>
        {storedUnit && <UnitStateBadge unit={storedUnit} />}
        <KeyValue label={fields.org} value={unit.callsign && unit.org_name} />
        <KeyValue label={fields.vehicle} value={unit.vehicles} />
        <KeyValue label={fields.strength} value={unit.strength} />
        <KeyValue label={messages.checkedInAt} value={formatDateTime(String(unit.checked_in_at), language)} />
      </Column>
    </Dialog>
  );
}

import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { ArrivalFormValues, ArrivalRow } from '../../domain/announced-units/arrival-form';
import { formationArrivalMessages } from '../../i18n/formation-arrival-messages';
import { useMessages, type AppForm } from '../application';
import { Button, Checkbox, SubmitButton } from '../components';

interface ArrivalFooterProps {
  form: AppForm<ArrivalFormValues>;
  selectedRows: readonly ArrivalRow[];
  onCompleteRows: (rows: ArrivalRow[]) => void;
}

export function ArrivalFooter({ form, selectedRows, onCompleteRows }: ArrivalFooterProps): ReactNode {
  const messages = useMessages(formationArrivalMessages);
  const confirmedIds = useWatch({ control: form.control, name: 'confirmedIds' });
  const incompleteRows = selectedRows.filter(({ status }) => status === 'incomplete');
  if (incompleteRows.length > 0) {
    const label = messages.completeUnits(incompleteRows.length);
    return <Button variant="primary" isLarge label={label} onPress={() => onCompleteRows(incompleteRows)} />;
  }
  const suggestedIds = selectedRows.flatMap(({ unit, status }) => (status === 'unconfirmed' ? unit.id : []));
  const isConfirmed = suggestedIds.every((id) => confirmedIds.includes(id));
  return (
    <>
      {suggestedIds.length > 0 && (
        <Checkbox
          label={messages.confirmSuggestions(suggestedIds.length)}
          value={isConfirmed}
          onChange={(isChecked) => form.setValue('confirmedIds', isChecked ? suggestedIds : [])}
        />
      )}
      <SubmitButton
        form={form}
        isLarge
        label={messages.checkInUnits(selectedRows.length)}
        isDisabled={selectedRows.length === 0 || !isConfirmed}
      />
    </>
  );
}

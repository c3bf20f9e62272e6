import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { listRecentDestinations } from '../../core/tasks/recent-destinations';
import { toDestinationKey } from '../../domain/tasks/group-by-destination';
import type { TaskFormValues } from '../../domain/tasks/task-form';
import { dispatchMessages } from '../../i18n/dispatch-messages';
import { useCoreQuery, useDeployment, useMessages } from '../application';
import { ChipGroup, Column, TextField, useFieldBinding } from '../components';

const MAX_CHIP_COUNT = 8;

/** Free text, with the earlier destinations that contain it as chips. */
export function DestinationField({
  control,
  label,
}: {
  control: Control<TaskFormValues>;
  label: string;
}): ReactNode {
  const messages = useMessages(dispatchMessages);
  const { id } = useDeployment().deployment;
  const binding = useFieldBinding<TaskFormValues, string>(control, 'destination', '');
  const { data: destinations = [] } = useCoreQuery(['destinations', id], ['tasks'], (reader) =>
    listRecentDestinations(reader, id),
  );
  const typedKey = destinations.slice(0, MAX_CHIP_COUNT).includes(binding.value)
    ? ''
    : toDestinationKey(binding.value.trim());
  const options = destinations
    .filter((destination) => toDestinationKey(destination).includes(typedKey))
    .slice(0, MAX_CHIP_COUNT)
    .map((value) => ({ value, label: value }));
  return (
    <Column gap="xs">
      <TextField label={label} {...binding} />
      {options.length > 0 && (
        <ChipGroup
          isLabelHidden
          isScrollable
          label={messages.recentDestinations}
          options={options}
          value={binding.value}
          onChange={binding.onChange}
        />
      )}
    </Column>
  );
}

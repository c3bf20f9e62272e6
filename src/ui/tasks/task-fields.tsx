import type { ReactNode } from 'react';
import { useFormState, useWatch, type Control } from 'react-hook-form';
import { TASK_PRIORITIES } from '../../domain/entities/task';
import { joinTextParts } from '../../domain/join-text-parts';
import type { TaskFormValues } from '../../domain/tasks/task-form';
import { taskLogMessages } from '../../i18n/task-log-messages';
import { taskMessages } from '../../i18n/task-messages';
import { useMessages } from '../application';
import { Collapsible, FormSegmented, FormTextField, Tile } from '../components';
import { FormTimestampField } from '../time/timestamp-field';
import { PRIORITY_ICONS } from './task-badges';

const OPTIONAL_FIELD_NAMES = ['destination', 'requester', 'description', 'occurred_at'] as const;

interface OptionalTaskFieldsProps {
  control: Control<TaskFormValues>;
  timeLabel: string;
  isInitiallyOpen?: boolean;
}

export function RequiredTaskFields({ control }: { control: Control<TaskFormValues> }): ReactNode {
  const { fields, priorities } = useMessages(taskLogMessages);
  return (
    <Tile>
      <FormTextField control={control} name="title" label={fields.title} />
      <FormSegmented
        control={control}
        name="priority"
        label={fields.priority}
        options={TASK_PRIORITIES.map((value) => ({
          value,
          label: priorities[value],
          icon: PRIORITY_ICONS[value],
        }))}
      />
    </Tile>
  );
}

export function OptionalTaskFields({
  control,
  timeLabel,
  isInitiallyOpen,
}: OptionalTaskFieldsProps): ReactNode {
  const messages = useMessages(taskMessages);
  const { fields } = useMessages(taskLogMessages);
  const { errors } = useFormState({ control });
  const [destination, requester, description, time] = useWatch({ control, name: OPTIONAL_FIELD_NAMES });
  const valueSummary = joinTextParts([time?.text, destination, requester, description]);
  return (
    <Collapsible
      title={messages.moreDetails}
      summary={valueSummary || [fields.destination, fields.requester, fields.description].join(', ')}
      isInitiallyOpen={isInitiallyOpen}
      hasError={OPTIONAL_FIELD_NAMES.some((name) => errors[name])}
    >
      <FormTextField control={control} name="destination" label={fields.destination} />
      <FormTextField control={control} name="requester" label={fields.requester} />
      <FormTextField control={control} name="description" label={fields.description} multiline />
      <FormTimestampField control={control} name="occurred_at" label={timeLabel} />
    </Collapsible>
  );
}

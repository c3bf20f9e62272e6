import type { ReactNode } from 'react';
import { useFormState, useWatch, type Control } from 'react-hook-form';
import { TASK_PRIORITIES } from '../../domain/entities/task';
import type { Unit } from '../../domain/entities/unit';
import { joinTextParts } from '../../domain/join-text-parts';
import type { TaskFormValues } from '../../domain/tasks/task-form';
import { dispatchMessages } from '../../i18n/dispatch-messages';
import { suggestTaskTitle } from '../../i18n/format-request';
import { taskLogMessages } from '../../i18n/task-log-messages';
import { taskMessages } from '../../i18n/task-messages';
import { useLanguage, useMessages } from '../application';
import {
  Collapsible,
  FormSegmented,
  FormStepper,
  FormTextField,
  TextField,
  Tile,
  useFieldBinding,
} from '../components';
import { CategoryField } from '../dispatch/category-field';
import { DestinationField } from '../dispatch/destination-field';
import { FormTimestampField } from '../time/timestamp-field';
import { PRIORITY_ICONS } from './task-badges';

const FIELD_NAMES = [
  'title',
  'priority',
  'destination',
  'required_category',
  'required_count',
  'due_at',
  'requester',
  'description',
  'reporting_contact',
  'radio_channel',
  'planned_end_at',
  'occurred_at',
] as const;
type FieldName = (typeof FIELD_NAMES)[number];

/** The fields that each variant of the form shows at once. The others are collapsed. */
const LEADING_FIELD_NAMES: Record<'task' | 'dispatch' | 'request', readonly FieldName[]> = {
  task: ['title', 'priority'],
  dispatch: ['destination', 'due_at', 'title'],
  request: ['required_category', 'required_count', 'due_at', 'destination', 'title'],
};

export type TaskFormVariant = keyof typeof LEADING_FIELD_NAMES;

const SUMMARY_FIELD_NAMES = [
  'occurred_at',
  'destination',
  'due_at',
  'requester',
  'description',
  'reporting_contact',
  'radio_channel',
  'planned_end_at',
] as const;

interface TaskFieldsProps {
  control: Control<TaskFormValues>;
  variant: TaskFormVariant;
  /** The units that the suggested title counts. */
  units: readonly Unit[];
  timeLabel: string;
}

function TitleField({
  control,
  units,
  label,
}: Pick<TaskFieldsProps, 'control' | 'units'> & { label: string }): ReactNode {
  const language = useLanguage();
  const [required_count, required_category, required_vehicle_type, destination] = useWatch({
    control,
    name: ['required_count', 'required_category', 'required_vehicle_type', 'destination'],
  });
  const suggestedTitle = suggestTaskTitle(
    { required_count, required_category, required_vehicle_type, destination },
    units,
    language,
  );
  return <TextField label={label} {...useFieldBinding(control, 'title', suggestedTitle)} />;
}

function TaskField({ name, control, units, timeLabel }: TaskFieldsProps & { name: FieldName }): ReactNode {
  const { fields, priorities } = useMessages(taskLogMessages);
  const { immediately } = useMessages(dispatchMessages);
  const props = { control, name, label: name === 'occurred_at' ? timeLabel : fields[name] };
  switch (name) {
    case 'title':
      return <TitleField {...props} units={units} />;
    case 'priority':
      return (
        <FormSegmented
          {...props}
          options={TASK_PRIORITIES.map((value) => ({
            value,
            label: priorities[value],
            icon: PRIORITY_ICONS[value],
          }))}
        />
      );
    case 'destination':
      return <DestinationField {...props} />;
    case 'required_category':
      return <CategoryField {...props} />;
    case 'required_count':
      return <FormStepper {...props} max={9999} />;
    case 'due_at':
      return <FormTimestampField {...props} direction="due" placeholder={immediately} offsetMinutes={[]} />;
    case 'planned_end_at':
      return <FormTimestampField {...props} direction="future" />;
    case 'occurred_at':
      return <FormTimestampField {...props} />;
    default:
      return <FormTextField {...props} multiline={name === 'description'} />;
  }
}

export function LeadingTaskFields(props: TaskFieldsProps): ReactNode {
  return (
    <Tile>
      {LEADING_FIELD_NAMES[props.variant].map((name) => (
        <TaskField key={name} {...props} name={name} />
      ))}
    </Tile>
  );
}

export function CollapsedTaskFields({
  isInitiallyOpen,
  ...props
}: TaskFieldsProps & { isInitiallyOpen?: boolean }): ReactNode {
  const { control, variant } = props;
  const messages = useMessages(taskMessages);
  const { fields } = useMessages(taskLogMessages);
  const { errors } = useFormState({ control });
  const isCollapsed = (name: FieldName): boolean => !LEADING_FIELD_NAMES[variant].includes(name);
  const names = FIELD_NAMES.filter(isCollapsed);
  const values = useWatch({ control, name: SUMMARY_FIELD_NAMES.filter(isCollapsed) });
  const valueSummary = joinTextParts(
    values.map((value) => (typeof value === 'string' ? value : value?.text)),
  );
  const exampleNames = (['priority', 'destination', 'requester', 'description'] as const).filter(isCollapsed);
  return (
    <Collapsible
      title={messages.moreDetails}
      summary={valueSummary || exampleNames.map((name) => fields[name]).join(', ')}
      isInitiallyOpen={isInitiallyOpen}
      hasError={names.some((name) => errors[name])}
    >
      {names.map((name) => (
        <TaskField key={name} {...props} name={name} />
      ))}
    </Collapsible>
  );
}

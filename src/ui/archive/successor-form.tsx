import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { selectDeployment } from '../../core/deployments/deployment-commands';
import type { Deployment } from '../../domain/entities/deployment';
import { MAX_SHORT_TEXT_LENGTH } from '../../domain/input/field-schemas';
import { formatDateTime } from '../../domain/time/format-time';
import { resolveTimestampInput, type TimestampInput } from '../../domain/time/timestamp-input';
import { archiveMessages } from '../../i18n/archive-messages';
import {
  openDashboard,
  useAppForm,
  useCommand,
  useCoreContext,
  useLanguage,
  useMessages,
} from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import {
  Banner,
  DraftNotice,
  FormTextField,
  FormToggle,
  Screen,
  SubmitButton,
  Text,
  Tile,
} from '../components';
import { FormTimestampField } from '../time/timestamp-field';

interface SuccessorFormProps {
  predecessor: Deployment;
  successors: readonly Deployment[];
  /** The units that can be carried over. */
  unitCount: number;
}

function SuccessorBanner({ successor }: { successor: Deployment }): ReactNode {
  const messages = useMessages(archiveMessages);
  const context = useCoreContext();
  const openCommand = useCommand(() => selectDeployment(context, successor.id), { onSuccess: openDashboard });
  const action = { label: messages.open, onPress: openCommand.run };
  return <Banner tone="warning" message={messages.existingSuccessor(successor.name)} action={action} />;
}

export function SuccessorForm({ predecessor, successors, unitCount }: SuccessorFormProps): ReactNode {
  const language = useLanguage();
  const messages = archiveMessages[language];
  const executeCommand = useCommandExecutor();
  const { id, name, ended_at } = predecessor;
  const suffixedName = name.replace(messages.successorSuffix, '') + messages.successorSuffix;
  const form = useAppForm<{ name: string; includes_units: boolean; started_at: TimestampInput }>({
    defaultValues: {
      name: suffixedName.length > MAX_SHORT_TEXT_LENGTH ? name : suffixedName,
      includes_units: false,
      started_at: null,
    },
    draftKey: { deploymentId: id, key: 'successor' },
    onSubmit: ({ started_at, ...values }) =>
      executeCommand('createSuccessorDeployment', {
        ...values,
        started_at: resolveTimestampInput(started_at, 'started_at'),
        predecessor_id: id,
      }),
    onSuccess: openDashboard,
  });
  const { control } = form;
  const includesUnits = useWatch({ control, name: 'includes_units' });

  return (
    <Screen
      title={messages.successorTitle}
      footer={<SubmitButton form={form} label={messages.createSuccessor} />}
    >
      <DraftNotice form={form} />
      {successors.map((successor) => (
        <SuccessorBanner key={successor.id} successor={successor} />
      ))}
      <Tile>
        <Text>{messages.successorExplanation(name)}</Text>
        <FormTextField control={control} name="name" label={messages.name} />
        {unitCount > 0 && (
          <FormToggle
            control={control}
            name="includes_units"
            label={messages.includeUnits(unitCount)}
            description={messages.includeUnitsHint}
          />
        )}
        <FormTimestampField
          control={control}
          name="started_at"
          label={messages.start}
          placeholder={includesUnits && ended_at ? formatDateTime(ended_at, language) : undefined}
          offsetMinutes={[]}
        />
      </Tile>
    </Screen>
  );
}

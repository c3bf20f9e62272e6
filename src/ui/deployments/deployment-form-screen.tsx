import type { ReactNode } from 'react';
import { getNow } from '../../core/context';
import { createDeploymentFormValues, toDeploymentInput } from '../../domain/deployments/deployment-form';
import type { Deployment } from '../../domain/entities/deployment';
import { formatDate, formatDateTime } from '../../domain/time/format-time';
import { commonMessages } from '../../i18n/common-messages';
import { deploymentMessages } from '../../i18n/deployment-messages';
import {
  goBack,
  openDashboard,
  useAppForm,
  useCoreContext,
  useDeployment,
  useLanguage,
} from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import { DraftNotice, FormTextField, FormToggle, Screen, SubmitButton, Tile } from '../components';
import { LocationFields } from '../location/location-fields';
import { FormTimestampField } from '../time/timestamp-field';

interface DeploymentFormProps {
  /** Without it, the form creates a deployment. */
  deployment?: Deployment;
  onBack?: () => void;
  onSaved?: () => void;
}

export function DeploymentForm({ deployment, onBack, onSaved }: DeploymentFormProps): ReactNode {
  const context = useCoreContext();
  const executeCommand = useCommandExecutor();
  const language = useLanguage();
  const messages = deploymentMessages[language];
  const form = useAppForm({
    defaultValues: createDeploymentFormValues(
      deployment,
      messages.defaultName(formatDate(getNow(context), language)),
    ),
    draftKey: { deploymentId: deployment?.id ?? '', key: 'deployment' },
    isEdit: !!deployment,
    async onSubmit(values) {
      const input = toDeploymentInput(values);
      await (deployment
        ? executeCommand('updateDeployment', input)
        : executeCommand('createDeployment', input));
    },
    onSuccess: onSaved,
  });
  const { control } = form;
  return (
    <Screen
      title={deployment ? messages.editDeployment : messages.newDeployment}
      onBack={onBack}
      footer={
        <SubmitButton
          form={form}
          label={deployment ? commonMessages[language].save : messages.startDeployment}
        />
      }
    >
      <DraftNotice form={form} />
      <Tile>
        <FormTextField control={control} name="name" label={messages.name} selectTextOnFocus={!deployment} />
        <FormTextField control={control} name="incident_number" label={messages.incidentNumber} />
        <FormToggle
          control={control}
          name="is_exercise"
          label={messages.exercise}
          description={messages.exerciseHint}
        />
      </Tile>
      <Tile>
        <FormTimestampField
          control={control}
          name="started_at"
          label={messages.startTime}
          isFutureAllowed
          {...(deployment && {
            placeholder: formatDateTime(deployment.started_at, language),
            offsetMinutes: [],
          })}
        />
      </Tile>
      <Tile>
        <LocationFields form={form} />
      </Tile>
    </Screen>
  );
}

export function NewDeploymentScreen(): ReactNode {
  return <DeploymentForm onSaved={openDashboard} />;
}

export function EditDeploymentScreen(): ReactNode {
  return <DeploymentForm deployment={useDeployment().deployment} onSaved={goBack} />;
}

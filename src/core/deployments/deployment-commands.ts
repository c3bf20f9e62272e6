import { deploymentSchema, type DeploymentInput } from '../../domain/deployments/deployment-schema';
import type { Deployment, DeploymentFields } from '../../domain/entities/deployment';
import { pickFields } from '../../domain/history/arrival-fact';
import { createDeferredSchema } from '../../domain/input/field-schemas';
import { parseInput } from '../../domain/input/parse-input';
import { joinTextParts } from '../../domain/join-text-parts';
import type { Language } from '../../domain/language';
import { formatValueChange } from '../../domain/log/log-text';
import { omitNullValues, pickChangedValues } from '../../domain/log/logged-fields';
import { confirmPlannedTimes, resolveDeploymentStart } from '../../domain/time/deployment-start';
import { formatDateTime } from '../../domain/time/format-time';
import { deploymentLogMessages } from '../../i18n/deployment-log-messages';
import { type CommandScope } from '../commands/command-transaction';
import { defineCommand } from '../commands/define-command';
import type { CoreContext } from '../context';
import { saveDeviceValue } from '../device-values/save-device-value';
import type { LogEntryDraft } from '../hash-chain/append-log-entry';
import { listPatchedFields } from '../history/field-edits';
import { selectedDeploymentIdValue } from './deployment-queries';

type EditableField = keyof DeploymentInput;

const EDITABLE_FIELDS = Object.keys(deploymentSchema.shape) as EditableField[];

function formatField(fields: DeploymentFields, field: EditableField, language: Language): string | null {
  const value = fields[field];
  if (field === 'started_at') return formatDateTime(fields.started_at, language);
  if (typeof value === 'boolean') return deploymentLogMessages[language][value ? 'yes' : 'no'];
  return value === null ? null : String(value);
}

/** Writes a deployment's first entry and selects the deployment. */
export async function appendCreationEntry(
  scope: CommandScope,
  input: DeploymentInput,
  predecessor?: Deployment,
): Promise<void> {
  const messages = deploymentLogMessages[scope.language];
  const values = parseInput(deploymentSchema, input);
  const fields: DeploymentFields = {
    ...values,
    started_at: values.started_at ?? scope.now,
    ended_at: null,
    status: 'active',
    predecessor_id: predecessor?.id ?? null,
    predecessor_master_hash: predecessor?.master_hash ?? null,
  };
  const statedFields = EDITABLE_FIELDS.filter((field) => fields[field] !== null && fields[field] !== false);
  await scope.appendLogEntry({
    subject: messages.created,
    text: joinTextParts(
      statedFields.map((field) => `${messages.fields[field]}: ${formatField(fields, field, scope.language)}`),
    ),
    event: {
      type: 'deployment_created',
      changes: [
        { entity_type: 'deployment', entity_id: scope.deploymentId, field_values: omitNullValues(fields) },
      ],
    },
  });
  await selectedDeploymentIdValue.write(scope.transaction, scope.deploymentId);
  scope.markChanged('device_values');
}

export const createDeployment = defineCommand({
  inputSchema: deploymentSchema,
  scope: 'device',
  accessLevel: 'leader',
  async handleCommand({ openCreationScope }, input) {
    const scope = await openCreationScope();
    confirmPlannedTimes(input, scope);
    await appendCreationEntry(scope, input);
  },
});

/** Logs each of `changedValues` as old → new. */
function buildUpdateEntry(
  deployment: Deployment,
  changedValues: Partial<DeploymentFields>,
  language: Language,
): LogEntryDraft {
  const messages = deploymentLogMessages[language];
  const descriptions = EDITABLE_FIELDS.filter((field) => field in changedValues).map((field) =>
    formatValueChange(
      messages.fields[field],
      formatField(deployment, field, language),
      formatField({ ...deployment, ...changedValues }, field, language),
    ),
  );
  return {
    subject: messages.updated,
    text: joinTextParts(descriptions),
    event: {
      type: 'deployment_updated',
      changes: [{ entity_type: 'deployment', entity_id: deployment.id, field_values: changedValues }],
    },
  };
}

/** A field that `input` omits keeps its value. */
export const updateDeployment = defineCommand({
  inputSchema: createDeferredSchema<Partial<DeploymentInput>>(),
  scope: 'deployment',
  accessLevel: 'leader',
  async handleCommand({ appendLogEntry, language }, input, deployment) {
    const fields = listPatchedFields(deploymentSchema.shape, deployment, input);
    const { started_at = deployment.started_at, ...values } = pickFields(
      parseInput(deploymentSchema.partial(), pickFields(input, fields)),
      fields,
    );
    const isStartUnchanged = Date.parse(started_at) === Date.parse(deployment.started_at);
    const changedValues: Partial<DeploymentFields> = pickChangedValues(
      deployment,
      isStartUnchanged ? values : { ...values, started_at },
    );
    if (Object.keys(changedValues).length > 0)
      await appendLogEntry(buildUpdateEntry(deployment, changedValues, language));
  },
});

/** Checks the times in a command's `input`, and moves the start if that was the answer. */
export async function reconcileDeploymentStart(
  { now, confirmations, language, appendSeparateEntry }: CommandScope,
  input: object,
  deployment: Deployment,
  canMoveStart: boolean,
): Promise<void> {
  confirmPlannedTimes(input, { now, confirmations });
  const startedAt = deployment.started_at;
  const started_at = resolveDeploymentStart(input, { startedAt, now, confirmations, canMoveStart });
  if (started_at !== startedAt)
    await appendSeparateEntry(buildUpdateEntry(deployment, { started_at }, language));
}

export function selectDeployment(context: CoreContext, deploymentId: string): Promise<void> {
  return saveDeviceValue(context, selectedDeploymentIdValue, deploymentId);
}

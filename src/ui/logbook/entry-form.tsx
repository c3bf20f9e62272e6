import type { ReactNode } from 'react';
import { useFormState, useWatch, type Control } from 'react-hook-form';
import { getLastSeq, type CommandReceipt } from '../../domain/commands/command-request';
import { MAX_SHORT_TEXT_LENGTH } from '../../domain/input/field-schemas';
import { createFieldError } from '../../domain/input/parse-input';
import { joinTextParts } from '../../domain/join-text-parts';
import { pickChangedValues } from '../../domain/log/logged-fields';
import {
  createEntryFormValues,
  toEntryInput,
  type EntryFormValues,
} from '../../domain/logbook/entry-form-values';
import { CONTROL_FIELDS, type LogEntry } from '../../domain/logbook/readable-entry';
import { entryMessages } from '../../i18n/entry-messages';
import { logbookMessages } from '../../i18n/logbook-messages';
import { goBack, useAppForm, useDeployment, useMessages, useToast } from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import { Banner, Collapsible, DraftNotice, FormTextField, Screen, SubmitButton, Tile } from '../components';
import { FormTimestampField } from '../time/timestamp-field';
import { ControlField } from './control-field';
import { EntryRow } from './entry-row';
import { FlaggedNamesSection } from './flagged-names-section';

function ControlFieldsSection({ control }: { control: Control<EntryFormValues> }): ReactNode {
  const { errors } = useFormState({ control });
  return (
    <Collapsible
      title={useMessages(logbookMessages).controlFields}
      summary={joinTextParts(useWatch({ control, name: CONTROL_FIELDS }))}
      hasError={CONTROL_FIELDS.some((name) => errors[name])}
    >
      {CONTROL_FIELDS.map((name) => (
        <ControlField key={name} control={control} name={name} />
      ))}
    </Collapsible>
  );
}

/** With `original`, the new entry is its correction. */
export function EntryForm({ title, original }: { title: string; original?: LogEntry }): ReactNode {
  const executeCommand = useCommandExecutor();
  const deploymentId = useDeployment().deployment.id;
  const messages = useMessages(logbookMessages);
  const { fields } = useMessages(entryMessages);
  const showToast = useToast();
  const subject =
    original && [title, original.subject].filter(Boolean).join(': ').slice(0, MAX_SHORT_TEXT_LENGTH);
  const defaultValues = createEntryFormValues(subject, original);

  async function saveEntry(values: EntryFormValues): Promise<CommandReceipt> {
    if (!original) return executeCommand('addLogEntry', toEntryInput(values));
    const isUnchanged = Object.keys(pickChangedValues(defaultValues, values)).length === 0;
    if (isUnchanged) throw createFieldError('text', 'correction_unchanged');
    return executeCommand('correctLogEntry', { ...toEntryInput(values), original_seq: original.seq });
  }

  const form = useAppForm({
    defaultValues,
    draftKey: { deploymentId, key: original ? `correction:${original.seq}` : 'entry' },
    onSubmit: saveEntry,
    onSuccess(receipt) {
      showToast({ message: messages.saved(getLastSeq(receipt)) });
      goBack();
    },
    mapErrorPath: (path) => path.replace(/\.\d+$/, ''),
  });
  const { control } = form;
  return (
    <Screen
      title={title}
      footer={<SubmitButton form={form} label={original ? messages.saveCorrection : messages.saveEntry} />}
    >
      <DraftNotice form={form} />
      {original && (
        <>
          <EntryRow entry={original} />
          <Banner message={messages.correctionHint} />
        </>
      )}
      <Tile>
        <FormTextField control={control} name="subject" label={fields.subject} />
        <FormTextField control={control} name="text" label={fields.text} multiline />
        <FormTimestampField control={control} name="occurred_at" label={fields.occurred_at} />
      </Tile>
      <ControlFieldsSection control={control} />
      <FlaggedNamesSection control={control} />
    </Screen>
  );
}

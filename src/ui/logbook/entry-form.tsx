import type { ReactNode } from 'react';
import { useController, useFormState, useWatch, type Control } from 'react-hook-form';
import { getLastSeq, type CommandReceipt } from '../../domain/commands/command-request';
import { joinTextParts } from '../../domain/join-text-parts';
import {
  createEntryFormValues,
  toCorrectionInput,
  toEntryInput,
  type EntryFormValues,
} from '../../domain/logbook/entry-form-values';
import { isOpenMark, type ListedEntry } from '../../domain/logbook/open-items';
import { CONTROL_FIELDS } from '../../domain/logbook/readable-entry';
import { formatDateTime } from '../../domain/time/format-time';
import { entryMessages } from '../../i18n/entry-messages';
import { formatCorrectionSubject } from '../../i18n/format-entry-version';
import { logbookMessages } from '../../i18n/logbook-messages';
import { openItemMessages } from '../../i18n/open-item-messages';
import { goBack, useAppForm, useDeployment, useLanguage, useMessages, useToast } from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import {
  Banner,
  Collapsible,
  DraftNotice,
  FormTextField,
  Screen,
  SubmitButton,
  Tile,
  Toggle,
} from '../components';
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

/** A shortcut for the control mark Open. */
function OpenMarkToggle({ control }: { control: Control<EntryFormValues> }): ReactNode {
  const { keepOpen, keepOpenHint, states } = useMessages(openItemMessages);
  const { field } = useController({ control, name: 'control_mark' });
  return (
    <Toggle
      label={keepOpen}
      description={keepOpenHint}
      value={isOpenMark(field.value)}
      onChange={(isOpen) => field.onChange(isOpen ? states.open : '')}
    />
  );
}

/** With `original`, which is an entry's latest version, the new entry is its correction. */
export function EntryForm({ title, original }: { title: string; original?: ListedEntry }): ReactNode {
  const executeCommand = useCommandExecutor();
  const deploymentId = useDeployment().deployment.id;
  const language = useLanguage();
  const messages = logbookMessages[language];
  const { fields } = entryMessages[language];
  const showToast = useToast();
  const defaultValues = createEntryFormValues(
    original && formatCorrectionSubject(original, language),
    original,
  );

  async function saveEntry(values: EntryFormValues): Promise<CommandReceipt> {
    if (!original) return executeCommand('addLogEntry', toEntryInput(values));
    const input = { ...toCorrectionInput(values, defaultValues), original_seq: original.seq };
    return executeCommand('correctLogEntry', input, { base_seq: original.seq });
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
        <FormTimestampField
          control={control}
          name="occurred_at"
          label={fields.occurred_at}
          {...(original && {
            placeholder: formatDateTime(original.occurred_at, language),
            offsetMinutes: [],
          })}
        />
        <OpenMarkToggle control={control} />
      </Tile>
      <ControlFieldsSection control={control} />
      <FlaggedNamesSection control={control} />
    </Screen>
  );
}

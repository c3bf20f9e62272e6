import { router } from 'expo-router';
import FileDiff from 'lucide-react-native/icons/file-diff';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { RevertState } from '../../core/history/entry-changes';
import type { Unit } from '../../domain/entities/unit';
import type { LogEntry } from '../../domain/logbook/readable-entry';
import { formatUnitGroup } from '../../i18n/format-unit-group';
import { historyLogMessages } from '../../i18n/history-log-messages';
import { historyMessages } from '../../i18n/history-messages';
import { useAppForm, useLanguage, useRouteState } from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import { Column, FormDialog, ListRow, Text } from '../components';
import { UnitCheckboxes } from '../units/unit-checkboxes';
import { useChangeToast } from '../units/use-change-toast';
import { RevertRow } from './revert-row';

interface RevertDialogProps {
  entry: LogEntry;
  units: readonly Unit[];
  onClose: () => void;
}

function RevertDialog({ entry, units, onClose }: RevertDialogProps): ReactNode {
  const language = useLanguage();
  const messages = historyMessages[language];
  const executeCommand = useCommandExecutor();
  const showChangeToast = useChangeToast();
  const form = useAppForm({
    defaultValues: { unit_ids: [] as string[] },
    draftKey: null,
    async onSubmit({ unit_ids }) {
      const selectedUnits = units.filter(({ id }) => unit_ids.includes(id));
      // The whole entry includes what it changed besides the units, such as a task.
      const isWholeEntry = selectedUnits.length === units.length;
      const receipt = await executeCommand('revertEntries', {
        seqs: [entry.seq],
        unit_ids: isWholeEntry ? undefined : unit_ids,
      });
      const subject = isWholeEntry ? entry.subject : formatUnitGroup(selectedUnits, language);
      showChangeToast(historyLogMessages[language].reverted(subject), receipt);
    },
    onSuccess: onClose,
  });
  const { field } = useController({ control: form.control, name: 'unit_ids' });
  return (
    <FormDialog
      title={messages.revertEntry}
      form={form}
      submitLabel={messages.revertForUnits(field.value.length)}
      isSubmitDisabled={field.value.length === 0}
      onClose={onClose}
    >
      <Text variant="strong">{entry.subject}</Text>
      <Column gap={0}>
        <UnitCheckboxes units={units} value={field.value} onChange={field.onChange} />
      </Column>
    </FormDialog>
  );
}

/** The actions on an entry that changed a record. */
export function EntryRevertRows({ entry, state }: { entry: LogEntry; state: RevertState }): ReactNode {
  const language = useLanguage();
  const messages = historyMessages[language];
  const [isDialogOpen, setIsDialogOpen] = useRouteState(`revert:${entry.seq}`, false);
  const texts = { title: messages.revertEntry, subtitle: messages.revertHint };
  return (
    <>
      {state.separableUnits.length > 0 ? (
        <ListRow {...texts} icon={Undo2} onPress={() => setIsDialogOpen(true)} />
      ) : (
        state.isRevertible && (
          <RevertRow
            {...texts}
            input={{ seqs: [entry.seq] }}
            toastMessage={historyLogMessages[language].reverted(entry.subject)}
          />
        )
      )}
      {state.hasFacts && (
        <ListRow
          icon={FileDiff}
          title={messages.correctText}
          onPress={() => router.navigate(`/entry/new?corrects=${entry.seq}`)}
        />
      )}
      {isDialogOpen && (
        <RevertDialog entry={entry} units={state.separableUnits} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}

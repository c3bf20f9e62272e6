import { router, useLocalSearchParams } from 'expo-router';
import BookText from 'lucide-react-native/icons/book-text';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { listEntryFacts } from '../../core/history/entry-changes';
import { getTasks } from '../../core/tasks/task-queries';
import type { Task } from '../../domain/entities/task';
import { createFactFormValues, toFactCorrectionInput, type EntryFact } from '../../domain/history/fact-form';
import type { UnitFact } from '../../domain/history/unit-fact';
import { joinTextParts } from '../../domain/join-text-parts';
import { commonMessages } from '../../i18n/common-messages';
import { formatTaskLabel } from '../../i18n/format-task-label';
import { formatUnitGroup } from '../../i18n/format-unit-group';
import { historyLogMessages } from '../../i18n/history-log-messages';
import { historyMessages } from '../../i18n/history-messages';
import { logbookMessages } from '../../i18n/logbook-messages';
import {
  goBack,
  useAppForm,
  useApplication,
  useCoreQuery,
  useDeployment,
  useLanguage,
  useMessages,
} from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import {
  DraftNotice,
  EmptyState,
  ListRow,
  QueryScreen,
  Screen,
  SubmitButton,
  Text,
  Tile,
} from '../components';
import { ReadOnlyScreen } from '../shell/read-only-screen';
import { ReopenTaskRow } from '../tasks/reopen-task-row';
import { UnitCheckboxes } from '../units/unit-checkboxes';
import { useChangeToast } from '../units/use-change-toast';
import { FactFields } from './fact-fields';
import { RevertRow } from './revert-row';

interface FactFormProps {
  items: readonly [EntryFact, ...EntryFact[]];
  task: Task | undefined;
}

function getRevertLabelKey({
  attribute,
  value,
}: UnitFact): 'revertJoin' | 'revertSplit' | 'revertCheckIn' | 'revertRow' {
  if (value.transfer) return value.transfer === 'join' ? 'revertJoin' : 'revertSplit';
  return attribute === 'arrival' ? 'revertCheckIn' : 'revertRow';
}

function FactForm({ items, task }: FactFormProps): ReactNode {
  const [{ unit, fact }] = items;
  const { seq, attribute } = fact;
  const { clock } = useApplication().ports;
  const language = useLanguage();
  const messages = historyMessages[language];
  const { attributes, reverted } = historyLogMessages[language];
  const executeCommand = useCommandExecutor();
  const showChangeToast = useChangeToast();
  const units = [...new Map(items.map((item) => [item.unit.id, item.unit])).values()];
  const groupLabel = formatUnitGroup(units, language);
  const caption = joinTextParts([...new Set(items.map((item) => attributes[item.fact.attribute]))]);
  const isSingleFact = items.length === 1;
  const defaultValues = createFactFormValues(items, clock.getNow(), language);
  const form = useAppForm({
    defaultValues,
    draftKey: {
      deploymentId: unit.deployment_id,
      key: `facts:${seq}:${isSingleFact ? `${unit.id}:${attribute}` : ''}`,
    },
    isEdit: true,
    onSubmit: (values) => executeCommand('correctFacts', toFactCorrectionInput(items, values, defaultValues)),
    onSuccess(receipt) {
      showChangeToast(`${groupLabel}: ${messages.correctionSaved}`, receipt);
      goBack();
    },
  });
  const { field: unitField } = useController({ control: form.control, name: 'unit_ids' });

  function closeScreen(): void {
    form.discardDraft();
    goBack();
  }

  return (
    <Screen
      title={messages.correctRecord}
      footer={
        <SubmitButton
          form={form}
          label={logbookMessages[language].saveCorrection}
          isDisabled={unitField.value.length === 0}
        />
      }
    >
      <DraftNotice form={form} />
      <Tile caption={caption} isCompact>
        <Text variant="title">{groupLabel}</Text>
      </Tile>
      {fact.value.is_task_end && task ? (
        <ReopenTaskRow task={task} trailing={null} onDone={closeScreen} />
      ) : (
        isSingleFact && (
          <RevertRow
            title={messages[getRevertLabelKey(fact)]}
            subtitle={messages.revertHint}
            input={{ seqs: [seq], unit_ids: [unit.id], attribute }}
            toastMessage={reverted(joinTextParts([groupLabel, caption]))}
            onDone={closeScreen}
          />
        )
      )}
      <FactFields form={form} items={items} />
      {units.length > 1 && !fact.value.transfer && (
        <Tile caption={messages.appliesTo} isCompact>
          <UnitCheckboxes units={units} value={unitField.value} onChange={unitField.onChange} />
        </Tile>
      )}
      {task && (
        <ListRow
          icon={ClipboardList}
          title={formatTaskLabel(task, language)}
          subtitle={messages.taskTimesHint}
          onPress={() => router.push(`/task/${task.id}`)}
        />
      )}
      <ListRow
        icon={BookText}
        title={commonMessages[language].openEntry(seq)}
        onPress={() => router.push(`/entry/${seq}`)}
      />
    </Screen>
  );
}

/** Corrects the facts of entry `seq`: all of them, or with `unitId` and `attribute` one row of a timeline. */
export function FactCorrectionScreen(): ReactNode {
  const { seq, unitId, attribute } = useLocalSearchParams<{
    seq: string;
    unitId?: string;
    attribute?: string;
  }>();
  const messages = useMessages(historyMessages);
  const title = messages.correctRecord;
  const { deployment, isReadOnly } = useDeployment();
  const query = useCoreQuery(
    ['entry-facts', deployment.id, seq, unitId, attribute],
    ['log_entries'],
    async (reader) => {
      const items = await listEntryFacts(reader, deployment.id, Number(seq) || 0, { unitId, attribute });
      const taskIds = items.flatMap(({ fact }) => fact.value.task_id ?? []).slice(0, 1);
      return { items, tasks: await getTasks(reader, deployment.id, taskIds) };
    },
  );
  if (isReadOnly) return <ReadOnlyScreen title={title} />;
  return (
    <QueryScreen title={title} query={query}>
      {({ items: [firstItem, ...otherItems], tasks }) =>
        firstItem ? (
          <FactForm items={[firstItem, ...otherItems]} task={tasks[0]} />
        ) : (
          <Screen title={title}>
            <EmptyState icon={Undo2} title={messages.noFacts} />
          </Screen>
        )
      }
    </QueryScreen>
  );
}

import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { listFutureEntries, type FutureEntry } from '../../core/history/future-times';
import { suggestActualTimes } from '../../domain/history/suggest-actual-times';
import { formatDateTime } from '../../domain/time/format-time';
import { MINUTE_MS, toTimestamp, type Timestamp } from '../../domain/time/timestamp';
import {
  createTimestampInput,
  previewTimestampInput,
  resolveTimestampInput,
  type TimestampInput,
} from '../../domain/time/timestamp-input';
import { historyLogMessages } from '../../i18n/history-log-messages';
import { historyMessages } from '../../i18n/history-messages';
import {
  goBack,
  useAppForm,
  useCoreQuery,
  useDeployment,
  useLanguage,
  useMessages,
  useNow,
} from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import {
  Button,
  Column,
  DraftNotice,
  EmptyState,
  IncrementalList,
  QueryScreen,
  Screen,
  SubmitButton,
  Text,
  Tile,
} from '../components';
import { ReadOnlyScreen } from '../shell/read-only-screen';
import { FormTimestampField } from '../time/timestamp-field';
import { useChangeToast } from '../units/use-change-toast';

/** By `toFieldName`. An empty field takes the suggested time. */
type RedateFormValues = Record<string, TimestampInput>;

function toFieldName({ seq }: FutureEntry): string {
  return `entry_${seq}`;
}

function RedateForm({ entries }: { entries: readonly FutureEntry[] }): ReactNode {
  const language = useLanguage();
  const messages = historyMessages[language];
  const now = useNow();
  const executeCommand = useCommandExecutor();
  const showChangeToast = useChangeToast();
  const form = useAppForm<RedateFormValues>({
    defaultValues: Object.fromEntries(entries.map((entry) => [toFieldName(entry), null])),
    draftKey: { deploymentId: useDeployment().deployment.id, key: 'redate' },
    mapErrorPath(path) {
      const entry = entries[Number(path.split('.')[1])];
      return entry ? toFieldName(entry) : path;
    },
    async onSubmit(values) {
      const times = entries.map((entry) => ({
        seq: entry.seq,
        occurred_at:
          resolveTimestampInput(values[toFieldName(entry)], toFieldName(entry)) ?? entry.suggestedTime,
      }));
      showChangeToast(historyLogMessages[language].redated, await executeCommand('redateEntries', { times }));
    },
    onSuccess: goBack,
  });
  const { control } = form;
  const values = useWatch({ control }) as RedateFormValues;
  const { errors } = useFormState({ control });
  const untypedEntries = entries.filter((entry) => !values[toFieldName(entry)]);

  /** Keeps the recorded intervals between `entry`, which happened at `realTime`, and the entries with no typed time. */
  function shiftUntypedEntries(entry: FutureEntry, realTime: Timestamp): void {
    const offsetMs = Math.ceil((Date.parse(realTime) - Date.parse(entry.time)) / MINUTE_MS) * MINUTE_MS;
    const shiftedValues = untypedEntries.map((other) => [
      toFieldName(other),
      createTimestampInput(toTimestamp(Date.parse(other.time) + offsetMs), now, language),
    ]);
    form.reset({ ...values, ...Object.fromEntries(shiftedValues) }, { keepDefaultValues: true });
  }

  function renderEntry(entry: FutureEntry): ReactNode {
    const typedTime = previewTimestampInput(values[toFieldName(entry)] ?? null);
    return (
      <Tile key={entry.seq}>
        <Column gap="gap">
          <Text variant="strong">{entry.subject}</Text>
          <Text variant="detail" color="secondaryText">
            {messages.recordedAs(entry.seq, formatDateTime(entry.time, language))}
          </Text>
        </Column>
        <FormTimestampField
          control={control}
          name={toFieldName(entry)}
          label={messages.realTime(entry.seq)}
          placeholder={formatDateTime(entry.suggestedTime, language)}
          offsetMinutes={[]}
        />
        {!!typedTime && untypedEntries.length > 0 && (
          <Button label={messages.shiftOthers} onPress={() => shiftUntypedEntries(entry, typedTime)} />
        )}
      </Tile>
    );
  }

  return (
    <Screen
      title={messages.redateTitle}
      footer={<SubmitButton form={form} label={messages.saveTimes(entries.length)} />}
    >
      <DraftNotice form={form} />
      <Tile isCompact>
        <Text variant="heading">{messages.clockNow(formatDateTime(toTimestamp(now), language))}</Text>
        <Text variant="detail">{messages.redateHint}</Text>
      </Tile>
      <IncrementalList
        items={entries}
        minVisibleCount={entries.findIndex((entry) => errors[toFieldName(entry)]) + 1}
        renderItem={renderEntry}
      />
    </Screen>
  );
}

/** Corrects the times of entries that were written while the device clock was wrong. */
export function RedateScreen(): ReactNode {
  const messages = useMessages(historyMessages);
  const title = messages.redateTitle;
  const { deployment, isReadOnly } = useDeployment();
  const query = useCoreQuery(['future-entries', deployment.id], [], async (reader, { ports }) => {
    const entries = await listFutureEntries(reader, deployment.id, ports.clock.getNow());
    const realTimes = suggestActualTimes(entries);
    return entries.map((entry, index) => ({ ...entry, suggestedTime: realTimes[index] as Timestamp }));
  });
  if (isReadOnly) return <ReadOnlyScreen title={title} />;
  return (
    <QueryScreen title={title} query={query}>
      {(entries) =>
        entries.length > 0 ? (
          <RedateForm entries={entries} />
        ) : (
          <Screen title={title}>
            <EmptyState icon={Check} title={messages.noFutureTimes} />
          </Screen>
        )
      }
    </QueryScreen>
  );
}

import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ListX from 'lucide-react-native/icons/list-x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { summarizeExpectedUnits } from '../../core/announced-units/announced-unit-queries';
import { listExpectedFormations } from '../../core/announced-units/formation-queries';
import { announcedUnitMessages } from '../../i18n/announced-unit-messages';
import { useCoreQuery, useDeployment, useLongOperation, useMessages } from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import {
  Button,
  EmptyState,
  IconButton,
  ListRow,
  ProgressDialog,
  QueryView,
  Row,
  Screen,
  StrengthFigure,
  useConfirm,
} from '../components';
import { AnnouncedUnitList } from './announced-unit-list';

const styles = StyleSheet.create({ button: { flexGrow: 1 } });

function CancelAllButton({ unitCount }: { unitCount: number }): ReactNode {
  const executeCommand = useCommandExecutor();
  const messages = useMessages(announcedUnitMessages);
  const requestConfirmation = useConfirm();
  const cancelAllOperation = useLongOperation((progress) =>
    executeCommand('cancelAnnouncements', { announced_unit_ids: 'all' }, { progress }),
  );

  async function cancelAfterConfirmation(): Promise<void> {
    const { cancelAll: title } = messages;
    if (
      await requestConfirmation({
        title,
        message: messages.cancelAllHint(unitCount),
        confirmLabel: title,
        isDestructive: true,
      })
    )
      cancelAllOperation.run();
  }

  return (
    <>
      <IconButton icon={ListX} label={messages.cancelAll} onPress={cancelAfterConfirmation} />
      <ProgressDialog operation={cancelAllOperation} title={messages.cancelAll} />
    </>
  );
}

export function AnnouncedUnitsScreen(): ReactNode {
  const messages = useMessages(announcedUnitMessages);
  const { deployment, isReadOnly } = useDeployment();
  const query = useCoreQuery(
    ['expected-unit-summary', deployment.id],
    ['announced_units'],
    async (reader) => ({
      ...(await summarizeExpectedUnits(reader, deployment.id)),
      formations: await listExpectedFormations(reader, deployment.id),
    }),
  );
  const footer = (
    <Row gap="xs" align="stretch" isWrapping>
      <Button
        label={messages.announceUnit}
        style={styles.button}
        onPress={() => router.navigate('/announced/new')}
      />
      <Button
        variant="primary"
        label={messages.importList}
        style={styles.button}
        onPress={() => router.navigate('/import')}
      />
    </Row>
  );
  return (
    <Screen
      title={messages.title}
      isScrollable={false}
      actions={!isReadOnly && !!query.data?.unitCount && <CancelAllButton unitCount={query.data.unitCount} />}
      footer={!isReadOnly && footer}
    >
      <QueryView query={query}>
        {({ unitCount, unknownStrengthCount, strength, formations }) =>
          unitCount === 0 ? (
            <EmptyState
              icon={CalendarClock}
              title={messages.emptyTitle}
              message={isReadOnly ? undefined : messages.emptyHint}
            />
          ) : (
            <>
              <ListRow
                icon={CalendarClock}
                title={messages.expectedCount(unitCount)}
                subtitle={
                  unknownStrengthCount > 0 ? messages.unknownStrengthCount(unknownStrengthCount) : null
                }
                trailing={
                  unknownStrengthCount < unitCount && <StrengthFigure strength={strength} variant="title" />
                }
              />
              <AnnouncedUnitList formations={formations} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}

import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { listExpectedUnits } from '../../core/announced-units/announced-unit-queries';
import { getAnnouncedUnitName } from '../../domain/announced-units/announced-unit-identity';
import { listQueryAlternatives } from '../../domain/check-in/unit-suggestions';
import type { AnnouncedUnit } from '../../domain/entities/unit';
import { announcedUnitMessages } from '../../i18n/announced-unit-messages';
import { commonMessages } from '../../i18n/common-messages';
import {
  useCommand,
  useCoreInfiniteQuery,
  useDeployment,
  useLanguage,
  useMessages,
  useToast,
} from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import {
  EmptyState,
  IconButton,
  ListRow,
  SearchField,
  StrengthFigure,
  Tile,
  VirtualList,
} from '../components';
import { describeAnnouncedUnit } from './describe-announced-unit';

const PAGE_SIZE = 50;
const DOUBLE_TAP_INTERVAL_MS = 400;

function AnnouncedUnitRow({ unit, onCancel }: { unit: AnnouncedUnit; onCancel: () => void }): ReactNode {
  const messages = useMessages(announcedUnitMessages);
  const { isReadOnly } = useDeployment();
  const description = describeAnnouncedUnit(unit, useLanguage());
  const { leaders, subleaders, crew } = unit;
  const figure = crew !== null && (
    <StrengthFigure strength={{ leaders: leaders ?? 0, subleaders: subleaders ?? 0, crew }} variant="label" />
  );
  if (isReadOnly) return <ListRow {...description} trailing={figure} />;
  return (
    <ListRow
      {...description}
      trailing={figure}
      onPress={() => router.navigate(`/check-in?announcedUnitId=${unit.id}`)}
      action={<IconButton icon={X} label={messages.cancelUnit(description.title)} onPress={onCancel} />}
    />
  );
}

export function AnnouncedUnitList(): ReactNode {
  const executeCommand = useCommandExecutor();
  const messages = useMessages(announcedUnitMessages);
  const { search, noMatches } = useMessages(commonMessages);
  const showToast = useToast();
  const deploymentId = useDeployment().deployment.id;
  const [searchText, setSearchText] = useState('');
  const searchAlternatives = listQueryAlternatives(searchText);
  const alternatives = searchAlternatives.length > 0 ? searchAlternatives : undefined;
  const query = useCoreInfiniteQuery(
    ['expected-units', deploymentId, alternatives],
    ['announced_units'],
    (reader, cursor: number | null) =>
      listExpectedUnits(reader, deploymentId, { alternatives, cursor, limit: PAGE_SIZE }),
  );
  const cancelCommand = useCommand(async (unit: AnnouncedUnit) => {
    const { entity_ids } = await executeCommand('cancelAnnouncements', { announced_unit_ids: [unit.id] });
    showToast({
      message: messages.cancelled(getAnnouncedUnitName(unit)),
      onUndo: () => executeCommand('restoreAnnouncements', { announced_unit_ids: entity_ids }),
    });
    // The next row moves to the same position; the second tap of a double tap must not cancel it too.
    await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
  });
  return (
    <>
      <Tile>
        <SearchField label={search} value={searchText} onChange={setSearchText} />
      </Tile>
      <VirtualList
        query={query}
        getKey={({ id }) => id}
        empty={<EmptyState title={noMatches} />}
        renderItem={(unit) => <AnnouncedUnitRow unit={unit} onCancel={() => cancelCommand.run(unit)} />}
      />
    </>
  );
}

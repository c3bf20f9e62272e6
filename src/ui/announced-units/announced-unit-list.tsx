import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { listExpectedUnits } from '../../core/announced-units/announced-unit-queries';
import type { ExpectedFormation } from '../../core/announced-units/formation-queries';
import { getAnnouncedStrength } from '../../domain/announced-units/announced-details';
import { listQueryAlternatives } from '../../domain/check-in/unit-suggestions';
import type { AnnouncedUnit } from '../../domain/entities/unit';
import { announcedUnitMessages } from '../../i18n/announced-unit-messages';
import { commonMessages } from '../../i18n/common-messages';
import { formatDayAndTime } from '../../i18n/format-relative-time';
import {
  useCoreInfiniteQuery,
  useDeployment,
  useDeploymentClockValue,
  useLanguage,
  useMessages,
} from '../application';
import {
  Badge,
  EmptyState,
  IconButton,
  ListRow,
  Row,
  SearchField,
  StrengthFigure,
  VirtualList,
} from '../components';
import { ToolbarTile } from '../units/search-toolbar';
import { describeAnnouncedUnit } from './describe-announced-unit';
import { FormationRows } from './formation-rows';

const PAGE_SIZE = 50;

function AnnouncedUnitRow({ unit }: { unit: AnnouncedUnit }): ReactNode {
  const messages = useMessages(announcedUnitMessages);
  const { isReadOnly } = useDeployment();
  const language = useLanguage();
  const description = describeAnnouncedUnit({ ...unit, expected_at: null }, language);
  const expectedText = useDeploymentClockValue(
    (now) => unit.expected_at && formatDayAndTime(unit.expected_at, now, language),
  );
  const strength = getAnnouncedStrength(unit);
  const figures = !!(strength || expectedText) && (
    <Row justify="space-between" isWrapping>
      {strength && <StrengthFigure strength={strength} variant="label" />}
      {!!expectedText && <Badge icon={CalendarClock} label={expectedText} />}
    </Row>
  );
  if (isReadOnly) return <ListRow {...description}>{figures}</ListRow>;
  const openEditForm = (): void => router.navigate(`/announced/${unit.id}/edit`);
  return (
    <ListRow
      {...description}
      onPress={() => router.navigate(`/check-in?announcedUnitId=${unit.id}`)}
      action={
        <IconButton icon={Pencil} label={messages.editUnit(description.title)} onPress={openEditForm} />
      }
    >
      {figures}
    </ListRow>
  );
}

export function AnnouncedUnitList({ formations }: { formations: readonly ExpectedFormation[] }): ReactNode {
  const { search, noMatches } = useMessages(commonMessages);
  const { deployment, isReadOnly } = useDeployment();
  const deploymentId = deployment.id;
  const [searchText, setSearchText] = useState('');
  const searchAlternatives = listQueryAlternatives(searchText);
  const alternatives = searchAlternatives.length > 0 ? searchAlternatives : undefined;
  const query = useCoreInfiniteQuery(
    ['expected-units', deploymentId, alternatives],
    ['announced_units'],
    (reader, cursor: number | null) =>
      listExpectedUnits(reader, deploymentId, { alternatives, cursor, limit: PAGE_SIZE }),
  );
  return (
    <>
      <ToolbarTile>
        <SearchField label={search} value={searchText} onChange={setSearchText} />
      </ToolbarTile>
      <VirtualList
        query={query}
        header={isReadOnly ? undefined : <FormationRows allFormations={formations} searchText={searchText} />}
        getKey={({ id }) => id}
        empty={<EmptyState title={noMatches} />}
        renderItem={(unit) => <AnnouncedUnitRow unit={unit} />}
      />
    </>
  );
}

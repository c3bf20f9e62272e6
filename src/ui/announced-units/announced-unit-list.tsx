import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { listExpectedUnits } from '../../core/announced-units/announced-unit-queries';
import type { ExpectedFormation } from '../../core/announced-units/formation-queries';
import { getAnnouncedStrength } from '../../domain/announced-units/announced-details';
import { listQueryAlternatives } from '../../domain/check-in/unit-suggestions';
import type { AnnouncedUnit } from '../../domain/entities/unit';
import { announcedUnitMessages } from '../../i18n/announced-unit-messages';
import { commonMessages } from '../../i18n/common-messages';
import { useCoreInfiniteQuery, useDeployment, useLanguage, useMessages } from '../application';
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
import { FormationRows } from './formation-rows';

const PAGE_SIZE = 50;

function AnnouncedUnitRow({ unit }: { unit: AnnouncedUnit }): ReactNode {
  const messages = useMessages(announcedUnitMessages);
  const { isReadOnly } = useDeployment();
  const description = describeAnnouncedUnit(unit, useLanguage());
  const strength = getAnnouncedStrength(unit);
  const figure = strength && <StrengthFigure strength={strength} variant="label" />;
  if (isReadOnly) return <ListRow {...description} trailing={figure} />;
  const openEditForm = (): void => router.navigate(`/announced/${unit.id}/edit`);
  return (
    <ListRow
      {...description}
      trailing={figure}
      onPress={() => router.navigate(`/check-in?announcedUnitId=${unit.id}`)}
      action={
        <IconButton icon={Pencil} label={messages.editUnit(description.title)} onPress={openEditForm} />
      }
    />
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
      <Tile>
        <SearchField label={search} value={searchText} onChange={setSearchText} />
      </Tile>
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

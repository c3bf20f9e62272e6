import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactNode } from 'react';
import type { ExpectedFormation } from '../../core/announced-units/formation-queries';
import { splitKeyTokens } from '../../domain/input/text';
import { commonMessages } from '../../i18n/common-messages';
import { formationArrivalMessages } from '../../i18n/formation-arrival-messages';
import { useMessages } from '../application';
import { ListRow } from '../components';

const INITIAL_ROW_COUNT = 4;
const PAGE_SIZE = 20;

interface FormationRowsProps {
  allFormations: readonly ExpectedFormation[];
  searchText: string;
}

/** One row for each formation with several expected units whose name matches `searchText`. */
export function FormationRows({ allFormations, searchText }: FormationRowsProps): ReactNode {
  const messages = useMessages(formationArrivalMessages);
  const { showMore } = useMessages(commonMessages);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const terms = splitKeyTokens(searchText);
  const formations = allFormations.filter(
    ({ key, unitCount }) => unitCount > 1 && terms.every((term) => key.includes(term)),
  );
  return (
    <>
      {formations.slice(0, rowCount).map(({ key, spellings: [name = ''], unitCount }) => (
        <ListRow
          key={key}
          icon={ListChecks}
          title={key ? messages.checkInFormation(name) : messages.checkInSeveral}
          subtitle={key ? messages.unitCount(unitCount) : messages.unitsWithoutFormation(unitCount)}
          onPress={() => router.navigate({ pathname: '/announced/arrival', params: { formationKey: key } })}
        />
      ))}
      {formations.length > rowCount && (
        <ListRow
          title={showMore(formations.length - rowCount)}
          trailing={null}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

import BedDouble from 'lucide-react-native/icons/bed-double';
import Fuel from 'lucide-react-native/icons/fuel';
import type { ReactNode } from 'react';
import { listOpenNeeds } from '../../core/meals/supply-queries';
import type { HeadCounts, NeedField } from '../../domain/meals/supply-needs';
import { formatNeed, listDietCounts } from '../../i18n/format-meal-plan';
import { mealMessages } from '../../i18n/meal-messages';
import { useCoreQuery, useDeployment, useLanguage } from '../application';
import { FigureTile, ListRow, QueryView, SectionHeader, Text, TileRow } from '../components';
import { useHeadCounts } from './use-head-counts';

function HeadCountTiles({ headCounts }: { headCounts: HeadCounts }): ReactNode {
  const language = useLanguage();
  const messages = mealMessages[language];
  const { on_site, out, expected, unknownStrengthUnitCount } = headCounts;
  const tiles = [
    { group: 'on_site', personCount: on_site.persons, details: listDietCounts(on_site, language) },
    { group: 'out', personCount: out.persons, details: listDietCounts(out, language) },
    {
      group: 'expected',
      personCount: expected.persons,
      details: [
        ...listDietCounts(expected, language),
        ...(unknownStrengthUnitCount > 0 ? [messages.unknownStrength(unknownStrengthUnitCount)] : []),
      ],
    },
  ] as const;
  return (
    <TileRow>
      {tiles
        .filter(({ group, personCount, details }) => group === 'on_site' || personCount + details.length > 0)
        .map(({ group, personCount, details }) => (
          <FigureTile
            key={group}
            caption={messages.groups[group]}
            value={
              <>
                <Text variant="figure" testID={`head-count-${group}`}>
                  {personCount}
                </Text>
                {details.length > 0 && <Text variant="tag">{details.join('\n')}</Text>}
              </>
            }
          />
        ))}
    </TileRow>
  );
}

export function SupplyNeedsTiles({ onOpenNeed }: { onOpenNeed: (field: NeedField) => void }): ReactNode {
  const { id } = useDeployment().deployment;
  const language = useLanguage();
  const messages = mealMessages[language];
  const needsQuery = useCoreQuery(['open-needs', id, language], ['units'], (reader) =>
    listOpenNeeds(reader, id, language),
  );
  return (
    <>
      <SectionHeader title={messages.needs.persons} />
      <QueryView query={useHeadCounts()}>
        {(headCounts) => <HeadCountTiles headCounts={headCounts} />}
      </QueryView>
      <QueryView query={needsQuery}>
        {(needs) => (
          <>
            {needs.length > 0 && <SectionHeader title={messages.openNeeds} />}
            {needs.map(({ field, quantity, unitCount }) => (
              <ListRow
                key={field}
                icon={field === 'bed_count' ? BedDouble : Fuel}
                title={formatNeed(field, quantity, language)}
                subtitle={messages.unitCount(unitCount)}
                onPress={() => onOpenNeed(field)}
              />
            ))}
          </>
        )}
      </QueryView>
    </>
  );
}

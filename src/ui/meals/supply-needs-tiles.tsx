import type { ReactNode } from 'react';
import { getSupplyNeeds } from '../../core/meals/meal-queries';
import { FUEL_FIELDS, type SupplyNeeds } from '../../domain/meals/supply-needs';
import { mealMessages } from '../../i18n/meal-messages';
import { useCoreQuery, useDeployment, useMessages, type QueryResult } from '../application';
import { FigureTile, KeyValue, QueryView, SectionHeader, Tile, TileRow } from '../components';

const HEAD_COUNT_FIELDS = ['persons', 'vegetarian_count', 'vegan_count'] as const;

export function useSupplyNeeds(): QueryResult<SupplyNeeds> {
  const { id } = useDeployment().deployment;
  return useCoreQuery(['supply-needs', id], ['units'], (reader) => getSupplyNeeds(reader, id));
}

export function SupplyNeedsTiles(): ReactNode {
  const messages = useMessages(mealMessages);
  return (
    <QueryView query={useSupplyNeeds()}>
      {(needs) => (
        <>
          <SectionHeader title={messages.needsCaption} />
          <TileRow>
            {HEAD_COUNT_FIELDS.map((field) => (
              <FigureTile key={field} caption={messages.needs[field]} value={needs[field]} />
            ))}
          </TileRow>
          <Tile isCompact testID="beds-and-fuel">
            <KeyValue label={messages.needs.bed_count} value={needs.bed_count} />
            {FUEL_FIELDS.map((field) => (
              <KeyValue key={field} label={messages.needs[field]} value={`${needs[field]} l`} />
            ))}
          </Tile>
        </>
      )}
    </QueryView>
  );
}

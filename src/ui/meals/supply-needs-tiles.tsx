import type { ReactNode } from 'react';
import { formatQuantity } from '../../domain/format-quantity';
import { FUEL_FIELDS } from '../../domain/meals/supply-needs';
import { mealMessages } from '../../i18n/meal-messages';
import { useMessages } from '../application';
import { FigureTile, KeyValue, QueryView, SectionHeader, Tile, TileRow } from '../components';
import { useSupplyNeeds } from './use-supply-needs';

const HEAD_COUNT_FIELDS = ['persons', 'vegetarian_count', 'vegan_count'] as const;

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
              <KeyValue key={field} label={messages.needs[field]} value={formatQuantity(needs[field], 'l')} />
            ))}
          </Tile>
        </>
      )}
    </QueryView>
  );
}

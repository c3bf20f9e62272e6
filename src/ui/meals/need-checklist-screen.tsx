import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { listUnitsWithNeed } from '../../core/meals/supply-queries';
import type { Unit } from '../../domain/entities/unit';
import { joinTextParts } from '../../domain/join-text-parts';
import type { NeedField } from '../../domain/meals/supply-needs';
import { sumDisplayedValues } from '../../domain/region/fuel-units';
import { getUnitState } from '../../domain/units/unit-state';
import { formatNeed, formatNeedQuantity } from '../../i18n/format-meal-plan';
import { mealMessages } from '../../i18n/meal-messages';
import { unitStateMessages } from '../../i18n/status-messages';
import { useCommand, useCoreQuery, useDeployment, useLanguage, useNow, useRouteState } from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import { EmptyState, ListRow, Screen, Text, Tile, VirtualList } from '../components';
import { getUnitTitle } from '../identity/get-unit-title';

interface ChecklistItem {
  unit: Unit;
  /** The entries that fulfilled the need. The row stays until the screen closes, so that no other row moves. */
  seqs?: number[];
}

export function NeedChecklistScreen({ field, onBack }: { field: NeedField; onBack: () => void }): ReactNode {
  const { id } = useDeployment().deployment;
  const language = useLanguage();
  const now = useNow();
  const messages = mealMessages[language];
  const executeCommand = useCommandExecutor();
  const [fulfilledItems, setFulfilledItems] = useRouteState<ChecklistItem[]>('fulfilled-needs', []);
  const query = useCoreQuery(['units-with-need', id, field], ['units'], (reader) =>
    listUnitsWithNeed(reader, id, field),
  );
  const toggleCommand = useCommand(
    async ({ unit, seqs }: ChecklistItem) => {
      if (seqs) {
        await executeCommand('revertEntries', { seqs });
        await query.refetch();
        setFulfilledItems((items) => items.filter((item) => item.unit.id !== unit.id));
        return;
      }
      const receipt = await executeCommand('fulfillNeed', { unit_id: unit.id, field });
      if (receipt.seqs.length > 0) setFulfilledItems((items) => [...items, { unit, seqs: receipt.seqs }]);
    },
    { isRunningDelayed: true },
  );
  const fulfilledIds = new Set(fulfilledItems.map(({ unit }) => unit.id));
  const openUnits = query.data?.filter((unit) => !fulfilledIds.has(unit.id));
  const items = openUnits
    ?.map((unit): ChecklistItem => ({ unit }))
    .concat(fulfilledItems)
    .sort((first, second) => first.unit.unit_number - second.unit.unit_number);
  const openQuantity = sumDisplayedValues(field, openUnits?.map((unit) => unit[field]) ?? [], language);

  function closeChecklist(): void {
    setFulfilledItems([]);
    onBack();
  }

  return (
    <Screen title={messages.needs[field]} onBack={closeChecklist} isScrollable={false}>
      <VirtualList
        query={{ ...query, data: items }}
        getKey={({ unit }) => unit.id}
        header={
          <Tile isCompact caption={messages.openNeeds}>
            <Text variant="title">{formatNeed(field, openQuantity, language)}</Text>
            <Text variant="detail">{messages.checklistHint}</Text>
          </Tile>
        }
        empty={<EmptyState icon={CircleCheck} title={messages.noOpenNeed} />}
        renderItem={(item) => (
          <ListRow
            title={getUnitTitle(item.unit)}
            trailing={
              <Text variant="heading">{formatNeedQuantity(field, item.unit[field] ?? 0, language)}</Text>
            }
            subtitle={joinTextParts([
              unitStateMessages[language][getUnitState(item.unit, now)],
              item.unit.parking_area,
            ])}
            isChecked={item.seqs !== undefined}
            onPress={() => toggleCommand.run(item)}
          />
        )}
      />
    </Screen>
  );
}

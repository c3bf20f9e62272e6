import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import type { Unit } from '../../domain/entities/unit';
import { toggleUnitId } from '../../domain/units/unit-selection';
import { taskMessages } from '../../i18n/task-messages';
import { useMessages, type QueryResult } from '../application';
import { Button, ErrorBanner, IconButton, IncrementalList, Tile } from '../components';
import { getUnitTitle } from '../identity/get-unit-title';
import { UnitRow } from '../units/unit-row';
import { UnitSectionHeader } from './unit-section-header';

interface SelectedUnitRowsProps {
  query: QueryResult<Unit[]>;
  unitIds: readonly string[];
  onChange: (unitIds: string[]) => void;
  onOpenPicker: () => void;
}

/** The units of a task that is not yet created. */
export function SelectedUnitRows({
  query,
  unitIds,
  onChange,
  onOpenPicker,
}: SelectedUnitRowsProps): ReactNode {
  const messages = useMessages(taskMessages);
  const { data: units = [], error, refetch } = query;
  return (
    <>
      <UnitSectionHeader units={units} />
      <ErrorBanner error={error} onRetry={refetch} />
      <IncrementalList
        items={units}
        renderItem={(unit) => (
          <UnitRow
            key={unit.id}
            unit={unit}
            action={
              <IconButton
                icon={X}
                label={messages.removeUnit(getUnitTitle(unit))}
                onPress={() => onChange(toggleUnitId(unitIds, unit.id))}
              />
            }
          />
        )}
      />
      <Tile>
        <Button icon={Plus} label={messages.chooseUnits} onPress={onOpenPicker} />
      </Tile>
    </>
  );
}

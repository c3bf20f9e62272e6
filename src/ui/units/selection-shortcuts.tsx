import ListX from 'lucide-react-native/icons/list-x';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { listFormations } from '../../core/units/filter-options';
import { listUnitIds } from '../../core/units/list-units';
import type { UnitFilter } from '../../domain/units/unit-filter';
import { unitListMessages } from '../../i18n/unit-list-messages';
import { useCommand, useCoreContext, useCoreQuery, useDeployment, useMessages } from '../application';
import { Button, IconButton, PickerSheet, Row } from '../components';

interface SelectionShortcutsProps {
  /** The units that "All" selects. Without it, only formations are offered, and the buttons fit beside a search field. */
  listFilter?: UnitFilter;
  /** Which units of a formation can be selected. */
  formationStatus?: UnitFilter['status'];
  hasSelection: boolean;
  onAdd: (unitIds: string[]) => void;
  onClear: () => void;
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });

/** Selects a whole formation or every listed unit, also beyond the loaded pages. */
export function SelectionShortcuts({
  listFilter,
  formationStatus,
  hasSelection,
  onAdd,
  onClear,
}: SelectionShortcutsProps): ReactNode {
  const { database, ports } = useCoreContext();
  const { id } = useDeployment().deployment;
  const messages = useMessages(unitListMessages);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { data: formations = [] } = useCoreQuery(['formations', id], ['units'], (reader) =>
    listFormations(reader, id),
  );
  const selectCommand = useCommand(
    (filter: UnitFilter) => listUnitIds(database, id, ports.clock.getNow(), filter),
    { onSuccess: onAdd },
  );
  if (!listFilter && formations.length === 0) return null;
  const clearProps = { label: messages.selectNone, isDisabled: !hasSelection, onPress: onClear };
  return (
    <>
      <Row gap="xs" isWrapping>
        {listFilter && (
          <Button
            label={messages.selectAll}
            style={styles.button}
            onPress={() => selectCommand.run(listFilter)}
          />
        )}
        <Button
          label={messages.selectFormation}
          style={styles.button}
          isDisabled={formations.length === 0}
          onPress={() => setIsPickerOpen(true)}
        />
        {listFilter ? (
          <Button {...clearProps} style={styles.button} />
        ) : (
          <IconButton {...clearProps} hasBorder icon={ListX} />
        )}
      </Row>
      {isPickerOpen && (
        <PickerSheet
          title={messages.selectFormation}
          options={formations.map(({ name, unitCount }) => ({
            value: name,
            label: name,
            description: messages.unitCount(unitCount),
          }))}
          onSelect={(formation) => selectCommand.run({ formation, status: formationStatus })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

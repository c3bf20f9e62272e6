import Columns3 from 'lucide-react-native/icons/columns-3';
import { useMemo, useState, type ReactNode } from 'react';
import { listColumns } from '../../domain/announced-units/list-columns';
import { importMessages } from '../../i18n/import-messages';
import { useMessages } from '../application';
import { ListRow, Spinner, Text } from '../components';
import { ColumnMappingDialog } from './column-mapping-dialog';
import type { SheetPreview } from './use-import-preview';

/** Lists the ignored columns and opens `ColumnMappingDialog`, which starts open if `sheet.mapping` has no field. */
export function ColumnMappingRow({ sheet, remapping }: Pick<SheetPreview, 'sheet' | 'remapping'>): ReactNode {
  const messages = useMessages(importMessages);
  const [isDialogOpen, setIsDialogOpen] = useState(!sheet.mapping.some(Boolean));
  const columns = useMemo(() => listColumns(sheet), [sheet]);
  const ignoredNames = columns
    .filter(({ index }) => !sheet.mapping[index])
    .map(({ index, header }) => header || messages.columnName(index + 1))
    .join(', ');
  return (
    <>
      <ListRow
        icon={Columns3}
        title={messages.columns}
        trailing={remapping.isRunning ? <Spinner /> : undefined}
        isDisabled={remapping.isRunning}
        onPress={() => setIsDialogOpen(true)}
      >
        <Text variant="detail" color="secondaryText" numberOfLines={2}>
          {ignoredNames ? messages.ignoredColumns(ignoredNames) : messages.allColumnsMapped}
        </Text>
      </ListRow>
      {isDialogOpen && (
        <ColumnMappingDialog
          columns={columns}
          initialMapping={sheet.mapping}
          onApply={(mapping) => {
            setIsDialogOpen(false);
            if (mapping !== sheet.mapping) remapping.run({ mapping });
          }}
        />
      )}
    </>
  );
}

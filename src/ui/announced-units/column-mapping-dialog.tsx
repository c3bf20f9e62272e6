import { useState, type ReactNode } from 'react';
import { COLUMN_FIELDS, type ColumnField } from '../../domain/announced-units/column-fields';
import type { ColumnMapping } from '../../domain/announced-units/detect-columns';
import type { SheetColumn } from '../../domain/announced-units/list-columns';
import { commonMessages } from '../../i18n/common-messages';
import { importMessages } from '../../i18n/import-messages';
import { useMessages } from '../application';
import { Button, ChipGroup, Dialog, SelectField } from '../components';
import { useColumnLabels } from './use-column-labels';

interface ColumnMappingDialogProps {
  columns: readonly SheetColumn[];
  initialMapping: ColumnMapping;
  onApply: (mapping: ColumnMapping) => void;
}

/** The options expand inline, since iOS shows only one modal at a time. */
export function ColumnMappingDialog({
  columns,
  initialMapping,
  onApply,
}: ColumnMappingDialogProps): ReactNode {
  const messages = useMessages(importMessages);
  const { done } = useMessages(commonMessages);
  const labels = useColumnLabels();
  const [mapping, setMapping] = useState(initialMapping);
  const [openColumnIndex, setOpenColumnIndex] = useState<number | null>(null);
  const getFieldLabel = (field: ColumnField | null): string =>
    field ? labels[field] : messages.ignoredColumn;
  const options = [...COLUMN_FIELDS, null].map((field) => ({ value: field, label: getFieldLabel(field) }));
  const applyMapping = (): void => onApply(mapping);

  function setField(columnIndex: number, field: ColumnField | null): void {
    const nextMapping = [...mapping];
    nextMapping[columnIndex] = field;
    setMapping(nextMapping);
    setOpenColumnIndex(null);
  }

  return (
    <Dialog
      title={messages.columns}
      onClose={applyMapping}
      actions={<Button variant="primary" label={done} onPress={applyMapping} />}
    >
      {columns.map(({ index, header, example }) => {
        const field = mapping[index] ?? null;
        const fieldProps = { label: header || messages.columnName(index + 1), hint: example };
        return index === openColumnIndex ? (
          <ChipGroup
            key={index}
            {...fieldProps}
            options={options}
            value={field}
            onChange={(value) => setField(index, value)}
          />
        ) : (
          <SelectField
            key={index}
            {...fieldProps}
            text={getFieldLabel(field)}
            onPress={() => setOpenColumnIndex(index)}
          />
        );
      })}
    </Dialog>
  );
}

import type { ColumnField } from '../../domain/announced-units/column-fields';
import { announcedUnitMessages } from '../../i18n/announced-unit-messages';
import { checkInFormMessages } from '../../i18n/check-in-form-messages';
import { importMessages } from '../../i18n/import-messages';
import { useMessages } from '../application';

export function useColumnLabels(): Record<ColumnField, string> {
  return {
    ...useMessages(checkInFormMessages).fields,
    quantity: useMessages(importMessages).quantityColumn,
    expected_at: useMessages(announcedUnitMessages).expectedAt,
  };
}

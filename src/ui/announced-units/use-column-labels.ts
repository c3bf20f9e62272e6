import type { ColumnField } from '../../domain/announced-units/column-fields';
import { announcedUnitMessages } from '../../i18n/announced-unit-messages';
import { checkInFormMessages } from '../../i18n/check-in-form-messages';
import { useMessages } from '../application';

export function useColumnLabels(): Record<ColumnField, string> {
  return {
    ...useMessages(checkInFormMessages).fields,
    expected_at: useMessages(announcedUnitMessages).expectedAt,
  };
}

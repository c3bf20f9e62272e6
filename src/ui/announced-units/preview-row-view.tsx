import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { getAnnouncedStrength, getAnnouncedUnitName } from '../../domain/announced-units/announced-details';
import type { KnownUnit, PlannedRow } from '../../domain/announced-units/import-plan';
import type { RowResult } from '../../domain/announced-units/parse-sheet';
import { joinTextParts } from '../../domain/join-text-parts';
import type { Language } from '../../domain/language';
import { formatError } from '../../i18n/errors/format-error';
import { formatFieldChange } from '../../i18n/format-field-change';
import { formatRecordField, getRecordFieldLabel } from '../../i18n/format-record-field';
import { importMessages } from '../../i18n/import-messages';
import { useLanguage } from '../application';
import { Badge, Column, Icon, IconButton, ListRow, StrengthFigure, Text } from '../components';
import { describeAnnouncedUnit } from './describe-announced-unit';
import { useColumnLabels } from './use-column-labels';

const LABELED_FIELDS = [
  'available_until',
  'request_number',
  'parking_area',
  'vegetarian_count',
  'vegan_count',
] as const;

interface SelectableRowProps {
  isSelected: boolean;
  onPress: () => void;
}

function ValueList({ values }: { values: readonly (string | null | undefined)[] }): ReactNode {
  const text = joinTextParts(values).replaceAll('\n', ' · ');
  return (
    !!text && (
      <Text variant="detail" color="secondaryText" numberOfLines={3}>
        {text}
      </Text>
    )
  );
}

function describeStatus(
  { status, counterpart }: PlannedRow,
  isSelected: boolean,
  language: Language,
): string {
  const messages = importMessages[language];
  if (status === 'new' || status === 'changed') return messages.groups[status];
  if (isSelected)
    return status === 'cancelled' || status === 'departed' ? messages.expectedAgain : messages.addedAgain;
  if (status !== 'undecided' && status !== 'repeated') return messages.skipReasons[status];
  const name =
    counterpart &&
    ('id' in counterpart ? getAnnouncedUnitName(counterpart) : messages.rowName(counterpart.rowNumber));
  return messages[status === 'undecided' ? 'mayBeUnit' : 'repeatsRow'](name ?? '');
}

export function PlannedRowView({
  row,
  isSelected,
  onPress,
  onResetAnswer,
}: SelectableRowProps & { row: PlannedRow; onResetAnswer?: () => void }): ReactNode {
  const language = useLanguage();
  const messages = importMessages[language];
  const { record, update } = row;
  const isUndecided = row.status === 'undecided';
  const strength = getAnnouncedStrength(record);
  const labeledValues = LABELED_FIELDS.filter((field) => record[field]).map(
    (field) => `${getRecordFieldLabel(field, language)}: ${formatRecordField(record, field, language)}`,
  );
  const trailing = (
    <Column gap="gap" align="flex-end">
      <Text variant="tag" color="secondaryText">
        {messages.rowName(row.rowNumber)}
      </Text>
      {strength && <StrengthFigure strength={strength} variant="label" />}
    </Column>
  );
  return (
    <ListRow
      {...describeAnnouncedUnit(record, language)}
      {...(isUndecided ? { icon: CircleQuestionMark } : { isChecked: isSelected })}
      trailing={trailing}
      action={
        onResetAnswer && (
          <IconButton icon={Undo2} label={messages.resetAnswer(row.rowNumber)} onPress={onResetAnswer} />
        )
      }
      onPress={onPress}
    >
      <ValueList values={[...labeledValues, record.contact_name, record.contact_phone, record.notes]} />
      <Badge label={describeStatus(row, isSelected, language)} tone={isUndecided ? 'warning' : 'neutral'} />
      {update?.changedFields.map((field) => (
        <Text key={field} variant="detail">
          {formatFieldChange(update.knownUnit, update.updatedUnit, field, language)}
        </Text>
      ))}
    </ListRow>
  );
}

export function MissingUnitView({
  unit,
  isSelected,
  onPress,
}: SelectableRowProps & { unit: KnownUnit }): ReactNode {
  const language = useLanguage();
  const messages = importMessages[language];
  return (
    <ListRow {...describeAnnouncedUnit(unit, language)} isChecked={isSelected} onPress={onPress}>
      <Badge label={isSelected ? messages.missingCancelled : messages.missingKept} />
    </ListRow>
  );
}

export function NonUnitRowView({ row }: { row: Exclude<RowResult, { kind: 'unit' }> }): ReactNode {
  const language = useLanguage();
  const messages = importMessages[language];
  const labels = useColumnLabels();
  const rowName = messages.rowName(row.rowNumber);
  if (row.kind !== 'error') {
    return (
      <ListRow title={`${rowName}: ${messages.skipReasons[row.kind]}`}>
        <ValueList values={row.cells} />
      </ListRow>
    );
  }
  const { field } = row.error;
  return (
    <ListRow
      title={field ? `${rowName}: ${labels[field]}` : rowName}
      leading={<Icon icon={OctagonAlert} color="alarm" />}
    >
      <ValueList values={row.cells} />
      <Text variant="detail" color="alarm">
        {formatError(row.error, language)}
      </Text>
    </ListRow>
  );
}

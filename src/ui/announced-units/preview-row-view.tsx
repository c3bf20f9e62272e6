import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import type { ReactNode } from 'react';
import { joinTextParts } from '../../domain/join-text-parts';
import { formatError } from '../../i18n/errors/format-error';
import { importMessages } from '../../i18n/import-messages';
import { useLanguage, useMessages } from '../application';
import { Badge, Column, Icon, ListRow, StrengthFigure, Text } from '../components';
import { describeAnnouncedUnit } from './describe-announced-unit';
import { useColumnLabels } from './use-column-labels';
import type { PreviewRow } from './use-import-preview';

interface PreviewRowViewProps {
  row: PreviewRow;
  cells: readonly string[];
  onToggle: () => void;
}

function ValueList({ values }: { values: readonly (string | null)[] }): ReactNode {
  const text = joinTextParts(values);
  return (
    !!text && (
      <Text variant="detail" color="secondaryInk" numberOfLines={3}>
        {text}
      </Text>
    )
  );
}

export function PreviewRowView({ row, cells, onToggle }: PreviewRowViewProps): ReactNode {
  const language = useLanguage();
  const messages = useMessages(importMessages);
  const labels = useColumnLabels();
  const rowName = messages.rowName(row.rowNumber);
  if (row.kind === 'unit') {
    const { unit, knownState } = row;
    const trailing = (
      <Column gap="gap" align="flex-end">
        <Text variant="tag" color="secondaryInk">
          {rowName}
        </Text>
        {unit.strength && <StrengthFigure strength={unit.strength} variant="label" />}
      </Column>
    );
    return (
      <ListRow
        {...describeAnnouncedUnit({ ...unit, org_name: unit.org }, language)}
        isChecked={row.group === 'selected'}
        trailing={trailing}
        onPress={onToggle}
      >
        <ValueList values={[unit.contact_name, unit.contact_phone, unit.notes]} />
        {knownState && <Badge label={messages.rowKinds[knownState]} />}
      </ListRow>
    );
  }
  if (row.kind !== 'error') {
    return (
      <ListRow title={`${rowName}: ${messages.rowKinds[row.kind]}`}>
        <ValueList values={cells} />
      </ListRow>
    );
  }
  const { field } = row.error;
  return (
    <ListRow
      title={field ? `${rowName}: ${labels[field]}` : rowName}
      leading={<Icon icon={OctagonAlert} color="alarm" />}
    >
      <ValueList values={cells} />
      <Text variant="detail" color="alarm">
        {formatError(row.error, language)}
      </Text>
    </ListRow>
  );
}

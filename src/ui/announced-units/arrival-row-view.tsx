import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import type { ArrivalRow } from '../../domain/announced-units/arrival-form';
import { readStrength } from '../../domain/check-in/form-updates';
import { formationArrivalMessages } from '../../i18n/formation-arrival-messages';
import { useLanguage } from '../application';
import { Badge, IconButton, layoutStyles, ListRow, Row, StrengthFigure } from '../components';
import { describeAnnouncedUnit } from './describe-announced-unit';

interface ArrivalRowViewProps {
  row: ArrivalRow;
  onToggle: () => void;
  onEdit: () => void;
}

export function ArrivalRowView({ row, onToggle, onEdit }: ArrivalRowViewProps): ReactNode {
  const language = useLanguage();
  const messages = formationArrivalMessages[language];
  const { callsign, vehicles } = row.unit;
  const description = describeAnnouncedUnit({ callsign, vehicles, org_name: row.org }, language);
  return (
    <ListRow
      {...description}
      isChecked={row.isSelected}
      onPress={onToggle}
      action={<IconButton icon={Pencil} label={messages.editStrength(description.title)} onPress={onEdit} />}
    >
      <Row gap="sm" style={layoutStyles.wrapping}>
        {!!row.strength && <StrengthFigure strength={readStrength(row.strength)} variant="label" />}
        {row.status === 'unconfirmed' && <Badge label={messages.suggested} />}
        {!row.strength && <Badge tone="warning" label={messages.strengthMissing} />}
        {!row.org && <Badge tone="warning" label={messages.organizationMissing} />}
      </Row>
    </ListRow>
  );
}

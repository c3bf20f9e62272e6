import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { OPTIONAL_FIELDS } from '../../domain/check-in/form-values';
import type { Unit } from '../../domain/entities/unit';
import { toDisplayedText } from '../../domain/region/fuel-units';
import { formatDateTime } from '../../domain/time/format-time';
import { formatVehicles } from '../../domain/units/unit-labels';
import { checkInFormMessages } from '../../i18n/check-in-form-messages';
import { commonMessages } from '../../i18n/common-messages';
import { unitDetailMessages } from '../../i18n/unit-detail-messages';
import { unitLogMessages } from '../../i18n/unit-log-messages';
import { useDeployment, useLanguage, useMessages } from '../application';
import {
  Column,
  IconButton,
  KeyValue,
  layoutStyles,
  OrganizationBadge,
  PhoneLink,
  Row,
  StrengthFigure,
  Text,
  Tile,
} from '../components';
import { getUnitTitle } from '../identity/get-unit-title';
import { UnitLocationText } from './unit-location-text';
import { UnitStateBadge } from './unit-state-badge';

export function UnitHeadingTile({ unit, onClose }: { unit: Unit; onClose?: () => void }): ReactNode {
  const messages = useMessages(unitDetailMessages);
  const { close } = useMessages(commonMessages);
  const { isReadOnly } = useDeployment();
  return (
    <Tile isCompact testID="unit-heading">
      <Row gap="md">
        <OrganizationBadge abbreviation={unit.org_abbreviation} color={unit.org_color} />
        <Text role="heading" aria-level={2} variant="title" style={layoutStyles.fill}>
          {getUnitTitle(unit)}
        </Text>
        {!isReadOnly && !unit.voided_at && (
          <IconButton
            hasBorder
            icon={Pencil}
            label={messages.edit}
            onPress={() => router.navigate(`/unit/${unit.id}/edit`)}
          />
        )}
        {onClose && <IconButton icon={X} label={close} onPress={onClose} />}
      </Row>
      <Row isWrapping justify="space-between">
        <StrengthFigure strength={unit} variant="figure" />
        <UnitStateBadge unit={unit} />
      </Row>
      <UnitLocationText item={{ unit }} isHeading />
    </Tile>
  );
}

export function UnitFactsTile({ unit }: { unit: Unit }): ReactNode {
  const language = useLanguage();
  const messages = unitDetailMessages[language];
  const { fields } = unitLogMessages[language];
  return (
    <Tile caption={messages.details} testID="unit-facts">
      <Column gap="xs">
        <KeyValue label={fields.org_name} value={unit.org_name} />
        {unit.vehicles.length === 0 && <KeyValue label={fields.vehicles} value={messages.onFoot} />}
        {unit.vehicles.map((vehicle, index) => (
          <KeyValue
            key={index}
            label={vehicle.is_trailer ? checkInFormMessages[language].trailer : fields.vehicle}
            value={formatVehicles([vehicle])}
          />
        ))}
        <KeyValue label={fields.checked_in_at} value={formatDateTime(unit.checked_in_at, language)} />
        <KeyValue
          label={fields.checked_out_at}
          value={unit.checked_out_at && formatDateTime(unit.checked_out_at, language)}
        />
        <KeyValue
          label={fields.available_until}
          value={unit.available_until && formatDateTime(unit.available_until, language)}
        />
        {OPTIONAL_FIELDS.map((field) => (
          <KeyValue
            key={field}
            label={fields[field]}
            value={
              field === 'contact_phone' && unit[field] ? (
                <PhoneLink phone={unit[field]} />
              ) : (
                toDisplayedText(field, unit[field], language)
              )
            }
          />
        ))}
      </Column>
    </Tile>
  );
}

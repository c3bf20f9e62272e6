import List from 'lucide-react-native/icons/list';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { setOrganization } from '../../domain/check-in/form-updates';
import { findOrganization, SEEDED_KEYS_BY_ID } from '../../domain/organizations/match-organization';
import { listOfferedOrganizations } from '../../domain/organizations/organization';
import { checkInFormMessages } from '../../i18n/check-in-form-messages';
import { checkInMessages } from '../../i18n/check-in-messages';
import { SPACING } from '../../theme/scales';
import { useMessages } from '../application';
import {
  Chip,
  ChipStrip,
  Field,
  IconButton,
  OrganizationPlate,
  PickerSheet,
  SelectField,
} from '../components';
import type { UnitEditor } from './use-unit-editor';

const CHIP_COUNT = 8;

const styles = StyleSheet.create({ chip: { gap: 0, paddingHorizontal: SPACING.xs } });

/** Offers recent organizations as chips while empty. The picker lists all and accepts a new name. */
export function OrganizationField({ editor }: { editor: UnitEditor }): ReactNode {
  const messages = useMessages(checkInMessages);
  const label = useMessages(checkInFormMessages).fields.org;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { values, organizations, recentUnits, updateValues } = editor;
  const error = editor.getError('org');
  const match = findOrganization(values.org, organizations);
  const recentOrganizations = recentUnits.flatMap(({ org_id }) =>
    organizations.filter(({ id }) => id === org_id),
  );
  const orderedOrganizations = [
    ...new Set([...recentOrganizations, ...listOfferedOrganizations(organizations)]),
  ];
  const openPicker = (): void => setIsPickerOpen(true);
  const selectOrganization = (org: string): void =>
    updateValues((currentValues) => setOrganization(currentValues, org, organizations));

  return (
    <>
      {values.org ? (
        <SelectField
          label={label}
          error={error}
          text={match && !match.homeStation ? match.organization.name : values.org}
          leading={match && <OrganizationPlate {...match.organization} isSmall />}
          onPress={openPicker}
        />
      ) : (
        <Field label={label} error={error}>
          <ChipStrip
            trailing={
              <IconButton hasBorder icon={List} label={messages.allOrganizations} onPress={openPicker} />
            }
          >
            {orderedOrganizations.slice(0, CHIP_COUNT).map(({ id, name, abbreviation, color }) => (
              <Chip
                key={id}
                label=""
                leading={<OrganizationPlate abbreviation={abbreviation} color={color} />}
                style={styles.chip}
                accessibilityLabel={`${abbreviation}, ${name}`}
                onPress={() => selectOrganization(name)}
              />
            ))}
          </ChipStrip>
        </Field>
      )}
      {isPickerOpen && (
        <PickerSheet
          title={label}
          options={orderedOrganizations.map((organization) => ({
            value: organization.name,
            label: organization.name,
            keywords: [organization.abbreviation, ...(SEEDED_KEYS_BY_ID.get(organization.id) ?? [])].join(
              ' ',
            ),
            leading: <OrganizationPlate {...organization} />,
          }))}
          selectedValue={match?.organization.name}
          onSelect={selectOrganization}
          onCreate={selectOrganization}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

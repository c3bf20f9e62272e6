import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { setOrganization } from '../../domain/check-in/form-updates';
import { findOrganization, SEEDED_KEYS_BY_ID } from '../../domain/organizations/match-organization';
import { listOfferedOrganizations } from '../../domain/organizations/organization';
import { checkInFormMessages } from '../../i18n/check-in-form-messages';
import { checkInMessages } from '../../i18n/check-in-messages';
import { SPACING } from '../../theme/scales';
import { useMessages } from '../application';
import { Field, OrganizationBadge, PickerSheet, SelectField } from '../components';
import { ChoiceStrip } from './choice-strip';
import type { UnitEditor } from './use-unit-editor';

const CHIP_COUNT = 8;

const styles = StyleSheet.create({ chip: { paddingHorizontal: SPACING.xs } });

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
          leading={match && <OrganizationBadge {...match.organization} isSmall />}
          onPress={openPicker}
        />
      ) : (
        <Field label={label} error={error}>
          <ChoiceStrip
            choices={orderedOrganizations.slice(0, CHIP_COUNT).map(({ name, abbreviation, color }) => ({
              value: name,
              label: '',
              leading: <OrganizationBadge abbreviation={abbreviation} color={color} />,
              style: styles.chip,
              accessibilityLabel: `${abbreviation}, ${name}`,
            }))}
            pickerLabel={messages.allOrganizations}
            onSelect={selectOrganization}
            onOpenPicker={openPicker}
          />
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
            leading: <OrganizationBadge {...organization} />,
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

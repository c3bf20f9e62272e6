import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { saveOrganization } from '../../core/organizations/save-organization';
import {
  abbreviateOrganizationName,
  ORGANIZATION_COLORS,
  SEEDED_ORGANIZATIONS,
  type Organization,
} from '../../domain/organizations/organization';
import { commonMessages } from '../../i18n/common-messages';
import { organizationMessages } from '../../i18n/organization-messages';
import { useAppForm, useCoreContext, useMessages, useTheme } from '../application';
import {
  Dialog,
  DraftNotice,
  FormChipGroup,
  FormTextField,
  OrganizationBadge,
  SubmitButton,
} from '../components';

/** Without an id for a new organization. */
export type EditedOrganization = Omit<Organization, 'id'> & { id?: string };

interface OrganizationDialogProps {
  organization: EditedOrganization;
  onClose: () => void;
}

const styles = StyleSheet.create({ swatch: { width: 20, height: 20 } });

export function OrganizationDialog({
  organization: { id, ...defaultValues },
  onClose,
}: OrganizationDialogProps): ReactNode {
  const context = useCoreContext();
  const messages = useMessages(organizationMessages);
  const { save } = useMessages(commonMessages);
  const isNight = useTheme().name === 'night';
  const form = useAppForm({
    defaultValues,
    draftKey: { deploymentId: '', key: `organization:${id ?? 'new'}` },
    isEdit: !!id,
    onSubmit: (values) => saveOrganization(context, values, id),
    onSuccess: onClose,
  });
  const { control } = form;
  const [name, abbreviation, color] = useWatch({ control, name: ['name', 'abbreviation', 'color'] });
  const colorOptions = [
    ...SEEDED_ORGANIZATIONS.filter((seeded) => seeded.id === id).map((seeded) => ({
      value: seeded.color,
      label: messages.defaultColor,
    })),
    ...Object.entries(ORGANIZATION_COLORS).map(([key, value]) => ({
      value,
      label: messages.colors[key as keyof typeof ORGANIZATION_COLORS],
    })),
  ]
    .filter(({ value }, index, options) => index === 0 || value !== options[0]?.value)
    .map((option) => ({
      ...option,
      leading: !isNight && <View style={[styles.swatch, { backgroundColor: option.value }]} />,
    }));

  return (
    <Dialog
      title={id ? messages.edit : messages.add}
      onClose={onClose}
      actions={<SubmitButton form={form} label={save} />}
    >
      <DraftNotice form={form} />
      <FormTextField
        control={control}
        name="name"
        label={messages.name}
        hint={id && messages.renameHint}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="abbreviation"
        label={messages.abbreviation}
        placeholder={abbreviateOrganizationName(name)}
        autoCapitalize="characters"
        trailing={
          <OrganizationBadge abbreviation={abbreviation || abbreviateOrganizationName(name)} color={color} />
        }
      />
      <FormChipGroup control={control} name="color" label={messages.color} options={colorOptions} />
    </Dialog>
  );
}

import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { updateSettings } from '../../core/settings/settings';
import type { Settings } from '../../domain/settings/settings';
import { commonMessages } from '../../i18n/common-messages';
import { settingsMessages } from '../../i18n/settings-messages';
import { useAppForm, useCoreContext, useMessages, useSettings } from '../application';
import {
  Dialog,
  FormTextField,
  ListRow,
  Segmented,
  SubmitButton,
  Text,
  type IconComponent,
} from '../components';

type SettingName = keyof Settings;

const PRESET_VALUES: Record<SettingName, number[]> = {
  report_interval_min: [15, 30, 60, 120],
  deploy_warn_min: [60, 120, 240, 480],
  rest_period_min: [30, 60, 240, 480],
  idle_min: [1, 5, 15, 30],
  server_port: [8000, 8080, 8888],
};

function SettingDialog({ name, onClose }: { name: SettingName; onClose: () => void }): ReactNode {
  const messages = useMessages(settingsMessages);
  const { save } = useMessages(commonMessages);
  const context = useCoreContext();
  const form = useAppForm({
    defaultValues: { value: String(useSettings()[name]) },
    draftKey: null,
    mapErrorPath: () => 'value',
    onSubmit: ({ value }) => updateSettings(context, { [name]: value }),
    onSuccess: onClose,
  });
  const text = useWatch({ control: form.control, name: 'value' });
  const options = PRESET_VALUES[name].map(String).map((value) => ({ value, label: value }));
  return (
    <Dialog
      title={messages.labels[name]}
      onClose={onClose}
      actions={<SubmitButton form={form} label={save} />}
    >
      <Text color="secondaryInk">{messages.hints[name]}</Text>
      <FormTextField
        control={form.control}
        name="value"
        label={name === 'server_port' ? messages.port : messages.minutes}
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={() => form.submit()}
      />
      <Segmented
        label={messages.presets}
        isLabelHidden
        options={options}
        value={text}
        onChange={(value) => form.setValue('value', value)}
      />
    </Dialog>
  );
}

/** Shows one numeric setting and edits it in a dialog. */
export function SettingRow({ name, icon }: { name: SettingName; icon: IconComponent }): ReactNode {
  const { labels } = useMessages(settingsMessages);
  const value = useSettings()[name];
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={labels[name]}
        trailing={<Text variant="heading">{name === 'server_port' ? value : `${value} min`}</Text>}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <SettingDialog name={name} onClose={() => setIsEditing(false)} />}
    </>
  );
}

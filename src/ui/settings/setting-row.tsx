import { useState, type ReactNode } from 'react';
import { updateSettings } from '../../core/settings/settings';
import { formatQuantity } from '../../domain/format-quantity';
import type { NumericSettings } from '../../domain/settings/settings';
import { settingsMessages } from '../../i18n/settings-messages';
import { useCoreContext, useMessages, useSettings } from '../application';
import { ListRow, Text, ValueDialog, type IconComponent } from '../components';

type SettingName = keyof NumericSettings;

const PRESET_VALUES: Record<SettingName, number[]> = {
  report_interval_min: [15, 30, 60, 120],
  deploy_warn_min: [60, 120, 240, 480],
  rest_period_min: [30, 60, 240, 480],
  idle_min: [1, 5, 15, 30],
  server_port: [8000, 8080, 8888],
};

function SettingDialog({ name, onClose }: { name: SettingName; onClose: () => void }): ReactNode {
  const messages = useMessages(settingsMessages);
  const context = useCoreContext();
  const settings = useSettings();
  return (
    <ValueDialog
      title={messages.labels[name]}
      helpText={messages.hints[name]}
      label={name === 'server_port' ? messages.port : messages.minutes}
      inputMode="numeric"
      initialValue={String(settings[name])}
      presets={PRESET_VALUES[name].map(String)}
      onSave={(value) => updateSettings(context, { [name]: value })}
      onClose={onClose}
    />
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
        trailing={
          <Text variant="heading">{name === 'server_port' ? value : formatQuantity(value, 'min')}</Text>
        }
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <SettingDialog name={name} onClose={() => setIsEditing(false)} />}
    </>
  );
}

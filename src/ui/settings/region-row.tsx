import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactNode } from 'react';
import { updateSettings } from '../../core/settings/settings';
import { getRegion } from '../../domain/language';
import { getPaperSize, REGIONS, type Region } from '../../domain/region/region';
import { settingsMessages } from '../../i18n/settings-messages';
import { useCommand, useCoreContext, useLanguage } from '../application';
import { ListRow, PickerSheet } from '../components';

export function RegionRow(): ReactNode {
  const language = useLanguage();
  const messages = settingsMessages[language];
  const context = useCoreContext();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectRegionCommand = useCommand((region: Region) => updateSettings(context, { region }));
  const deviceRegionCode = context.ports.localeSource.getRegionCode();
  return (
    <>
      <ListRow
        icon={Globe}
        title={messages.region}
        subtitle={messages.regionNames[getRegion(language)]}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PickerSheet
          title={messages.region}
          options={REGIONS.map((region) => ({
            value: region,
            label: messages.regionNames[region],
            description: `${messages.regionHints[region]}, ${getPaperSize(region, deviceRegionCode)}`,
          }))}
          selectedValue={getRegion(language)}
          onSelect={selectRegionCommand.run}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

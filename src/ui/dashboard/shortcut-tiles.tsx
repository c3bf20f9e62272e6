import { router } from 'expo-router';
import Utensils from 'lucide-react-native/icons/utensils';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { dashboardMessages } from '../../i18n/dashboard-messages';
import { shellMessages } from '../../i18n/shell-messages';
import { MAX_FONT_SCALES } from '../../theme/scales';
import { useMessages } from '../application';
import { Column, Icon, layoutStyles, Text, Tile, TileRow, type IconComponent } from '../components';
import { TAB_ICONS } from '../shell/tab-bar';

const LINKED_TABS = ['units', 'tasks', 'logbook'] as const;

function ShortcutTile({
  href,
  icon,
  label,
}: {
  href: string;
  icon: IconComponent;
  label: string;
}): ReactNode {
  return (
    <Tile style={layoutStyles.fill} onPress={() => router.navigate(href)}>
      <Column gap="gap" align="center">
        <Icon icon={icon} />
        <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALES.fixedWidth}>
          {label}
        </Text>
      </Column>
    </Tile>
  );
}

export function ShortcutTiles(): ReactNode {
  const { tabs, links } = useMessages(shellMessages);
  const { share } = useMessages(dashboardMessages);
  return (
    <>
      <TileRow>
        <ShortcutTile href="/meals" icon={Utensils} label={links.meals} />
        <ShortcutTile href="/share" icon={Wifi} label={share} />
      </TileRow>
      <TileRow>
        {LINKED_TABS.map((name) => (
          <ShortcutTile key={name} href={`/${name}`} icon={TAB_ICONS[name]} label={tabs[name]} />
        ))}
      </TileRow>
    </>
  );
}

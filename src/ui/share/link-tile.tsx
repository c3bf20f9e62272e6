import type { ReactNode } from 'react';
import type { LanPageName } from '../../domain/lan/lan-pages';
import { buildPageUrl, type ShareSessionState } from '../../domain/share/share-state';
import { shareMessages } from '../../i18n/share-messages';
import { useMessages, useRouteState } from '../application';
import { layoutStyles, Segmented, ShareTextButton, Text, Tile } from '../components';
import { QrCode } from './qr-code';
import { PAGE_ICONS } from './station-list';

const PAGE_NAMES: readonly LanPageName[] = ['dashboard', 'terminal', 'desk'];

/** Renders the QR code of one page at a time, so that a viewer's camera cannot read a station's token. */
export function LinkTile({ session }: { session: ShareSessionState }): ReactNode {
  const messages = useMessages(shareMessages);
  const [pageName, setPageName] = useRouteState<LanPageName>('page', 'dashboard');
  const url = buildPageUrl(pageName, session);
  return (
    <Tile>
      <Segmented
        label={messages.qrCodeFor}
        isLabelHidden
        options={PAGE_NAMES.map((value) => ({
          value,
          label: messages.pages[value],
          icon: PAGE_ICONS[value],
        }))}
        value={pageName}
        onChange={setPageName}
      />
      <QrCode text={url} label={`${messages.qrCodeFor} ${messages.pages[pageName]}`} />
      <Text variant="strong" style={layoutStyles.centeredText}>
        {messages.pageHints[pageName]}
      </Text>
      <Text variant="detail" color="secondaryText" selectable style={layoutStyles.centeredText}>
        {url}
      </Text>
      <ShareTextButton text={url} label={messages.sendLink} />
    </Tile>
  );
}

import { createContext, use } from 'react';
import { openTab } from '../application';

/** False in kiosk mode, where the dashboard opens no other screen. */
export const DashboardLinksContext = createContext(true);

/** Returns a factory for the `onPress` handler that opens `href`. */
export function useLinkHandlerFactory(): (href: string) => (() => void) | undefined {
  const hasLinks = use(DashboardLinksContext);
  return (href) => (hasLinks ? () => openTab(href) : undefined);
}

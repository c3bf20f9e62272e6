import { router } from 'expo-router';
import { createContext, use } from 'react';
import { openTab } from '../application';
import { isTabName } from '../shell/routes';

/** False in kiosk mode, where the dashboard opens no other screen. */
export const DashboardLinksContext = createContext(true);

function openLink(href: string): void {
  if (isTabName(href.split(/[/?]/)[1] ?? '')) openTab(href);
  else router.navigate(href);
}

/** Returns a factory for the `onPress` handler that opens `href`. */
export function useLinkHandlerFactory(): (href: string) => (() => void) | undefined {
  const hasLinks = use(DashboardLinksContext);
  return (href) => (hasLinks ? () => openLink(href) : undefined);
}

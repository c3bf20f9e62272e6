import { router } from 'expo-router';

/** Opens the start screen if there is no history, as after a deep link. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Replaces the whole history with `href`. */
export function resetToRoute(href: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(href);
}

/** Clears the history, so that Android's back button does not reopen a finished form. */
export function openDashboard(): void {
  resetToRoute('/dashboard');
}

/** From a stack screen, `router.navigate` would push a second tab navigator. */
export function openTab(href: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(href);
}

import { router } from 'expo-router';
import type { ErrorDescriptor } from '../../domain/errors/app-error';
import type { Language } from '../../domain/language';
import { commonMessages } from '../../i18n/common-messages';
import { historyMessages } from '../../i18n/history-messages';

/** The route on which the user can resolve an error. */
export interface ErrorLink {
  label: string;
  href: string;
}

/** An error with the parameter `seq` links to that entry of the selected deployment. */
export function findErrorLink(
  { code, parameters: { seq } }: ErrorDescriptor,
  language: Language,
): ErrorLink | undefined {
  if (code === 'future_times_exist') return { label: historyMessages[language].redate, href: '/redate' };
  return seq ? { label: commonMessages[language].openEntry(Number(seq)), href: `/entry/${seq}` } : undefined;
}

/** Pushes the route, so that Back returns to the refused form, also from one entry to another. */
export function toLinkAction({ label, href }: ErrorLink): { label: string; onPress: () => void } {
  return { label, onPress: () => router.push(href) };
}

import { createContext, use } from 'react';
import type { Language } from '../../domain/language';
import type { Catalog } from '../../i18n/define-messages';

export const LanguageContext = createContext<Language>('en');

export function useLanguage(): Language {
  return use(LanguageContext);
}

export function useMessages<Messages>(catalog: Catalog<Messages>): Messages {
  return catalog[useLanguage()];
}

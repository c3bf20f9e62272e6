import { getLocales } from 'expo-localization';
import type { LocaleSource } from '../core/ports/locale-source';

export const localeSource: LocaleSource = {
  getLanguageTag: () => getLocales()[0]?.languageTag ?? null,
  getRegionCode: () => getLocales()[0]?.regionCode ?? null,
};

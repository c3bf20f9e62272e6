import type { Region } from './region/region';

export type BaseLanguage = 'en' | 'de';

/** BCP 47 tags. One without a region subtag follows Germany's conventions, and `001` stands for any other country. */
export const LANGUAGES = ['en', 'en-US', 'en-001', 'de', 'de-US', 'de-001'] as const;

/** A language in the variant of the region setting, so that a formatter needs no second parameter. */
export type Language = (typeof LANGUAGES)[number];

/** A text in both languages, and in the regional variants that differ. */
export type LocalizedText = Record<BaseLanguage, string> & Partial<Record<Language, string>>;

const SUFFIX_BY_REGION = { germany: '', united_states: '-US', international: '-001' } as const;

/** Maps a BCP 47 tag to a supported language; English is the fallback. */
export function resolveLanguage(languageTag: string | null): BaseLanguage {
  return languageTag !== null && /^de\b/i.test(languageTag) ? 'de' : 'en';
}

export function getBaseLanguage(language: Language): BaseLanguage {
  return language.startsWith('de') ? 'de' : 'en';
}

export function getRegion(language: Language): Region {
  if (language.endsWith(SUFFIX_BY_REGION.united_states)) return 'united_states';
  return language.endsWith(SUFFIX_BY_REGION.international) ? 'international' : 'germany';
}

export function isUsVariant(language: Language): boolean {
  return getRegion(language) === 'united_states';
}

export function applyRegion(language: Language, region: Region): Language {
  return `${getBaseLanguage(language)}${SUFFIX_BY_REGION[region]}`;
}

export function mapLanguages<Value>(getValue: (language: Language) => Value): Record<Language, Value> {
  const entries = LANGUAGES.map((language) => [language, getValue(language)]);
  return Object.fromEntries(entries) as Record<Language, Value>;
}

export function localizeText(text: LocalizedText, language: Language): string {
  return text[language] ?? text[getBaseLanguage(language)];
}

export function listTextVariants(text: LocalizedText): string[] {
  return Object.values(text);
}

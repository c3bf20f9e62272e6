export type BaseLanguage = 'en' | 'de';
export type Language = BaseLanguage;

/** A text in both languages, and in the regional variants that differ. */
export type LocalizedText = Record<BaseLanguage, string> & Partial<Record<Language, string>>;

/** Maps a BCP 47 tag to a supported language; English is the fallback. */
export function resolveLanguage(languageTag: string | null): BaseLanguage {
  return languageTag !== null && /^de\b/i.test(languageTag) ? 'de' : 'en';
}

export function getBaseLanguage(language: Language): BaseLanguage {
  return language.startsWith('de') ? 'de' : 'en';
}

export function localizeText(text: LocalizedText, language: Language): string {
  return text[language] ?? text[getBaseLanguage(language)];
}

export type Language = 'en' | 'de';

/** Maps a BCP 47 tag to a supported language; English is the fallback. */
export function resolveLanguage(languageTag: string | null): Language {
  return languageTag !== null && /^de\b/i.test(languageTag) ? 'de' : 'en';
}

export interface LocaleSource {
  /** The device's preferred BCP 47 tag. Android can change it while the app is in the background. */
  getLanguageTag(): string | null;
  /** ISO 3166-1 alpha-2. */
  getRegionCode(): string | null;
}

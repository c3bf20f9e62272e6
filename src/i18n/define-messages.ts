import { formatQuantity } from '../domain/format-quantity';
import { getBaseLanguage, mapLanguages, type Language } from '../domain/language';

export type Catalog<Messages> = Readonly<Record<Language, Messages>>;

type Overrides<Messages> =
  Messages extends Record<string, unknown>
    ? { [Key in keyof Messages]?: Overrides<Messages[Key]> }
    : Messages;

/** Requires `de` to have the keys and parameter types of `en`. A message with parameters is a function. */
export interface MessageDefinitions<Messages> {
  en: Messages;
  de: NoInfer<Messages>;
  /** The messages that differ in the United States. */
  'en-US'?: NoInfer<Overrides<Messages>>;
  'de-US'?: NoInfer<Overrides<Messages>>;
}

function applyOverrides(messages: unknown, overrides: unknown): unknown {
  if (!overrides || typeof overrides !== 'object' || Array.isArray(overrides)) return overrides ?? messages;
  const result = { ...(messages as Record<string, unknown>) };
  for (const [key, override] of Object.entries(overrides))
    result[key] = applyOverrides(result[key], override);
  return result;
}

export function selectMessages<Messages>(
  definitions: MessageDefinitions<Messages>,
  language: Language,
): Messages {
  const messages = definitions[getBaseLanguage(language)];
  return language === 'en-US' || language === 'de-US'
    ? (applyOverrides(messages, definitions[language]) as Messages)
    : messages;
}

export function defineMessages<Messages>(definitions: MessageDefinitions<Messages>): Catalog<Messages> {
  return mapLanguages((language) => selectMessages(definitions, language));
}

/** German and English share one plural rule, and Hermes has no `Intl.PluralRules`. */
export function formatCount(itemCount: number, singular: string, plural: string): string {
  return formatQuantity(itemCount, itemCount === 1 ? singular : plural);
}

import { formatQuantity } from '../domain/format-quantity';
import type { Language } from '../domain/language';

export type Catalog<Messages> = Readonly<Record<Language, Messages>>;

/** Requires `de` to have the keys and parameter types of `en`. A message with parameters is a function. */
export function defineMessages<Messages>(catalog: {
  en: Messages;
  de: NoInfer<Messages>;
}): Catalog<Messages> {
  return catalog;
}

/** German and English share one plural rule, and Hermes has no `Intl.PluralRules`. */
export function formatCount(count: number, singular: string, plural: string): string {
  return formatQuantity(count, count === 1 ? singular : plural);
}

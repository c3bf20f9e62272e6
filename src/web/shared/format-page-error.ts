import type { ErrorDescriptor } from '../../domain/errors/app-error';
import type { Language } from '../../domain/language';
import { checkInErrorMessages } from '../../i18n/errors/check-in-error-messages';
import type { ErrorCatalog } from '../../i18n/errors/error-catalog';
import { generalErrorMessages } from '../../i18n/errors/general-error-messages';
import { lanErrorMessages } from '../../i18n/errors/lan-error-messages';
import { timeErrorMessages } from '../../i18n/errors/time-error-messages';

const CATALOGS: ErrorCatalog<string>[] = [
  checkInErrorMessages,
  generalErrorMessages,
  lanErrorMessages,
  timeErrorMessages,
];

/** `formatError` without the catalogs of codes that no page receives, which would count toward the page size. */
export function formatPageError({ code, parameters }: ErrorDescriptor, language: Language): string {
  const message =
    CATALOGS.map((catalog) => catalog[language][code]).find(Boolean) ??
    generalErrorMessages[language].unexpected;
  return typeof message === 'string' ? message : message(parameters);
}

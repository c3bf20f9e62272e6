import { createTemplateMatcher, type TemplateMatcher } from '../../domain/anonymisation/template-matcher';
import { announcementLogMessages } from '../../i18n/announcement-log-messages';
import { archiveLogMessages } from '../../i18n/archive-log-messages';
import { checkInLogMessages } from '../../i18n/check-in-log-messages';
import { deploymentLogMessages } from '../../i18n/deployment-log-messages';
import { entryMessages } from '../../i18n/entry-messages';
import { handoverMessages } from '../../i18n/handover-messages';
import { historyLogMessages } from '../../i18n/history-log-messages';
import { mealMessages } from '../../i18n/meal-messages';
import { openItemMessages } from '../../i18n/open-item-messages';
import { profileMessages } from '../../i18n/profile-messages';
import { situationTextMessages } from '../../i18n/situation-text-messages';
import { resourceMessages, statusMessages, unitStateMessages } from '../../i18n/status-messages';
import { taskLogMessages } from '../../i18n/task-log-messages';
import { transferLogMessages } from '../../i18n/transfer-log-messages';
import { unitLogMessages } from '../../i18n/unit-log-messages';
import { weatherMessages } from '../../i18n/weather-messages';

/** The catalogs from which commands compose the subject and text of an entry. */
export const LOG_CATALOGS: readonly object[] = [
  announcementLogMessages,
  archiveLogMessages,
  checkInLogMessages,
  deploymentLogMessages,
  entryMessages,
  handoverMessages,
  mealMessages,
  openItemMessages,
  profileMessages,
  resourceMessages,
  situationTextMessages,
  statusMessages,
  taskLogMessages,
  transferLogMessages,
  historyLogMessages,
  unitLogMessages,
  unitStateMessages,
  weatherMessages,
];

const PARAMETER_MARKER = '\0';

/** The literal parts of a message, or of all messages in a catalog. Parameters must be strings or numbers. */
function listPhrases(message: unknown): string[] {
  if (typeof message === 'string') return [message];
  if (typeof message !== 'function') return Object.values(message ?? {}).flatMap(listPhrases);
  const formatMessage = (parameter: unknown): string =>
    String(message(...Array(message.length).fill(parameter)));
  const text = formatMessage(PARAMETER_MARKER);
  // `formatCount` joins with U+00A0, and has a second form for the count 1.
  const hasCount = message.length === 1 && text.includes(`${PARAMETER_MARKER}\u00a0`);
  return [...text.split(PARAMETER_MARKER), ...(hasCount ? formatMessage(1).split('1') : [])];
}

export function createLogTemplateMatcher(): TemplateMatcher {
  return createTemplateMatcher(listPhrases(LOG_CATALOGS));
}

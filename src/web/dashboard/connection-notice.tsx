/** @jsxImportSource preact */
import { WifiOff } from 'lucide-preact';
import type { ComponentChildren } from 'preact';
import { formatQuantity } from '../../domain/format-quantity';
import { formatDuration, formatTime } from '../../domain/time/format-time';
import { getDurationMs, type Timestamp } from '../../domain/time/timestamp';
import { boardMessages } from '../../i18n/board-messages';
import { formatError } from '../../i18n/errors/format-error';
import { lanPageMessages } from '../../i18n/lan-page-messages';
import type { ApiFailure } from '../shared/api-client';
import { Banner } from '../shared/banner';
import { usePreferences } from '../shared/preferences';
import type { ServerClock } from '../shared/server-clock';
import { useClockValue } from '../shared/use-clock-value';

/** Also covers a request that neither fails nor returns, as when the phone leaves the Wi-Fi. */
const STALE_AGE_SECONDS = 5;

interface ConnectionNoticeProps {
  receivedAt?: Timestamp;
  failure: ApiFailure | null;
  clock: ServerClock;
}

export function ConnectionNotice({ receivedAt, failure, clock }: ConnectionNoticeProps): ComponentChildren {
  const { language } = usePreferences();
  const messages = lanPageMessages[language];
  const ageSeconds = useClockValue(clock, (nowMs) =>
    receivedAt ? Math.floor(getDurationMs(receivedAt, new Date(nowMs)) / 1000) : 0,
  );
  if (!failure && ageSeconds < STALE_AGE_SECONDS)
    return !receivedAt && <Banner tone="neutral" title={messages.connecting} />;
  const age = ageSeconds < 60 ? formatQuantity(ageSeconds, 's') : formatDuration(ageSeconds * 1000);
  return (
    <Banner tone="alarm" icon={WifiOff} title={messages.disconnected}>
      {receivedAt && <strong>{boardMessages[language].dataAge(formatTime(receivedAt), age)} </strong>}
      {failure?.error ? formatError(failure.error, language) : messages.disconnectedHint}
    </Banner>
  );
}

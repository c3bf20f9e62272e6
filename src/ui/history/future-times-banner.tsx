import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { countMisdatedEntries } from '../../core/history/future-times';
import { MINUTE_MS } from '../../domain/time/timestamp';
import { historyMessages } from '../../i18n/history-messages';
import { useApplication, useCoreContext, useDeployment, useMessages } from '../application';
import { Banner } from '../components';

function getEpochMinute(time: Date): number {
  return Math.floor(time.getTime() / MINUTE_MS);
}

/**
 * A merge, a restore or a revert can add future timestamps. `countMisdatedEntries` scans all units, so it runs on the
 * first tick after a commit, where it delays no tap, and when the clock moves back.
 */
function useMisdatedEntryCount(): number {
  const { database, changes } = useCoreContext();
  const {
    ticker,
    ports: { clock },
  } = useApplication();
  const { id } = useDeployment().deployment;
  const { data: entryCount = 0, refetch } = useQuery({
    queryKey: ['misdated-entry-count', id],
    queryFn: () => countMisdatedEntries(database, id, clock.getNow()),
    refetchOnMount: 'always',
  });
  const hasFutureTimes = useEffectEvent(() => entryCount > 0);
  useEffect(() => {
    let previousTime = clock.getNow();
    let isOutdated = false;
    const unsubscribeFromChanges = changes.subscribe((tables) => {
      if (!tables.includes('log_entries')) return;
      isOutdated = true;
      if (hasFutureTimes()) void refetch({ cancelRefetch: false });
    });
    const unsubscribeFromTicker = ticker.subscribe(() => {
      const time = clock.getNow();
      const isNewMinute = getEpochMinute(time) !== getEpochMinute(previousTime);
      // Each visited tab has a banner, and all share one reload.
      if (isOutdated || time < previousTime || (isNewMinute && hasFutureTimes()))
        void refetch({ cancelRefetch: false });
      isOutdated = false;
      previousTime = time;
    });
    return () => {
      unsubscribeFromChanges();
      unsubscribeFromTicker();
    };
  }, [changes, ticker, clock, refetch]);
  return entryCount;
}

export function FutureTimesBanner(): ReactNode {
  const messages = useMessages(historyMessages);
  const entryCount = useMisdatedEntryCount();
  if (entryCount === 0) return null;
  return (
    <Banner
      tone="warning"
      icon={ClockAlert}
      title={messages.futureTimes(entryCount)}
      action={{ label: messages.redate, onPress: () => router.navigate('/redate') }}
    />
  );
}

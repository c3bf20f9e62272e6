import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useEffect, useState, type ReactNode } from 'react';
import { countMisdatedEntries } from '../../core/history/future-times';
import { historyMessages } from '../../i18n/history-messages';
import { useApplication, useCoreContext, useDeployment, useMessages } from '../application';
import { Banner } from '../components';

/**
 * The count scans all units, and no command records a future time. So it is read when the app is unlocked or the clock
 * moves back, and after each entry only once there has been a fault.
 */
function useMisdatedEntryCount(): number {
  const { database } = useCoreContext();
  const {
    ticker,
    ports: { clock },
  } = useApplication();
  const { id } = useDeployment().deployment;
  const [hasHadFault, setHasHadFault] = useState(false);
  const { data: entryCount = 0, refetch } = useQuery({
    queryKey: ['misdated-entry-count', id],
    queryFn: () => countMisdatedEntries(database, id, clock.getNow()),
    refetchOnMount: 'always',
    meta: { tables: hasHadFault ? ['log_entries'] : ['deployments', 'deployment_states'] },
  });
  if (entryCount > 0 && !hasHadFault) setHasHadFault(true);
  useEffect(() => {
    let previousTime = clock.getNow();
    return ticker.subscribe(() => {
      const time = clock.getNow();
      if (time < previousTime || (hasHadFault && time.getMinutes() !== previousTime.getMinutes()))
        void refetch();
      previousTime = time;
    });
  }, [ticker, clock, refetch, hasHadFault]);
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

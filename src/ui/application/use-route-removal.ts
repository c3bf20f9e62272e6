import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** Runs `listener` after the user has left the screen. An unmount effect would also run when the app locks. */
export function useRouteRemoval(listener: () => void): void {
  const navigation = useNavigation();
  const handleRemoval = useEffectEvent(listener);
  useEffect(() => {
    const unsubscribe = navigation.addListener('removed', () => handleRemoval());
    // The navigator emits `removed` after this cleanup has run, so `unsubscribe` is deferred by a microtask.
    return () => queueMicrotask(unsubscribe);
  }, [navigation]);
}

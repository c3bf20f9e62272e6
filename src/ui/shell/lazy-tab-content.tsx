import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { useApplication, useIsScreenFocused } from '../application';

const POLL_INTERVAL_MS = 50;

interface LazyTabContentProps {
  /** Mounts `children` in the background as soon as the visible screen has loaded. */
  isPreloaded: boolean;
  children: ReactNode;
}

/** Mounts `children` when the tab first has the focus after an unlock. */
export function LazyTabContent({ isPreloaded, children }: LazyTabContentProps): ReactNode {
  const { queryClient } = useApplication();
  const isFocused = useIsScreenFocused();
  const [isMounted, setIsMounted] = useState(isFocused);
  if (isFocused && !isMounted) setIsMounted(true);
  useEffect(() => {
    if (isMounted || !isPreloaded) return;
    const interval = setInterval(() => {
      if (queryClient.isFetching() > 0) return;
      clearInterval(interval);
      startTransition(() => setIsMounted(true));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isMounted, isPreloaded, queryClient]);
  return isMounted && children;
}

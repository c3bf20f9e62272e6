import { createContext, use } from 'react';

export const WideLayoutContext = createContext(false);

/** True from `WIDE_LAYOUT_MIN_WIDTH`. */
export function useIsWide(): boolean {
  return use(WideLayoutContext);
}

import { createContext, use } from 'react';

export const WideLayoutContext = createContext(false);

/** True from `WIDE_LAYOUT_MIN_WIDTH`, except on a phone in landscape orientation. */
export function useIsWide(): boolean {
  return use(WideLayoutContext);
}

import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import { createEventEmitter } from '../../domain/event-emitter';

/** Reports the focus of a screen without a render, because each navigation changes it for hundreds of components. */
interface FocusStore {
  readonly screenId: string;
  isFocused: () => boolean;
  setIsFocused: (isFocused: boolean) => void;
  subscribe: (listener: (isFocused: boolean) => void) => () => void;
}

function createFocusStore(screenId: string, isInitiallyFocused: boolean): FocusStore {
  const changes = createEventEmitter<boolean>();
  let isFocused = isInitiallyFocused;
  return {
    screenId,
    isFocused: () => isFocused,
    setIsFocused(value) {
      if (value !== isFocused) changes.emit((isFocused = value));
    },
    subscribe: changes.subscribe,
  };
}

const IsFocusedContext = createContext(true);
const FocusStoreContext = createContext(createFocusStore('root', true));

export function ScreenFocusProvider({
  isFocused,
  children,
}: {
  isFocused: boolean;
  children: ReactNode;
}): ReactNode {
  const screenId = useId();
  const [store] = useState(() => createFocusStore(screenId, isFocused));
  useLayoutEffect(() => store.setIsFocused(isFocused), [store, isFocused]);
  return (
    <FocusStoreContext value={store}>
      <IsFocusedContext value={isFocused}>{children}</IsFocusedContext>
    </FocusStoreContext>
  );
}

export function useFocusStore(): FocusStore {
  return use(FocusStoreContext);
}

/** True outside a navigator. Re-renders the caller on each change, so call it in leaf components. */
export function useIsScreenFocused(): boolean {
  return use(IsFocusedContext);
}

/** Calls `onChange` when the screen loses or regains the focus. */
export function useFocusListener(onChange: (isFocused: boolean) => void): void {
  const { subscribe } = useFocusStore();
  const handleChange = useEffectEvent(onChange);
  useEffect(() => subscribe((isFocused) => handleChange(isFocused)), [subscribe]);
}

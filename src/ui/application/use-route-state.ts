import {
  createContext,
  useCallback,
  useState,
  useSyncExternalStore,
  type Dispatch,
  type SetStateAction,
} from 'react';
import { createEventEmitter, type EventEmitter } from '../../domain/event-emitter';
import { useRequiredContext } from './application-context';
import { useOptionalDeployment } from './workspace-contexts';

interface RouteStateStore {
  values: Map<string, unknown>;
  changes: EventEmitter<void>;
}

export const RouteStateContext = createContext<RouteStateStore | null>(null);

export function createRouteStateStore(): RouteStateStore {
  return { values: new Map(), changes: createEventEmitter() };
}

/**
 * `useState` that survives a lock, which unmounts every screen; the setter also works while the app is locked. The value
 * stays in memory until the route is removed. `name` must be unique in the route, and each deployment has its own value.
 */
export function useRouteState<Value>(
  name: string,
  initialValue: Value,
): [Value, Dispatch<SetStateAction<Value>>] {
  const { values, changes } = useRequiredContext(RouteStateContext, 'RouteStateContext');
  const key = `${useOptionalDeployment()?.deployment.id}:${name}`;
  const [defaultValue] = useState(initialValue);
  const getValue = useCallback(
    () => (values.has(key) ? (values.get(key) as Value) : defaultValue),
    [values, key, defaultValue],
  );
  const setValue = useCallback(
    (action: SetStateAction<Value>) => {
      values.set(key, action instanceof Function ? action(getValue()) : action);
      changes.emit();
    },
    [values, changes, key, getValue],
  );
  return [useSyncExternalStore(changes.subscribe, getValue), setValue];
}

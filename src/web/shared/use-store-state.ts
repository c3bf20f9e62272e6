import { useLayoutEffect, useState } from 'preact/hooks';

export interface Store<State> {
  getState: () => State;
  subscribe: (listener: () => void) => () => void;
}

export function useStoreState<State>({ getState, subscribe }: Store<State>): State {
  const [state, setState] = useState(getState);
  useLayoutEffect(() => subscribe(() => setState(getState())), [getState, subscribe]);
  return state;
}

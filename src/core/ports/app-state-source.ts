/** iOS's `inactive`, which Face ID causes, is never reported. */
export type AppVisibility = 'foreground' | 'background';

export interface AppStateSource {
  /** Returns the function that unsubscribes. */
  subscribe(listener: (visibility: AppVisibility) => void): () => void;
}

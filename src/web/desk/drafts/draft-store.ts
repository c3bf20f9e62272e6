import { createEventEmitter } from '../../../domain/event-emitter';
import type { JsonStorage } from '../../shared/json-storage';
import type { Store } from '../../shared/use-store-state';
import { createEntryDraft, hasTypedContent, type Draft } from './draft';

const KEY_PREFIX = 'desk-draft:';

interface DraftState {
  activeDraft: Draft;
  /** Unfinished drafts, for example a message that a more urgent one interrupted. */
  inactiveDrafts: Draft[];
  /** False if full or disabled storage has refused a draft, which would be lost with the tab. */
  isPersisted: boolean;
}

/** Each draft with typed content has its own storage key, so that no form and no tab replaces another's text. */
export interface DraftStore extends Store<DraftState> {
  /** Stores `draft` and shows it in the form. Another active draft becomes inactive, unless it is blank. */
  setActiveDraft: (draft: Draft) => void;
  /** Deletes the active draft. */
  replaceActiveDraft(nextDraft: Draft): void;
}

export function createDraftStore(storage: JsonStorage): DraftStore {
  const changes = createEventEmitter();
  const listDrafts = (): Draft[] =>
    storage
      .listKeys(KEY_PREFIX)
      .flatMap((key) => storage.readValue<Draft>(key) ?? [])
      .sort((first, second) => (first.startedAtMs ?? 0) - (second.startedAtMs ?? 0));
  let activeDraft = listDrafts().at(-1) ?? createEntryDraft();

  function setActiveDraft(draft: Draft): void {
    activeDraft = draft;
    if (hasTypedContent(draft)) storage.writeValue(KEY_PREFIX + draft.id, draft);
    else storage.removeValue(KEY_PREFIX + draft.id);
    changes.emit();
  }

  return {
    subscribe: changes.subscribe,
    getState() {
      const drafts = listDrafts();
      // Another tab can have edited, saved or discarded the same draft.
      if (hasTypedContent(activeDraft))
        activeDraft = drafts.find(({ id }) => id === activeDraft.id) ?? createEntryDraft();
      return {
        activeDraft,
        inactiveDrafts: drafts.filter(({ id }) => id !== activeDraft.id),
        isPersisted: drafts.every(({ id }) => storage.isPersisted(KEY_PREFIX + id)),
      };
    },
    setActiveDraft,
    replaceActiveDraft(nextDraft) {
      storage.removeValue(KEY_PREFIX + activeDraft.id);
      setActiveDraft(nextDraft);
    },
  };
}

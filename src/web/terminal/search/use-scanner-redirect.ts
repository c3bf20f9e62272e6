import { useLayoutEffect } from 'preact/hooks';
import type { GateSearch } from './use-gate-search';

const LINK_PREFIX = 'https://';

/** A keyboard scanner types wherever the focus is, so its text is moved to the search field. */
export function useScannerRedirect({ inputRef, setQuery }: GateSearch): void {
  useLayoutEffect(() => {
    function focusSearch({ key, ctrlKey, metaKey, target }: KeyboardEvent): void {
      const isText = /^\S$/.test(key) && (!(ctrlKey || metaKey) || key === 'v');
      if (isText && !(target as Element).closest('input, textarea, dialog')) inputRef.current?.focus();
    }

    function moveLink({ target }: Event): void {
      const searchInput = inputRef.current;
      if (!(target instanceof HTMLInputElement) || !searchInput || !target.value.endsWith(LINK_PREFIX))
        return;
      target.value = target.value.slice(0, -LINK_PREFIX.length);
      // The field's own handler must store the shortened value before the next render restores the previous one.
      target.dispatchEvent(new Event('input'));
      searchInput.value = LINK_PREFIX;
      searchInput.focus();
      setQuery(LINK_PREFIX);
    }

    addEventListener('keydown', focusSearch);
    addEventListener('input', moveLink, true);
    return () => {
      removeEventListener('keydown', focusSearch);
      removeEventListener('input', moveLink, true);
    };
  });
}

import { useLayoutEffect } from 'preact/hooks';
import { isSheetText, type GateSearch } from './use-gate-search';

const LINK_PREFIX = 'https://';

/** A keyboard scanner types wherever the focus is, so its text is moved to the search field. A pasted link is read anywhere. */
export function useScannerRedirect({ inputRef, setQuery, readSheetText }: GateSearch): void {
  useLayoutEffect(() => {
    function focusSearch({ key, ctrlKey, metaKey, target }: KeyboardEvent): void {
      const isText = /^\S$/.test(key) && !ctrlKey && !metaKey;
      if (isText && !(target as Element).closest('input, textarea, dialog')) inputRef.current?.focus();
    }

    function moveLinkToSearch({ target }: Event): void {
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

    function readPastedLink(event: ClipboardEvent): void {
      const text = event.clipboardData?.getData('text') ?? '';
      if (!isSheetText(text) || (event.target as Element).closest('textarea, dialog')) return;
      event.preventDefault();
      readSheetText(text);
    }

    addEventListener('paste', readPastedLink);
    addEventListener('keydown', focusSearch);
    addEventListener('input', moveLinkToSearch, true);
    return () => {
      removeEventListener('paste', readPastedLink);
      removeEventListener('keydown', focusSearch);
      removeEventListener('input', moveLinkToSearch, true);
    };
  });
}

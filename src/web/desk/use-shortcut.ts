import { useLayoutEffect } from 'preact/hooks';

/** Replaces the browser's own shortcut, except in a dialog. In `shortcut`, `Control+` also stands for the Command key. */
export function useShortcut(shortcut: string, handleShortcut: () => void): void {
  useLayoutEffect(() => {
    function handleKeyDown(event: KeyboardEvent): void {
      const pressedKeys = `${event.ctrlKey || event.metaKey ? 'Control+' : ''}${event.key}`;
      if (pressedKeys.toLowerCase() !== shortcut.toLowerCase() || event.altKey) return;
      if (document.querySelector('dialog[open]')) return;
      event.preventDefault();
      if (!event.repeat) handleShortcut();
    }
    addEventListener('keydown', handleKeyDown);
    return () => removeEventListener('keydown', handleKeyDown);
  });
}

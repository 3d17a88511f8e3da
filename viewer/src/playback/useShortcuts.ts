import { useEffectEvent, useLayoutEffect } from 'react';

/** Actions by the lowercase `KeyboardEvent.key`. */
export type Shortcuts = Partial<Record<string, () => void>>;

/** The shortcuts yield to the browser's own, to a focused button and to an open dialog. */
export function useShortcuts(shortcuts: Shortcuts): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const action = shortcuts[event.key.toLowerCase()];
    const hasModifier = event.altKey || event.ctrlKey || event.metaKey;
    const activatesButton =
      [' ', 'Enter'].includes(event.key) && event.target instanceof HTMLButtonElement;
    if (!action || hasModifier || activatesButton || document.querySelector('dialog[open]')) return;
    event.preventDefault();
    action();
  });

  // A passive effect would miss a key that is pressed just after the first paint.
  useLayoutEffect(() => {
    window.addEventListener('keydown', handleKeyDown);
    return () => window.removeEventListener('keydown', handleKeyDown);
  }, []);
}

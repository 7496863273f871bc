import {useEffect, useEffectEvent} from 'react';

export function useKeys(isWanted, onKey) {
  const take = useEffectEvent(event => {
    const isShortcut = event.altKey || event.ctrlKey || event.metaKey;
    if (!isShortcut && isWanted(event.key)) {
      event.preventDefault();
      onKey(event.key);
    }
  });
  useEffect(() => {
    const listener = event => take(event);
    // A focused button keeps Enter to itself, so keys are taken on their way down.
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, []);
}

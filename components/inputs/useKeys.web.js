import {useEffect, useEffectEvent, useRef} from 'react';

export function useKeys(isWanted, onKey) {
  // For someone who moves by Tab, Enter presses the control that they are on.
  const isTabbing = useRef(false);
  const take = useEffectEvent(event => {
    const isShortcut = event.altKey || event.ctrlKey || event.metaKey;
    isTabbing.current ||= event.key === 'Tab';
    const isForControl = isTabbing.current && event.key === 'Enter';
    if (!isShortcut && !isForControl && isWanted(event.key)) {
      isTabbing.current = false;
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

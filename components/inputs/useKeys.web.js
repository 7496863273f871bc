import {useEffect, useEffectEvent, useRef} from 'react';

// For someone who moves by Tab, these press the control that they are on.
const PRESSING_KEYS = ['Enter', ' '];

export function useKeys(isWanted, onKey) {
  const isTabbing = useRef(false);
  const take = useEffectEvent(event => {
    const isShortcut = event.altKey || event.ctrlKey || event.metaKey;
    isTabbing.current ||= event.key === 'Tab';
    const isForControl = isTabbing.current && PRESSING_KEYS.includes(event.key);
    if (!isShortcut && !isForControl && isWanted(event.key)) {
      isTabbing.current = false;
      event.preventDefault();
      event.stopPropagation();
      onKey(event.key);
    }
  });
  useEffect(() => {
    const listener = event => take(event);
    const stopTabbing = () => (isTabbing.current = false);
    // A focused button keeps those two to itself, so keys are taken on their way down.
    document.addEventListener('keydown', listener, true);
    document.addEventListener('pointerdown', stopTabbing);
    return () => {
      document.removeEventListener('keydown', listener, true);
      document.removeEventListener('pointerdown', stopTabbing);
    };
  }, []);
}

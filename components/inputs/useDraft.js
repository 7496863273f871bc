import {useRef, useState} from 'react';

const REST_MS = 600;

/**
 * For a picker that reports every turn: gives `[shown, change]`, and calls
 * `commit` once the turning rests. Then `saved` shows again, changed or not.
 */
export function useDraft(saved, commit) {
  const [draft, setDraft] = useState(null);
  const timer = useRef();

  function change(value) {
    setDraft(value);
    clearTimeout(timer.current);
    timer.current = setTimeout(async () => {
      await commit(value);
      setDraft(latest => (latest === value ? null : latest));
    }, REST_MS);
  }
  return [draft ?? saved, change];
}

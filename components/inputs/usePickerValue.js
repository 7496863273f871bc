import {useState} from 'react';

import {useDebounced} from '../useDelayed';

const REST_MS = 600;

/**
 * For a picker that reports every turn of its wheel. Gives `[shown, change]`,
 * and calls `save` once the wheel rests. After that `saved` shows again, so a
 * value that could not be saved goes back.
 */
export function usePickerValue(saved, save) {
  const [unsaved, setUnsaved] = useState(null);
  const saveAtRest = useDebounced(async value => {
    await save(value);
    setUnsaved(latest => (latest === value ? null : latest));
  }, REST_MS);

  function change(value) {
    setUnsaved(value);
    saveAtRest(value);
  }
  return [unsaved ?? saved, change];
}

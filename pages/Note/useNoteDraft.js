import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {useThrottled} from '../../components/useDelayed';
import {keepDraft, selectDraft} from '../../data/store/notes';
import {onAppLeave} from '../../device/appState';

const DRAFT_EVERY_MS = 500;

/**
 * What has been `typed`, or null if nothing has. Storage keeps it as a draft. It
 * `isStale` if another window has saved the note since the typing began.
 */
export function useNoteDraft(number, saved) {
  const dispatch = useDispatch();
  const stored = useSelector(state => selectDraft(state, number));
  const [typed, setTyped] = useState(stored);
  const [typedOver, setTypedOver] = useState(saved);
  const keep = useThrottled(
    body => dispatch(keepDraft(number, body)),
    DRAFT_EVERY_MS,
  );
  useEffect(() => onAppLeave(keep.flush), [keep]);

  function change(text) {
    if (typed === null) {
      setTypedOver(saved);
    }
    const draft = text === saved ? null : text;
    setTyped(draft);
    keep(draft);
  }
  const isStale = typed !== null && ![typedOver, typed, ''].includes(saved);
  return {typed, isStale, change, flush: keep.flush};
}

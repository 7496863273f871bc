import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {useThrottled} from '../../components/useDelayed';
import {keepDraft, selectDraft} from '../../data/store/notes';
import {onAppLeave} from '../../device/appState';

const DRAFT_EVERY_MS = 500;

/**
 * The `text` in the editor of a note that is `saved`. Storage keeps it as a draft.
 * It `isStale` if the note has changed since the typing began, as it may by a
 * restore or in another window.
 */
export function useNoteDraft(number, saved) {
  const dispatch = useDispatch();
  const stored = useSelector(state => selectDraft(state, number));
  const [draft, setDraft] = useState(stored);
  const keep = useThrottled(
    latest => dispatch(keepDraft(number, latest)),
    DRAFT_EVERY_MS,
  );
  useEffect(() => onAppLeave(keep.flush), [keep]);

  const text = draft?.body ?? saved;
  const typedOver = text === saved ? saved : draft.typedOver;
  const isStale = saved !== '' && saved !== typedOver;

  function change(body) {
    const changed = body === saved ? null : {body, typedOver};
    setDraft(changed);
    keep(changed);
  }
  return {text, isStale, change, flush: keep.flush};
}

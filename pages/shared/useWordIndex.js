import {useEffect, useState} from 'react';

import {loadWordIndex} from '../../data/hymnal/search';
import {readQuery} from '../../logic/search/search';

/**
 * The index of the lyrics, which the first query with a word in it loads. It is
 * undefined until then, and null after a failure, when the next key tries again.
 */
export function useWordIndex(query) {
  const [wordIndex, setWordIndex] = useState();
  useEffect(() => {
    if (readQuery(query).words.length > 0) {
      loadWordIndex().then(setWordIndex);
    }
  }, [query]);
  return wordIndex;
}

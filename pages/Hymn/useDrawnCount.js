import {useEffect, useState} from 'react';

import {afterPaint} from '../shared/afterPaint';

/** How many items to draw: `firstCount` in the first frame, and then all. */
export function useDrawnCount(firstCount) {
  const [count, setCount] = useState(firstCount);
  useEffect(() => afterPaint(() => setCount(Infinity)), []);
  return count;
}

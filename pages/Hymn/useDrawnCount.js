import {useEffect, useState} from 'react';

import {afterPaint} from '../shared/afterPaint';

/**
 * How many items to draw: `firstCount` in the first frame, and then all.
 * docs/performance.md has what that gains.
 */
export function useDrawnCount(firstCount) {
  const [count, setCount] = useState(firstCount);
  useEffect(() => afterPaint(() => setCount(Infinity)), []);
  return count;
}

import {useEffect, useState} from 'react';

import {DragList} from '../../components/lists/DragList';
import {afterPaint} from '../shared/afterPaint';

const ONE_ROW = [0];
const drawNothing = () => null;

/**
 * A list of no height, which loads the drag and animation libraries while the
 * user is still choosing a collection. Importing them would not: Metro defers
 * each of their modules until it is used.
 */
export function DragListWarmUp() {
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => afterPaint(() => setIsPainted(true)), []);
  return (
    isPainted && (
      <DragList data={ONE_ROW} keyExtractor={String} renderItem={drawNothing} />
    )
  );
}

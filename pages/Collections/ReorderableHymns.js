import {memo, useCallback, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import {useDispatch} from 'react-redux';

import {DragHandle} from '../../components/lists/DragHandle';
import {Prose} from '../../components/text/Prose';
import {
  removeFromCollection,
  reorderCollection,
} from '../../data/store/collections';
import {withMove} from '../../logic/collections';
import {say} from '../../logic/localization';
import {COLUMN, SPACE} from '../../styles/metrics';
import {LIST_WINDOW} from '../shared/HymnList';
import {RemovableRow} from '../shared/RemovableRow';

// The list joins keys with nothing between them, so 1, 11 would equal 11, 1.
const keyOf = number => `hymn${number}`;

// Leaves a sideways swipe to the row.
const DRAG_DISTANCE = 12;

// A drop is saved once the row has settled, which the list's own spring draws out.
const QUICK_SETTLING = {
  damping: 40,
  energyThreshold: 1e-3,
  mass: 0.4,
  stiffness: 1000,
};

const Row = memo(function Item({id, number, drag, onMove}) {
  const dispatch = useDispatch();
  return (
    <RemovableRow
      actions={{
        moveUp: () => onMove(number, -1),
        moveDown: () => onMove(number, 1),
      }}
      handle={
        <DragHandle onDrag={drag} testID={`collection.handle.${number}`} />
      }
      list={`collection:${id}`}
      listID="collection"
      number={number}
      onRemove={() => dispatch(removeFromCollection(id, number))}
    />
  );
});

export function ReorderableHymns({collection: {id, hymnNumbers}}) {
  const dispatch = useDispatch();
  // The list needs a dragged order at once. It is held until the write settles.
  const [unsaved, setUnsaved] = useState(null);
  const numbers = unsaved ?? hymnNumbers;
  const shown = useRef();
  shown.current = numbers;

  const move = useCallback(
    async ({from, to}) => {
      if (from !== to && to >= 0 && to < shown.current.length) {
        const order = withMove(shown.current, from, to);
        setUnsaved(order);
        await dispatch(reorderCollection(id, order));
        setUnsaved(latest => (latest === order ? null : latest));
      }
    },
    [dispatch, id],
  );
  const moveBy = useCallback(
    (number, steps) => {
      const from = shown.current.indexOf(number);
      move({from, to: from + steps});
    },
    [move],
  );
  const drawRow = useCallback(
    ({item, drag}) => <Row drag={drag} id={id} number={item} onMove={moveBy} />,
    [id, moveBy],
  );

  return (
    <DraggableFlatList
      {...LIST_WINDOW}
      activationDistance={DRAG_DISTANCE}
      animationConfig={QUICK_SETTLING}
      containerStyle={styles.list}
      data={numbers}
      keyExtractor={keyOf}
      ListFooterComponent={
        <Prose kind="aside" style={styles.hint}>
          {say('collections.gestures')}
        </Prose>
      }
      onDragEnd={move}
      renderItem={drawRow}
      testID="collection.list"
    />
  );
}

const styles = StyleSheet.create({
  list: {...COLUMN, flex: 1},
  hint: {padding: SPACE.l, textAlign: 'center'},
});

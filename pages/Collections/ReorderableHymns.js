import {memo, useCallback, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';

import {DragHandle} from '../../components/lists/DragHandle';
import {DragList} from '../../components/lists/DragList';
import {Prose} from '../../components/text/Prose';
import {
  removeFromCollection,
  reorderCollection,
} from '../../data/store/collections';
import {withMove} from '../../logic/collections';
import {say} from '../../logic/localization';
import {COLUMN, SPACE} from '../../styles/metrics';
import {themed} from '../../styles/theme';
import {LIST_WINDOW} from '../shared/HymnList';
import {RemovableRow} from '../shared/RemovableRow';

// The list joins keys with nothing between them, so 1, 11 would equal 11, 1.
const keyOf = number => `hymn${number}`;

const Row = memo(function Item({id, number, drag, isLifted, onMove}) {
  const styles = useStyles();
  const dispatch = useDispatch();
  return (
    <>
      <RemovableRow
        actions={{
          moveUp: () => onMove(number, -1),
          moveDown: () => onMove(number, 1),
        }}
        handle={
          <DragHandle onDrag={drag} testID={`collection.handle.${number}`} />
        }
        isLifted={isLifted}
        list={`collection:${id}`}
        listID="collection"
        number={number}
        onRemove={() => dispatch(removeFromCollection(id, number))}
      />
      {isLifted && <View style={styles.lifted} testID="collection.lifted" />}
    </>
  );
});

export function ReorderableHymns({collection: {id, hymnNumbers}}) {
  const styles = useStyles();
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
    ({item, drag, isActive}) => (
      <Row
        drag={drag}
        id={id}
        isLifted={isActive}
        number={item}
        onMove={moveBy}
      />
    ),
    [id, moveBy],
  );

  return (
    <DragList
      {...LIST_WINDOW}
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

const useStyles = themed(palette =>
  StyleSheet.create({
    list: {...COLUMN, flex: 1},
    hint: {padding: SPACE.l, textAlign: 'center'},
    lifted: {
      borderColor: palette.accent,
      borderWidth: 2,
      boxShadow: `0 4px 12px ${palette.scrim}`,
      inset: 0,
      position: 'absolute',
    },
  }),
);

import {memo, useMemo} from 'react';
import {FlatList, StyleSheet} from 'react-native';

import {HymnRow} from '../../components/lists/HymnRow';
import {getHymn} from '../../data/hymnal/book';
import {COLUMN} from '../../styles/metrics';
import {useOpenHymn} from './useOpenHymn';

/** A screenful of rows at first, and then two more screenfuls either way. */
export const LIST_WINDOW = {initialNumToRender: 12, windowSize: 5};

/**
 * The row that opens hymn `number` as part of `list`, or else hands the number
 * to `onChoose`. Its test id is `${listID}.row.${number}`.
 */
export const OpeningRow = memo(function Row({
  number,
  list,
  listID,
  onChoose,
  ...props
}) {
  const openHymn = useOpenHymn();
  const hymn = useMemo(() => getHymn(number), [number]);
  return (
    <HymnRow
      hymn={hymn}
      onPress={() => (onChoose ? onChoose(number) : openHymn(number, {list}))}
      testID={`${listID}.row.${number}`}
      {...props}
    />
  );
});

export function HymnList({numbers, checked, list, listID, onChoose, ...props}) {
  return (
    <FlatList
      contentContainerStyle={styles.column}
      data={numbers}
      keyExtractor={String}
      renderItem={({item}) => (
        <OpeningRow
          isChecked={checked?.includes(item)}
          list={list}
          listID={listID}
          number={item}
          onChoose={onChoose}
        />
      )}
      testID={`${listID}.list`}
      {...LIST_WINDOW}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  column: COLUMN,
});

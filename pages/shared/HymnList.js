import {memo, useMemo} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {HymnRow} from '../../components/lists/HymnRow';
import {getHymn} from '../../data/hymnal/book';
import {selectTextSize} from '../../data/store/settings';
import {excerptOf} from '../../logic/search/excerpt';
import {COLUMN} from '../../styles/metrics';
import {useOpenHymn} from './useOpenHymn';

/** A screenful of rows at first, and then two more screenfuls either way. */
export const LIST_WINDOW = {initialNumToRender: 12, windowSize: 5};

/**
 * The row that opens hymn `number` as part of `list`, or else hands the number
 * to `onChoose`. It shows `why` a search found it, and in a list only its title.
 * Its test id is `${listID}.row.${number}`.
 */
export const OpeningRow = memo(function Row({
  number,
  list,
  listID,
  onChoose,
  why,
  ...props
}) {
  const openHymn = useOpenHymn();
  const textSize = useSelector(selectTextSize);
  const excerpt = useMemo(() => {
    const hymn = getHymn(number);
    return list ? {title: [{text: hymn.title}]} : excerptOf(hymn, why);
  }, [list, number, why]);
  return (
    <HymnRow
      excerpt={excerpt}
      isBrief={Boolean(list)}
      number={number}
      onPress={() => (onChoose ? onChoose(number) : openHymn(number, {list}))}
      testID={`${listID}.row.${number}`}
      textSize={textSize}
      {...props}
    />
  );
});

export function HymnList({
  numbers,
  checked,
  list,
  listID,
  onChoose,
  reasons,
  ...props
}) {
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
          why={reasons?.get(item)}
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

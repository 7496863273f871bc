import {memo, useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDebounce} from 'use-debounce';

import {ActionButton} from '../../components/buttons/ActionButton';
import {GlyphButton} from '../../components/buttons/GlyphButton';
import {TextField} from '../../components/inputs/TextField';
import {EmptyState} from '../../components/lists/EmptyState';
import {hasHymn, searchHymns} from '../../data/hymnal/book';
import {say} from '../../logic/localization';
import {numberInQuery} from '../../logic/search';
import {COLUMN, SPACE, TOUCH_TARGET} from '../../styles/metrics';
import {HymnList} from './HymnList';
import {useFieldOnArrival} from './useFieldOnArrival';

const TYPING_PAUSE_MS = 150;
const LONGEST_QUERY = 200;

const Results = memo(function List({query, onClear, listID, ...props}) {
  const list = useRef();
  const numbers = useMemo(() => searchHymns(query), [query]);
  useEffect(() => {
    list.current.scrollToOffset({offset: 0, animated: false});
  }, [query]);

  return (
    <HymnList
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={
        <EmptyState glyph="search-off" message={say('search.none')}>
          <ActionButton
            label={say('actions.clear')}
            onPress={onClear}
            testID={`${listID}.clear`}
          />
        </EmptyState>
      }
      listID={listID}
      numbers={numbers}
      ref={list}
      {...props}
    />
  );
});

/**
 * The search field and its results, with test ids that start with `listID`. A
 * tap, or Enter on a hymn's number, calls `onChoose(number)`. With `choosesMany`
 * the keyboard then stays, and what is typed next replaces the query. The
 * numbers in `checked` show as already in the collection.
 */
export function HymnSearch({listID, onChoose, choosesMany, checked}) {
  const [query, setQuery] = useState('');
  const [settledQuery] = useDebounce(query, TYPING_PAUSE_MS);
  const field = useFieldOnArrival(query);
  const clear = useCallback(() => {
    setQuery('');
    field.current.focus();
  }, [field]);
  const choose = useCallback(
    number => {
      if (choosesMany) {
        field.current.selectAll();
      }
      if (hasHymn(number)) {
        onChoose(number);
      }
    },
    [choosesMany, field, onChoose],
  );

  return (
    <>
      <View style={styles.fieldRow}>
        <TextField
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          blurOnSubmit={!choosesMany}
          enterKeyHint="search"
          label={say('search.hint')}
          maxLength={LONGEST_QUERY}
          onChangeText={setQuery}
          onSubmitEditing={() => choose(numberInQuery(query))}
          ref={field}
          selectTextOnFocus
          style={query !== '' && styles.filledField}
          testID={`${listID}.input`}
          value={query}
        />
        {query !== '' && (
          <GlyphButton
            glyph="close"
            label={say('search.erase')}
            onPress={clear}
            style={styles.erase}
            testID={`${listID}.erase`}
          />
        )}
      </View>
      <Results
        checked={checked}
        listID={listID}
        onChoose={choose}
        onClear={clear}
        query={settledQuery}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fieldRow: {...COLUMN, justifyContent: 'center', padding: SPACE.m},
  filledField: {paddingRight: TOUCH_TARGET},
  erase: {position: 'absolute', right: SPACE.m},
});

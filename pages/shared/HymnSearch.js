import {useCallback, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {GlyphButton} from '../../components/buttons/GlyphButton';
import {TextField} from '../../components/inputs/TextField';
import {useDebounced} from '../../components/useDelayed';
import {searchHymns} from '../../data/hymnal/search';
import {selectTextSize} from '../../data/store/settings';
import {say} from '../../logic/localization';
import {readQuery} from '../../logic/search/search';
import {COLUMN, SPACE, TOUCH_TARGET} from '../../styles/metrics';
import {forEachTextSize} from '../../styles/type';
import {SearchResults} from './SearchResults';
import {useFieldOnArrival} from './useFieldOnArrival';
import {useWordIndex} from './useWordIndex';

const TYPING_PAUSE_MS = 150;
const LONGEST_QUERY = 200;

/**
 * The search field and its results, with test ids that start with `listID`. A
 * tap, or Enter on one hymn's number, calls `onChoose(number)`. With `choosesMany`
 * the keyboard then stays, and what is typed next replaces the query. The
 * numbers in `checked` show as already in the collection.
 */
export function HymnSearch({listID, onChoose, choosesMany, checked}) {
  const [query, setQuery] = useState('');
  const [settledQuery, setSettledQuery] = useState('');
  const settle = useDebounced(setSettledQuery, TYPING_PAUSE_MS);
  useEffect(() => settle(query), [query, settle]);
  const wordIndex = useWordIndex(query);
  const textSize = useSelector(selectTextSize);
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
      onChoose(number);
    },
    [choosesMany, field, onChoose],
  );

  function submit() {
    const {numbers} = readQuery(query);
    const [best] = searchHymns(query, wordIndex).keys();
    if (numbers.length === 1 && numbers[0] === best) {
      choose(best);
    } else if (choosesMany) {
      field.current.selectAll();
    }
  }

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
          onSubmitEditing={submit}
          ref={field}
          selectTextOnFocus
          style={[FIELD_SIZE[textSize], query !== '' && styles.filledField]}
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
      <SearchResults
        checked={checked}
        listID={listID}
        onChoose={choose}
        onClear={clear}
        query={settledQuery}
        wordIndex={wordIndex}
      />
    </>
  );
}

// It grows less than the lyrics do, so that its hint fits a narrow phone.
const FIELD_SIZE = forEachTextSize(points => ({
  fontSize: Math.round(6 + points * 0.67),
}));

const styles = StyleSheet.create({
  fieldRow: {...COLUMN, justifyContent: 'center', padding: SPACE.m},
  filledField: {paddingRight: TOUCH_TARGET},
  erase: {position: 'absolute', right: SPACE.m},
});

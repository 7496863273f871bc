import {memo, useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {ActionButton} from '../../components/buttons/ActionButton';
import {GlyphButton} from '../../components/buttons/GlyphButton';
import {TextField} from '../../components/inputs/TextField';
import {EmptyState} from '../../components/lists/EmptyState';
import {searchHymns} from '../../data/hymnal/book';
import {say} from '../../logic/localization';
import {numberInQuery} from '../../logic/search';
import {COLUMN, SPACE, TOUCH_TARGET} from '../../styles/metrics';
import {HymnList} from '../shared/HymnList';
import {Page} from '../shared/Page';
import {useOpenHymn} from '../shared/useOpenHymn';
import {useFieldOnArrival} from './useFieldOnArrival';
import {useSettledValue} from './useSettledValue';

const TYPING_PAUSE_MS = 150;
const LONGEST_QUERY = 200;

const Results = memo(function List({query, onClear}) {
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
            testID="search.clear"
          />
        </EmptyState>
      }
      listID="search"
      numbers={numbers}
      ref={list}
    />
  );
});

export function SearchPage({navigation}) {
  const openHymn = useOpenHymn();
  const [query, setQuery] = useState('');
  const settledQuery = useSettledValue(query, TYPING_PAUSE_MS);
  const field = useFieldOnArrival(navigation, query);
  const clear = useCallback(() => {
    setQuery('');
    field.current.focus();
  }, [field]);

  return (
    <Page hasKeyboard title={say('tabs.search')}>
      <View style={styles.fieldRow}>
        <TextField
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          label={say('search.hint')}
          maxLength={LONGEST_QUERY}
          onChangeText={setQuery}
          onSubmitEditing={() => openHymn(numberInQuery(query))}
          ref={field}
          selectTextOnFocus
          style={query !== '' && styles.filledField}
          testID="search.input"
          value={query}
        />
        {query !== '' && (
          <GlyphButton
            glyph="close"
            label={say('search.erase')}
            onPress={clear}
            style={styles.erase}
            testID="search.erase"
          />
        )}
      </View>
      <Results onClear={clear} query={settledQuery} />
    </Page>
  );
}

const styles = StyleSheet.create({
  fieldRow: {...COLUMN, justifyContent: 'center', padding: SPACE.m},
  filledField: {paddingRight: TOUCH_TARGET},
  erase: {position: 'absolute', right: SPACE.m},
});

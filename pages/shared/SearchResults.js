import {memo, useEffect, useMemo, useRef} from 'react';
import {Keyboard} from 'react-native';

import {ActionButton} from '../../components/buttons/ActionButton';
import {EmptyState} from '../../components/lists/EmptyState';
import {Busy} from '../../components/text/Busy';
import {searchHymns} from '../../data/hymnal/search';
import {say} from '../../logic/localization';
import {readQuery} from '../../logic/search/search';
import {HymnList} from './HymnList';

/** "No hymns found" is said only once the lyrics have been searched too. */
function NothingFound({query, wordIndex, listID, onClear}) {
  const lacksLyrics = !wordIndex && readQuery(query).words.length > 0;
  if (lacksLyrics && wordIndex === undefined) {
    return <Busy message={say('search.loading')} />;
  }
  return (
    <EmptyState
      glyph="search-off"
      message={say(lacksLyrics ? 'search.noLyrics' : 'search.none')}>
      <ActionButton
        label={say('actions.clear')}
        onPress={onClear}
        testID={`${listID}.clear`}
      />
    </EmptyState>
  );
}

export const SearchResults = memo(function Results(props) {
  const {query, wordIndex, checked, listID, onChoose} = props;
  const list = useRef();
  const reasons = useMemo(
    () => searchHymns(query, wordIndex),
    [query, wordIndex],
  );
  useEffect(() => {
    list.current.scrollToOffset({offset: 0, animated: false});
  }, [query]);

  return (
    <HymnList
      checked={checked}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={<NothingFound {...props} />}
      listID={listID}
      numbers={[...reasons.keys()]}
      onChoose={onChoose}
      // An iPhone has no key that hides its keyboard. `keyboardDismissMode` would
      // do this, but in a browser it also fires when new results scroll the list.
      onScrollBeginDrag={() => Keyboard.dismiss()}
      reasons={reasons}
      ref={list}
    />
  );
});

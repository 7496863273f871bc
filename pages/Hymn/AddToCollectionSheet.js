import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {MenuRow} from '../../components/lists/MenuRow';
import {NameForm} from '../../components/popups/NameSheet';
import {Sheet} from '../../components/popups/Sheet';
import {addAndTell, createAndTell} from '../../data/store/adding';
import {
  COLLECTION_RECORDS,
  selectCollections,
} from '../../data/store/collections';
import {say} from '../../logic/localization';
import {OnceRead} from '../shared/OnceRead';

// The sheet covers the page's messages, so it shows refusals itself.
const QUIET = {quiet: true};

export function AddToCollectionSheet({number, onClose}) {
  const dispatch = useDispatch();
  const collections = useSelector(selectCollections);
  const [isNaming, setIsNaming] = useState(false);
  const [refusal, setRefusal] = useState(null);

  async function addTo(id) {
    const {ok, phrase} = await dispatch(addAndTell(id, number, QUIET));
    return ok ? onClose() : setRefusal({id, phrase});
  }

  const rowFor = ({id, name, hymnNumbers}, index) => (
    <MenuRow
      aria-checked={hymnNumbers.includes(number)}
      detail={say('hymnCount', {count: hymnNumbers.length})}
      glyph={
        hymnNumbers.includes(number) ? 'check-circle' : 'radio-button-unchecked'
      }
      key={id}
      label={name}
      onPress={() => addTo(id)}
      problem={refusal?.id === id && say(refusal.phrase)}
      role="checkbox"
      testID={`addTo.row.${index + 1}`}
    />
  );

  // The form stays in this sheet: iOS cannot show one while another is closing.
  return (
    <Sheet
      onClose={onClose}
      testID="addTo"
      title={say(isNaming ? 'collections.new' : 'collections.add')}>
      {isNaming ? (
        <NameForm
          onClose={onClose}
          onSubmit={name => dispatch(createAndTell(name, number, QUIET))}
        />
      ) : (
        <OnceRead records={COLLECTION_RECORDS}>
          <MenuRow
            glyph="add"
            label={say('collections.new')}
            onPress={() => setIsNaming(true)}
            testID="addTo.new"
          />
          {collections.map(rowFor)}
        </OnceRead>
      )}
    </Sheet>
  );
}

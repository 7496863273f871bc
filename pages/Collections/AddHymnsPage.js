import {useCallback} from 'react';
import {useDispatch} from 'react-redux';

import {ActionButton} from '../../components/buttons/ActionButton';
import {addAndTell} from '../../data/store/adding';
import {say} from '../../logic/localization';
import {TITLE_BAR_BUTTON} from '../../styles/metrics';
import {HymnSearch} from '../shared/HymnSearch';
import {Page} from '../shared/Page';
import {useCollection} from './useCollection';

export function AddHymnsPage({navigation, route}) {
  const dispatch = useDispatch();
  const {id} = route.params;
  const collection = useCollection(id);
  const add = useCallback(
    number => dispatch(addAndTell(id, number)),
    [dispatch, id],
  );

  return (
    <Page
      actions={
        <ActionButton
          kind="quiet"
          label={say('actions.done')}
          onPress={navigation.goBack}
          style={TITLE_BAR_BUTTON}
          testID="add.done"
        />
      }
      hasKeyboard
      onBack={navigation.goBack}
      title={say('collections.addHymns')}>
      <HymnSearch
        checked={collection?.hymnNumbers}
        choosesMany
        listID="search"
        onChoose={add}
      />
    </Page>
  );
}

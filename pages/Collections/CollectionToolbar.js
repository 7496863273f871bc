import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {BottomBar} from '../../components/bars/BottomBar';
import {BarButton} from '../../components/buttons/BarButton';
import {ConfirmSheet} from '../../components/popups/ConfirmSheet';
import {NameSheet} from '../../components/popups/NameSheet';
import {deleteCollection, renameCollection} from '../../data/store/collections';
import {WEB_ADDRESS} from '../../device/webAddress';
import {say, sayLabel} from '../../logic/localization';
import {listText} from '../../logic/shareText';
import {ShareSheet} from '../shared/ShareSheet';

export function CollectionToolbar({
  collection: {id, name, hymnNumbers},
  onAdd,
}) {
  const dispatch = useDispatch();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);

  return (
    <BottomBar>
      <BarButton
        glyph="playlist-add"
        label={say('collections.addHymns')}
        onPress={onAdd}
        testID="collection.add"
      />
      <BarButton
        glyph="edit"
        label={say('collections.rename')}
        onPress={() => setSheet('rename')}
        testID="collection.rename"
      />
      <BarButton
        disabled={hymnNumbers.length === 0}
        glyph="share"
        label={say('share.title')}
        onPress={() => setSheet('share')}
        testID="collection.share"
      />
      <BarButton
        glyph="delete"
        label={say('actions.delete')}
        onPress={() => setSheet('delete')}
        testID="collection.delete"
      />
      {sheet === 'rename' && (
        <NameSheet
          initialName={name}
          onClose={close}
          onSubmit={typed =>
            dispatch(renameCollection(id, typed, {quiet: true}))
          }
        />
      )}
      {sheet === 'share' && (
        <ShareSheet
          numbers={hymnNumbers}
          onClose={close}
          textOf={entries => listText(name, entries, sayLabel, WEB_ADDRESS)}
          title={name}
        />
      )}
      {sheet === 'delete' && (
        <ConfirmSheet
          confirmLabel={say('actions.delete')}
          message={say('cannotUndo')}
          onClose={close}
          onConfirm={() => dispatch(deleteCollection(id))}
          title={say('collections.deleteQuestion', {name})}
        />
      )}
    </BottomBar>
  );
}

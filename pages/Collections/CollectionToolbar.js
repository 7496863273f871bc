import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {BottomBar} from '../../components/bars/BottomBar';
import {BarButton} from '../../components/buttons/BarButton';
import {ConfirmSheet} from '../../components/popups/ConfirmSheet';
import {NameForm} from '../../components/popups/NameForm';
import {Sheet} from '../../components/popups/Sheet';
import {getHymn} from '../../data/hymnal/book';
import {deleteCollection, renameCollection} from '../../data/store/collections';
import {say} from '../../logic/localization';
import {PdfProgress} from '../shared/PdfProgress';

export function CollectionToolbar({collection: {id, name, hymnNumbers}}) {
  const dispatch = useDispatch();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);

  return (
    <BottomBar>
      <BarButton
        glyph="edit"
        label={say('collections.rename')}
        onPress={() => setSheet('rename')}
        testID="collection.rename"
      />
      <BarButton
        disabled={hymnNumbers.length === 0}
        glyph="picture-as-pdf"
        label={say('share.asPdf')}
        onPress={() => setSheet('pdf')}
        testID="collection.share"
      />
      <BarButton
        glyph="delete"
        label={say('actions.delete')}
        onPress={() => setSheet('delete')}
        testID="collection.delete"
      />
      {sheet === 'rename' && (
        <Sheet onClose={close} testID="name" title={say('collections.rename')}>
          <NameForm
            initialName={name}
            onClose={close}
            onSubmit={typed =>
              dispatch(renameCollection(id, typed, {quiet: true}))
            }
          />
        </Sheet>
      )}
      {sheet === 'pdf' && (
        <Sheet onClose={close} testID="share" title={say('share.asPdf')}>
          <PdfProgress
            getEntries={() =>
              hymnNumbers.map(number => ({hymn: getHymn(number)}))
            }
            onClose={close}
            title={name}
          />
        </Sheet>
      )}
      {sheet === 'delete' && (
        <ConfirmSheet
          confirmLabel={say('actions.delete')}
          message={say('cannotUndo')}
          onClose={close}
          onConfirm={() => dispatch(deleteCollection(id))}
          title={say('collections.deleteQuestion')}
        />
      )}
    </BottomBar>
  );
}

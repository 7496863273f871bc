import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {BottomBar} from '../../components/bars/BottomBar';
import {BarButton} from '../../components/buttons/BarButton';
import {selectIsFavorite, setFavorite} from '../../data/store/favorites';
import {selectNote} from '../../data/store/notes';
import {cycleTextSize, selectTextSize} from '../../data/store/settings';
import {hymnHeading} from '../../logic/hymnLayout';
import {say, sayLabel} from '../../logic/localization';
import {shareText} from '../../logic/shareText';
import {ShareSheet} from '../shared/ShareSheet';
import {AddToCollectionSheet} from './AddToCollectionSheet';

export function HymnToolbar({hymn, isAtSide, onEditNote}) {
  const {number} = hymn;
  const dispatch = useDispatch();
  const size = useSelector(selectTextSize);
  const isFavorite = useSelector(state => selectIsFavorite(state, number));
  const note = useSelector(state => selectNote(state, number));
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);

  return (
    <BottomBar isAtSide={isAtSide}>
      <BarButton
        aria-label={say('hymn.changeSize', {size})}
        glyph="format-size"
        isRepeatable
        label={say('hymn.size', {size})}
        onPress={() => dispatch(cycleTextSize())}
        testID="hymn.fontSize"
      />
      <BarButton
        aria-label={say(isFavorite ? 'favorites.remove' : 'favorites.add')}
        glyph={isFavorite ? 'favorite' : 'favorite-border'}
        label={say('hymn.favorite')}
        onPress={() => dispatch(setFavorite(number, !isFavorite))}
        testID="hymn.favorite"
      />
      <BarButton
        aria-label={say(note ? 'note.edit' : 'note.add')}
        glyph={note ? 'sticky-note-2' : 'edit-note'}
        label={say('labels.note')}
        onPress={onEditNote}
        testID="hymn.note"
      />
      <BarButton
        aria-label={say('collections.add')}
        glyph="playlist-add"
        label={say('hymn.collection')}
        onPress={() => setSheet('collections')}
        testID="hymn.addToCollection"
      />
      <BarButton
        aria-label={say('share.title')}
        glyph="share"
        label={say('share.title')}
        onPress={() => setSheet('share')}
        testID="hymn.share"
      />
      {sheet === 'collections' && (
        <AddToCollectionSheet number={number} onClose={close} />
      )}
      {sheet === 'share' && (
        <ShareSheet
          numbers={[number]}
          onClose={close}
          textOf={([entry]) => shareText(entry, sayLabel)}
          title={hymnHeading(hymn)}
        />
      )}
    </BottomBar>
  );
}

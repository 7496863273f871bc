import {MenuRow} from '../../components/lists/MenuRow';
import {Sheet} from '../../components/popups/Sheet';
import {getHymn} from '../../data/hymnal/book';
import {hymnHeading} from '../../logic/hymnLayout';
import {say} from '../../logic/localization';

/** What a long press offers. Open is first, since the press may just be slow. */
export function RecentOptions({number, onOpen, onRemove, onClose}) {
  const closeAnd = action => () => {
    onClose();
    action(number);
  };
  return (
    <Sheet
      onClose={onClose}
      testID="home.options"
      title={hymnHeading(getHymn(number))}>
      <MenuRow
        glyph="menu-book"
        label={say('actions.open')}
        onPress={closeAnd(onOpen)}
        testID="home.options.open"
      />
      <MenuRow
        glyph="remove-circle-outline"
        label={say('recent.remove')}
        onPress={closeAnd(onRemove)}
        testID="home.options.remove"
      />
    </Sheet>
  );
}

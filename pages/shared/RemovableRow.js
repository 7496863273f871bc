import {SwipeToRemove} from '../../components/lists/SwipeToRemove';
import {say} from '../../logic/localization';
import {OpeningRow} from './HymnList';

// A browser ends a mouse's swipe with a click on the row.
const NO_OPENING = {onPress() {}};

/**
 * A hymn's row that a swipe removes. A screen reader gets that as an action,
 * with any others in `actions`, which maps names to functions.
 */
export function RemovableRow({onRemove, actions, isLifted, ...row}) {
  const all = {...actions, remove: onRemove};
  return (
    <SwipeToRemove isLifted={isLifted} onRemove={onRemove}>
      {isSwiping => (
        <OpeningRow
          accessibilityActions={Object.keys(all).map(name => ({
            name,
            label: say(`actions.${name}`),
          }))}
          onAccessibilityAction={event => all[event.nativeEvent.actionName]()}
          {...row}
          {...(isSwiping && NO_OPENING)}
        />
      )}
    </SwipeToRemove>
  );
}

import {SwipeToRemove} from '../../components/lists/SwipeToRemove';
import {say} from '../../logic/localization';
import {OpeningRow} from './HymnList';

/**
 * A hymn's row that a swipe removes. A screen reader gets that as an action,
 * with any others in `actions`, which maps names to functions.
 */
export function RemovableRow({onRemove, actions, ...row}) {
  const all = {...actions, remove: onRemove};
  return (
    <SwipeToRemove onRemove={onRemove}>
      <OpeningRow
        accessibilityActions={Object.keys(all).map(name => ({
          name,
          label: say(`actions.${name}`),
        }))}
        onAccessibilityAction={event => all[event.nativeEvent.actionName]()}
        {...row}
      />
    </SwipeToRemove>
  );
}

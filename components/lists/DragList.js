import {StyleSheet} from 'react-native';
// From the source, which is what the patch mends. A browser would be given lib/.
import DraggableFlatList from 'react-native-draggable-flatlist/src/components/DraggableFlatList';

import {useEdgeScrolling} from './useEdgeScrolling';

// Leaves a sideways swipe to the row.
const DRAG_DISTANCE = 12;

// The list's own spring leaves rows moving long after they have been passed.
const QUICK_SETTLING = {
  damping: 40,
  energyThreshold: 1e-3,
  mass: 0.4,
  stiffness: 1000,
};

/**
 * A list whose rows can be dragged. It takes DraggableFlatList's props.
 *
 * Rows are drawn as they are neared, and then kept. A list that swaps distant
 * rows for an estimate of their height shifts under the finger, and loses the
 * dragged row when it scrolls far.
 */
export function DragList(props) {
  return (
    <DraggableFlatList
      activationDistance={DRAG_DISTANCE}
      animationConfig={QUICK_SETTLING}
      disableVirtualization
      maxToRenderPerBatch={5}
      style={styles.list}
      {...useEdgeScrolling()}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // A browser would scroll to follow the top row to its new place.
  list: {overflowAnchor: 'none'},
});

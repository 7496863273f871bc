import {useDispatch, useSelector} from 'react-redux';

import {BottomBar} from '../../components/bars/BottomBar';
import {BarButton} from '../../components/buttons/BarButton';
import {cycleTextSize, selectTextSize} from '../../data/store/settings';
import {say} from '../../logic/localization';

export function HymnToolbar() {
  const dispatch = useDispatch();
  const size = useSelector(selectTextSize);
  return (
    <BottomBar>
      <BarButton
        glyph="format-size"
        label={say('hymn.size', {size})}
        onPress={() => dispatch(cycleTextSize())}
        testID="hymn.fontSize"
      />
    </BottomBar>
  );
}

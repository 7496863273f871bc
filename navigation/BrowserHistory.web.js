import {NavigationContainerRefContext} from '@react-navigation/native';
import {useContext, useEffect} from 'react';
import {useDispatch} from 'react-redux';

import {
  closeSheets,
  isSheetOpen,
  onSheetsChange,
} from '../components/popups/openSheets';
import {hasHymn} from '../data/hymnal/book';
import {noticeShown} from '../data/store/notice';
import {mirrorInHistory} from '../device/historyMirror.web';
import {hymnInAddress} from '../logic/addresses';
import {addressesOf} from '../logic/hymnStack';
import {useOpenHymn} from '../pages/shared/useOpenHymn';

export function BrowserHistory() {
  const navigation = useContext(NavigationContainerRefContext);
  const dispatch = useDispatch();
  const openHymn = useOpenHymn();

  useEffect(() => {
    function goBack(steps) {
      const pages = steps - Number(isSheetOpen());
      closeSheets();
      for (let page = 0; page < pages; page++) {
        navigation.goBack();
      }
    }

    function open(address, {isReturn}) {
      const number = hymnInAddress(address);
      if (hasHymn(number)) {
        openHymn(number, {from: 'outside', resume: isReturn});
      } else if (number !== null) {
        navigation.reset({routes: [{name: 'tabs'}]});
        dispatch(
          noticeShown({phrase: 'pad.missing', values: {number}, isError: true}),
        );
      }
    }

    const mirror = mirrorInHistory({
      getAddresses: () => addressesOf(navigation.getRootState(), isSheetOpen()),
      goBack,
      open,
    });
    const stops = [
      navigation.addListener('state', mirror.update),
      onSheetsChange(mirror.update),
      mirror.stop,
    ];
    return () => stops.forEach(stop => stop());
  }, [dispatch, navigation, openHymn]);

  return null;
}

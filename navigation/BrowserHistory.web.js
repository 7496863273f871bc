import {NavigationContainerRefContext} from '@react-navigation/native';
import {useContext, useEffect, useState} from 'react';
import {flushSync} from 'react-dom';

import {
  closeSheets,
  isSheetOpen,
  onSheetsChange,
} from '../components/popups/openSheets';
import {mirrorInHistory} from '../device/historyMirror.web';
import {takeOverPlainView} from '../device/plainView.web';
import {layersOf} from '../logic/hymnStack';
import {NumberPad} from '../pages/Pad/NumberPad';
import {useOpenHymn} from '../pages/shared/useOpenHymn';
import {useOpenAddress} from './useOpenAddress';

export function BrowserHistory() {
  const navigation = useContext(NavigationContainerRefContext);
  const openAddress = useOpenAddress();
  const openHymn = useOpenHymn();
  // What was being typed in the plain view when the app arrived.
  const [digits, setDigits] = useState();

  useEffect(() => {
    function goBack(steps) {
      const pages = steps - Number(isSheetOpen());
      closeSheets();
      for (let page = 0; page < pages; page++) {
        navigation.goBack();
      }
    }

    // A sheet has no name, and stays closed.
    function reopen({name, params}) {
      if (name === 'hymn') {
        openHymn(params.number, {...params, from: 'forward', resume: true});
      } else if (name) {
        navigation.navigate(name, params);
      }
    }

    // Only an entry that the app wrote has a state.
    const isReload = history.state !== null;
    function takeOver() {
      const reading = takeOverPlainView();
      openAddress(location.hash, {...reading, resume: isReload});
      setDigits(reading.digits);
    }
    // Drawn at once, so that no frame shows Home between two views of a hymn.
    queueMicrotask(() => flushSync(takeOver));

    const mirror = mirrorInHistory({
      getLayers: () => layersOf(navigation.getRootState(), isSheetOpen()),
      goBack,
      reopen,
      open: openAddress,
    });
    const stops = [
      navigation.addListener('state', mirror.update),
      onSheetsChange(mirror.update),
      mirror.stop,
    ];
    return () => stops.forEach(stop => stop());
  }, [navigation, openAddress, openHymn]);

  return (
    digits !== undefined && (
      <NumberPad firstDigits={digits} onClose={() => setDigits()} />
    )
  );
}

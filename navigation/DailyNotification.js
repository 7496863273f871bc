import {useEffect} from 'react';
import {useDispatch} from 'react-redux';

import {refillNotifications} from '../data/store/dailyNotification';
import {onAppReturn} from '../device/appState';
import {notifier} from '../device/notifier';
import {afterPaint} from '../pages/shared/afterPaint';
import {useOpenHymn} from '../pages/shared/useOpenHymn';

/** Keeps the schedule full and opens a tapped hymn, once navigation is ready. */
export function DailyNotification() {
  const dispatch = useDispatch();
  const openHymn = useOpenHymn();

  useEffect(() => {
    const refill = () => dispatch(refillNotifications());
    const stops = [
      onAppReturn(refill),
      afterPaint(() => {
        stops.push(
          notifier.onOpen(({hymnNumber}) =>
            openHymn(hymnNumber, {from: 'outside'}),
          ),
        );
        refill();
      }),
    ];
    return () => stops.forEach(stop => stop());
  }, [dispatch, openHymn]);

  return null;
}

import {useEffect} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {TimeRow} from '../../components/inputs/TimeRow';
import {ToggleRow} from '../../components/inputs/ToggleRow';
import {MenuRow} from '../../components/lists/MenuRow';
import {
  refillNotifications,
  selectNotificationStatus,
  setNotifyEnabled,
  setNotifyTime,
} from '../../data/store/dailyNotification';
import {selectSettings} from '../../data/store/settings';
import {onPermissionChange, openAppSettings} from '../../device/appSettings';
import {notifier, NOTIFIES_ONLY_WHILE_OPEN} from '../../device/notifier';
import {say} from '../../logic/localization';

export function NotificationSetting() {
  const dispatch = useDispatch();
  const {notifyEnabled, notifyTime} = useSelector(selectSettings);
  const {obstacle, mayBeLate} = useSelector(selectNotificationStatus);
  // The setting can still say "on" if storage refused to turn it off.
  const isOn = notifyEnabled && !obstacle;
  useEffect(
    () => onPermissionChange(() => dispatch(refillNotifications())),
    [dispatch],
  );

  return (
    <View>
      <ToggleRow
        detail={NOTIFIES_ONLY_WHILE_OPEN && say('notification.onlyWhileOpen')}
        glyph="notifications"
        isOn={isOn}
        label={say('notification.daily')}
        onChange={isWanted => dispatch(setNotifyEnabled(isWanted))}
        problem={obstacle === 'unsupported' && say('notification.unsupported')}
        testID="settings.notify"
      />
      {obstacle === 'denied' && (
        <MenuRow
          glyph="notifications-off"
          label={say('notification.openSettings')}
          leadsOn
          onPress={openAppSettings}
          problem={say('notification.denied')}
          role="link"
          testID="settings.openSystem"
        />
      )}
      <TimeRow
        label={say('notification.time')}
        onChange={time => dispatch(setNotifyTime(time))}
        testID="settings.notifyTime"
        time={notifyTime}
      />
      {isOn && mayBeLate && (
        <MenuRow
          detail={say('notification.mayBeLate')}
          glyph="alarm"
          label={say('notification.allowAlarms')}
          leadsOn
          onPress={notifier.openAlarmSettings}
          role="link"
          testID="settings.exactAlarms"
        />
      )}
    </View>
  );
}

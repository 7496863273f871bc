import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {TimeRow} from '../../components/inputs/TimeRow';
import {ToggleRow} from '../../components/inputs/ToggleRow';
import {MenuRow} from '../../components/lists/MenuRow';
import {
  selectIsPermissionDenied,
  setNotifyEnabled,
  setNotifyTime,
} from '../../data/store/dailyNotification';
import {selectSettings} from '../../data/store/settings';
import {openAppSettings} from '../../device/appSettings';
import {say} from '../../logic/localization';

export function NotificationSetting() {
  const dispatch = useDispatch();
  const {notifyEnabled, notifyTime} = useSelector(selectSettings);
  const isDenied = useSelector(selectIsPermissionDenied);
  return (
    <View>
      <ToggleRow
        glyph="notifications"
        isOn={notifyEnabled && !isDenied}
        label={say('notification.daily')}
        onChange={isOn => dispatch(setNotifyEnabled(isOn))}
        testID="settings.notify"
      />
      {isDenied && (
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
    </View>
  );
}

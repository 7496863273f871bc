import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState, useSyncExternalStore} from 'react';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';

import {MenuRow} from '../../components/lists/MenuRow';
import {findOwnData} from '../../data/store/backup';
import {isStorageLasting} from '../../device/lastingStorage.web';
import {offlineState, onOfflineChange} from '../../device/offlineFiles.web';
import {say} from '../../logic/localization';
import {BackupRow} from './BackupRow';

// Only Apple's browsers have it. They give an installed app an empty storage.
const IS_APPLE = 'standalone' in navigator;

function stepsFor({install, needsCopy}) {
  if (IS_APPLE) {
    return needsCopy ? 'install.iPhoneWithData' : 'install.iPhone';
  }
  return install ? 'install.offer' : 'install.menu';
}

/** How to install the app in this browser, above `children`, if it can be done. */
export function InstallRows({children, style, testID}) {
  const dispatch = useDispatch();
  const {status, install, isInstalled} = useSyncExternalStore(
    onOfflineChange,
    offlineState,
  );
  const [isLasting, setIsLasting] = useState(true);
  const [needsCopy, setNeedsCopy] = useState(false);
  useFocusEffect(
    useCallback(() => {
      isStorageLasting().then(setIsLasting);
      if (IS_APPLE) {
        dispatch(findOwnData()).then(({result}) => setNeedsCopy(result));
      }
    }, [dispatch]),
  );

  if (isInstalled || status === 'unsupported') {
    return null;
  }
  return (
    <View style={style} testID={testID}>
      <MenuRow
        detail={say(stepsFor({install, needsCopy}))}
        glyph="add-to-home-screen"
        label={say('install.label')}
        leadsOn={Boolean(install)}
        onPress={install}
        problem={!isLasting && say('install.mayBeErased')}
        testID={`${testID}.start`}
      />
      {needsCopy && <BackupRow testID={`${testID}.backup`} />}
      {children}
    </View>
  );
}

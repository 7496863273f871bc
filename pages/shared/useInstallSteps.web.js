import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useDispatch} from 'react-redux';

import {findOwnData} from '../../data/store/backup';
import {isStorageLasting} from '../../device/lastingStorage.web';
import {useOfflineState} from '../../device/offlineFiles.web';
import {say} from '../../logic/localization';

// Only Apple's browsers have it. They give an installed app an empty storage.
const IS_APPLE = 'standalone' in navigator;
const STEPS = IS_APPLE ? 'install.iPhone' : 'install.menu';

/**
 * Gives `row`, the props of a MenuRow that says why and how to install the app,
 * if it can be done here. With `needsCopy`, it points to a BackupRow below it.
 */
export function useInstallSteps() {
  const dispatch = useDispatch();
  const {status, install, isInstalled} = useOfflineState();
  const [isLasting, setIsLasting] = useState(false);
  const [needsCopy, setNeedsCopy] = useState(false);
  const canInstall = !isInstalled && status !== 'unsupported';
  useFocusEffect(
    useCallback(() => {
      isStorageLasting().then(setIsLasting);
      if (IS_APPLE && canInstall) {
        dispatch(findOwnData()).then(({result}) => setNeedsCopy(result));
      }
    }, [canInstall, dispatch]),
  );

  const why = say(isLasting ? 'install.offer' : 'install.mayBeErased');
  const how = say(needsCopy ? 'install.iPhoneWithData' : STEPS);
  const row = canInstall && {
    detail: install ? why : `${why}\n${how}`,
    glyph: 'add-to-home-screen',
    label: say('install.label'),
    leadsOn: Boolean(install),
    onPress: install,
  };
  return {row, needsCopy};
}

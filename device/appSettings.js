import {Linking} from 'react-native';

/** Opens this app's page in the system settings. */
export const openAppSettings = () => Linking.openSettings();

/** A phone's permissions change outside the app, and are read on each return. */
export const onPermissionChange = () => () => {};

import {say} from '../logic/localization';

// A page cannot open the browser's settings, so it says where they are.
// eslint-disable-next-line no-alert
export const openAppSettings = () => window.alert(say('browserSettings'));

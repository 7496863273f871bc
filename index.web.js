import {AppRegistry} from 'react-native';

import {App} from './App';
import {name} from './app.json';
import {loadTexts} from './data/hymnal/texts.web';
import {keepOfflineCopy, listenForInstallOffer} from './device/offlineCopy.web';
import {language} from './logic/localization';

// Saving the app for offline use must not compete with drawing its first screen.
const SAVE_DELAY_MS = 1000;

document.documentElement.lang = language;
listenForInstallOffer();
AppRegistry.registerComponent(name, () => App);
loadTexts().then(() => {
  AppRegistry.runApplication(name, {rootTag: document.getElementById('root')});
  setTimeout(keepOfflineCopy, SAVE_DELAY_MS);
});

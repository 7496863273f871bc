import {AppRegistry} from 'react-native';

import {App} from './App';
import {name} from './app.json';
import {loadTexts} from './data/hymnal/texts.web';
import {keepClearOfKeyboard} from './device/keyboard.web';
import {
  keepOfflineFiles,
  listenForInstallOffer,
} from './device/offlineFiles.web';

// Saving the app for offline use must not compete with drawing its first screen.
const SAVE_DELAY_MS = 1000;

// By this the page tells a whole script from half an upload.
window.hasAppRun = true;
listenForInstallOffer();
keepClearOfKeyboard();
AppRegistry.registerComponent(name, () => App);
loadTexts().then(() => {
  AppRegistry.runApplication(name, {rootTag: document.getElementById('root')});
  setTimeout(keepOfflineFiles, SAVE_DELAY_MS);
});

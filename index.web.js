import {AppRegistry} from 'react-native';

import {App} from './App';
import {name} from './app.json';
import {loadTexts} from './data/hymnal/texts.web';
import {loadLaterScript} from './device/builtFiles.web';
import {keepClearOfKeyboard} from './device/keyboard.web';
import {
  keepOfflineFiles,
  listenForInstallOffer,
} from './device/offlineFiles.web';

// Saving the app for offline use must not compete with drawing its first screen.
const SAVE_DELAY_MS = 1000;

async function fetchTheRest() {
  // A page that needs this script says so if it failed, and asks again.
  await loadLaterScript().catch(() => {});
  // Only now, so that the worker finds that script in the browser's cache.
  keepOfflineFiles();
}

// By this the page tells a whole script from half an upload.
window.hasAppRun = true;
listenForInstallOffer();
keepClearOfKeyboard();
AppRegistry.registerComponent(name, () => App);
loadTexts().then(() => {
  AppRegistry.runApplication(name, {rootTag: document.getElementById('root')});
  setTimeout(fetchTheRest, SAVE_DELAY_MS);
});

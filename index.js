import {AppRegistry} from 'react-native';

import {App} from './App';
import {name} from './app.json';
import {listenForTaps} from './device/notifier';

// Android also runs this file with no screen, for notification events.
listenForTaps();
AppRegistry.registerComponent(name, () => App);

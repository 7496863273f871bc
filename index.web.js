import {AppRegistry} from 'react-native';

import {App} from './App';
import {name} from './app.json';
import {language} from './logic/localization';

document.documentElement.lang = language;
AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, {rootTag: document.getElementById('root')});

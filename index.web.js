import {AppRegistry} from 'react-native';

import {App} from './App';
import {name} from './app.json';
import {loadTexts} from './data/hymnal/texts.web';
import {language} from './logic/localization';

document.documentElement.lang = language;
AppRegistry.registerComponent(name, () => App);
loadTexts().then(() =>
  AppRegistry.runApplication(name, {rootTag: document.getElementById('root')}),
);

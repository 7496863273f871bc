import {I18n} from 'i18n-js';
import {getLocales} from 'react-native-localize';

export const language = getLocales()[0]?.languageCode === 'en' ? 'en' : 'es';

const phrases = language === 'en' ? require('./en.json') : require('./es.json');
const i18n = new I18n({[language]: phrases}, {locale: language});

/** The phrase for `key` in the phone's language. */
export const say = (key, values) => i18n.t(key, values);

/** Names a credit role, or the note, in a hymn that is shown or shared. */
export const sayLabel = role => say(`labels.${role}`);

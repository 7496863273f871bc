// The page's own script. It is compiled to ES5, and calls only what ES5 has.
/* global BUILD */
import {hymnInAddress} from '../../../logic/addresses.js';
import {element, language, say} from './dom.js';
import {loadApp, loadFonts} from './loadApp.js';
import {startReader} from './reader.js';

// With its files on the device the app is moments away, and the view would flash.
const isOnDevice = Boolean(navigator.serviceWorker?.controller);
const PATIENCE_MS = isOnDevice ? 8000 : 20000;

const view = element('view');
let stopReader;

/** Shows the view, with the sentence that says why the app is not there. */
function explain(reason) {
  if (!view.parentNode) {
    return;
  }
  if (reason !== 'loading') {
    clearTimeout(patience);
  }
  view.className = reason;
  element('status').textContent = say(`plain.${reason}`);
  stopReader ??= startReader(BUILD.lyrics);
}

document.documentElement.lang = language;
element('label').textContent = say('plain.number');
element('open').textContent = say('actions.open');
element('retry').textContent = say('actions.retry');
element('retry').onclick = () => location.reload();

const patience = setTimeout(() => explain('slow'), PATIENCE_MS);
// The lyrics are asked for first, so that they are the first to arrive.
if (!isOnDevice) {
  explain('loading');
}
loadApp(BUILD, explain);
if (window.FontFace) {
  loadFonts(BUILD.fonts, !isOnDevice && hymnInAddress(location.hash) !== null);
}

window.plainView = {
  close() {
    const activity = stopReader?.();
    view.remove();
    window.plainView = undefined;
    return activity;
  },
};

// Map.groupBy, for the whole importer. It can go with the support for Node 20.
import 'core-js/modules/es.map.group-by.js';

import {assembleBook} from './assembleBook.js';
import {withAudio} from './audio.js';
import {nameInWords, statOf} from './files.js';
import {withinDepth} from './limits.js';
import {giveNumbers} from './numbering.js';
import {checkFormat} from './otherFormats.js';
import {proofread} from './proofreading.js';
import {readJson} from './readers/json.js';
import {readPlainText} from './readers/plainText.js';
import {isSongFile, readSongFiles} from './readers/songFiles.js';
import {readThemesFile} from './readers/themesFile.js';
import {createReport} from './report.js';
import {withStatedNumbers} from './statedNumbers.js';

function readSource(source, options, report) {
  if (statOf(source).isDirectory() || isSongFile(source)) {
    return readSongFiles(source, options, report);
  }
  if (/\.json$/i.test(source)) {
    return withinDepth(source, () => readJson(source, options, report));
  }
  checkFormat(source);
  return readPlainText(source, options, report);
}

/**
 * Reads a hymnbook and writes nothing, or throws an ImportFailure that lists
 * every problem. The options are `encoding`, `renumber`, the paths `themes`, `audio`
 * and `numbers`, and `about`, which overrides what the source says about itself.
 *
 * Gives `{book, warnings}`, with a folder's `skipped` files, JSON's `fields`, how many
 * numbers were `madeUp`, and `numbersToSave` if any of those is not on file yet.
 */
export function importBook(source, options = {}) {
  const {encoding, themes, audio} = options;
  const report = createReport();
  const {skipped, fields, ...draft} = readSource(source, options, report);
  const stated = withStatedNumbers(draft.hymns, report);
  const {hymns, ...numbering} = giveNumbers(stated, source, options, report);
  const readThemes = () => readThemesFile(themes, {encoding, hymns}, report);
  const added = themes ? report.attempt(readThemes) : [];
  draft.themes = [...(draft.themes ?? []), ...added];
  draft.about = {title: nameInWords(source), ...draft.about, ...options.about};
  const book = assembleBook({...draft, hymns}, report);
  if (audio) {
    book.hymns = withAudio(book.hymns, audio, report);
  }
  const origins = new Map(hymns.map(hymn => [hymn.number, hymn.origin]));
  proofread(book.hymns, origins, report);
  return {book, warnings: report.warnings, skipped, fields, ...numbering};
}

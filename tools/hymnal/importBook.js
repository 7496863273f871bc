import path from 'node:path';

import {assembleBook} from './assembleBook.js';
import {withAudio} from './audio.js';
import {statOf} from './files.js';
import {giveNumbers, numbersBeside} from './numbering.js';
import {readJson} from './readers/json.js';
import {readPlainText} from './readers/plainText.js';
import {isSongFile, readSongFiles} from './readers/songFiles.js';
import {readThemesFile} from './readers/themesFile.js';
import {createReport, refuse} from './report.js';

const UNREADABLE = /\.(docx?|odt|rtf|pdf|pptx?|xlsx?|zip)$/i;

function readerFor(source) {
  if (statOf(source).isDirectory() || isSongFile(source)) {
    return readSongFiles;
  }
  if (UNREADABLE.test(source)) {
    refuse({file: source}, 'save this as plain text, or unpack it, first');
  }
  return /\.json$/i.test(source) ? readJson : readPlainText;
}

function titleFromName(source) {
  const {name} = path.parse(path.resolve(source));
  const words = name.replace(/[-_]+/g, ' ').trim();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/**
 * Reads a hymnbook and writes nothing, or throws an ImportFailure that lists
 * every problem. The options are `encoding`, the paths `themes`, `audio` and
 * `numbers`, and `about`, which overrides what the source says about itself.
 *
 * Gives `{book, warnings}`, with the files that were `skipped` in a folder, and
 * `numbersToSave` if songs were given numbers that are not on file yet.
 */
export function importBook(source, options = {}) {
  const {encoding, themes, audio, numbers = numbersBeside(source)} = options;
  const report = createReport();
  const {skipped, ...draft} = readerFor(source)(source, {encoding}, report);
  if (draft.hymns.length === 0) {
    // Whatever kept the hymns out says more than that there are none.
    report.failOnProblems();
  }

  const {hymns, entries} = giveNumbers(
    draft.hymns,
    {source, file: numbers},
    report,
  );
  const addedThemes = themes
    ? report.attempt(
        () => readThemesFile(themes, {encoding, hymns}, report),
        [],
      )
    : [];
  const about = {
    title: titleFromName(source),
    ...draft.about,
    ...options.about,
  };
  const book = assembleBook({...draft, about, hymns, addedThemes}, report);
  if (audio) {
    book.hymns = report.attempt(() => withAudio(book.hymns, audio, report));
  }
  report.failOnProblems();
  return {book, warnings: report.warnings, skipped, numbersToSave: entries};
}

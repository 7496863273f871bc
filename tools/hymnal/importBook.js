import {assembleBook} from './assembleBook.js';
import {withAudio} from './audio.js';
import {nameInWords, statOf} from './files.js';
import {giveNumbers, isUnnumbered, numbersBeside} from './numbering.js';
import {formatRefusal} from './otherFormats.js';
import {proofread} from './proofreading.js';
import {readJson} from './readers/json.js';
import {readPlainText} from './readers/plainText.js';
import {isSongFile, readSongFiles} from './readers/songFiles.js';
import {readThemesFile} from './readers/themesFile.js';
import {createReport, refuse} from './report.js';
import {withStatedNumbers} from './statedNumbers.js';

function readerFor(source) {
  if (statOf(source).isDirectory() || isSongFile(source)) {
    return readSongFiles;
  }
  if (/\.json$/i.test(source)) {
    return readJson;
  }
  const refusal = formatRefusal(source);
  return refusal ? refuse({file: source}, refusal) : readPlainText;
}

/**
 * Reads a hymnbook and writes nothing, or throws an ImportFailure that lists
 * every problem. The options are `encoding`, `renumber`, the paths `themes`, `audio`
 * and `numbers`, and `about`, which overrides what the source says about itself.
 *
 * Gives `{book, warnings}`, with the files that were `skipped` in a folder, how many
 * numbers were `madeUp`, and `numbersToSave` if any of those is not on file yet.
 */
export function importBook(source, options = {}) {
  const {encoding, themes, audio, numbers = numbersBeside(source)} = options;
  const report = createReport();
  const {skipped, ...draft} = readerFor(source)(source, {encoding}, report);
  if (draft.hymns.length === 0) {
    // Whatever kept the hymns out says more than that there are none.
    report.failOnProblems();
  }

  const stated = withStatedNumbers(draft.hymns, report);
  const {hymns, entries} = giveNumbers(
    stated,
    {source, file: numbers, renumber: options.renumber},
    report,
  );
  const addedThemes = themes
    ? report.attempt(
        () => readThemesFile(themes, {encoding, hymns}, report),
        [],
      )
    : [];
  const about = {
    title: nameInWords(source),
    ...draft.about,
    ...options.about,
  };
  const book = assembleBook({...draft, about, hymns, addedThemes}, report);
  if (audio) {
    book.hymns = report.attempt(() => withAudio(book.hymns, audio, report));
  }
  report.failOnProblems();
  const origins = new Map(hymns.map(hymn => [hymn.number, hymn.origin]));
  proofread(book.hymns, origins, report);
  return {
    book,
    warnings: report.warnings,
    skipped,
    madeUp: stated.filter(isUnnumbered).length,
    numbersToSave: entries,
  };
}

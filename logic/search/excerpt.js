// What a row shows of a hymn. Its texts are lists of `{text, isMatch}`.
import {fold} from '../fold.js';
import {indexedLines} from './wordIndex.js';
import {splitAtWords} from './words.js';

const MOST_LINES = 3;
const LINE_BREAK = {text: ' / '};
const FIRST_STANZA = {kind: 'stanza', index: 1};

const hasMatch = spans => spans.some(span => span.isMatch);

/** Matching words that follow one another make one span, with what parts them. */
function markWords(pieces, isMatchAt) {
  const words = pieces.map((_, at) => at % 2 === 1 && isMatchAt(at));
  const spans = [];
  pieces.forEach((text, at) => {
    const isMatch = Boolean(words[at] || (words[at - 1] && words[at + 1]));
    const last = spans[spans.length - 1];
    if (last?.isMatch === isMatch) {
      last.text += text;
    } else {
      spans.push({text, isMatch});
    }
  });
  return spans;
}

/** Marks the words of `text` that its folded form has from `start` to `end`. */
function markFolded(text, start, end) {
  const pieces = splitAtWords(text);
  return markWords(pieces, at => {
    const wordEnd = fold(pieces.slice(0, at + 1).join('')).length;
    return wordEnd > start && wordEnd - fold(pieces[at]).length < end;
  });
}

/** Looks where findInHeadings does, in the same order. */
function markPhrase({title, titleFolded, firstLine, firstLineFolded}, phrase) {
  const whole = folded => ` ${folded} `.indexOf(` ${phrase} `);
  const [text, start] = [
    [title, titleFolded.startsWith(phrase) ? 0 : whole(titleFolded)],
    [firstLine, whole(firstLineFolded)],
    [title, titleFolded.indexOf(phrase)],
    [firstLine, firstLineFolded.indexOf(phrase)],
  ].find(([, at]) => at >= 0);
  const spans = markFolded(text, start, start + phrase.length);
  return text === title ? {title: spans} : {line: spans, part: FIRST_STANZA};
}

function markLyrics(hymn, isMatchAt) {
  const [title, ...lyrics] = Array.from(
    indexedLines(hymn),
    ({part, pieces, offset}) => ({
      part,
      spans: markWords(pieces, at => isMatchAt(offset + (at - 1) / 2)),
    }),
  );
  const lines = lyrics.filter(({spans}) => hasMatch(spans));
  // One label cannot name two stanzas, so the lines are of the first alone.
  const shown = lines.filter(({part}) => part === lines[0].part);
  return {
    title: title.spans,
    ...(shown.length > 0 && {
      line: shown
        .slice(0, MOST_LINES)
        .flatMap(({spans}) => [LINE_BREAK, ...spans])
        .slice(1),
      part: shown[0].part,
    }),
  };
}

function titleSaysFirstLine({titleFolded, firstLineFolded}) {
  const letters = folded => folded.replace(/ /g, '');
  return letters(titleFolded).startsWith(letters(firstLineFolded));
}

/**
 * Gives `{title, line, part}`, for the reason `why` that search gave, if any.
 * `line` is the matching lyrics, from that `part` of the sung order. Otherwise
 * it is the first line, or null where that would repeat the title.
 */
export function excerptOf(hymn, why) {
  return {
    title: [{text: hymn.title}],
    line: titleSaysFirstLine(hymn) ? null : [{text: hymn.firstLine}],
    ...(why?.phrase && markPhrase(hymn, why.phrase)),
    ...(why?.isMatchAt && markLyrics(hymn, why.isMatchAt)),
  };
}

import {mapValues} from 'es-toolkit/object/mapValues';

import {fold} from '../../logic/fold.js';
import {isString} from '../../logic/shapes.js';
import {cleanLine, cleanLyrics} from './cleanText.js';
import {checkLimit} from './limits.js';
import {readableTitle} from './readableTitle.js';
import {isAside} from './readers/directions.js';

/** The text of each stanza and chorus of a draft hymn or a Hymn record. */
export const lyricsOf = ({stanzas, chorus, chorusAfter}) =>
  [...stanzas, chorus, ...Object.values(chorusAfter ?? {})].filter(isString);

/** The first sung line, if any: no one looks a hymn up by an echo or a direction. */
export const firstLineOf = hymn =>
  [hymn.firstLine, ...lyricsOf(hymn)]
    .filter(isString)
    .flatMap(text => text.split('\n'))
    .find(line => line.trim() && !isAside(cleanLyrics(line)));

/** A draft hymn as a Hymn record. `names` are the words that keep a capital. */
export function hymnRecord(draft, names) {
  const {number, chorusFirst, chorusAfter} = draft;
  checkLimit('lineLength', draft.title.length, draft.origin);
  const title = readableTitle(cleanLine(draft.title), names);
  const firstLine = cleanLyrics(firstLineOf(draft)) ?? title;
  return {
    number,
    title,
    titleFolded: fold(title),
    firstLine,
    firstLineFolded: fold(firstLine),
    stanzas: draft.stanzas.map(cleanLyrics),
    chorus: cleanLyrics(draft.chorus),
    ...(chorusFirst && {chorusFirst}),
    ...(chorusAfter && {chorusAfter: mapValues(chorusAfter, cleanLyrics)}),
    credits: draft.credits,
    audioKey: draft.audioKey || null,
  };
}

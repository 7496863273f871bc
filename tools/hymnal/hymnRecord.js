import {fold} from '../../logic/fold.js';
import {isObject, isString, isText} from '../../logic/shapes.js';
import {cleanLine, cleanLyrics, cleanStanza} from './cleanText.js';
import {checkLimit} from './limits.js';
import {readableTitle} from './readableTitle.js';
import {isAside} from './readers/directions.js';

// No one looks a hymn up by an echo or a direction.
const isSung = line => isText(line) && !isAside(line);

function firstLineOf(given, stanzas, chorus, title) {
  const lines = [given, stanzas, chorus]
    .flat()
    .filter(isString)
    .flatMap(text => text.split('\n'));
  return lines.find(isSung) ?? title;
}

const mapValues = (value, change) =>
  isObject(value)
    ? Object.fromEntries(
        Object.entries(value).map(([key, item]) => [key, change(item)]),
      )
    : value;

const withoutBlanks = value =>
  isObject(value)
    ? Object.fromEntries(
        Object.entries(value).filter(
          ([, text]) => text !== '' && text !== null,
        ),
      )
    : value;

const foldIfText = value => (isString(value) ? fold(value) : '');

const blankToNull = value => (value === '' ? null : (value ?? null));

function checkSizes({stanzas, chorus, chorusAfter, origin}) {
  const texts = [stanzas, chorus, Object.values(chorusAfter ?? {})].flat();
  for (const text of texts.filter(isString)) {
    checkLimit('blockLength', text.length, origin);
    checkLimit('blockLines', text.split('\n').length, origin);
  }
}

/** A draft hymn as a Hymn record. `names` are the words that keep a capital. */
export function hymnRecord(draft, names) {
  checkSizes(draft);
  const typedTitle = cleanLine(draft.title);
  checkLimit('lineLength', typedTitle?.length, draft.origin);
  const title = isString(typedTitle)
    ? readableTitle(typedTitle, names)
    : typedTitle;
  const stanzas = Array.isArray(draft.stanzas)
    ? draft.stanzas.map(cleanStanza)
    : draft.stanzas;
  const chorus = blankToNull(cleanLyrics(draft.chorus));
  const firstLine = firstLineOf(
    cleanStanza(draft.firstLine, 0),
    stanzas,
    chorus,
    title,
  );

  return {
    number: draft.number,
    title,
    titleFolded: foldIfText(title),
    firstLine,
    firstLineFolded: foldIfText(firstLine),
    stanzas,
    chorus,
    ...(draft.chorusFirst && {chorusFirst: draft.chorusFirst}),
    ...(draft.chorusAfter && {
      chorusAfter: mapValues(draft.chorusAfter, cleanLyrics),
    }),
    credits: withoutBlanks(mapValues(draft.credits ?? {}, cleanLine)),
    audioKey: blankToNull(draft.audioKey),
  };
}

import {groupBy} from 'es-toolkit';
import escapeHtml from 'escape-html';

import {withEchoesMarked} from '../../logic/echoes.js';
import {CHORUS_LABEL, sungOrder} from '../../logic/hymnLayout.js';
import {shortHash} from '../book/pack.js';
import {pieceFile, pieceOf} from './plain/pieces.js';

const runMarkup = ({text, isEcho}) =>
  isEcho ? `<span>${escapeHtml(text)}</span>` : escapeHtml(text);

function partMarkup({kind, index, lines}) {
  const label = kind === 'chorus' ? CHORUS_LABEL : index;
  const paragraphs = withEchoesMarked(lines)
    .map(runs => `<p>${runs.map(runMarkup).join('')}</p>`)
    .join('\n');
  return `<section class="${kind}"><h2>${label}</h2>\n${paragraphs}</section>`;
}

const entryOf = hymn => [
  hymn.number,
  {title: hymn.title, markup: sungOrder(hymn).map(partMarkup).join('\n')},
];

/**
 * The plain view's lyrics, as small `files`. The page finds a hymn's file from
 * `hash`, and knows from `pieces` which files there are.
 */
export function lyricPieces({hymns}) {
  const groups = groupBy(hymns.map(entryOf), ([number]) => pieceOf(number));
  const hash = shortHash(JSON.stringify(groups));
  const pieces = Object.keys(groups).map(Number);
  const files = pieces.map(piece => [
    pieceFile(hash, piece),
    JSON.stringify(Object.fromEntries(groups[piece])),
  ]);
  return {files: Object.fromEntries(files), hash, pieces};
}

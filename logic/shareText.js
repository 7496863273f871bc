import {listAddress} from './addresses.js';
import {
  CHORUS_LABEL,
  creditLines,
  hymnHeading,
  sungOrder,
} from './hymnLayout.js';

/** A hymn as plain text. `labelOf` names each credit role, and `note`. */
export function shareText({hymn, note}, labelOf) {
  const parts = sungOrder(hymn).map(({kind, index, lines}) => [
    kind === 'chorus' ? CHORUS_LABEL : index,
    ...lines,
  ]);
  return [
    [hymnHeading(hymn)],
    ...parts,
    creditLines(hymn, labelOf),
    note ? [`${labelOf('note')}:`, note] : [],
  ]
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');
}

/**
 * A list as plain text: its name, then each number and title, with any note. If
 * the book has a `webAddress`, it ends with a link to the list.
 */
export function listText(name, entries, labelOf, webAddress) {
  const lines = entries.flatMap(({hymn, note}) => [
    hymnHeading(hymn),
    ...(note ? [`${labelOf('note')}: ${note.trim()}`] : []),
  ]);
  const hymnNumbers = entries.map(({hymn}) => hymn.number);
  const link = webAddress && webAddress + listAddress({name, hymnNumbers});
  return [name, lines.join('\n'), link].filter(Boolean).join('\n\n');
}

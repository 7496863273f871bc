export const CHORUS_LABEL = 'Coro';

const CREDIT_ROLES = ['lyricist', 'composer', 'translator', 'tune'];

/**
 * A hymn's parts in the order they are sung, as `{kind, index, lines}`.
 * `kind` is 'stanza' or 'chorus', and `index` counts that kind from 1.
 */
export function sungOrder(hymn) {
  const parts = [];
  const counts = {stanza: 0, chorus: 0};
  const add = (kind, text) => {
    if (text) {
      parts.push({kind, index: ++counts[kind], lines: text.split('\n')});
    }
  };

  if (hymn.chorusFirst) {
    add('chorus', hymn.chorus);
  }
  hymn.stanzas.forEach((stanza, position) => {
    const changed = hymn.chorusAfter?.[position + 1];
    add('stanza', stanza);
    add('chorus', changed === undefined ? hymn.chorus : changed);
  });
  return parts;
}

/** The `{stanza, chorus}` that history keeps for a part. The first needs none. */
export function placeOfPart(parts, position) {
  if (position < 1) {
    return {};
  }
  const {kind, index} = parts[position];
  return kind === 'stanza'
    ? {stanza: index}
    : {stanza: parts[position - 1].index, chorus: index};
}

/** The position in `parts` of a place, or -1 if the hymn has no such part. */
export const partOfPlace = (parts, {stanza, chorus}) =>
  parts.findIndex(({kind, index}) =>
    chorus
      ? kind === 'chorus' && index === chorus
      : kind === 'stanza' && index === stanza,
  );

export const hymnHeading = hymn => `${hymn.number}. ${hymn.title}`;

/** Lines such as "Letra: …", with `labelOf(role)` naming each role. */
export function creditLines(hymn, labelOf) {
  return CREDIT_ROLES.filter(role => hymn.credits[role]).map(
    role => `${labelOf(role)}: ${hymn.credits[role]}`,
  );
}

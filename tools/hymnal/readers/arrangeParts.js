/**
 * Turns `{kind, lines}` parts, in the order they are written, into a Hymn's
 * stanza and chorus fields. A chorus is sung after every stanza until a
 * different one is written.
 */
export function arrangeParts(parts) {
  const stanzas = [];
  // From the count of stanzas before a chorus to its text.
  const choruses = new Map();
  for (const {kind, lines} of parts) {
    if (kind === 'stanza') {
      stanzas.push(lines.join('\n'));
    } else {
      const earlier = choruses.get(stanzas.length) ?? [];
      choruses.set(stanzas.length, [earlier, lines].flat().join('\n'));
    }
  }

  const [chorus = null] = choruses.values();
  if (stanzas.length === 0) {
    // A short song may be all chorus, and a record needs a stanza.
    return {stanzas: chorus ? [chorus] : [], chorus: null};
  }

  const chorusAfter = {};
  let current = chorus;
  for (let stanza = 1; stanza <= stanzas.length; stanza++) {
    current = choruses.get(stanza) ?? current;
    if (current !== chorus) {
      chorusAfter[stanza] = current;
    }
  }
  return {
    stanzas,
    chorus,
    ...(choruses.has(0) && {chorusFirst: true}),
    ...(Object.keys(chorusAfter).length > 0 && {chorusAfter}),
  };
}

/**
 * Turns `{kind, lines, forStanza, isFinal}` parts, in their written order, into a
 * Hymn's stanza and chorus fields. Whatever is not a chorus is a stanza. A chorus
 * is sung after every stanza until a different one is written or, if the order
 * `isExact`, only where it stands.
 */
export function arrangeParts(parts, isExact) {
  const count = parts.filter(part => part.kind !== 'chorus').length;
  const stanzas = [];
  const written = [];
  for (const {kind, lines, forStanza, isFinal, isApart} of parts) {
    const text = lines.join('\n');
    // A chorus that has a field of its own may stand in the lyrics as well.
    const isTwice = isApart && written.some(other => other.text === text);
    if (kind !== 'chorus') {
      stanzas.push(text);
    } else if (!isTwice) {
      const after = forStanza <= count ? forStanza : stanzas.length;
      written.push({text, after: isFinal ? 'final' : after});
    }
  }
  if (count === 0) {
    // A short song may be all chorus, and a record needs a stanza.
    return {stanzas: written.map(({text}) => text), chorus: null};
  }

  // From the count of stanzas before a chorus to its text.
  const choruses = new Map();
  for (const [after, group] of Map.groupBy(written, each => each.after)) {
    choruses.set(after, group.map(({text}) => text).join('\n'));
  }
  const final = choruses.get('final');
  choruses.delete('final');
  const [usual = null] = choruses.values();
  // The final chorus replaces the usual one, unless that would lose text.
  const last = choruses.get(count);
  if (final) {
    const keepsLast = last && (last !== usual || count === 1 || isExact);
    choruses.set(count, keepsLast ? `${last}\n${final}` : final);
  }

  const chorus = usual ?? final ?? null;
  const chorusAfter = {};
  let current = usual;
  for (let stanza = 1; stanza <= count; stanza++) {
    current = choruses.get(stanza) ?? (isExact ? null : current);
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

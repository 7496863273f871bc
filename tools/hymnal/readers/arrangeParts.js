const textOf = parts => parts.flatMap(part => part.lines).join('\n');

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
  for (const part of parts) {
    if (part.kind === 'chorus') {
      const after = part.forStanza <= count ? part.forStanza : stanzas.length;
      // A chorus that has a field of its own may stand in the lyrics as well.
      const isSame = other => textOf([other]) === textOf([part]);
      if (!part.isApart || !written.some(isSame)) {
        written.push({...part, after});
      }
    } else {
      stanzas.push(textOf([part]));
    }
  }
  if (stanzas.length === 0) {
    // A short song may be all chorus, and a record needs a stanza.
    return {stanzas: written.map(part => textOf([part])), chorus: null};
  }

  // From the count of stanzas before a chorus to its text.
  const choruses = new Map(
    [
      ...Map.groupBy(written, part => (part.isFinal ? 'final' : part.after)),
    ].map(([after, group]) => [after, textOf(group)]),
  );
  const final = choruses.get('final');
  choruses.delete('final');
  const [usual = null] = choruses.values();
  // The final chorus replaces the usual one, unless that would lose text.
  const last = choruses.get(stanzas.length);
  if (final) {
    const keepsLast =
      last && (last !== usual || stanzas.length === 1 || isExact);
    choruses.set(stanzas.length, keepsLast ? `${last}\n${final}` : final);
  }

  const chorus = usual ?? final ?? null;
  const chorusAfter = {};
  let current = usual;
  for (let stanza = 1; stanza <= stanzas.length; stanza++) {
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

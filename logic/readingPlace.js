// `stanzas` is each stanza's `{top, bottom}` and `view` is the part of the page
// that is on screen, all measured from the top of the page.

// A stanza whose first line is only just cut off still counts as starting in view.
const SLACK = 40;
// Below this share of the screen a stanza is the next one, not the one being sung.
const READING_ZONE = 0.4;

/** The number of the stanza being read. A chorus belongs to the stanza before it. */
export function stanzaInView(stanzas, view) {
  const passed = stanzas.filter(({top}) => top < view.top - SLACK).length;
  const zoneEnd = view.top + (view.bottom - view.top) * READING_ZONE;
  return stanzas[passed]?.top <= zoneEnd ? passed + 1 : Math.max(passed, 1);
}

/** The stanza worth coming back to, or null at either end of the hymn. */
export function stanzaToResume(stanzas, view) {
  const stanza = stanzaInView(stanzas, view);
  const reachedLast =
    stanza === stanzas.length ||
    stanzas[stanzas.length - 1].bottom <= view.bottom;
  return stanza === 1 || reachedLast ? null : stanza;
}

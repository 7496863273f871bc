// A bare "3. Words" may head hymn 3, or be the third stanza of the hymn before.

// Stanzas and lyrics use these too, so they head hymns only if they head the first.
const WEAK_MARKS = ['', ')'];
const MOST_STANZAS_SKIPPED = 2;

function isTypedLikeHeading({title, mark, opensBlock, standsAlone}, first) {
  if (!WEAK_MARKS.includes(mark)) {
    return Boolean(title);
  }
  const sitsLikeFirst = opensBlock && (standsAlone || !first.isSpaced);
  return (
    Boolean(title) && !first.isMarked && mark === first.mark && sitsLikeFirst
  );
}

const isStanzaOne = line =>
  line?.number === 1 && !line.isMarked && Boolean(line.mark || !line.title);

// In "2, 3, 4, 3", the second 3 is the next hymn, so the run was of stanzas.
function fallsBack(upcoming, hymn) {
  const start = upcoming[0].number;
  const end = upcoming.findIndex(({number}, step) => number !== start + step);
  const number = upcoming[end]?.number;
  return number > hymn.number && number < start + end;
}

// Its number is the one that the hymn's next stanza would have.
function judgeInSequence(line, {first, hymn, stanza, runsOn}) {
  if (!(line.number > hymn.number)) {
    return 'stanza';
  }
  if (!line.standsAlone) {
    return runsOn && !first.isMarked ? 'unclear' : 'stanza';
  }
  if (line.isAboveLyrics) {
    return stanza.standsAlone ? 'unclear' : 'heading';
  }
  return stanza.standsAlone || first.isMarked ? 'stanza' : 'unclear';
}

// Its number would suit a stanza only after unnumbered or skipped ones.
function judgeOutOfSequence(line, {first, hymn, stanza, runsOn}) {
  const rises = line.number > hymn.number;
  if (!line.opensBlock) {
    return 'stanza';
  }
  if (first.isMarked) {
    return line.standsAlone && rises ? 'heading' : 'stanza';
  }
  if (line.standsAlone) {
    return rises || line.isAboveLyrics ? 'heading' : 'unclear';
  }
  if (first.isSpaced || (stanza && !runsOn)) {
    return line.number === hymn.number + 1 ? 'unclear' : 'stanza';
  }
  return line.number < hymn.number ? 'unclear' : 'heading';
}

/**
 * Calls the first of the `upcoming` numbered lines a 'heading', a 'stanza' or
 * 'unclear'. The context has the book's `first` heading, which shows how it
 * types them; `runsOn`, if lyrics have ever come right under one; the open
 * `hymn`'s heading; and its latest numbered `stanza`.
 */
export function headingOrStanza(upcoming, context) {
  const [line, next] = upcoming;
  const {first, hymn, stanza} = context;
  const expected = (stanza?.number ?? 0) + 1;
  const rises = line.number > hymn.number;

  if (!isTypedLikeHeading(line, first)) {
    return 'stanza';
  }
  if (!Number.isInteger(line.number)) {
    return line.opensBlock ? 'heading' : 'stanza';
  }
  const startsAfresh =
    line.followsRule || (!first.isMarked && isStanzaOne(next));
  if (line.isAboveFirstStanza || (rises && startsAfresh)) {
    return 'heading';
  }
  if (line.number > expected + MOST_STANZAS_SKIPPED) {
    return line.standsAlone || rises ? 'heading' : 'stanza';
  }
  const isFirstStanza = line.number === 1 && !stanza && !hymn.isAboveLyrics;
  if (isFirstStanza || fallsBack(upcoming, hymn)) {
    return 'stanza';
  }
  return stanza && line.number === expected
    ? judgeInSequence(line, context)
    : judgeOutOfSequence(line, context);
}

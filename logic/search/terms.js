// What each typed word may stand for in the book, and how much it tells.
import {soundsStartingWith} from './wordIndex.js';
import {soundOf, soundsOfSlips, soundsOfUnfinished} from './words.js';

// This many words name any hymn, so the rest of a pasted text is left unread.
// Each makes two terms at most, and a set of terms must fit in 31 bits.
const MOST_WORDS = 12;
const LONGEST_WORD = 24;
// Very many words are one slip away from a word this short.
const SHORT_WORD = 3;
// A longer query can afford to count a slip that spells a real word as wrong.
const SHORT_QUERY = 4;
const SHARE = {lostS: 0.9, unfinished: 0.85, slip: 0.7};

function maySlip(word, isKnown, words) {
  const [isShort, isAlone] = [word.length <= SHORT_WORD, words.length === 1];
  return isKnown
    ? !isShort && !isAlone && words.length <= SHORT_QUERY
    : !isShort || !isAlone;
}

function termOf(index, word, {isLast, words}) {
  const codesOf = sounds =>
    sounds.map(sound => index.codes.get(sound)).filter(Boolean);
  const exact = soundOf(word);
  // Many speakers drop a final s, and write as they speak.
  const spoken = codesOf([exact, `${exact}s`]);
  const shares = new Map();
  const allow = (sounds, share) =>
    codesOf(sounds).forEach(code => shares.set(code, share));
  if (maySlip(word, index.codes.has(exact), words)) {
    allow(soundsOfSlips(word), SHARE.slip);
  }
  if (isLast && (words.length > 1 || word.length >= SHORT_WORD)) {
    for (const start of soundsOfUnfinished(word)) {
      allow(soundsStartingWith(index, start), SHARE.unfinished);
    }
  }
  allow([`${exact}s`], SHARE.lostS);
  allow([exact], 1);

  const meant = spoken.length > 0 ? spoken : [...shares.keys()];
  const uses = meant.reduce((sum, code) => sum + index.uses[code].length, 0);
  return {
    shares,
    weight: Math.log(2 + (10 * index.hymns.length) / (uses + 10)),
  };
}

/** Terms for the two words of the book that make `word` if a space was missed. */
function halvesOf(index, word) {
  return Array.from(word, (_, at) => [word.slice(0, at), word.slice(at)])
    .find(halves => halves.every(half => index.codes.has(soundOf(half))))
    ?.map(half => ({...termOf(index, half, {words: [half]}), isHalf: true}));
}

/**
 * A term `{weight, shares}` for each folded word. Rarer words weigh more, and
 * `shares` maps the code of each sound that may be meant to the share it earns.
 */
export function termsOf(index, typed) {
  const words = typed
    .slice(0, MOST_WORDS)
    .map(word => word.slice(0, LONGEST_WORD))
    // An "h" alone has no sound yet.
    .filter(word => /[^h]/.test(word));
  return words.flatMap((word, order) => {
    const term = termOf(index, word, {
      isLast: order === words.length - 1,
      words,
    });
    return (term.shares.size === 0 && halvesOf(index, word)) || term;
  });
}

// What each typed word may stand for in the book, and how much it tells.
import {countUses, soundsStartingWith} from './wordIndex.js';
import {soundOf, soundsOfSlips, soundsOfUnfinished} from './words.js';

// This many words name any hymn, so the rest of a pasted text is left unread.
const MOST_WORDS = 12;
const LONGEST_WORD = 24;
// Very many words are one slip away from a word this short.
const SHORT_WORD = 3;
// A longer query can afford to count a slip that spells a real word as wrong.
const SHORT_QUERY = 3;
const SHARE = {unfinished: 0.85, slip: 0.7};

function maySlip(word, isKnown, wordCount) {
  const [isShort, isAlone] = [word.length <= SHORT_WORD, wordCount === 1];
  return isKnown
    ? !isShort && !isAlone && wordCount <= SHORT_QUERY
    : !isShort || !isAlone;
}

function termOf(index, word, {isLast, wordCount}) {
  const exact = soundOf(word);
  const isKnown = index.uses.has(exact);
  const shares = new Map();
  const allow = (sounds, share) =>
    sounds.forEach(sound => index.uses.has(sound) && shares.set(sound, share));
  if (maySlip(word, isKnown, wordCount)) {
    allow(soundsOfSlips(word), SHARE.slip);
  }
  if (isLast && (wordCount > 1 || word.length >= SHORT_WORD)) {
    for (const start of soundsOfUnfinished(word)) {
      allow(soundsStartingWith(index, start), SHARE.unfinished);
    }
  }
  allow([exact], 1);

  const meant = isKnown ? [exact] : [...shares.keys()];
  const uses = meant.reduce((sum, sound) => sum + countUses(index, sound), 0);
  return {shares, weight: Math.log(2 + (10 * index.hymnCount) / (uses + 10))};
}

/** Terms for the two words of the book that make `word` if a space was missed. */
function halvesOf(index, word) {
  return Array.from(word, (_, at) => [word.slice(0, at), word.slice(at)])
    .find(halves => halves.every(half => index.uses.has(soundOf(half))))
    ?.map(half => ({...termOf(index, half, {wordCount: 1}), isHalf: true}));
}

/**
 * A term `{weight, shares}` for each folded word. Rarer words weigh more, and
 * `shares` maps each sound that may be meant to the share of that weight it earns.
 */
export function termsOf(index, words) {
  const read = words
    .slice(0, MOST_WORDS)
    .map(word => word.slice(0, LONGEST_WORD))
    // An "h" alone has no sound yet.
    .filter(word => /[^h]/.test(word));
  return read.flatMap((word, order) => {
    const isLast = order === read.length - 1;
    const term = termOf(index, word, {isLast, wordCount: read.length});
    return (term.shares.size === 0 && halvesOf(index, word)) || term;
  });
}

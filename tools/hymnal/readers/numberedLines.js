// The lines of a typed book that could head a hymn, and how each is typed.
import {creditsIn} from './credits.js';
import {labelOf} from './labels.js';
import {leftOutAs} from './notLyrics.js';
import {numberedTitle} from './numberedTitle.js';

const HASHES = /^(#+) ?(.*?)(?: #+)?$/;
export const DIVIDER = /^(\* ?){3,}$/;
export const RULE = /^([-=_] ?){3,}$/;

export const isSpacing = ({text}) =>
  !text || DIVIDER.test(text) || RULE.test(text);

export const isUpperCase = text =>
  text === text.toUpperCase() && /\p{L}{2}/u.test(text);

// A block's kind is 'numbered', 'labelled', 'credit' or 'plain'.
function openingOf(text) {
  const label = labelOf(text);
  if (label?.kind === 'stanza' && label.number) {
    return {kind: 'numbered', number: label.number, isLabel: true};
  }
  const [, hashes = '', words = text] = HASHES.exec(text) ?? [];
  const found = numberedTitle(words);
  // "2o. CORO" is a second chorus, and not a hymn numbered "2o".
  const isOrdinal = label && /^\d\.?[a-zºª°]/.test(text);
  if ((found && !isOrdinal) || hashes) {
    return {kind: 'numbered', title: words, hashes, ...found};
  }
  if (label || text.startsWith('@')) {
    return {kind: 'labelled'};
  }
  return creditsIn(text).length > 0 ? {kind: 'credit'} : undefined;
}

// Runs of `size` lines from `index`, parted by spacing or by what opens one.
function blocksIn(lines) {
  const blocks = [];
  lines.forEach((line, index) => {
    if (isSpacing(line)) {
      return;
    }
    const above = blocks.at(-1);
    const touches = above?.index + above?.size === index;
    const opensBlock = !touches || above.kind === 'credit';
    const opening = openingOf(line.text);
    if (opening || opensBlock) {
      blocks.push({kind: 'plain', index, size: 1, opensBlock, ...opening});
    } else {
      above.size++;
    }
  });
  return blocks.filter(block => block.kind !== 'credit');
}

// A number on its own may have its title below: one line, or one in capitals.
// Under "Himno 45", a title may also have a line beneath it that is not sung.
function titleBelow({index, size, isLabel, saysHymn}, [next], lines) {
  const block = size > 1 ? {index: index + 1, size: size - 1} : next;
  if (isLabel || !block || (size === 1 && next.kind !== 'plain')) {
    return undefined;
  }
  const {text} = lines[block.index];
  const beneath = lines[block.index + 1]?.text;
  const isTitle =
    block.size === 1 ||
    (isUpperCase(text) && !isUpperCase(beneath)) ||
    (saysHymn && leftOutAs(beneath));
  return isTitle ? {text, ...block} : undefined;
}

// `under` are the blocks between this line's own and the next numbered one.
function describe(line, under, lines) {
  const {index, size, hashes, saysHymn, mark, opensBlock} = line;
  const below = line.title ? undefined : titleBelow(line, under, lines);
  const title = below?.text ?? line.title;
  const titleIndex = below?.index ?? index;
  const plain = under.filter(block => block.kind === 'plain');
  return Object.assign(line, {
    title,
    titleIndex,
    hasTitleBelow: Boolean(below),
    // "Himno 45" can also be a line of a preface or of lyrics.
    isMarked: Boolean(hashes || (saysHymn && (opensBlock || mark))),
    isUpperCase: isUpperCase(title ?? ''),
    followsRule: lines
      .slice(Math.max(0, index - 2), index)
      .some(({text}) => RULE.test(text)),
    standsAlone: (below ?? line).size === 1,
    isSpaced: isSpacing(lines[titleIndex + 1] ?? {}),
    isAboveLyrics: under[0]?.kind === 'plain',
    hasText: size > 1 || under.length > 0,
    plainBlocks: plain.length,
    // The lengths of the unnumbered stanzas under it, were it a heading.
    stanzaSizes: [line, ...plain]
      .map(
        block =>
          block.index + block.size - Math.max(block.index, titleIndex + 1),
      )
      .filter(length => length > 0),
  });
}

/** The lines that start with a number or a "#", with what surrounds each. */
export function numberedLines(lines) {
  const groups = [];
  for (const block of blocksIn(lines)) {
    if (block.kind === 'numbered') {
      groups.push([block, []]);
    } else {
      groups.at(-1)?.[1].push(block);
    }
  }
  return groups.map(([line, under]) => describe(line, under, lines));
}

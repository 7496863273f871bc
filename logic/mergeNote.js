import {looksEmpty} from './typedText.js';

// These lines travel inside notes, between devices of either language. So they
// are part of the stored format, and not phrases that may be reworded.
const FROM_COPY = {
  es: '(Lo que sigue es de una copia)',
  en: '(What follows is from a copy)',
};

const isGap = line =>
  looksEmpty(line) || Object.values(FROM_COPY).includes(line.trim());

const paragraphsOf = text =>
  text
    .split('\n')
    .map(line => (isGap(line) ? '' : line))
    .join('\n')
    .match(/[^\n]+(\n[^\n]+)*/g) ?? [];

// With a line break at each end, so that only whole lines match.
const comparable = text =>
  `\n${text}\n`.normalize('NFC').replace(/\s*\n\s*/g, '\n');

/** The device's note, then those paragraphs of the copy's that it lacks. */
export function mergeNote(mine, theirs, language) {
  if (looksEmpty(mine)) {
    return looksEmpty(theirs) ? mine : theirs;
  }
  const held = comparable(paragraphsOf(mine).join('\n'));
  const lacking = paragraphsOf(theirs).filter(
    paragraph => !held.includes(comparable(paragraph)),
  );
  return lacking.length > 0
    ? `${mine}\n\n${FROM_COPY[language]}\n${lacking.join('\n\n')}`
    : mine;
}

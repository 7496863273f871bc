// The importer's inverse, for tests and the benchmark.
import {creditLines, hymnHeading, sungOrder} from '../../logic/hymnLayout.js';

const CREDIT_LABELS = {
  lyricist: 'Letra',
  composer: 'Música',
  translator: 'Traducción',
  tune: 'Tonada',
};

const USUAL_STYLE = {
  heading: hymnHeading,
  underHeading: '\n\n',
  stanzaNumber: index => `${index}. `,
  chorusLabel: 'CORO\n',
  repeatsChorus: false,
};

/** One hymn as a person might type it, in a style that differs by `choices`. */
export function hymnAsText(hymn, choices) {
  const style = {...USUAL_STYLE, ...choices};
  let latestChorus;
  const blocks = sungOrder(hymn).flatMap(({kind, index, lines}) => {
    const text = lines.join('\n');
    if (kind === 'stanza') {
      return style.stanzaNumber(index) + text;
    }
    const isWritten = style.repeatsChorus || text !== latestChorus;
    latestChorus = text;
    return isWritten ? style.chorusLabel + text : [];
  });
  const credits = creditLines(hymn, role => CREDIT_LABELS[role]).join('\n');
  const body = [...blocks, credits].filter(Boolean).join('\n\n');
  return style.heading(hymn) + style.underHeading + body;
}

/** A book's title and hymns as a person might type them, in a chosen `style`. */
export const bookAsText = ({about, hymns}, style) =>
  [about.title, ...hymns.map(hymn => hymnAsText(hymn, style))]
    .map(block => `${block}\n`)
    .join('\n');

import {fold} from '../../../logic/fold.js';

const ROLES = [
  [/^(letra y musica|musica y letra)$/, ['lyricist', 'composer']],
  [/^(letra|texto|autor(a|es)?|authors?|lyricist|words|lyrics)$/, ['lyricist']],
  [
    /^(musica?|melodia|compos(itora?|er)|arr(eglo|anger|angement)?)$/,
    ['composer'],
  ],
  [
    /^(tr|trad|traduccion|traducid[oa]|traductora?|translat(ion|or))$/,
    ['translator'],
  ],
  [/^(tonada|tune)$/, ['tune']],
];

// A possible label: "Letra:", "Letra y música:", or "Tr." with no colon.
const LABEL =
  /(?<=^|[ ,;·(])(?:(?:\p{L}+ y (?:m[uú]sica|letra)|\p{L}+) ?:|tr(?:ad)?\.:?)/giu;

// "Letra de" or "Traducido por". "Música de Sion" could be lyrics.
const SPELLED_OUT =
  /^(letra(?: y m[uú]sica)?|traduc\p{L}+|m[uú]sica(?! de))(?: de:?| por:?| [-–—]) /iu;

// Programs fill an empty credit in so. "Anónimo" is what a hymnal prints, and stays.
const NO_ONE =
  /^((autor|author) )?(desconocid[oa]|unknown( author)?)$|^sin autor$/;

/** The roles that a label such as "Letra y música" names, if any. */
export const rolesOf = label =>
  ROLES.find(([name]) => name.test(fold(label)))?.[1];

// A name starts with a capital, and the lyrics "Letra de amor" do not.
function withColon(text) {
  const [typed, label] = SPELLED_OUT.exec(text) ?? [];
  const name = typed && text.slice(typed.length);
  return name && /^\p{Lu}/u.test(name) ? `${label}: ${name}` : text;
}

/**
 * The `[role, name]` pairs in a line such as "Letra: A, tr. B". Text before the
 * first label takes `firstRole`; with none, such a line is not a credit.
 */
export function creditsIn(typed, firstRole) {
  const text = withColon(typed);
  if (!firstRole && !/:|^\(?tr(ad)?\./i.test(text)) {
    return [];
  }
  const line = text.replace(/^\((.*)\)$/, '$1');
  const labels = [...line.matchAll(LABEL)].filter(([label]) => rolesOf(label));
  if (!firstRole && labels[0]?.index !== 0) {
    return [];
  }
  return [null, ...labels].flatMap((label, index) => {
    const start = label ? label.index + label[0].length : 0;
    const name = line
      .slice(start, labels[index]?.index)
      .replace(/(, tr)?[ ,;·(/|]+$/, '')
      .replace(/^([^(]*)\)$/, '$1')
      .trim();
    const roles = label ? rolesOf(label[0]) : [firstRole];
    return name ? roles.map(role => [role, name]) : [];
  });
}

/** A Hymn record's credits, from `[role, name]` pairs. */
export function joinCredits(pairs) {
  const credits = {};
  const known = pairs.filter(([, name]) => !NO_ONE.test(fold(name)));
  for (const [role, name] of known) {
    const isAnother = credits[role] && credits[role] !== name;
    credits[role] = isAnother ? `${credits[role]}; ${name}` : name;
  }
  return credits;
}

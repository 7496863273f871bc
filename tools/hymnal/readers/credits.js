import {fold} from '../../../logic/fold.js';

const ROLES = [
  [/^(letra y musica|musica y letra)$/, ['lyricist', 'composer']],
  [/^(letra|texto|autora?|words|lyrics)$/, ['lyricist']],
  [/^(musica|compositora?|music)$/, ['composer']],
  [/^(tr|trad|traduccion|traductora?|translation)$/, ['translator']],
  [/^(tonada|tune)$/, ['tune']],
];

// A possible label: "Letra:", "Letra y música:", or "Tr." with no colon.
const LABEL =
  /(?<=^|[ ,;·(])(\p{L}+ y (?:m[uú]sica|letra) ?:|\p{L}+ ?:|tr(?:ad)?\.:?)/giu;

const rolesOf = label => ROLES.find(([name]) => name.test(fold(label)))?.[1];

/**
 * The `[role, name]` pairs in a line such as "Letra: A, tr. B". Text before the
 * first label takes `firstRole`; with none, such a line is not a credit.
 */
export function creditsIn(text, firstRole) {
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
  for (const [role, name] of pairs) {
    credits[role] = credits[role] ? `${credits[role]}; ${name}` : name;
  }
  return credits;
}

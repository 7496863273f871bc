// The search of titles and first lines, letter for letter. It needs no index.

/** What is searched: a line for each hymn. No folded query can hold a tab. */
export const headingsText = hymns =>
  hymns
    .map(hymn => ` ${hymn.titleFolded} \t ${hymn.firstLineFolded} `)
    .join('\n');

/**
 * The positions of the `headings` that hold `phrase`: titles that start with
 * it, then where it is whole words, then where it is part of a word.
 */
export function findInHeadings(headings, phrase) {
  const [starts, wholes, parts] = [[], [], []];
  headings.forEach((heading, position) => {
    if (!heading.includes(phrase)) {
      return;
    }
    if (heading.startsWith(phrase, 1)) {
      starts.push(position);
    } else {
      (heading.includes(` ${phrase} `) ? wholes : parts).push(position);
    }
  });
  return starts.concat(wholes, parts);
}

/** What an imported book holds, as lines for the person who imported it. */
export function summaryOf({about, hymns, themes}) {
  const count = test => hymns.filter(test).length;
  const sizes = themes.map(
    ({name, hymnNumbers}) => `${name} (${hymnNumbers.length})`,
  );
  return [
    about.title,
    `  Hymns: ${hymns.length}, numbered ${hymns[0].number} to ${hymns.at(-1).number}`,
    `  With a chorus: ${count(hymn => hymn.chorus)}`,
    `  With credits: ${count(hymn => Object.keys(hymn.credits).length > 0)}`,
    `  Themes: ${sizes.join(', ') || 'none'}`,
  ].join('\n');
}

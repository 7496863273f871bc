import {fold} from '../../logic/fold.js';
import {cleanLine} from './cleanText.js';

// Names that differ only in case or accents are one theme, named as first typed.
const themeId = ({name}) => fold(name).replace(/ /g, '-');

function taggedThemes(hymns) {
  const tags = hymns.flatMap(({number, tags: names = []}) =>
    names.filter(fold).map(name => ({name, number})),
  );
  return [...Map.groupBy(tags, themeId).values()].map(group => ({
    name: group[0].name,
    hymnNumbers: group.map(tag => tag.number).sort((a, b) => a - b),
  }));
}

/** A draft's `themes` and its hymns' tags, joined by name, as records. */
export function collectThemes({themes, hymns}, report) {
  const numbers = new Set(hymns.map(hymn => hymn.number));
  for (const {origin, name, hymnNumbers} of themes) {
    for (const number of hymnNumbers.filter(each => !numbers.has(each))) {
      report.problem(origin, `theme ${name}: there is no hymn ${number}`);
    }
  }
  const groups = Map.groupBy([...themes, ...taggedThemes(hymns)], themeId);
  return [...groups].map(([id, group]) => ({
    id: group[0].id ?? id,
    name: cleanLine(group[0].name),
    hymnNumbers: [...new Set(group.flatMap(theme => theme.hymnNumbers))],
  }));
}

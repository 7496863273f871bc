import {fold} from '../../logic/fold.js';
import {isString} from '../../logic/shapes.js';
import {cleanLine} from './cleanText.js';
import {groupBy} from './groupBy.js';

// Names that differ only in case or accents are one theme, named as first typed.
const themeId = name => fold(name).replace(/ /g, '-');

function listedTheme({origin, id, name, hymnNumbers}) {
  return {
    origin,
    id: id ?? (isString(name) ? themeId(name) : undefined),
    name: cleanLine(name),
    hymnNumbers,
  };
}

function taggedThemes(hymns) {
  const tags = hymns.flatMap(({origin, number, tags: names = []}) =>
    names.filter(fold).map(name => ({origin, name, number})),
  );
  return [...groupBy(tags, tag => themeId(tag.name)).values()].map(group => ({
    ...group[0],
    hymnNumbers: group.map(tag => tag.number).sort((a, b) => a - b),
  }));
}

/**
 * A draft's ThemeCollection records, each still with its `origin`: its own
 * `themes`, joined by name with its `addedThemes` and its hymns' tags.
 */
export function collectThemes({themes = [], addedThemes = [], hymns}) {
  const additions = groupBy([...addedThemes, ...taggedThemes(hymns)], theme =>
    themeId(theme.name),
  );
  const joined = group => ({
    ...listedTheme(group[0]),
    hymnNumbers: [...new Set(group.flatMap(theme => theme.hymnNumbers))],
  });
  const own = themes.map(theme => {
    const id = isString(theme.name) && themeId(theme.name);
    const more = additions.get(id);
    additions.delete(id);
    return more ? joined([theme, ...more]) : listedTheme(theme);
  });
  return [...own, ...[...additions.values()].map(joined)];
}

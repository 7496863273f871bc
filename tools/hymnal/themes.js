import {fold} from '../../logic/fold.js';
import {isString} from '../../logic/shapes.js';
import {cleanLine} from './cleanText.js';

const themeId = name => fold(name).replace(/ /g, '-');

function listedTheme({place, id, name, hymnNumbers}) {
  return {
    place,
    id: id ?? (isString(name) ? themeId(name) : undefined),
    name: cleanLine(name),
    hymnNumbers,
  };
}

// Tags that differ only in case or accents are one theme, named as first typed.
function taggedThemes(hymns) {
  const themes = new Map();
  for (const {place, number, tags = []} of hymns) {
    for (const name of tags.map(cleanLine)) {
      const id = themeId(name);
      if (!themes.has(id)) {
        themes.set(id, {place, id, name, hymnNumbers: new Set()});
      }
      themes.get(id).hymnNumbers.add(number);
    }
  }
  return [...themes.values()].map(theme => ({
    ...theme,
    hymnNumbers: [...theme.hymnNumbers].sort((a, b) => a - b),
  }));
}

/** A draft's ThemeCollection records, each still with its `place`. */
export const collectThemes = ({themes = [], hymns}) => [
  ...themes.map(listedTheme),
  ...taggedThemes(hymns),
];

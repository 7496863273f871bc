import fs from 'node:fs';
import path from 'node:path';

import {pickBy} from 'es-toolkit';
import subsetFont from 'subset-font';

import {ROOT} from '../paths.cjs';

const ICONS = '@react-native-vector-icons/material-icons';

// What a Spanish or English keyboard can put in a collection's name.
const TYPED = `${String.fromCharCode(...Array(256).keys())}‐–—‘’“”•…€`;

// Those that a browser applies unasked. Small capitals and the like are dropped.
const FEATURES = ['calt', 'ccmp', 'kern', 'liga', 'locl', 'mark', 'mkmk'];

const readPackaged = file =>
  fs.readFileSync(path.join(ROOT, 'node_modules', file));

/** The glyph map, cut down to the icons whose names are in `ownCode`. */
export function iconsNamed({ownCode}) {
  const words = new Set(ownCode.match(/(?<=["'`])[\w-]+(?=["'`])/g));
  const icons = JSON.parse(
    readPackaged(`${ICONS}/glyphmaps/MaterialIcons.json`),
  );
  return pickBy(icons, (_, name) => words.has(name));
}

function lettersUsed({book}) {
  const text = JSON.stringify(book);
  // A browser draws a letter and its combining accent as the composed letter.
  return [...new Set(TYPED + text + text.normalize())].join('');
}

export const ICON_FONT = {
  family: 'MaterialIcons-Regular',
  style: 'normal',
  display: 'block',
  source: `${ICONS}/fonts/MaterialIcons.ttf`,
  characters: content =>
    String.fromCodePoint(...Object.values(iconsNamed(content))),
};

// Lyrics are drawn in a system font until theirs arrives. An icon cannot be.
const literata = (style, face) => ({
  family: 'Literata',
  style,
  display: 'swap',
  source: `@expo-google-fonts/literata/${face}/Literata_${face}.ttf`,
  characters: lettersUsed,
});

export const FONTS = [
  ICON_FONT,
  literata('normal', '400Regular'),
  literata('italic', '400Regular_Italic'),
];

/** A font as WOFF2, cut down to what `content`, `{book, ownCode}`, can show. */
export const cutFont = ({source, characters}, content) =>
  subsetFont(readPackaged(source), characters(content), {
    keepFeatures: FEATURES,
    targetFormat: 'woff2',
  });

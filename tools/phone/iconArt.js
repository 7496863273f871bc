import fs from 'node:fs';
import path from 'node:path';

import {parseXml} from '@rgrove/parse-xml';

import {ROOT} from '../paths.cjs';

const GRID = 108;
// Launchers show the middle 72 units of the grid, and the mark fills 56.
const SHOWN = 72;
const MARK = 56;

const source = fs.readFileSync(path.join(ROOT, 'assets', 'icon.svg'), 'utf8');

const shapes = name =>
  parseXml(source)
    .root.children.filter(node => node.name === name)
    .map(node => node.attributes);

/** The part of the icon that a launcher shows, as SVG. */
export function shownIcon(shown = SHOWN) {
  const margin = (GRID - shown) / 2;
  return source.replace(
    /viewBox="[^"]*"/,
    `viewBox="${margin} ${margin} ${shown} ${shown}"`,
  );
}

function vectorDrawable(paths, {dp = GRID, units = GRID, colour} = {}) {
  const shift = (units - GRID) / 2;
  const drawn = paths.map(
    ({d, fill}) =>
      `        <path android:fillColor="${colour ?? fill}" android:fillType="evenOdd" android:pathData="${d}" />`,
  );
  return `<!-- Made from assets/icon.svg by "npm run phone:icons" -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp"
    android:height="${dp}dp"
    android:viewportWidth="${units}"
    android:viewportHeight="${units}">
    <group android:translateX="${shift}" android:translateY="${shift}">
${drawn.join('\n')}
    </group>
</vector>
`;
}

/** Android's vector drawables, by resource name. */
export function iconDrawables() {
  const [{fill}] = shapes('rect');
  const mark = shapes('path');
  const colour = '#ffffff';
  return {
    ic_launcher_background: vectorDrawable([
      {fill, d: `M0,0 H${GRID} V${GRID} H0 Z`},
    ]),
    ic_launcher_foreground: vectorDrawable(mark),
    ic_launcher_monochrome: vectorDrawable(mark, {colour}),
    ic_notification: vectorDrawable(mark, {colour, dp: 24, units: MARK}),
  };
}

import {PALETTES} from '../../styles/palettes.js';
import {appSettings} from '../appSettings.js';

export const MANIFEST_FILE = 'manifest.json';
export const ICON_PIXELS = [192, 512];

/** What a phone needs to put the app on its home screen. */
export const webManifest = icons =>
  JSON.stringify({
    name: appSettings().displayName,
    short_name: appSettings().displayName,
    lang: 'es',
    start_url: './',
    scope: './',
    display: 'standalone',
    background_color: PALETTES.light.page,
    theme_color: PALETTES.light.bar,
    icons: icons.map(({name, pixels}) => ({
      src: name,
      sizes: `${pixels}x${pixels}`,
      type: 'image/png',
      purpose: 'any maskable',
    })),
  });

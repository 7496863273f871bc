// Writes every icon of the phone projects and the browser build from assets/icon.svg.
import fs from 'node:fs';
import path from 'node:path';

import {chromium} from '@playwright/test';

import {chromiumOptions} from '../chromium.js';
import {runCommand} from '../command.js';
import {ROOT} from '../paths.cjs';
import {ICON_PIXELS} from '../preview/manifest.js';
import {iconDrawables, shownIcon} from './iconArt.js';

const RES = path.join(ROOT, 'android/app/src/main/res');
const APP_ICON = 'ios/HymnalReader/Images.xcassets/AppIcon.appiconset/icon.png';

// Android 7 has no adaptive icons, and shows these as they are.
const LEGACY_PIXELS = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};
const LEGACY_SHAPE = 'border-radius: 50%; scale: 0.92';

// A home screen may crop a web app's icon to a circle four fifths as wide.
const WEB_SHOWN = 82;

async function draw(page, file, pixels, {shape = '', shown} = {}) {
  await page.setViewportSize({width: pixels, height: pixels});
  await page.setContent(
    `<style>body {margin: 0} svg {display: block; ${shape}}</style>${shownIcon(shown)}`,
  );
  // The App Store refuses an icon with an alpha channel.
  await page.screenshot({path: file, omitBackground: Boolean(shape)});
}

runCommand({}, async () => {
  for (const [name, xml] of Object.entries(iconDrawables())) {
    fs.writeFileSync(path.join(RES, 'drawable', `${name}.xml`), xml);
  }
  const browser = await chromium.launch(chromiumOptions());
  try {
    const page = await browser.newPage();
    await draw(page, path.join(ROOT, APP_ICON), 1024);
    for (const [density, pixels] of Object.entries(LEGACY_PIXELS)) {
      const file = path.join(RES, `mipmap-${density}`, 'ic_launcher.png');
      await draw(page, file, pixels, {shape: LEGACY_SHAPE});
    }
    for (const pixels of ICON_PIXELS) {
      const file = path.join(ROOT, 'assets', `icon-${pixels}.png`);
      await draw(page, file, pixels, {shown: WEB_SHOWN});
    }
  } finally {
    await browser.close();
  }
});

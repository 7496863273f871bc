import fs from 'node:fs';
import path from 'node:path';

import Metro from 'metro';

import {writeModule} from '../book/bundled.js';
import {packForBrowser, shortHash} from '../book/pack.js';
import {metroConfig} from '../metro.js';
import {ROOT, SAMPLE} from '../paths.cjs';
import {previewPage} from './page.js';

const SCRIPT_FILE = 'app.js';
const LITERATA = '@expo-google-fonts/literata';

export const ICON_FONT = {
  family: 'MaterialIcons-Regular',
  style: 'normal',
  source: '@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf',
};

const FONTS = [
  ICON_FONT,
  {
    family: 'Literata',
    style: 'normal',
    source: `${LITERATA}/400Regular/Literata_400Regular.ttf`,
  },
  {
    family: 'Literata',
    style: 'italic',
    source: `${LITERATA}/400Regular_Italic/Literata_400Regular_Italic.ttf`,
  },
];

/** Writes a production build for browsers into `out`, as static files. */
export async function buildPreview({
  out,
  book,
  entry = 'index.web.js',
  fonts = FONTS,
}) {
  // Babel reads this to leave development code out.
  process.env.NODE_ENV = 'production';
  const packed = packForBrowser(book);
  const config = metroConfig(writeModule(packed.source));
  const {code} = await Metro.runBuild(
    {...config, reporter: {update() {}}},
    {entry, platform: 'web', dev: false, minify: true},
  );

  const copyFromPackage = (source, name) =>
    fs.copyFileSync(
      path.join(ROOT, 'node_modules', source),
      path.join(out, name),
    );
  fs.mkdirSync(out, {recursive: true});
  fs.writeFileSync(path.join(out, SCRIPT_FILE), code);
  for (const [name, bytes] of Object.entries(packed.files)) {
    fs.writeFileSync(path.join(out, name), bytes);
  }
  copyFromPackage(`${LITERATA}/LICENSE_FONT`, 'Literata-OFL.txt');
  if (book.about?.sample) {
    fs.cpSync(path.join(SAMPLE, 'audio'), path.join(out, 'audio'), {
      recursive: true,
    });
  }
  const copied = fonts.map(({source, ...font}) => {
    const name = path.basename(source);
    copyFromPackage(source, name);
    return {...font, name};
  });
  const version = shortHash(code);
  fs.writeFileSync(
    path.join(out, 'index.html'),
    previewPage({
      book: packed.launchFile,
      fonts: copied,
      script: `${SCRIPT_FILE}?${version}`,
    }),
  );
}

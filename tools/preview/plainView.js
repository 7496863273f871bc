// Compiles the script and the styles in plain/, for the page to carry.
import fs from 'node:fs';
import path from 'node:path';

import {transformAsync} from '@babel/core';
import {flattenObject, pick, pickBy} from 'es-toolkit';
import esbuild from 'esbuild';

import {PALETTES} from '../../styles/palettes.js';
import {ROOT} from '../paths.cjs';

const PHRASES =
  /^(plain\..*|actions\.(open|retry)|link\.(cut|tooLong)|pad\.(hint|missing))$/;

export function phrasesIn(language) {
  const file = path.join(ROOT, `logic/localization/${language}.json`);
  const all = JSON.parse(fs.readFileSync(file));
  return pickBy(flattenObject(all), (_, key) => PHRASES.test(key));
}

/** Gives the `code` of `entry` with all that it imports, and its source `files`. */
async function join(entry, options) {
  const {metafile, outputFiles} = await esbuild.build({
    absWorkingDir: ROOT,
    entryPoints: [`tools/preview/plain/${entry}`],
    bundle: true,
    metafile: true,
    write: false,
    ...options,
  });
  const files = Object.keys(metafile.inputs).map(file => path.join(ROOT, file));
  return {code: outputFiles[0].text, files};
}

// Metro defers each require until its first use, which sends core-js into a loop.
export const bundlePolyfills = () =>
  join('polyfills.js', {minify: true, target: 'es5'});

/** The script, in ES5. It knows the build's files, and its phrases, as `BUILD`. */
export async function plainScript({lyrics, ...files}) {
  const joined = await join('index.js', {format: 'esm'});
  // esbuild refuses what is not ES5, but cannot turn it into ES5.
  const lowered = await transformAsync(joined.code, {
    configFile: false,
    cwd: ROOT,
    presets: [['@babel/preset-env', {loose: true, modules: false}]],
  });
  const {code} = await esbuild.transform(lowered.code, {
    format: 'iife',
    minify: true,
    target: 'es5',
  });
  const build = {
    ...files,
    lyrics: pick(lyrics, ['hash', 'pieces']),
    phrases: {en: phrasesIn('en'), es: phrasesIn('es')},
  };
  return `(function(BUILD){${code}})(${JSON.stringify(build)})`;
}

export async function plainStyles() {
  const {code} = await join('view.css', {minifyWhitespace: true});
  const inColours = palette =>
    code.replace(/var\(--(\w+)\)/g, (_, name) => palette[name]);
  return `${inColours(PALETTES.light)}@media (prefers-color-scheme:dark){${inColours(PALETTES.dark)}}`;
}

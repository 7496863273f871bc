import fs from 'node:fs';

import Metro from 'metro';

import {metroConfig} from '../metro.js';
import {ROOT} from '../paths.cjs';

// Metro's cache does not notice a change in Babel's settings.
const cacheVersion = fs.readFileSync(`${ROOT}/babel.config.js`, 'utf8');

/**
 * Bundles `entry` for browsers. Gives its `code`, and `modules`, which maps the
 * path of each file in it to that file's compiled code.
 */
export async function bundleForBrowser(entry, bookPath) {
  // Babel reads this to leave development code out.
  process.env.NODE_ENV = 'production';
  const config = metroConfig(bookPath);
  const modules = new Map();
  const serializer = {
    ...config.serializer,
    // A browser gets the licences as a file, so that launch need not scan them.
    customSerializer: null,
    processModuleFilter({path, output}) {
      modules.set(path, output[0].data.code);
      return true;
    },
  };
  const {code} = await Metro.runBuild(
    {...config, cacheVersion, serializer, reporter: {update() {}}},
    {entry, platform: 'web', dev: false, minify: true},
  );
  return {code, modules};
}

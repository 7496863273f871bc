import fs from 'node:fs';

import Metro from 'metro';

import {bundleText, metroConfig} from '../metro.js';
import {ROOT} from '../paths.cjs';

// Metro's cache does not notice a change in Babel's settings.
const cacheVersion = fs.readFileSync(`${ROOT}/babel.config.js`, 'utf8');

/** The files that `entry` leads to without passing through an import(). */
function neededAtOnce(entry, graph) {
  const files = new Set([entry]);
  for (const file of files) {
    const imports = graph.dependencies.get(file).dependencies.values();
    for (const {absolutePath, data} of imports) {
      if (absolutePath && !data.data.asyncType) {
        files.add(absolutePath);
      }
    }
  }
  return files;
}

/**
 * Bundles `entry` for browsers. Gives its `code`, the `laterCode` that only an
 * import() leads to, and `modules`, which maps the path of each file in either
 * to that file's compiled code.
 */
export async function bundleForBrowser(entry, bookPath) {
  // Babel reads this to leave development code out.
  process.env.NODE_ENV = 'production';
  const config = metroConfig(bookPath);
  const modules = new Map();
  let laterCode;

  function customSerializer(entryFile, prelude, graph, options) {
    for (const {path, output} of [...prelude, ...graph.dependencies.values()]) {
      modules.set(path, output[0].data.code);
    }
    const first = neededAtOnce(entryFile, graph);
    const isLater = ({path}) =>
      graph.dependencies.has(path) && !first.has(path);
    laterCode = bundleText(entryFile, [], graph, {
      ...options,
      processModuleFilter: isLater,
      runModule: false,
    });
    return bundleText(entryFile, prelude, graph, {
      ...options,
      processModuleFilter: module => !isLater(module),
    });
  }

  const {code} = await Metro.runBuild(
    {
      ...config,
      cacheVersion,
      reporter: {update() {}},
      // The polyfills are a console and an error handler, which a browser has.
      serializer: {
        ...config.serializer,
        customSerializer,
        getPolyfills: () => [],
      },
    },
    {entry, platform: 'web', dev: false, minify: true},
  );
  return {code, laterCode, modules};
}

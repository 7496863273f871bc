// What old browsers lack, from MDN's data.
import {createRequire} from 'node:module';

import {parse} from 'acorn';
import {groupBy} from 'es-toolkit';

const {api, javascript} = createRequire(import.meta.url)(
  '@mdn/browser-compat-data',
);

/** The oldest browsers that run the app. */
export const APP_FLOOR = {
  ecmaVersion: 2021,
  browsers: {safari_ios: 14, chrome_android: 85, firefox_android: 79},
};

/** Those that the plain view is held to. */
export const PLAIN_FLOOR = {
  ecmaVersion: 5,
  browsers: {safari_ios: 9, webview_android: 4.4, ie: 11},
};

const hasIt = (support, version) =>
  [support]
    .flat()
    .filter(
      ({flags, prefix, alternative_name}) =>
        !(flags || prefix || alternative_name),
    )
    .some(
      ({version_added: added}) =>
        /^≤/.test(added) || parseFloat(added) <= version,
    );

/** Each global as `{name}`, and each member of an old one as `{owner, name}`. */
function features({browsers}, globals) {
  const isOld = ({__compat: data}) =>
    !data ||
    Object.entries(browsers).every(([browser, version]) =>
      hasIt(data.support[browser], version),
    );
  return Object.entries(globals).flatMap(([owner, {__compat, ...members}]) => [
    {name: owner, isOld: isOld({__compat})},
    ...Object.entries(isOld({__compat}) ? members : {})
      .filter(([key]) => key !== owner && /^[a-z\d]+(_static)?$/i.test(key))
      .map(([key, member]) => ({
        owner,
        name: key.replace('_static', ''),
        isOld: isOld(member),
      })),
  ]);
}

export const featuresNewerThan = floor =>
  features(floor, {...api, ...javascript.builtins}).filter(({isOld}) => !isOld);

/**
 * Throws if `code` has syntax newer than `floor`. Otherwise gives the names that it
 * calls which, among the language's built-ins, only newer ones have.
 */
export function callsNewerThan(floor, code) {
  const called = new Set();
  let previous;
  function onToken({type, value}) {
    // It is in ES2018, but Safari has had it only since 16.4.
    if (type.label === 'regexp' && /\(\?<[=!]/.test(value.pattern)) {
      throw new Error(`A lookbehind: ${value.pattern}`);
    }
    if (type.label === '(') {
      called.add(previous);
    }
    previous = value;
  }
  parse(code, {ecmaVersion: floor.ecmaVersion, onToken});
  const builtIns = features(floor, javascript.builtins);
  return Object.entries(groupBy(builtIns, ({name}) => `${name}()`))
    .filter(
      ([, all]) => called.has(all[0].name) && !all.some(({isOld}) => isOld),
    )
    .map(([call]) => call);
}

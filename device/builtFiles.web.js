/* global __LATER_SCRIPT__ */

// The files of the build that the app fetches itself. Each is `{name, integrity}`,
// so that the browser refuses half a file, or a host's error page.

// The browser may have cached the failure, and a query gets past that.
const askTwice = (ask, {name, integrity}) =>
  ask(name, {integrity}).catch(() => ask(`${name}?${Date.now()}`, {integrity}));

export const fetchBuiltFile = file => askTwice(fetch, file);

const runScript = (src, {integrity}) =>
  new Promise((onload, onerror) => {
    const script = document.createElement('script');
    document.head.append(
      Object.assign(script, {integrity, onerror, onload, src}),
    );
  });

let laterScript;

/** Loads all that only an import() leads to. After a failure it tries afresh. */
export function loadLaterScript() {
  laterScript ??= askTwice(runScript, __LATER_SCRIPT__).catch(() => {
    laterScript = null;
    throw new Error(`${__LATER_SCRIPT__.name} did not arrive whole.`);
  });
  return laterScript;
}

// Past the test of the app's syntax, this may call whatever its browsers have.

function canParseApp() {
  try {
    // The newest syntax in the app's script.
    // eslint-disable-next-line no-new-func
    return Boolean(new Function('a ??= 1'));
  } catch (error) {
    // A host may forbid making functions, which says nothing of the browser.
    return error.name !== 'SyntaxError';
  }
}

const hasBuiltIns = () =>
  [].at && ''.at && [].findLast && [].findLastIndex && Object.hasOwn;

const hasAppRun = () => window.hasAppRun;

// A cache may hold what the host answered in the middle of an upload.
export const uncached = name => `${name}?${Date.now()}`;
const insist = (load, name) => load(name).catch(() => load(uncached(name)));

// An answer of another size is a host's error page or half an upload, and must
// not pass for a damaged book. A blob is gathered off the thread that loads the app.
const fetchBytes = (address, size) =>
  fetch(address)
    .then(response => response.blob())
    .then(blob =>
      blob.size === size ? new Response(blob).arrayBuffer() : Promise.reject(),
    );

const runScript = (address, hasRun) =>
  new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = address;
    // An empty or unfinished script loads too.
    script.onload = () => (hasRun() ? resolve() : reject());
    script.onerror = reject;
    document.head.append(script);
  });

/** With `areLyricsFirst`, the fonts of text are fetched only once it is drawn. */
export function loadFonts(fonts, areLyricsFirst) {
  fonts.forEach(({family, name, style, display}) => {
    const sources = `url("${name}"),url("${uncached(name)}")`;
    const font = new FontFace(family, sources, {style, display});
    document.fonts.add(font);
    if (!areLyricsFirst || display !== 'swap') {
      // Text that is drawn before its font is decoded is laid out twice.
      font.load().catch(() => {});
    }
  });
}

/** Calls `onFailure` with 'old', 'cut' or 'failed' if the app cannot start. */
export function loadApp({book, polyfills, script}, onFailure) {
  if (!canParseApp()) {
    onFailure('old');
    return;
  }
  const runApp = () => insist(name => runScript(name, hasAppRun), script);
  const hasRun = hasBuiltIns()
    ? runApp()
    : insist(name => runScript(name, hasBuiltIns), polyfills).then(runApp);
  window.bookBytes = insist(name => fetchBytes(name, book.size), book.name);
  Promise.all([hasRun, window.bookBytes]).catch(() => onFailure('cut'));

  function onFault({filename, reason}) {
    // Hosts and chat apps add scripts of their own, whose faults are not the app's.
    if (hasAppRun() && (filename ?? reason?.stack)?.includes(script)) {
      onFailure('failed');
    }
  }
  window.addEventListener('error', onFault);
  window.addEventListener('unhandledrejection', onFault);
}

// Each is loaded on first use, since a book needs at most one of them.
function lazy(load) {
  let library;
  return () => (library ??= load());
}

exports.chordSheet = lazy(() => require('chordsheetjs'));
exports.jsonParser = lazy(() => require('jsonc-parser'));
exports.xml = lazy(() => require('@rgrove/parse-xml'));

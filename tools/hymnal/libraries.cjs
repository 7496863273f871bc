// Each is loaded on first use, since a book needs at most one of them.
exports.chordSheet = () => require('chordsheetjs');
exports.jsonParser = () => require('jsonc-parser');
exports.xml = () => require('@rgrove/parse-xml');
exports.yaml = () => require('yaml');

// Loaded on first use: every build imports the sample, which needs neither.
exports.chordSheet = () => require('chordsheetjs');
exports.xml = () => require('@rgrove/parse-xml');

const path = require('node:path');

const ROOT = path.resolve(__dirname, '..');

exports.ROOT = ROOT;
exports.BUILD = path.join(ROOT, 'build');
exports.SAMPLE = path.join(ROOT, 'sample');
exports.IMPORTED_BOOK = path.join(ROOT, 'data', 'hymnal', 'imported.json');
exports.PACKAGED_PREVIEW = path.join(ROOT, 'dist');
// Real hymnbooks for tests. They are kept outside the project and may be absent.
exports.REAL_BOOKS = path.resolve(ROOT, '..', 'shared', 'hymnals');
// It is there unless the install left out devDependencies.
exports.A_DEV_PACKAGE = path.join(ROOT, 'node_modules', 'subset-font');

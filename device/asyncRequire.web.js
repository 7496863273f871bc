// Metro turns each import() into a call to this. tools/metro.js names it.
const {loadLaterScript} = require('./builtFiles.web');

module.exports = moduleID =>
  loadLaterScript().then(() => require.importAll(moduleID));

const {chosenBook} = require('./tools/book/bundled.js');
const {metroConfig} = require('./tools/metro.js');

module.exports = metroConfig(chosenBook());

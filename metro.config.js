const {bookModule, chosenBook} = require('./tools/book/bundled.js');
const {metroConfig} = require('./tools/metro.js');

module.exports = metroConfig(bookModule(chosenBook()));

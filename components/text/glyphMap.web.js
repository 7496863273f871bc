/* global __GLYPHS__ */

// tools/metro.js gives this to the icon library, in place of its map of every icon.
module.exports = __GLYPHS__;

// A script of its own, which loadApp.js runs only where one of these is missing.
// It can go when the oldest browsers are Safari 15.4, Chrome 97 and Firefox 104.
import 'core-js/es/array/at';
import 'core-js/es/array/find-last';
import 'core-js/es/array/find-last-index';
import 'core-js/es/object/has-own';
import 'core-js/es/string/at';

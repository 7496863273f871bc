/* global __LICENCES__ */

/** The notices, from the file whose name tools/preview/build.js puts here. */
export const loadLicences = async () => (await fetch(__LICENCES__)).json();

/* global __LICENCES__ */

/** The notices that tools/metro.js puts here. Hermes reads them only when asked. */
export const loadLicences = async () => JSON.parse(__LICENCES__);

/** What goes before the name of all that the app stores. A phone needs nothing. */
export const STORAGE_PREFIX = '';

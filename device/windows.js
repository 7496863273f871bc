// A phone runs the app once, so nothing else writes to its storage.

export const withStorageLock = task => task();

export const onStoredElsewhere = () => {};

/** A phone app is installed whole, so only a browser has anything to say here. */
export const OfflineSetting = () => null;

/** Ties a browser's Back and address to the app. A phone's Back needs no help. */
export const BrowserHistory = () => null;

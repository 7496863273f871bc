import {webAddress} from '../app.json';

/** Where the book's browser build is, or null if app.json does not say. */
export const WEB_ADDRESS = webAddress ?? null;

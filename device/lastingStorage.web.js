import {once} from 'es-toolkit/function';

/**
 * Asks the browser not to erase the user's data. It asks once for each launch,
 * since Firefox puts the question to the user.
 */
export const askForLastingStorage = once(() => {
  // Plain HTTP lacks it, and so does Safari before 15.2.
  navigator.storage?.persist?.().catch(() => {});
});

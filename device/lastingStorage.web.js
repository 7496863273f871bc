// Plain HTTP has no `navigator.storage`, and neither has Safari before 15.2.
import {once} from 'es-toolkit/function';

/**
 * Asks the browser not to erase the user's data. It asks once for each launch,
 * since Firefox puts the question to the user.
 */
export const askForLastingStorage = once(() => {
  navigator.storage?.persist?.().catch(() => {});
});

/** The browser's answer, whether it gave it in this launch or an earlier one. */
export const isStorageLasting = async () =>
  (await navigator.storage?.persisted?.().catch(() => false)) ?? false;

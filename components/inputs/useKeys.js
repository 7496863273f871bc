/**
 * Calls `onKey(key)` for each key of a real keyboard that `isWanted(key)`. On a
 * phone it does nothing: React Native gives keys only to a text field.
 */
export function useKeys() {}

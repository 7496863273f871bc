// The sheets that are showing, so that they can be closed from outside their
// pages: by a notification's tap, or by a browser's Back.

const closers = new Set();
const listeners = new Set();

const announce = () => listeners.forEach(listener => listener());

/** Counts a sheet as open until the returned function is called. */
export function registerSheet(close) {
  closers.add(close);
  announce();
  return () => {
    closers.delete(close);
    announce();
  };
}

export const isSheetOpen = () => closers.size > 0;

export const closeSheets = () => closers.forEach(close => close());

/** Calls `listener` as sheets open and close. Gives a function that stops it. */
export function onSheetsChange(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

// Only a browser shows a hymn before the app runs.
export const takeOverPlainView = () => ({});

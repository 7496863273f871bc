/**
 * Ends the page's own view of a hymn, and gives what its reader was doing:
 * the hymn's `number`, the `part` being read as a position in sungOrder, and
 * the `digits` being typed. Each may be absent.
 */
export const takeOverPlainView = () => window.plainView?.close() ?? {};

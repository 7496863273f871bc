const BRACKETED = /(\([^()]*\)|\[[^[\]]*\])/;

/**
 * Splits each line into runs of `{text, isEcho}`. An echo, or a direction, is
 * text in brackets, which may close on a later line.
 */
export function withEchoesMarked(lines) {
  const marked = [[]];
  lines
    .join('\n')
    .split(BRACKETED)
    .forEach((piece, position) =>
      piece.split('\n').forEach((text, line) => {
        if (line > 0) {
          marked.push([]);
        }
        if (text !== '') {
          marked[marked.length - 1].push({text, isEcho: position % 2 === 1});
        }
      }),
    );
  return marked;
}

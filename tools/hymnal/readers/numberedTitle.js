// "Himno", "Himno No.", "Nº" or "Canto", but not as in the lyrics "Canto 100 veces".
const PREFIX =
  /himno:? ?(?:n(?:[uú]m(?:ero)?|ro|\.?[°ºo])?\.?[°º]? ?|# ?)?|(?:canto |c[aá]ntico )?(?:n\.?[°º]\.?|n(?:o|ro|[uú]m)\.) ?|(?:canto|c[aá]ntico) (?:# ?|(?=\d+(?:$| ?[.:\-–—])))/u
    .source;

const NUMBERED = new RegExp(
  String.raw`^(${PREFIX})?(\d+(?:[a-z](?!\p{L})| ?bis\b)?)(?:( ?(?:\.-|[.:)\-–—]))(?!\d)|,? |$) ?(.*)$`,
  'iu',
);

/** A typed number such as "045". One such as "12a" stays text, and is refused. */
export const hymnNumber = typed =>
  /^\d+$/.test(typed) ? Number(typed) : typed;

/**
 * Splits "45. Título" or "HIMNO 45 - Título" into `{number, mark, title}`, where
 * `mark` is the punctuation between them. Gives undefined if no number leads.
 */
export function numberedTitle(text) {
  const [, word, typed, mark = '', title] = NUMBERED.exec(text) ?? [];
  return (
    typed && {
      number: hymnNumber(typed),
      mark: mark.trim(),
      title,
      saysHymn: Boolean(word),
    }
  );
}

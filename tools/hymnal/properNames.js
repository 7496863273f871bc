// Names that keep their capital however a book's lyrics happen to type them.
const ALWAYS = `dios jesús jesucristo cristo señor jehová emanuel mesías abba
  padre espíritu salvador redentor consolador creador cordero maestro biblia
  navidad belén calvario getsemaní gólgota galilea jordán jerusalén sión israel
  horeb sinaí edén canaán palestina nazaret emaús maría josé abraham moisés
  david daniel pedro pablo juan lázaro zaqueo bartimeo egipto américa españa
  méxico guatemala nicaragua panamá cuba colombia venezuela ecuador
  perú bolivia chile paraguay uruguay argentina`.split(/\s+/);

// Only a word in mid-phrase is evidence: any word may open a line or a sentence.
const INNER_WORD = /(?<=\p{Ll} )\p{L}+/gu;

// A single capital is as likely to be a slip as a name.
const LEAST_LEAD = 2;

/**
 * The lower-case words that are proper names in this book: the usual ones, and
 * those that its lyrics capitalise clearly more often than not.
 */
export function properNames(lyrics) {
  const leads = new Map();
  for (const text of lyrics) {
    for (const word of text.normalize('NFC').match(INNER_WORD) ?? []) {
      const lower = word.toLowerCase();
      leads.set(lower, (leads.get(lower) ?? 0) + (word === lower ? -1 : 1));
    }
  }
  const learned = [...leads.keys()].filter(
    word => leads.get(word) >= LEAST_LEAD,
  );
  return new Set([...ALWAYS, ...learned]);
}

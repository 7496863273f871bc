import {outlineProblems} from '../../logic/bookValidation.js';
import {isHymnNumber} from '../../logic/shapes.js';

/** Reports the app's own objections to a book's outline, each at its place. */
export function checkOutline({place, about, hymns, themes}, report) {
  // A bad number is reported with its hymn, and needs no second mention.
  const numbers = hymns.map(hymn => hymn.number).filter(isHymnNumber);
  const problemsWith = some => outlineProblems({about, numbers, themes: some});

  // The validation knows no files. A theme's problems are found by trying it
  // alone, and a repeat by the sentence that it causes.
  const general = new Set(problemsWith([]));
  const places = new Map([
    ...hymns.map(hymn => [`hymn ${hymn.number} appears twice`, hymn.place]),
    ...themes.flatMap(theme =>
      [...problemsWith([theme]), `theme ${theme.id} appears twice`]
        .filter(cause => !general.has(cause))
        .map(cause => [cause, theme.place]),
    ),
  ]);
  for (const cause of new Set(problemsWith(themes))) {
    report.problem(places.get(cause) ?? place, cause);
  }
}

import {groupBy} from './groupBy.js';

const MOST_OF_A_KIND = 10;
const MOST_PLACES = 5;

const placeOf = ({file, line}) => (line ? `${file}:${line}` : file);

// Findings are of one kind if they differ only in numbers and in what they quote.
const kindOf = ({cause}) => cause.replace(/".*"|\d+\w*/g, '');

function describe(alike) {
  const [first, ...others] = alike.slice(0, MOST_PLACES).map(placeOf);
  const more = alike.length > MOST_PLACES ? ' and others' : '';
  const repeats = `\n  ${alike.length} like this: also ${others.join(', ')}${more}`;
  return `${first}: ${alike[0].cause}${others.length > 0 ? repeats : ''}`;
}

/** The findings as "file:line: cause". A repeated one is told once, and counted. */
export const describeAll = findings =>
  [...groupBy(findings, kindOf).values()]
    .flatMap(kind =>
      kind.length > MOST_OF_A_KIND
        ? [kind]
        : [...groupBy(kind, finding => finding.cause).values()],
    )
    .map(describe)
    .join('\n');

const byPlace = (a, b) =>
  a.file.localeCompare(b.file) || (a.line ?? 0) - (b.line ?? 0);

/** Something the user can put right. `problems` holds `{file, line, cause}`. */
export class ImportFailure extends Error {
  constructor(problems) {
    super(describeAll(problems));
    this.name = 'ImportFailure';
    this.problems = problems;
  }
}

/** Gives up on a file that cannot be read any further. */
export function refuse(place, cause) {
  throw new ImportFailure([{...place, cause}]);
}

/**
 * Collects what is wrong with a source, so that one run can tell it all.
 * A problem fails the import and a warning does not. A place is `{file, line}`.
 */
export function createReport() {
  const problems = [];
  const warnings = [];
  return {
    warnings,
    problem: (place, cause) => problems.push({...place, cause}),
    warn: (place, cause) => warnings.push({...place, cause}),
    /** Gives what `read` gives, or notes its failure and gives `fallback`. */
    attempt(read, fallback) {
      try {
        return read();
      } catch (error) {
        if (!(error instanceof ImportFailure)) {
          throw error;
        }
        error.problems.forEach(problem => problems.push(problem));
        return fallback;
      }
    },
    failOnProblems() {
      if (problems.length > 0) {
        throw new ImportFailure(problems.sort(byPlace));
      }
    },
  };
}

const MOST_OF_A_KIND = 10;
const MOST_ORIGINS = 5;
const MOST_LISTED = 20;

export function listOf(items) {
  const more = items.length - MOST_LISTED;
  const shown = items.slice(0, MOST_LISTED).join(', ') || 'none';
  return more > 0 ? `${shown} and ${more} more` : shown;
}

const inWords = ({file, line}) => (line ? `${file}:${line}` : file);

// Findings are of one kind if they differ only in numbers and in what they quote.
const kindOf = ({cause}) => cause.replace(/".*"|\d+\w*/g, '');

function describe(alike, namesEachFile) {
  const isShown = ({file}, at) =>
    at < MOST_ORIGINS || (namesEachFile && file !== alike[at - 1].file);
  const [first, ...others] = alike.filter(isShown).map(inWords);
  const more = alike.every(isShown) ? '' : ' and others';
  const repeats = `\n  ${alike.length} like this: also ${others.join(', ')}${more}`;
  return `${first}: ${alike[0].cause}${others.length > 0 ? repeats : ''}`;
}

/** The findings as "file:line: cause". A repeated one is told once, and counted. */
export const describeAll = (findings, {namesEachFile} = {}) =>
  [...Map.groupBy(findings, kindOf).values()]
    .flatMap(kind =>
      kind.length > MOST_OF_A_KIND
        ? [kind]
        : [...Map.groupBy(kind, finding => finding.cause).values()],
    )
    .map(alike => describe(alike, namesEachFile))
    .join('\n');

const byOrigin = (a, b) =>
  a.file.localeCompare(b.file) || (a.line ?? 0) - (b.line ?? 0);

/** Something the user can put right. `problems` holds `{file, line, cause}`. */
export class ImportFailure extends Error {
  constructor(problems) {
    const told = describeAll(problems, {namesEachFile: true});
    super(`${told}\n\nNothing was imported.`);
    this.name = 'ImportFailure';
    this.problems = problems;
  }
}

/** Gives up on a file that cannot be read any further. */
export function refuse(origin, cause) {
  throw new ImportFailure([{...origin, cause}]);
}

/**
 * Collects what is wrong with a source, so that one run can tell it all.
 * A problem fails the import and a warning does not. An origin is `{file, line}`.
 */
export function createReport() {
  const problems = [];
  const warnings = [];
  return {
    warnings,
    problem: (origin, cause) => problems.push({...origin, cause}),
    warn: (origin, cause) => warnings.push({...origin, cause}),
    /** Gives what `read` gives, or notes its failure and gives an empty list. */
    attempt(read) {
      try {
        return read();
      } catch (error) {
        if (!(error instanceof ImportFailure)) {
          throw error;
        }
        error.problems.forEach(problem => problems.push(problem));
        return [];
      }
    },
    failOnProblems() {
      if (problems.length > 0) {
        throw new ImportFailure(problems.sort(byOrigin));
      }
    },
  };
}

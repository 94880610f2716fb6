export const MAX_LISTED_PROBLEM_COUNT = 10;

/** A change or a file was refused. The message is text for the user, one problem a line. */
export class ConfigurationError extends Error {
  /** The message's lines. */
  readonly problems: readonly string[];

  constructor(problems: readonly string[]) {
    const listedProblems = problems.slice(0, MAX_LISTED_PROBLEM_COUNT);
    if (problems.length > MAX_LISTED_PROBLEM_COUNT) {
      listedProblems.push('There are more problems. Fix these first.');
    }
    super(listedProblems.join('\n'));
    this.name = 'ConfigurationError';
    this.problems = listedProblems;
  }
}

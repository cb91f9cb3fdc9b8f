/** Something to put right on the developer's machine. The message says what and how. */
export class SetupProblem extends Error {
  override readonly name = 'SetupProblem';
}

/** Ends the process with a setup problem's message alone. Other errors are bugs, and go on. */
export function exitOnSetupProblem(error: unknown): never {
  if (!(error instanceof SetupProblem)) throw error;
  console.error(error.message);
  process.exit(1);
}

import { once } from 'node:events';
import { createServer } from 'node:net';

/** Something to put right before starting. The message says what and how. */
export class SetupProblem extends Error {
  override readonly name = 'SetupProblem';
}

/** Ends the process with a setup problem's message alone. Other errors are bugs, and go on. */
export function exitOnSetupProblem(error: unknown): never {
  if (!(error instanceof SetupProblem)) throw error;
  console.error(error.message);
  process.exit(1);
}

/** Why a connection failed. Node leaves the message empty when it tried several addresses. */
export function reasonFor(error: unknown) {
  const { message, code } = error as NodeJS.ErrnoException;
  return message || code;
}

export async function checkPortIsFree(address: { host: string; port: number }, setting: string) {
  const probe = createServer();
  try {
    await once(probe.listen(address), 'listening');
  } catch (cause) {
    const problem =
      (cause as NodeJS.ErrnoException).code === 'EADDRINUSE'
        ? `Port ${address.port} is in use. Stop the program that holds it, or set ${setting} to another port.`
        : `Can't listen on ${address.host} at the port that ${setting} names (${reasonFor(cause)}).`;
    throw new SetupProblem(problem, { cause });
  }
  await once(probe.close(), 'close');
}

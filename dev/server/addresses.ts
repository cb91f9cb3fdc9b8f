import { once } from 'node:events';
import { createServer } from 'node:net';
import { SetupProblem } from '../setup-problem';

/** Loopback, unless DEV_HOST names one of this machine's other addresses. */
export const HOST = process.env.DEV_HOST ?? 'localhost';
export const PORT = Number(process.env.PORT ?? 3000);
export const APP_PORT = Number(process.env.APP_PORT ?? 8081);
export const SERVER_URL = `http://${HOST}:${PORT}`;
export const APP_URL = process.env.APP_URL ?? `http://${HOST}:${APP_PORT}`;

export async function checkPortIsFree(port: number, setting: string) {
  const probe = createServer();
  try {
    await once(probe.listen(port, HOST), 'listening');
  } catch (cause) {
    const { code } = cause as NodeJS.ErrnoException;
    const problem =
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the program that holds it, or set ${setting} to another port.`
        : `Can't listen on ${HOST}:${port} (${code}). Check DEV_HOST and ${setting}.`;
    throw new SetupProblem(problem, { cause });
  }
  await once(probe.close(), 'close');
}

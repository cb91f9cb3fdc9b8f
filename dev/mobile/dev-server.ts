import { clockState } from './stand-ins/clock';

declare global {
  /** Browser tests share one build among several servers, so each names its own. */
  var devServerUrl: string | undefined;
}

export const serverUrl = globalThis.devServerUrl ?? String(process.env.EXPO_PUBLIC_SERVER_URL);

/** Calls one of the dev server's own routes, even while the app is offline. A body makes it a POST. */
export async function callDevServer<Reply>(path: `/dev/${string}`, body?: object): Promise<Reply> {
  const post = body && {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  };
  const response = await fetch(serverUrl + path, post);
  if (!response.ok) throw new Error(`${path} answered ${response.status}`);
  return (await response.json()) as Reply;
}

/** Sets the phone's clock and the server's together. */
export async function setClockOffset(offsetMs: number) {
  await callDevServer('/dev/clock', { offsetMs });
  clockState.setState({ offsetMs });
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
  at: number;
  link?: string;
}

/** Newest first. */
export async function readInbox(): Promise<Mail[]> {
  const mails = await callDevServer<Mail[]>('/dev/inbox');
  return mails.map((mail) => ({ ...mail, link: /https?:\/\/\S+/.exec(mail.text)?.[0] }));
}

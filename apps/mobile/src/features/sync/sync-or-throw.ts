import type { Sync } from './create-sync';

/** For a call that needs the server and this phone to hold the same records. */
export async function syncOrThrow(sync: Pick<Sync, 'now' | 'state'>) {
  if (!(await sync.now())) throw sync.state.getState().error;
}

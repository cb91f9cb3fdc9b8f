import type { Id } from '@mileage/core/id';
import type { Language } from '@mileage/core/language';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { Device } from '../device/device';
import { createAccount, type NewSession } from '../features/accounts/account';
import { type Books, openBooks } from './books';

interface RuntimeParts {
  device: Device;
  serverUrl: string;
  language: Language;
  newId: () => Id;
}

interface RuntimeState {
  /** `elsewhere`: a newer browser tab has the store. */
  status: 'starting' | 'ready' | 'failed' | 'elsewhere';
  books: Books | null;
  isOnline: boolean;
}

/** The app without its screens. A background task runs on this alone. */
export function createRuntime({ device, serverUrl, language, newId }: RuntimeParts) {
  const { secrets, network, databases, location } = device;
  const account = createAccount({ secrets, serverUrl, fetch: network.fetch, language });
  const { api } = account;
  const parts = { device, api, newId, language: () => account.state.getState().language };
  const state = createStore<RuntimeState>(() => ({
    status: 'starting',
    books: null,
    isOnline: true,
  }));
  // Opening and erasing never overlap, whatever the screens and the background ask for.
  const inTurn = pLimit(1);

  async function open(): Promise<Books | null> {
    try {
      const session = account.state.getState().session ?? (await account.restore());
      const books =
        state.getState().books ?? (session && (await openBooks(session.user.id, parts)));
      state.setState({ status: 'ready', books });
      return books;
    } catch (error) {
      state.setState({ status: 'failed' });
      throw error;
    }
  }

  async function clearPhone() {
    const { books } = state.getState();
    state.setState({ books: null });
    // The session goes last. Cut short before that, the app just downloads the books again.
    try {
      await books?.close();
      if (books) await databases.erase(books.userId);
    } catch (error) {
      state.setState({ status: 'failed' });
      throw error;
    }
    await account.end();
  }

  function wake() {
    void account.renew();
    state.getState().books?.wake();
  }

  databases.onTakenOver(() => state.setState({ status: 'elsewhere' }));
  location.onFixes(async (fixes) => {
    const books = await inTurn(open);
    await (books ? books.tracking.receive(fixes) : location.stop());
  });
  network.watch((isOnline) => {
    const isBack = isOnline && !state.getState().isOnline;
    state.setState({ isOnline });
    if (isBack) wake();
  });

  return {
    device,
    serverUrl,
    api,
    account,
    state,
    wake,

    /** The signed-in user's books, opened if need be, with no connection. Null if signed out. */
    books: () => inTurn(open),

    /** The same user keeps their books. Someone else first clears the phone, so ask before. */
    signIn: (session: NewSession) =>
      inTurn(async () => {
        const { books } = state.getState();
        if (books && books.userId !== session.user.id) await clearPhone();
        await account.begin(session);
        (await open())?.wake();
      }),

    /** Erases the books from this phone, synced or not, so ask before. */
    signOut: () => inTurn(clearPhone),
  };
}

export type Runtime = ReturnType<typeof createRuntime>;

import { currentSession, Session, setLanguage, signOut } from '@mileage/core/accounts/api';
import type { Language } from '@mileage/core/language';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createApi } from '../../api/client';
import type { Secrets } from '../../device/secrets';

const SECRET_NAME = 'session';

const SavedSession = Session.extend({
  /** The server wants a new sign-in. Until then the books stay open and only sync waits. */
  isExpired: z.boolean().default(false),
  /** The language was changed on this phone, and the server has yet to hear of it. */
  isLanguageUnsent: z.boolean().default(false),
  wasPasswordCleared: z.boolean().default(false),
});
export type SavedSession = z.output<typeof SavedSession>;
export type NewSession = z.input<typeof SavedSession>;

interface AccountParts {
  secrets: Secrets;
  serverUrl: string;
  fetch: typeof fetch;
  /** The phone's language, which holds until someone signs in. */
  language: Language;
}

/** Who is signed in on this phone, and the API client that acts as them. */
export function createAccount({ secrets, language, ...connection }: AccountParts) {
  const state = createStore<{ session: SavedSession | null; language: Language }>(() => ({
    session: null,
    language,
  }));
  const session = () => state.getState().session;

  async function save(saved: SavedSession) {
    state.setState({ session: saved, language: saved.user.language });
    await secrets.set(SECRET_NAME, JSON.stringify(saved));
  }

  const api = createApi({
    ...connection,
    token: () => session()?.token ?? null,
    onSignedOut(token) {
      const current = session();
      if (current?.token === token) void save({ ...current, isExpired: true });
    },
  });

  /** Extends the session and refreshes the user. Offline, the saved one simply stands. */
  async function renew() {
    const asked = session();
    if (!asked || asked.isExpired) return;
    const request = asked.isLanguageUnsent
      ? api.call(setLanguage, { language: asked.user.language })
      : api.call(currentSession, {});
    const renewed = await request.catch(() => null);
    // A sign-out or a new language in the meantime outdates the answer.
    if (renewed && session() === asked)
      await save({ ...asked, ...renewed, isLanguageUnsent: false });
  }

  return {
    state,
    api,
    renew,

    async restore() {
      const text = await secrets.get(SECRET_NAME);
      if (text === null) return null;
      const saved = SavedSession.parse(JSON.parse(text));
      state.setState({ session: saved, language: saved.user.language });
      return saved;
    },

    begin: (started: NewSession) => save(SavedSession.parse(started)),

    async end() {
      // Offline, the server never hears of it. The token is forgotten, and lapses by itself.
      void api.call(signOut, {}).catch(() => null);
      // First, or an answer that came meanwhile would save the session again.
      state.setState({ session: null });
      await secrets.remove(SECRET_NAME);
    },

    async chooseLanguage(chosen: Language) {
      const current = session();
      if (!current) return state.setState({ language: chosen });
      await save({
        ...current,
        user: { ...current.user, language: chosen },
        isLanguageUnsent: true,
      });
      void renew();
    },
  };
}

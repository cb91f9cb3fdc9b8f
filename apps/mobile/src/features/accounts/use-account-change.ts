import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useRuntime } from '../../runtime';
import { confirm } from '../../ui';
import { countUnsentReceipts } from '../receipts/waiting';
import { readBacklog } from '../sync/backlog';
import type { NewSession } from './account';

/** Signing out, or in as someone else, clears the phone. Both ask first. */
export function useAccountChange() {
  const { t } = useLingui();
  const runtime = useRuntime();

  async function mayClearPhone(title: string) {
    const { books } = runtime.state.getState();
    const unsynced = books
      ? (await readBacklog(books.store)).unsynced + (await countUnsentReceipts(books.store))
      : 0;
    const warning = t`${plural(unsynced, {
      one: '# change on this phone hasn’t reached the server and will be lost for good.',
      other: '# changes on this phone haven’t reached the server and will be lost for good.',
    })}`;
    return confirm(
      unsynced > 0
        ? { title, message: warning, confirmLabel: t`Sign out and lose changes` }
        : {
            title,
            message: t`Your books are safe on the server. They will be removed from this phone, and it will stop logging drives.`,
            confirmLabel: t`Sign out`,
          },
    );
  }

  return {
    signIn: async (session: NewSession) => {
      const { id, email } = session.user;
      const { books } = runtime.state.getState();
      const isSomeoneElse = books !== null && books.userId !== id;
      if (isSomeoneElse && !(await mayClearPhone(t`Sign out and continue as ${email}?`))) return;
      await runtime.signIn(session);
    },

    signOut: async () => {
      if (!(await mayClearPhone(t`Sign out?`))) return;
      if (router.canDismiss()) router.dismissTo('/');
      await runtime.signOut();
    },
  };
}

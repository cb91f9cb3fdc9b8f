import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { deleteAccount, type User } from '@mileage/core/accounts/api';
import type { Instant } from '@mileage/core/day';
import { hasOpenDrive } from '@mileage/core/drives/detector';
import { router } from 'expo-router';
import type { Reader } from '../../db/store';
import { useRuntime } from '../../runtime';
import { confirm, showToast } from '../../ui';
import { countUnsentReceipts } from '../receipts/waiting';
import { readBacklog } from '../sync/backlog';
import { detectorState } from '../tracking/recorder';
import type { NewSession } from './account';

/** A drive that has yet to end isn't a record, but it would be lost all the same. */
const countUnsynced = async (reader: Reader, now: Instant) =>
  (await readBacklog(reader)).unsynced +
  (await countUnsentReceipts(reader)) +
  Number(hasOpenDrive(await reader.local(detectorState), now));

/** Signing out, or in as someone else, clears the phone. Both ask first. */
export function useAccountChange() {
  const { t } = useLingui();
  const runtime = useRuntime();

  async function mayClearPhone(title: string) {
    const { books } = runtime.state.getState();
    const unsynced = books ? await countUnsynced(books.store, runtime.device.clock.now()) : 0;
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

  function mayContinueAs({ id, email }: User) {
    const current = runtime.account.state.getState().session?.user;
    if (!current || current.id === id) return true;
    if (current.email !== email) return mayClearPhone(t`Sign out and continue as ${email}?`);
    // The address has a new account: the old one was deleted, or lost in a restore of the server.
    return confirm({
      title: t`Erase the books on this phone?`,
      message: t`They belong to an earlier account that the server no longer has, so this may be the only copy. Export what you need first.`,
      confirmLabel: t`Erase and start over`,
    });
  }

  async function leave() {
    if (router.canDismiss()) router.dismissTo('/');
    await runtime.signOut();
  }

  return {
    signIn: async (session: NewSession) => {
      if (await mayContinueAs(session.user)) await runtime.signIn(session);
    },

    signOut: async () => {
      if (await mayClearPhone(t`Sign out?`)) await leave();
    },

    /** Takes a session that the owner has just begun, to show that it is them. */
    deleteAccount: async ({ token, user }: NewSession) => {
      await runtime.signIn({ token, user });
      await runtime.api.call(deleteAccount, {});
      await leave();
      showToast({ message: t`Your account has been deleted.` });
    },
  };
}

import { useLingui } from '@lingui/react/macro';
import * as routes from '@mileage/core/bank/api';
import type { Id } from '@mileage/core/id';
import { useQueryClient } from '@tanstack/react-query';
import { Platform } from 'react-native';
import type { z } from 'zod';
import { useApi, useBooks, useBusiness, useDevice } from '../../runtime';
import { confirm, showToast } from '../../ui';
import { syncOrThrow } from '../sync/sync-or-throw';

const platform = Platform.OS === 'android' ? 'android' : 'ios';

export function useBankActions() {
  const { t } = useLingui();
  const api = useApi();
  const { sync } = useBooks();
  const { bankSignIn } = useDevice();
  const businessId = useBusiness().id;
  const queryClient = useQueryClient();
  const refresh = () => queryClient.invalidateQueries({ queryKey: [routes.listBankLinks.path] });

  async function signIn(linkId?: Id) {
    const { linkToken } = await api.call(routes.startBankLink, { businessId, platform, linkId });
    return bankSignIn.open(linkToken);
  }

  /** The server must know the business, its accounts and its imported lines before it adds any. */
  const sendBooks = () => syncOrThrow(sync);

  return {
    /** Gives the new link, or null if the owner backed out. */
    link: async () => {
      await sendBooks();
      const publicToken = await signIn();
      if (publicToken === null) return null;
      const link = await api.call(routes.finishBankLink, { businessId, publicToken });
      await refresh();
      return link;
    },

    choose: async (choice: z.input<typeof routes.chooseBankAccounts.input>) => {
      await sendBooks();
      await api.call(routes.chooseBankAccounts, choice);
      await refresh();
    },

    reconnect: async ({ id: linkId, institution }: routes.BankLink) => {
      if ((await signIn(linkId)) === null) return;
      await api.call(routes.resumeBankLink, { linkId });
      await refresh();
      showToast({ message: t`${institution} is connected again` });
    },

    unlink: async ({ id: linkId, institution }: routes.BankLink) => {
      const isSure = await confirm({
        title: t`Unlink ${institution}?`,
        message: t`Our access to this bank ends. The transactions that it brought stay in your books.`,
        confirmLabel: t`Unlink`,
      });
      if (!isSure) return;
      await api.call(routes.unlinkBank, { linkId });
      await refresh();
    },
  };
}

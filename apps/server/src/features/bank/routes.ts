import * as api from '@mileage/core/bank/api';
import type { Router } from '../../http/router';
import type { Services } from '../../services';
import { accessOf, requireAccess, shownLink } from './access';
import { chooseAccounts } from './accounts';
import { finishLink, startLink } from './linking';
import { editLink, found, linksOfBusiness } from './links';
import { requestSync, setLogin } from './sync-link';
import { deleteLink } from './unlink';

export function bankRoutes(services: Services, { serve }: Router) {
  serve(api.listBankLinks, async ({ user, input: { businessId } }) => {
    const access = await accessOf(services, user.id);
    const links = await linksOfBusiness(services, { userId: user.id, businessId });
    return { access, links: links.map((link) => shownLink(link, access)) };
  });

  serve(api.startBankLink, async ({ user, input }) => ({
    linkToken: await startLink(services, user, input),
  }));

  serve(api.finishBankLink, async ({ user, input }) =>
    shownLink(await finishLink(services, user.id, input), await accessOf(services, user.id)),
  );

  serve(api.chooseBankAccounts, async ({ user, input: { linkId, choices, since } }) => {
    await services.limiter.spend('bankCallsPerUser', user.id);
    await requireAccess(services, user.id);
    const isTheirs = await editLink(services, { userId: user.id, id: linkId }, async (edit) => {
      await chooseAccounts(edit, choices, since);
      await requestSync(edit.vault.db, edit.link);
    });
    found(isTheirs);
    return {};
  });

  serve(api.resumeBankLink, async ({ user, input: { linkId } }) => {
    await services.limiter.spend('bankCallsPerUser', user.id);
    found(await setLogin(services, { userId: user.id, id: linkId }, 'good'));
    return {};
  });

  serve(api.unlinkBank, async ({ user, input: { linkId } }) => {
    await editLink(services, { userId: user.id, id: linkId }, ({ vault, link }) =>
      deleteLink(vault, link),
    );
    return {};
  });
}

import { useLingui } from '@lingui/react/macro';
import { cardPath, changeCardLink, type LinkAction } from '@mileage/core/card/api';
import type { Card } from '@mileage/core/records/card';
import { useApi, useBooks, useBusiness, useRuntime } from '../../runtime';
import { confirm, showToast } from '../../ui';
import { syncOrThrow } from '../sync/sync-or-throw';

/** Null unless the card is published. */
export function usePublicUrl(card: Card | null | undefined) {
  const { serverUrl } = useRuntime();
  return card?.isPublished && card.publicSlug ? serverUrl + cardPath(card.publicSlug) : null;
}

export function useLinkActions() {
  const { t } = useLingui();
  const api = useApi();
  const { sync } = useBooks();
  const businessId = useBusiness().id;

  async function change(action: LinkAction) {
    await syncOrThrow(sync);
    await api.call(changeCardLink, { businessId, action });
    await syncOrThrow(sync);
  }

  return {
    publish: async () => {
      await change('publish');
      showToast({ message: t`Your card is published`, undo: () => change('unpublish') });
    },

    unpublish: async () => {
      await change('unpublish');
      showToast({ message: t`Your card is no longer public`, undo: () => change('publish') });
    },

    replace: async () => {
      const isSure = await confirm({
        title: t`Replace the link?`,
        message: t`The old link stops working for good, and so does every QR code and wallet pass made with it.`,
        confirmLabel: t`Replace`,
      });
      if (!isSure) return;
      await change('replace');
      showToast({ message: t`Your card has a new link` });
    },
  };
}

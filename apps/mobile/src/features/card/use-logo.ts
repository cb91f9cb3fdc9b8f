import { toBase64 } from '@exodus/bytes/base64.js';
import { logoPath } from '@mileage/core/card/api';
import type { Logo } from '@mileage/core/card/face';
import { Id } from '@mileage/core/id';
import { checkPictureSize, UPLOAD_TYPE } from '@mileage/core/receipts/api';
import { skipToken, useQuery } from '@tanstack/react-query';
import { Image } from 'react-native';
import { z } from 'zod';
import { localSetting } from '../../db/store';
import { useApi, useBooks, useBusiness, useDevice, useStore } from '../../runtime';
import { syncOrThrow } from '../sync/sync-or-throw';

const UPLOADED_SIDE = 1024;
const UPLOAD_TIMEOUT_MS = 120_000;

const KeptLogo = z.object({ id: Id, uri: z.string(), aspect: z.number() }).nullable();

/** The last logo that this phone fetched for a business, so that its card shows whole offline. */
const keptLogo = (businessId: Id) => localSetting(`logo.${businessId}`, KeptLogo, null);

const aspectOf = (uri: string) =>
  new Promise<number>((resolve, reject) =>
    Image.getSize(uri, (width, height) => resolve(width / height), reject),
  );

/** The logo as the server prepared it for the public page. Null while it can't be had. */
export function useLogo(logoId: Id | null): Logo | null {
  const store = useStore();
  const api = useApi();
  const businessId = useBusiness().id;

  async function load(id: Id) {
    const kept = await store.local(keptLogo(businessId));
    if (kept?.id === id) return kept;
    const uri = `data:image/png;base64,${toBase64(await api.transfer(logoPath(businessId, id)))}`;
    const logo = { id, uri, aspect: await aspectOf(uri) };
    await store.setLocal(keptLogo(businessId), logo);
    return logo;
  }

  const { data = null } = useQuery({
    queryKey: ['logo', businessId, logoId],
    queryFn: logoId ? () => load(logoId) : skipToken,
    networkMode: 'always',
    staleTime: Infinity,
  });
  return data;
}

/** Lets the owner pick a picture, and uploads it. Gives its id, or null if they cancel. */
export function usePickLogo() {
  const { pictures } = useDevice();
  const { store, sync } = useBooks();
  const api = useApi();
  const businessId = useBusiness().id;

  return async (): Promise<Id | null> => {
    const [photo] = await pictures.pickPhotos(1);
    if (!photo) return null;
    try {
      checkPictureSize(photo);
      const body = new Uint8Array(await pictures.toPng(photo, UPLOADED_SIDE));
      const logoId = store.newId();
      await syncOrThrow(sync);
      await api.transfer(logoPath(businessId, logoId), {
        method: 'PUT',
        contentType: UPLOAD_TYPE,
        body,
        timeoutMs: UPLOAD_TIMEOUT_MS,
      });
      return logoId;
    } finally {
      pictures.discard(photo);
    }
  };
}

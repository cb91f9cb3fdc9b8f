import type { ReviewCard, SignFormat } from '@mileage/core/card/review-card';
import { useBusiness, useDevice } from '../../runtime';

// The libraries that make the files are large, so they load when first wanted.
const makers = () => import('./files');

export function useShare() {
  const { files, clock } = useDevice();
  const business = useBusiness();
  return {
    code: async (url: string, title: string) =>
      files.share((await makers()).codeFile(url, business.name, title)),
    sign: async (card: ReviewCard, format: SignFormat) =>
      files.share((await makers()).signFile({ ...card, format, createdAt: clock.now() })),
  };
}

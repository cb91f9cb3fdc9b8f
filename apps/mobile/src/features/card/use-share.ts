import type { ReviewCard, SignFormat } from '@mileage/core/card/review-card';
import { useBusiness, useDevice } from '../../runtime';
import { loadMakers } from '../exports/pdf/load-makers';

export function useShare() {
  const { files, clock } = useDevice();
  const business = useBusiness();
  return {
    code: async (url: string, title: string) =>
      files.share((await loadMakers()).codeFile(url, business.name, title)),
    sign: async (card: ReviewCard, format: SignFormat) =>
      files.share((await loadMakers()).signFile({ ...card, format, createdAt: clock.now() })),
  };
}

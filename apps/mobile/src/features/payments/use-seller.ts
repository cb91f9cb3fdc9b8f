import { createReaderToken } from '@mileage/core/payments/api';
import type { Seller } from '../../device/card-reader';
import { useApi, useBusiness } from '../../runtime';

export function useSeller(): Seller {
  const api = useApi();
  const { id, name, region } = useBusiness();
  const fetchToken = async () => (await api.call(createReaderToken, { businessId: id })).token;
  return { id, name, region, fetchToken };
}

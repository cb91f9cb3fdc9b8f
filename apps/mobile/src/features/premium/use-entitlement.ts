import { getEntitlement } from '@mileage/core/premium/api';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useApi, useLive, useStore } from '../../runtime';
import { checkEntitlement, readEntitlement } from './entitlement';

/** The cached answer, which is checked again as the screen comes into view. */
export function useEntitlement() {
  const api = useApi();
  const store = useStore();
  useQuery({
    queryKey: [getEntitlement.path],
    queryFn: () => checkEntitlement(api, store),
    subscribed: useIsFocused(),
    retry: false,
  });
  return useLive(readEntitlement).data;
}

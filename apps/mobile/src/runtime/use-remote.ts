import type { Route } from '@mileage/core/api/route';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { z } from 'zod';
import { useApi } from './context';

/** Reads from the server when the screen comes into view. Its cache key is `[route.path, input]`. */
export function useRemote<Input extends z.ZodType, Output extends z.ZodType>(
  route: Route<Input, Output>,
  input: z.input<Input>,
  options: { enabled?: boolean; refetchInterval?: number } = {},
) {
  const api = useApi();
  return useQuery({
    queryKey: [route.path, input],
    queryFn: ({ signal }) => api.call(route, input, { signal }),
    subscribed: useIsFocused(),
    // Offline, the screen says at once that it needs a connection.
    networkMode: 'always',
    retry: false,
    refetchOnReconnect: true,
    ...options,
  });
}

export { useBusiness, useBusinesses } from '../features/businesses/business-context';
export {
  useApi,
  useBooks,
  useDevice,
  useIsOnline,
  useRuntime,
  useSession,
  useStore,
  useToday,
} from './context';
export { useEdit } from './use-edit';
export { useLive } from './use-live';
export { usePaged } from './use-paged';
export { useRemote } from './use-remote';

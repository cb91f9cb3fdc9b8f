import { useStore } from 'zustand';
import { useBooks } from '../../runtime';

export function useTracking() {
  const { tracking } = useBooks();
  return { tracking, ...useStore(tracking.health) };
}

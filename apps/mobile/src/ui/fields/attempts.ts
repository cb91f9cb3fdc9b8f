import { create } from 'zustand';

/** Counts the tries to save a form. After each, the first error comes into view. */
export const useAttempts = create(() => ({ count: 0 }));

export const noteAttempt = () => useAttempts.setState(({ count }) => ({ count: count + 1 }));

import type { Secrets } from './secrets';

/** A browser has no keychain. Local storage is kept from other sites, but is not encrypted. */
export const expoSecrets: Secrets = {
  get: (name) => Promise.resolve(localStorage.getItem(name)),
  set: (name, value) => Promise.resolve(localStorage.setItem(name, value)),
  remove: (name) => Promise.resolve(localStorage.removeItem(name)),
};

import * as SecureStore from 'expo-secure-store';
import type { Secrets } from './secrets';

// A drive ends while the phone is locked in a pocket, and must still be saved.
const WHILE_LOCKED = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const expoSecrets: Secrets = {
  get: (name) => SecureStore.getItemAsync(name, WHILE_LOCKED),
  set: (name, value) => SecureStore.setItemAsync(name, value, WHILE_LOCKED),
  remove: (name) => SecureStore.deleteItemAsync(name, WHILE_LOCKED),
};

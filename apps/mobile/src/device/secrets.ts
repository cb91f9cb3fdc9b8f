/** Small values that outlive the app's process and that no other app can read. */
export interface Secrets {
  get: (name: string) => Promise<string | null>;
  set: (name: string, value: string) => Promise<void>;
  remove: (name: string) => Promise<void>;
}

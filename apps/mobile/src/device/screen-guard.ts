export interface ScreenGuard {
  /** While blocked, screenshots, recordings and the app switcher's preview show nothing. */
  setBlocked: (isBlocked: boolean) => Promise<void>;
}

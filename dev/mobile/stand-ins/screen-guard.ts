import type { ScreenGuard } from '@mileage/mobile/src/device/screen-guard';
import { createStore } from 'zustand';

export const screenGuardState = createStore(() => ({ isBlocked: false }));

/** A browser can't block a screenshot, so this only notes what a phone would do. */
export const notedScreenGuard: ScreenGuard = {
  setBlocked: (isBlocked) => Promise.resolve(screenGuardState.setState({ isBlocked })),
};

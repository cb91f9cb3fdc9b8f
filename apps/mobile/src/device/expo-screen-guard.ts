import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { ScreenGuard } from './screen-guard';

const FULL_BLUR = 1;

const setPreviewHidden = (isHidden: boolean) =>
  isHidden
    ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR)
    : ScreenCapture.disableAppSwitcherProtectionAsync();

export const expoScreenGuard: ScreenGuard = {
  async setBlocked(isBlocked) {
    // On Android, blocking capture also blanks the app switcher's preview.
    const isIos = Platform.OS === 'ios';
    // Both calls start at once, so a later request can't slip in between them.
    await Promise.all([
      isBlocked
        ? ScreenCapture.preventScreenCaptureAsync()
        : ScreenCapture.allowScreenCaptureAsync(),
      ...(isIos ? [setPreviewHidden(isBlocked)] : []),
    ]);
  },
};

import { Platform } from 'react-native';

const isIos = Platform.OS === 'ios';

/** The adapter and Expo's own JavaScript, over a stand-in for the native module. */
function guardOn(nativeModule) {
  const core = jest.requireMock('expo-modules-core');
  const original = core.requireNativeModule;
  jest
    .spyOn(core, 'requireNativeModule')
    .mockImplementation((name) => (name === 'ExpoScreenCapture' ? nativeModule : original(name)));
  return jest.requireActual('./expo-screen-guard').expoScreenGuard;
}

test('it blocks capture and hides the preview, and the last request wins', async () => {
  const phone = { isCaptureBlocked: false, isPreviewBlurred: false };
  const setting = (state) => async () => void Object.assign(phone, state);
  // Android's native module has no calls for the app switcher.
  const expoScreenGuard = guardOn({
    preventScreenCapture: setting({ isCaptureBlocked: true }),
    allowScreenCapture: setting({ isCaptureBlocked: false }),
    enableAppSwitcherProtection: isIos && setting({ isPreviewBlurred: true }),
    disableAppSwitcherProtection: isIos && setting({ isPreviewBlurred: false }),
  });

  await Promise.all([true, false, true].map(expoScreenGuard.setBlocked));
  expect(phone).toEqual({ isCaptureBlocked: true, isPreviewBlurred: isIos });

  await expoScreenGuard.setBlocked(false);
  expect(phone).toEqual({ isCaptureBlocked: false, isPreviewBlurred: false });
});

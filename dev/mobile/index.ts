import '@expo/metro-runtime';
import { createApp } from '@mileage/mobile/src/create-app';
import type { Device } from '@mileage/mobile/src/device/device';
import { expoDatabases } from '@mileage/mobile/src/device/expo-databases';
import { expoFilePicker } from '@mileage/mobile/src/device/expo-file-picker';
import { expoFileSharer } from '@mileage/mobile/src/device/expo-file-sharer';
import { expoPictures } from '@mileage/mobile/src/device/expo-pictures';
import { expoSecrets } from '@mileage/mobile/src/device/expo-secrets';
import { registerRootComponent } from 'expo';
import { router } from 'expo-router';
import { serverUrl, setClockOffset } from './dev-server';
import { location, locationState, takeDrive } from './drive';
import { notifications } from './notify';
import { withDevPanel } from './panel/with-dev-panel';
import { skipOnboarding } from './skip-onboarding';
import { appStore } from './stand-ins/app-store';
import { bankSignIn } from './stand-ins/bank-sign-in';
import { sheetCardReader } from './stand-ins/card-reader';
import { movableClock } from './stand-ins/clock';
import { networkState, switchableNetwork } from './stand-ins/network';
import { notedScreenGuard, screenGuardState } from './stand-ins/screen-guard';

const browser: Device = {
  appStore,
  bankSignIn,
  cardReader: sheetCardReader,
  clock: movableClock,
  databases: expoDatabases,
  filePicker: expoFilePicker,
  files: expoFileSharer(),
  location,
  network: switchableNetwork,
  screenGuard: notedScreenGuard,
  notifications,
  pictures: expoPictures,
  secrets: expoSecrets,
};

const { App, runtime } = createApp(browser, { serverUrl });

// For the browser's console and the browser tests.
const dev = {
  runtime,
  router,
  screenGuardState,
  skipOnboarding,
  setClockOffset,
  networkState,
  locationState,
  takeDrive: () => takeDrive(runtime),
};
Object.assign(globalThis, { dev });

registerRootComponent(withDevPanel(App, runtime));

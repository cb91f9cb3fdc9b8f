import { registerRootComponent } from 'expo';
import { z } from 'zod';
import { createApp } from './src/create-app';
import type { Device } from './src/device/device';
import { eraseLeftovers } from './src/device/erase-leftovers';
import { expoClock } from './src/device/expo-clock';
import { expoDatabases } from './src/device/expo-databases';
import { expoFilePicker } from './src/device/expo-file-picker';
import { expoFileSharer } from './src/device/expo-file-sharer';
import { expoLocation } from './src/device/expo-location';
import { expoNetwork } from './src/device/expo-network';
import { expoScreenGuard } from './src/device/expo-screen-guard';
import { expoNotifications } from './src/device/expo-notifications';
import { expoPictures } from './src/device/expo-pictures';
import { expoSecrets } from './src/device/expo-secrets';
import { plaidSignIn } from './src/device/plaid-sign-in';
import { revenueCatStore } from './src/device/revenuecat-store';
import { stripeCardReader } from './src/device/stripe-card-reader';

const serverUrl = z
  .url({ protocol: /^https$/, error: 'Build with EXPO_PUBLIC_SERVER_URL set to an HTTPS address' })
  .parse(process.env.EXPO_PUBLIC_SERVER_URL);

const phone: Device = {
  appStore: revenueCatStore({
    iosKey: process.env.EXPO_PUBLIC_REVENUECAT_IOS_KEY,
    androidKey: process.env.EXPO_PUBLIC_REVENUECAT_ANDROID_KEY,
    termsUrl: process.env.EXPO_PUBLIC_TERMS_URL,
    privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL,
  }),
  bankSignIn: plaidSignIn,
  cardReader: stripeCardReader(),
  clock: expoClock,
  databases: expoDatabases,
  filePicker: expoFilePicker,
  files: expoFileSharer(),
  location: expoLocation(),
  network: expoNetwork,
  screenGuard: expoScreenGuard,
  notifications: expoNotifications(),
  pictures: expoPictures,
  secrets: expoSecrets,
};

eraseLeftovers(expoClock.now());
registerRootComponent(createApp(phone, { serverUrl: new URL(serverUrl).origin }).App);

import { Language } from '@mileage/core/language';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { ExpoRoot } from 'expo-router';
import { memo } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Device } from './device/device';
import { activateLanguage } from './i18n/activate';
import { RuntimeContext } from './runtime/context';
import { createRuntime } from './runtime/runtime';
import { Appearance } from './ui/appearance';

const routes = require.context('./app');

const phoneLanguage = () =>
  getLocales()
    .map(({ languageCode }) => Language.safeParse(languageCode).data)
    .find(Boolean) ?? 'en';

/** Starts the app on `device`. It runs from this moment, whether or not `App` is ever shown. */
export function createApp(device: Device, { serverUrl }: { serverUrl: string }) {
  const language = phoneLanguage();
  const runtime = createRuntime({ device, serverUrl, language, newId: randomUUID });

  activateLanguage(language);
  runtime.account.state.subscribe((now, before) => {
    if (now.language !== before.language) activateLanguage(now.language);
  });
  runtime.state.subscribe(({ isOnline }) => onlineManager.setOnline(isOnline));
  const tellSync = async () =>
    (await runtime.books())?.sync.setInView(AppState.currentState !== 'background');
  AppState.addEventListener('change', (status) => {
    tellSync().catch(console.warn);
    focusManager.setFocused(status === 'active');
    if (status === 'active') runtime.wake();
  });
  tellSync().then(runtime.wake, console.warn);

  // Rendering `ExpoRoot` again would remount every screen.
  const App = memo(function App() {
    return (
      <RuntimeContext value={runtime}>
        <GestureHandlerRootView>
          <Appearance>
            <ExpoRoot context={routes} />
          </Appearance>
        </GestureHandlerRootView>
      </RuntimeContext>
    );
  });

  return { App, runtime };
}

import { useLingui } from '@lingui/react/macro';
import { reloadAppAsync } from 'expo';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { use } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime';
import { Button, LoadingScreen, SchemeContext, StepScreen, useColors } from '../../ui';
import { Overlays } from '../../ui/overlays';
import { FocusedScreenGuard } from '../screen-guard/focused-screen-guard';

function Routes() {
  const { t } = useLingui();
  const runtime = useRuntime();
  switch (useStore(runtime.state, ({ status }) => status)) {
    case 'starting':
      return <LoadingScreen />;
    case 'failed':
      return (
        <StepScreen
          title={t`Your books didn’t open`}
          message={t`Nothing has been deleted. Check that the phone has free space and the latest version of the app.`}
        >
          <Button label={t`Try again`} onPress={runtime.books} />
        </StepScreen>
      );
    case 'elsewhere':
      return (
        <StepScreen
          title={t`Open in another tab`}
          message={t`Your books can be open in one tab at a time.`}
        >
          <Button label={t`Use them here`} onPress={reloadAppAsync} />
        </StepScreen>
      );
    case 'ready':
      return <Stack screenOptions={{ headerShown: false }} />;
  }
}

export function RootLayout() {
  const base = use(SchemeContext) === 'dark' ? DarkTheme : DefaultTheme;
  const background = useColors().paper;
  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background } }}>
      <StatusBar />
      <FocusedScreenGuard />
      <Routes />
      <Overlays />
    </ThemeProvider>
  );
}

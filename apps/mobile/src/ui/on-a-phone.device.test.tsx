// What a browser can't show of the shared parts.
import { i18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import { act, render, screen } from '@testing-library/react-native';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Text } from './text';
import { TextScaleContext } from './theme';
import { ToastBar } from './toast';
import { showToast } from './toast-store';

test('on Android, a line stops growing when its letters do', () => {
  render(
    <TextScaleContext value={2}>
      <Text maxFontSizeMultiplier={1.1}>Limited</Text>
      <Text>Free</Text>
    </TextScaleContext>,
  );
  const lineOf = (words) => StyleSheet.flatten(screen.getByText(words).props.style).lineHeight;
  expect([lineOf('Limited'), lineOf('Free')]).toEqual([Platform.select({ ios: 23 }), 23]);
});

test('a failure puts away the keyboard that would hide it', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  i18n.loadAndActivate({ locale: 'en', messages: {} });
  render(
    <I18nProvider i18n={i18n}>
      <SafeAreaInsetsContext value={{ bottom: 0 }}>
        <ToastBar />
      </SafeAreaInsetsContext>
    </I18nProvider>,
  );
  act(() => showToast({ message: 'Saved' }));
  expect(dismiss).not.toHaveBeenCalled();
  act(() => showToast({ message: 'Not saved', isError: true }));
  expect(dismiss).toHaveBeenCalled();
});

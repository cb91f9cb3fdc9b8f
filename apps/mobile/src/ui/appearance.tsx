import { Archivo_400Regular } from '@expo-google-fonts/archivo/400Regular';
import { Archivo_600SemiBold } from '@expo-google-fonts/archivo/600SemiBold';
import { Archivo_800ExtraBold } from '@expo-google-fonts/archivo/800ExtraBold';
import { i18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useSystemTextScale } from './text-size';
import { SchemeContext, TextScaleContext } from './theme';

/** Provides the fonts, the text size, the colour scheme and the language. */
export function Appearance({ children }: { children: ReactNode }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const textScale = useSystemTextScale();
  const [areFontsLoaded, fontError] = useFonts({
    Archivo_400Regular,
    Archivo_600SemiBold,
    Archivo_800ExtraBold,
  });
  if (!areFontsLoaded && !fontError) return null;
  return (
    <SchemeContext value={scheme}>
      <TextScaleContext value={textScale}>
        <I18nProvider i18n={i18n}>{children}</I18nProvider>
      </TextScaleContext>
    </SchemeContext>
  );
}

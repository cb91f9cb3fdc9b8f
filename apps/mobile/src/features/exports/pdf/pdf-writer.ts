import './text-decoder';
import { Archivo_400Regular } from '@expo-google-fonts/archivo/400Regular';
import { Archivo_600SemiBold } from '@expo-google-fonts/archivo/600SemiBold';
import { Archivo_800ExtraBold } from '@expo-google-fonts/archivo/800ExtraBold';
import { NotoSansSC_400Regular } from '@expo-google-fonts/noto-sans-sc/400Regular';
import type { FontName } from '@mileage/core/export/pdf/fonts';
import { pdfWriter } from '@mileage/core/export/pdf/write-pdf';
import DejaVuSansCondensed from 'dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf';
import { readAsset } from './read-asset';

const FONT_FILES: Record<FontName, number> = {
  regular: Archivo_400Regular,
  semibold: Archivo_600SemiBold,
  extrabold: Archivo_800ExtraBold,
  extended: DejaVuSansCondensed,
  chinese: NotoSansSC_400Regular,
};

export const loadFont = (name: FontName) => readAsset(FONT_FILES[name]);

export const writePdf = pdfWriter(loadFont);

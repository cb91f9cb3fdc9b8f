import './plural-rules';
import { i18n, type Messages } from '@lingui/core';
import type { Language } from '@mileage/core/language';

const catalogs = require.context('..', true, /\.po$/);

export function activateLanguage(language: Language) {
  for (const path of catalogs.keys().filter((key) => key.endsWith(`/${language}.po`))) {
    i18n.load(language, catalogs<{ messages: Messages }>(path).messages);
  }
  i18n.activate(language);
}

import { z } from 'zod';

export const LANGUAGES = ['en', 'fr', 'es'] as const;
export const Language = z.enum(LANGUAGES);
export type Language = z.infer<typeof Language>;

/** Wording for documents, mail and pages. A missing translation is a type error. */
export type Translated<Words = string> = Record<Language, Words>;

/** The North American variety of each language, for numbers and dates. */
export const LOCALES: Translated = { en: 'en-US', fr: 'fr-CA', es: 'es-US' };

export const LANGUAGE_NAMES: Translated = { en: 'English', fr: 'Français', es: 'Español' };

/** Builds a value the first time a language needs it. `Intl` formatters are slow to create. */
export function perLanguage<Value>(build: (locale: string) => Value) {
  const built: Partial<Translated<Value>> = {};
  return (language: Language): Value => (built[language] ??= build(LOCALES[language]));
}

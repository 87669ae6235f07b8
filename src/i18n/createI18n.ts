import { createInstance, type i18n as I18n } from 'i18next';

import { formatInteger } from '@/lib/integers';
import type { Language } from '@/lib/language';

import { en, type Translations } from './en';
import { zh } from './zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}

/** Each language is named in itself, so that it can be found from the other. */
export const LANGUAGE_NAMES: Record<Language, string> = { zh: '中文', en: 'English' };

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { en: { translation: en }, zh: { translation: zh } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter?.add('integer', formatInteger);
  return i18n;
}

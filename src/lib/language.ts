export const LANGUAGES = ['zh', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** Returns the first supported language among the device's preferences, or English. */
export function selectLanguage(preferredLanguageCodes: (string | null)[]): Language {
  return preferredLanguageCodes.find(isLanguage) ?? 'en';
}

export const LANGUAGES = ['zh', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Returns the first supported language among the device's preferences, or English. */
export function selectLanguage(preferredLanguageCodes: (string | null)[]): Language {
  const code = preferredLanguageCodes.find((code) => code === 'zh' || code === 'en');
  return code ?? 'en';
}

export const LANGUAGES = ['en', 'de', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Returns the first supported code of `preferredLanguageCodes`, else English. */
export function selectSupportedLanguage(
  preferredLanguageCodes: readonly string[],
): Language {
  return preferredLanguageCodes.find(isSupportedLanguage) ?? 'en';
}

function isSupportedLanguage(languageCode: string): languageCode is Language {
  return LANGUAGES.some(language => language === languageCode);
}

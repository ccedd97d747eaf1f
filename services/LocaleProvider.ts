export interface LocaleProvider {
  /** ISO 639-1 codes of the system languages, most preferred first. */
  getLanguageCodes(): string[];
}

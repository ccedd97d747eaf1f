import type {ParseKeys} from 'i18next';
import type {en} from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export type TranslationKey = ParseKeys;

/** The keys of the English `Source`, plus the `_many` plural forms of French. */
export type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string
    ? string
    : Translation<Source[Key]>;
} & {
  [
    Key in keyof Source as Key extends `${infer Base}_other`
      ? `${Base}_many`
      : never
  ]?: string;
};

import type {ColorName} from '../../assets/palette';

export const BUTTON_VARIANTS = {
  primary: {background: 'primary', foreground: 'onPrimary'},
  tonal: {background: 'accentBackground', foreground: 'accent'},
  danger: {background: 'error', foreground: 'onError'},
  /** Stands on the header or the map, with a shadow. */
  elevated: {background: 'card', foreground: 'accent'},
} satisfies Record<string, {background: ColorName; foreground: ColorName}>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;

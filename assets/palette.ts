export const LIGHT_PALETTE = {
  headerStart: '#028391',
  headerEnd: '#055083',
  onHeader: '#FFFFFF',
  background: '#F3F6F8',
  card: '#FFFFFF',
  border: '#DCE3E8',
  text: '#071952',
  secondaryText: '#55636E',
  placeholder: '#6B7883',
  accent: '#027582',
  accentBackground: '#E1F2F4',
  primary: '#055083',
  onPrimary: '#FFFFFF',
  success: '#1B7A3A',
  successBackground: '#E3F5E8',
  warning: '#8A5300',
  warningBackground: '#FFF3D6',
  error: '#C62828',
  errorBackground: '#FDECEA',
  onError: '#FFFFFF',
  favourite: '#E09A00',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
  headerStart: '#04505C',
  headerEnd: '#072A4D',
  onHeader: '#FFFFFF',
  background: '#0B151E',
  card: '#15222E',
  border: '#273846',
  text: '#EAF2F6',
  secondaryText: '#9FB0BC',
  placeholder: '#7C8D9A',
  accent: '#5FD0DC',
  accentBackground: '#123942',
  primary: '#5FD0DC',
  onPrimary: '#06222A',
  success: '#7FD99A',
  successBackground: '#14331F',
  warning: '#FFCB66',
  warningBackground: '#3A2E12',
  error: '#FF8A80',
  errorBackground: '#3D1B1B',
  onError: '#2B0806',
  favourite: '#FFCB66',
};

/** A colour that has a matching `${tone}Background`. */
export type Tone = 'accent' | 'success' | 'warning' | 'error';

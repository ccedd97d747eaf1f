/** Usage notes that several tables share. */
import type {LocalizedText} from '../../../domain/codeTables/types';

export const BRAILLE_DIGITS_NOTE: LocalizedText = {
  en: 'After the number sign #, A to J read as digits until the next space.',
  de: 'Nach dem Zahlzeichen # stehen A bis J bis zum nächsten Leerzeichen für Ziffern.',
  fr: 'Après le signe numérique #, A à J valent des chiffres jusqu’à l’espace suivante.',
};

/** Usage notes that several tables share. */
import type {LocalizedText} from '../../../domain/codeTables/types';

export const BRAILLE_DIGITS_NOTE: LocalizedText = {
  en: 'After the number sign #, A to J read as digits until the next space.',
  de: 'Nach dem Zahlzeichen # stehen A bis J bis zum nächsten Leerzeichen für Ziffern.',
  fr: 'Après le signe numérique #, A à J valent des chiffres jusqu’à l’espace suivante.',
};

export const ADDITIVE_NOTE: LocalizedText = {
  en: 'Add up the values of the signs that make one number.',
  de: 'Zähle die Werte aller Zeichen einer Zahl zusammen.',
  fr: 'Additionnez les valeurs des signes qui forment un nombre.',
};

export const MULTIPLICATIVE_NOTE: LocalizedText = {
  en: 'A digit before 10, 100 or 1000 multiplies it: 4 10 7 is 47.',
  de: 'Eine Ziffer vor 10, 100 oder 1000 wird damit multipliziert: 4 10 7 ist 47.',
  fr: 'Un chiffre placé devant 10, 100 ou 1000 le multiplie : 4 10 7 vaut 47.',
};

export const SYLLABARY_NOTE: LocalizedText = {
  en: 'Each sign is a syllable, so not every word can be written.',
  de: 'Jedes Zeichen ist eine Silbe, daher lässt sich nicht jedes Wort schreiben.',
  fr: 'Chaque signe est une syllabe ; certains mots ne peuvent donc pas s’écrire.',
};

export const DINGBAT_NOTE: LocalizedText = {
  en: 'The pictures are those of the font, drawn in a slightly different style.',
  de: 'Die Bilder entsprechen der Schriftart, sind aber etwas anders gezeichnet.',
  fr: 'Les images sont celles de la police, dans un style un peu différent.',
};

export const NEEDLE_NOTE: LocalizedText = {
  en: 'Each stroke is one swing of the needle to the left or right.',
  de: 'Jeder Strich ist ein Ausschlag der Nadel nach links oder rechts.',
  fr: 'Chaque trait est une déviation de l’aiguille vers la gauche ou la droite.',
};

export const ISOLATED_FORMS_NOTE: LocalizedText = {
  en: 'Letters are shown on their own. Inside a word they join and change shape.',
  de: 'Die Buchstaben stehen hier einzeln. Im Wort verbinden sie sich und ändern ihre Form.',
  fr: 'Les lettres sont montrées isolées. Dans un mot, elles se lient et changent de forme.',
};

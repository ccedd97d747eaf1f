import type {symbolSearch as source} from '../en/symbolSearch';
import type {Translation} from '../types';

export const symbolSearch: Translation<typeof source> = {
  title: 'Symbol zeichnen',
  subtitle: 'Welcher Code ist das?',
  pad: 'Zeichenfläche',
  firstPlaceholder: 'Zeichne hier ein Symbol',
  nextPlaceholder: 'Zeichne noch ein Symbol des Codes',
  symbols: 'Deine Symbole',
  emptySymbol: 'Symbol {{position}}, leer',
  drawnSymbol_one: 'Symbol {{position}}, {{count}} Strich',
  drawnSymbol_other: 'Symbol {{position}}, {{count}} Striche',
  undo: 'Rückgängig',
  clear: 'Dieses Symbol löschen',
  next: 'Nächstes',
  restart: 'Alle Symbole löschen',
  tips: {
    linesTitle: 'Einfache Linien genügen',
    linesMessage: 'Zeichne das Symbol aufrecht. Tippe für einen Punkt.',
    symbolsTitle: 'Bis zu drei Symbole',
    symbolsMessage: 'Jedes grenzt die Suche weiter ein.',
  },
  rankingQuality: {
    close: 'Beste Treffer',
    ambiguous: 'Viele Treffer. Versuche ein anderes Symbol.',
    weak: 'Kein guter Treffer. Diese sind am ähnlichsten.',
  },
  readsAs: 'steht für',
  bestMatch: 'Bester Treffer: {{name}}',
  colorCodes: {
    title: 'Besteht der Code aus Farben?',
    colors: 'Farbcodes ansehen',
    flags: 'Flaggen und Signale ansehen',
  },
};

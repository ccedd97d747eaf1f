import type {symbolSearch as source} from '../en/symbolSearch';
import type {Translation} from '../types';

export const symbolSearch: Translation<typeof source> = {
  title: 'Dessiner un symbole',
  subtitle: 'Trouvez de quel code il s’agit',
  pad: 'Zone de dessin',
  firstPlaceholder: 'Dessinez un symbole ici',
  nextPlaceholder: 'Dessinez un autre symbole du code',
  symbols: 'Vos symboles',
  emptySymbol: 'Symbole {{position}}, vide',
  drawnSymbol_one: 'Symbole {{position}}, {{count}} trait',
  drawnSymbol_many: 'Symbole {{position}}, {{count}} de traits',
  drawnSymbol_other: 'Symbole {{position}}, {{count}} traits',
  undo: 'Annuler',
  clear: 'Effacer ce symbole',
  next: 'Suivant',
  restart: 'Effacer tous les symboles',
  tips: {
    linesTitle: 'De simples traits suffisent',
    linesMessage:
      'Dessinez le symbole à l’endroit. Touchez pour faire un point.',
    symbolsTitle: 'Jusqu’à trois symboles',
    symbolsMessage: 'Chacun affine la recherche.',
  },
  rankingQuality: {
    close: 'Meilleurs résultats',
    ambiguous: 'Plusieurs tables conviennent. Essayez un autre symbole.',
    weak: 'Rien de très ressemblant. Voici les plus proches.',
  },
  readsAs: 'se lit',
  bestMatch: 'Meilleur résultat\u00a0: {{name}}',
  colorCodes: {
    title: 'Le code est fait de couleurs\u00a0?',
    colors: 'Voir les codes couleur',
    flags: 'Voir les pavillons et signaux',
  },
};

import type {tools as source} from '../en/tools';
import type {Translation} from '../types';
import {numberTools} from './numberTools';
import {textTools} from './textTools';

export const tools: Translation<typeof source> = {
  list: {
    subtitle: 'Pour résoudre sur place',
    search: 'Rechercher un outil',
    groups: {
      coordinates: 'Coordonnées',
      text: 'Textes et codes',
      numbers: 'Nombres',
    },
    multiCacheKeywords:
      'Multi-Cache projets formule variables calculatrice étapes finale listing',
    noMatchTitle: 'Aucun outil trouvé',
    noMatchMessage:
      'Essayez un autre mot. Si vous ne connaissez pas le code, le décodage auto peut le chercher.',
    openAutoDecode: 'Ouvrir le décodage auto',
  },
  shared: {
    input: 'Saisie',
    number: 'Nombre',
    alphabet: 'Alphabet',
    coordinate: 'Coordonnées',
    direction: 'Sens',
    decode: 'Décoder',
    encode: 'Encoder',
    howItWorks: 'Mode d’emploi',
    tryExample: 'Essayer un exemple',
    showAll: 'Afficher les {{length}} caractères',
    clipboardEmpty: 'Aucun texte à coller.',
    quotation: '«\u00a0{{text}}\u00a0»',
    unknown: {
      decode:
        'Un point d’interrogation remplace ce qui n’existe pas dans ce code\u00a0: {{tokens}}',
      encode: 'Omis, faute de signe dans ce code\u00a0: {{tokens}}',
    },
    bases: {
      binary: 'Binaire',
      octal: 'Octal',
      decimal: 'Décimal',
      hex: 'Hexadécimal',
    },
    notAnInteger: 'Saisissez un nombre entier, en chiffres.',
    outOfRange: 'Saisissez un nombre de {{min}} à {{max}}.',
  },
  autoDecode: {
    title: 'Décodage auto',
    subtitle: 'Pour trouver de quel code il s’agit',
    keywords: 'code inconnu identifier détecter mystery envers',
    input: 'Code inconnu',
    emptyTitle: 'Quel est ce code\u00a0?',
    emptyMessage:
      'Saisissez-le ou collez-le. Tous les codes sans clé sont essayés, seuls et par deux.',
    pending: 'Essai de tous les codes…',
    noResultTitle: 'Rien de lisible',
    noResultMessage:
      'Aucun résultat ne ressemble à du français, de l’anglais, de l’allemand ou à des coordonnées. Vérifiez la saisie ou ajoutez du texte. Le code demande peut-être une clé.',
    tryVigenere: 'Essayer Vigenère avec une clé',
    isPlaintext: 'Ce texte est déjà lisible sans décodage.',
    bestMatch: 'Le plus probable',
    openTool: 'Ouvrir l’outil',
    caesar: 'César · décalage {{shift}}',
    reversed: 'À l’envers',
  },
  ...textTools,
  ...numberTools,
};

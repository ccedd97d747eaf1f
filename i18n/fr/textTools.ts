import type {textTools as source} from '../en/textTools';
import type {Translation} from '../types';

export const textTools: Translation<typeof source> = {
  rotation: {
    title: 'Rotation',
    subtitle: 'ROT13 et autres décalages',
    keywords: 'ROT5 ROT13 ROT18 ROT47 César Caesar décalage indice',
    help: 'Chaque lettre avance du même nombre de rangs dans l’alphabet. Les indices de caches sont en ROT13. Si vous ignorez le décalage, parcourez la liste des 25.',
    variant: 'Variante',
    variants: {
      rot13: 'ROT13 (lettres)',
      rot5: 'ROT5 (chiffres)',
      rot18: 'ROT18 (lettres, chiffres)',
      rot47: 'ROT47 (ASCII)',
      caesar: 'César (décalage au choix)',
    },
    shift: 'Décalage',
    decreaseShift: 'Diminuer le décalage',
    increaseShift: 'Augmenter le décalage',
    allShifts: 'Les 25 décalages',
  },
  morse: {
    title: 'Morse',
    subtitle: 'Points et traits, dans les deux sens',
    keywords: 'code points traits télégraphe SOS',
    help: 'Une espace sépare les lettres, une barre oblique sépare les mots.',
    keys: {
      dot: 'Point',
      dash: 'Trait',
      letterGap: 'Lettre',
      wordGap: 'Mot',
      backspace: 'Retour arrière',
    },
  },
  letterValues: {
    title: 'Nombres, lettres',
    subtitle: 'Valeur des lettres et des mots',
    keywords: 'A1Z26 alphabet valeur mot rang somme racine numérique produit',
    help: {
      toNumbers:
        'Les lettres valent de A = 1 à Z = 26. Les chiffres, les espaces et la ponctuation ne comptent pas.',
      toLetters:
        'Séparez les nombres par des espaces, des virgules ou des tirets, et les mots par une barre oblique.',
    },
    modes: {
      toNumbers: 'En nombres',
      toLetters: 'En lettres',
    },
    scheme: 'Numérotation',
    schemes: {
      a1: 'A = 1 à Z = 26',
      a0: 'A = 0 à Z = 25',
      a26: 'A = 26 à Z = 1',
    },
    accentMode: 'Valeur de Ä, Ö, Ü et ß',
    accentModes: {
      base: 'Ä=A',
      expanded: 'Ä=AE',
      appended: 'Ä=27 … ß=30',
    },
    noLetters:
      'Aucune lettre à compter. Pour lire des nombres, choisissez «\u00a0En lettres\u00a0».',
    sum: 'Somme',
    digitSum: 'Somme des chiffres',
    digitalRoot: 'Racine numérique',
    alternatingSum: 'Somme alternée',
    product: 'Produit',
    values: 'Valeurs',
    letterCount_one: '{{count}} lettre',
    letterCount_many: '{{count}} de lettres',
    letterCount_other: '{{count}} lettres',
    firstLetters: 'Les {{shownCount}} premières lettres sur {{totalCount}}',
  },
  ascii: {
    title: 'ASCII',
    subtitle: 'Les caractères et leurs codes',
    keywords:
      'Unicode codes caractères binaire octal décimal hexadécimal octets',
    help: 'Chaque caractère a un numéro\u00a0: A vaut 65. Séparez les codes par des espaces, des virgules ou des retours à la ligne. En binaire et en hexadécimal, ils peuvent être accolés.',
    base: 'Codes en',
    digits: {
      binary: '0 et 1',
      octal: '0 à 7',
      decimal: '0 à 9',
      hex: '0 à 9 et A à F',
    },
    errors: {
      'invalid-digits':
        '{{token}} n’est pas un code valide. N’utilisez que {{digits}}.',
      'incomplete-byte': '{{token}} a un chiffre en moins ou en trop.',
      'unassigned-code':
        'Aucun caractère n’a le code {{token}}. Manque-t-il une espace\u00a0?',
    },
  },
  vigenere: {
    title: 'Vigenère',
    subtitle: 'Des décalages selon un mot-clé',
    keywords: 'chiffre clé mot de passe polyalphabétique',
    help: 'Chaque lettre de la clé décale une lettre du texte\u00a0: A de 0, B de 1, etc. La clé se répète, et seules les lettres de A à Z changent.',
    key: 'Clé',
    missingKey: 'Saisissez la clé pour voir le résultat.',
    invalidKey:
      'La clé ne doit contenir que des lettres. Retirez «\u00a0{{character}}\u00a0».',
  },
  atbash: {
    title: 'Atbash',
    subtitle: 'L’alphabet à l’envers',
    keywords: 'chiffre miroir alphabet inversé',
    help: 'A devient Z, B devient Y, etc. La même opération décode et encode.',
  },
  base64: {
    title: 'Base64',
    subtitle: 'Du texte écrit avec 64 signes',
    keywords: 'encodage MIME b64',
    help: 'Le Base64 mêle majuscules, minuscules et chiffres, et finit souvent par =. La casse compte.',
    errors: {
      'invalid-character':
        '«\u00a0{{character}}\u00a0» n’a pas sa place ici. Le Base64 utilise des lettres, des chiffres, + et /, et = seulement à la fin.',
      'invalid-length':
        'Un caractère manque ou est en trop. Le Base64 va par groupes de quatre.',
      'binary-data':
        'Cela ne donne pas de texte. Vérifiez les majuscules et les minuscules\u00a0; il peut aussi s’agir d’un fichier.',
    },
  },
  bacon: {
    title: 'Bacon',
    subtitle: 'Cinq A ou B par lettre',
    keywords: 'chiffre bilitère AB cinq bits',
    help: 'Chaque lettre est un groupe de cinq signes de deux sortes, par exemple gras et maigre. Notez-les A et B, ou 0 et 1.',
    alphabets: {
      '24': '24 lettres (I=J, U=V)',
      '26': '26 lettres',
    },
    inverted: 'A et B inversés',
  },
  polybius: {
    title: 'Polybe',
    subtitle: 'Ligne et colonne dans un carré',
    keywords: 'Polybius carré grille chiffre',
    help: 'Chaque paire de chiffres est une lettre\u00a0: d’abord la ligne, puis la colonne. Un mot-clé place ses lettres au début du carré.',
    sizes: {
      '5': '5 × 5 (I=J)',
      '6': '6 × 6 (avec chiffres)',
    },
    keyword: 'Mot-clé (facultatif)',
    square: 'Carré',
  },
  phoneKeypad: {
    title: 'Clavier de téléphone',
    subtitle: 'Les SMS sur touches numériques',
    keywords: 'portable SMS multi-tap T9 touches',
    help: 'On appuie une fois sur une touche pour sa première lettre, deux fois pour la deuxième, etc. Mettez une espace entre les lettres\u00a0; 0 sépare les mots.',
    singleTap: 'Un chiffre par lettre',
    keys: 'Touches',
  },
};

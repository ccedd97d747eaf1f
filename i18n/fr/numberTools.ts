import type {numberTools as source} from '../en/numberTools';
import type {Translation} from '../types';

export const numberTools: Translation<typeof source> = {
  primes: {
    title: 'Nombres premiers',
    subtitle: 'Tester, factoriser et chercher',
    keywords: 'facteurs factoriser décomposition primalité suivant',
    mode: 'Opération',
    index: 'Rang n',
    factorize: {
      name: 'Factoriser',
      help: 'Indique si un nombre est premier et donne ses facteurs premiers, jusqu’à mille milliards (12 zéros).',
      result: 'Facteurs premiers',
    },
    next: {
      name: 'Suivant',
      help: 'Trouve le nombre premier qui suit un nombre.',
      result: 'Nombre premier après {{value}}',
    },
    nth: {
      name: 'N-ième',
      help: 'Trouve un nombre premier d’après son rang, jusqu’au millionième. Le premier est 2.',
      result: 'Nombre premier de rang {{value}}',
    },
    isPrime: 'Premier',
    isNotPrime: 'Non premier',
    aboutZero:
      '0 ne se décompose pas en facteurs premiers, car tout autre nombre le divise.',
    aboutOne:
      '1 n’a pas de facteur premier. Un nombre premier a exactement deux diviseurs, et 1 n’en a qu’un.',
  },
  roman: {
    title: 'Chiffres romains',
    subtitle: 'De I à MMMCMXCIX, dans les deux sens',
    keywords: 'arabes latin année inscription',
    numeral: 'Chiffres romains',
    symbols: 'Symboles',
    errors: {
      'invalid-symbol':
        '«\u00a0{{symbol}}\u00a0» n’est pas un chiffre romain. Utilisez I, V, X, L, C, D et M.',
      'nonstandard-form':
        'Nombre romain non valide. {{value}} s’écrit {{numeral}}.',
      'numeral-out-of-range':
        'Les nombres romains vont de I (1) à MMMCMXCIX (3999).',
    },
  },
  numberSystems: {
    title: 'Bases numériques',
    subtitle: 'Toutes les bases de 2 à 36',
    keywords: 'numération binaire octal décimal hexadécimal',
    help: 'Saisissez un entier de 64 chiffres au plus. Après 9, les chiffres continuent de A à Z.',
    sourceBase: 'De la base',
    targetBase: 'En base',
    swap: 'Inverser les bases',
    result: 'En base {{base}}',
    errors: {
      'invalid-digit':
        '«\u00a0{{digit}}\u00a0» n’est pas un chiffre en base {{base}}. Utilisez 0 à {{highestDigit}}.',
      'too-many-digits':
        'Cela fait {{digitCount}} chiffres, pour une limite de {{maxDigitCount}}.',
    },
  },
  temperature: {
    title: 'Température',
    subtitle: 'Saisissez dans l’une des cinq échelles',
    keywords: 'degrés Celsius Fahrenheit Kelvin Rankine Réaumur',
    scales: {
      celsius: 'Celsius',
      fahrenheit: 'Fahrenheit',
      kelvin: 'Kelvin',
      rankine: 'Rankine',
      reaumur: 'Réaumur',
    },
    errors: {
      'invalid-number': 'Saisissez un nombre, par exemple 21,5 ou -4.',
      'ambiguous-separator':
        'Est-ce {{groupedValue}} ou un nombre décimal\u00a0? Retirez le séparateur ou ajoutez un 0 à la fin.',
      'below-absolute-zero':
        'Rien n’est plus froid que le zéro absolu, {{limit}}\u00a0{{unit}}.',
      'temperature-too-high': 'Saisissez au plus {{limit}}\u00a0{{unit}}.',
    },
  },
};

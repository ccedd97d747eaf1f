import type {numberTools as source} from '../en/numberTools';
import type {Translation} from '../types';

export const numberTools: Translation<typeof source> = {
  primes: {
    title: 'Primzahlen',
    subtitle: 'Prüfen, zerlegen und suchen',
    keywords: 'Primfaktoren Primfaktorzerlegung faktorisieren Teiler nächste',
    mode: 'Aufgabe',
    index: 'Position n',
    factorize: {
      name: 'Zerlegen',
      help: 'Zeigt, ob eine Zahl prim ist, und ihre Primfaktoren. Zahlen gehen bis zu einer Billion (12 Nullen).',
      result: 'Primfaktoren',
    },
    next: {
      name: 'Nächste',
      help: 'Findet die erste Primzahl nach einer Zahl.',
      result: 'Nächste Primzahl nach {{value}}',
    },
    nth: {
      name: 'n-te',
      help: 'Findet eine Primzahl anhand ihrer Position, bis zur millionsten. Die erste ist 2.',
      result: '{{value}}. Primzahl',
    },
    isPrime: 'Primzahl',
    isNotPrime: 'Keine Primzahl',
    aboutZero:
      '0 lässt sich nicht in Primfaktoren zerlegen, weil sie durch jede andere Zahl teilbar ist.',
    aboutOne:
      '1 hat keine Primfaktoren. Eine Primzahl hat genau zwei Teiler, die 1 nur einen.',
  },
  roman: {
    title: 'Römische Zahlen',
    subtitle: 'Von I bis MMMCMXCIX',
    keywords: 'arabisch Ziffern Jahreszahl Inschrift',
    numeral: 'Römische Zahl',
    symbols: 'Zeichen',
    errors: {
      'invalid-symbol':
        '„{{symbol}}“ ist kein römisches Zahlzeichen. Verwende I, V, X, L, C, D und M.',
      'nonstandard-form':
        'Keine gültige römische Zahl. {{value}} schreibt man {{numeral}}.',
      'numeral-out-of-range':
        'Römische Zahlen reichen von I (1) bis MMMCMXCIX (3999).',
    },
  },
  numberSystems: {
    title: 'Zahlenbasis',
    subtitle: 'Zahlensysteme von 2 bis 36',
    keywords: 'Zahlensysteme binär dual oktal dezimal hexadezimal',
    help: 'Gib eine ganze Zahl mit bis zu 64 Stellen ein. Nach der 9 geht es mit A bis Z weiter.',
    sourceBase: 'Von Basis',
    targetBase: 'Zu Basis',
    swap: 'Basen tauschen',
    result: 'In Basis {{base}}',
    errors: {
      'invalid-digit':
        '„{{digit}}“ ist in Basis {{base}} keine Ziffer. Verwende 0 bis {{highestDigit}}.',
      'too-many-digits':
        'Das sind {{digitCount}} Stellen, erlaubt sind {{maxDigitCount}}.',
    },
  },
  temperature: {
    title: 'Temperatur',
    subtitle: 'Ein Wert, fünf Skalen',
    keywords: 'Grad Celsius Fahrenheit Kelvin Rankine Réaumur',
    scales: {
      celsius: 'Celsius',
      fahrenheit: 'Fahrenheit',
      kelvin: 'Kelvin',
      rankine: 'Rankine',
      reaumur: 'Réaumur',
    },
    errors: {
      'invalid-number': 'Gib eine Zahl ein, etwa 21,5 oder -4.',
      'ambiguous-separator':
        'Ist das {{groupedValue}} oder eine Kommazahl? Entferne das Trennzeichen oder hänge eine 0 an.',
      'below-absolute-zero':
        'Nichts ist kälter als der absolute Nullpunkt, {{limit}}\u00a0{{unit}}.',
      'temperature-too-high': 'Gib höchstens {{limit}}\u00a0{{unit}} ein.',
    },
  },
};

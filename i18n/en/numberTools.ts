export const numberTools = {
  primes: {
    title: 'Primes',
    subtitle: 'Check, factorise and search',
    keywords: 'prime numbers factors factorise factorize check next nth',
    mode: 'Task',
    index: 'Position n',
    factorize: {
      name: 'Factorise',
      help: 'Shows whether a number is prime, and its prime factors. Numbers go up to a trillion (12 zeros).',
      result: 'Prime factors',
    },
    next: {
      name: 'Next',
      help: 'Finds the first prime above a number.',
      result: 'Next prime after {{value}}',
    },
    nth: {
      name: 'Nth',
      help: 'Finds a prime by its position, up to the millionth. The first prime is 2.',
      result: 'Prime no. {{value}}',
    },
    isPrime: 'Prime',
    isNotPrime: 'Not prime',
    aboutZero:
      '0 has no prime factorisation, because every other number divides it.',
    aboutOne:
      '1 has no prime factors. A prime has exactly two divisors, and 1 has only one.',
  },
  roman: {
    title: 'Roman numerals',
    subtitle: 'From I to MMMCMXCIX, both ways',
    keywords: 'Arabic Latin year inscription',
    numeral: 'Roman numeral',
    symbols: 'Symbols',
    errors: {
      'invalid-symbol':
        '“{{symbol}}” is not a Roman symbol. Use I, V, X, L, C, D and M.',
      'nonstandard-form':
        'Not a valid Roman numeral. {{value}} is written {{numeral}}.',
      'numeral-out-of-range':
        'Roman numerals run from I (1) to MMMCMXCIX (3999).',
    },
  },
  numberSystems: {
    title: 'Number systems',
    subtitle: 'Any base from 2 to 36',
    keywords: 'base radix binary octal decimal hexadecimal',
    help: 'Enter a whole number with up to 64 digits. After 9, the digits continue with A to Z.',
    sourceBase: 'From base',
    targetBase: 'To base',
    swap: 'Swap bases',
    result: 'In base {{base}}',
    errors: {
      'invalid-digit':
        '“{{digit}}” is not a digit in base {{base}}. Use 0 to {{highestDigit}}.',
      'too-many-digits':
        'That is {{digitCount}} digits, and the limit is {{maxDigitCount}}.',
    },
  },
  temperature: {
    title: 'Temperature',
    subtitle: 'Type in any of the five scales',
    keywords: 'degrees Celsius Fahrenheit Kelvin Rankine Réaumur',
    scales: {
      celsius: 'Celsius',
      fahrenheit: 'Fahrenheit',
      kelvin: 'Kelvin',
      rankine: 'Rankine',
      reaumur: 'Réaumur',
    },
    errors: {
      'invalid-number': 'Enter a number, such as 21.5 or -4.',
      'ambiguous-separator':
        'Is that {{groupedValue}} or a decimal? Remove the separator, or add a 0 at the end.',
      'below-absolute-zero':
        'Nothing is colder than absolute zero, {{limit}}\u00a0{{unit}}.',
      'temperature-too-high': 'Enter at most {{limit}}\u00a0{{unit}}.',
    },
  },
} as const;

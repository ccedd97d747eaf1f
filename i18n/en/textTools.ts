export const textTools = {
  rotation: {
    title: 'Rotation',
    subtitle: 'ROT13 and other shifts',
    keywords: 'ROT5 ROT13 ROT18 ROT47 Caesar shift hint',
    help: 'Each letter moves along the alphabet by the same number of steps. Cache hints use ROT13. If you don’t know the shift, look through the list of all 25.',
    variant: 'Variant',
    variants: {
      rot13: 'ROT13 (letters)',
      rot5: 'ROT5 (digits)',
      rot18: 'ROT18 (letters, digits)',
      rot47: 'ROT47 (ASCII)',
      caesar: 'Caesar (any shift)',
    },
    shift: 'Shift',
    decreaseShift: 'Decrease shift',
    increaseShift: 'Increase shift',
    allShifts: 'All 25 shifts',
  },
  morse: {
    title: 'Morse',
    subtitle: 'Dots and dashes, both ways',
    keywords: 'code dots dashes telegraph SOS',
    help: 'A space separates letters, and a slash separates words.',
    keys: {
      dot: 'Dot',
      dash: 'Dash',
      letterGap: 'Letter',
      wordGap: 'Word',
      backspace: 'Backspace',
    },
  },
  letterValues: {
    title: 'Numbers, letters',
    subtitle: 'Letter values and word sums',
    keywords:
      'A1Z26 alphabet word value digit sum digital root checksum product',
    help: {
      toNumbers:
        'Letters count from A = 1 to Z = 26. Digits, spaces and punctuation don’t count.',
      toLetters:
        'Separate the numbers with spaces, commas or hyphens, and words with a slash.',
    },
    modes: {
      toNumbers: 'To numbers',
      toLetters: 'To letters',
    },
    scheme: 'Numbering',
    schemes: {
      a1: 'A = 1 to Z = 26',
      a0: 'A = 0 to Z = 25',
      a26: 'A = 26 to Z = 1',
    },
    accentMode: 'How Ä, Ö, Ü and ß count',
    accentModes: {
      base: 'Ä=A',
      expanded: 'Ä=AE',
      appended: 'Ä=27 … ß=30',
    },
    noLetters:
      'There are no letters to count. To read numbers, choose “To letters”.',
    sum: 'Sum',
    digitSum: 'Digit sum',
    digitalRoot: 'Digital root',
    alternatingSum: 'Alternating sum',
    product: 'Product',
    values: 'Values',
    letterCount_one: '{{count}} letter',
    letterCount_other: '{{count}} letters',
    firstLetters: 'The first {{shownCount}} of {{totalCount}} letters',
  },
  ascii: {
    title: 'ASCII',
    subtitle: 'Characters and their codes',
    keywords: 'Unicode character codes binary octal decimal hexadecimal bytes',
    help: 'Every character has a number: A is 65. Separate codes with spaces, commas or line breaks. Binary and hexadecimal also work without gaps.',
    base: 'Codes in',
    digits: {
      binary: '0 and 1',
      octal: '0 to 7',
      decimal: '0 to 9',
      hex: '0 to 9 and A to F',
    },
    errors: {
      'invalid-digits': '{{token}} is not a valid code. Use only {{digits}}.',
      'incomplete-byte': '{{token}} has a digit too few or too many.',
      'unassigned-code':
        'No character has the code {{token}}. Is a space missing?',
    },
  },
  vigenere: {
    title: 'Vigenère',
    subtitle: 'Shifts that follow a keyword',
    keywords: 'cipher keyword password polyalphabetic',
    help: 'Each letter of the key shifts one letter of the text: A by 0, B by 1 and so on. The key repeats, and only the letters A to Z change.',
    key: 'Key',
    missingKey: 'Enter the key to see the result.',
    invalidKey: 'The key takes letters only. Remove “{{character}}”.',
  },
  atbash: {
    title: 'Atbash',
    subtitle: 'The alphabet, back to front',
    keywords: 'cipher mirror reversed alphabet',
    help: 'A becomes Z, B becomes Y and so on. The same step decodes and encodes.',
  },
  base64: {
    title: 'Base64',
    subtitle: 'Text packed into 64 signs',
    keywords: 'encoding MIME b64',
    help: 'Base64 mixes capitals, small letters and digits, and often ends in =. Upper and lower case matter.',
    errors: {
      'invalid-character':
        '“{{character}}” can’t stand here. Base64 uses letters, digits, + and /, with = only at the end.',
      'invalid-length':
        'A character is missing or extra. Base64 comes in groups of four.',
      'binary-data':
        'This doesn’t decode to text. Check upper and lower case; it may also be a file.',
    },
  },
  bacon: {
    title: 'Bacon',
    subtitle: 'Five As and Bs for each letter',
    keywords: 'Baconian biliteral cipher AB five bits',
    help: 'Each letter is a group of five signs of two kinds, such as bold and plain print. Write them as A and B, or as 0 and 1.',
    alphabets: {
      '24': '24 letters (I=J, U=V)',
      '26': '26 letters',
    },
    inverted: 'A and B swapped',
  },
  polybius: {
    title: 'Polybius',
    subtitle: 'Row and column in a square',
    keywords: 'square grid checkerboard cipher',
    help: 'Each pair of digits is a letter: first its row, then its column. A keyword moves its letters to the start of the square.',
    sizes: {
      '5': '5 × 5 (I=J)',
      '6': '6 × 6 (with digits)',
    },
    keyword: 'Keyword (optional)',
    square: 'Square',
  },
  phoneKeypad: {
    title: 'Phone keypad',
    subtitle: 'Texting on number keys',
    keywords: 'mobile SMS multi-tap T9 vanity',
    help: 'A key is pressed once for its first letter, twice for its second and so on. Put a space between letters; 0 separates words.',
    singleTap: 'One digit per letter',
    keys: 'Keys',
  },
} as const;

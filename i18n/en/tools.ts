import {numberTools} from './numberTools';
import {textTools} from './textTools';

export const tools = {
  list: {
    subtitle: 'Solve it on the spot',
    search: 'Search tools',
    groups: {
      coordinates: 'Coordinates',
      text: 'Text and ciphers',
      numbers: 'Numbers',
    },
    multiCacheKeywords:
      'Multi-Cache projects formula variables calculator stages final listing',
    noMatchTitle: 'No tool found',
    noMatchMessage:
      'Try another word. If you don’t know the code, Auto-decode can look for it.',
    openAutoDecode: 'Open Auto-decode',
  },
  shared: {
    input: 'Input',
    number: 'Number',
    alphabet: 'Alphabet',
    coordinate: 'Coordinate',
    direction: 'Direction',
    decode: 'Decode',
    encode: 'Encode',
    howItWorks: 'How it works',
    tryExample: 'Try an example',
    showAll: 'Show all {{length}} characters',
    clipboardEmpty: 'There is no text to paste.',
    quotation: '“{{text}}”',
    unknown: {
      decode: 'A question mark stands for what is not in this code: {{tokens}}',
      encode: 'Left out, because this code has no sign for it: {{tokens}}',
    },
    bases: {
      binary: 'Binary',
      octal: 'Octal',
      decimal: 'Decimal',
      hex: 'Hexadecimal',
    },
    notAnInteger: 'Enter a whole number, in digits only.',
    outOfRange: 'Enter a number from {{min}} to {{max}}.',
  },
  autoDecode: {
    title: 'Auto-decode',
    subtitle: 'Find out which code it is',
    keywords: 'unknown code identify detect solver mystery reversed backwards',
    input: 'Unknown code',
    emptyTitle: 'What is this code?',
    emptyMessage:
      'Type or paste it. Every code that needs no key is tried, alone and in pairs.',
    pending: 'Trying every code…',
    noResultTitle: 'Nothing readable found',
    noResultMessage:
      'No result looks like English, German, French or a coordinate. Check for typos or add more text. The code may also need a key.',
    tryVigenere: 'Try Vigenère with a key',
    isPlaintext: 'This text is already readable without decoding.',
    bestMatch: 'Best match',
    openTool: 'Open tool',
    caesar: 'Caesar · shift {{shift}}',
    reversed: 'Reversed',
  },
  ...textTools,
  ...numberTools,
} as const;

/** The numbers 0 to 99 in English, German and French, in lower case without accents or gaps. */

const ENGLISH_UNITS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const ENGLISH_TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';

const GERMAN_UNITS =
  'null eins zwei drei vier funf sechs sieben acht neun zehn elf zwolf dreizehn vierzehn funfzehn sechzehn siebzehn achtzehn neunzehn';
const GERMAN_TENS =
  'zwanzig dreissig vierzig funfzig sechzig siebzig achtzig neunzig';

const FRENCH_UNITS =
  'zero un deux trois quatre cinq six sept huit neuf dix onze douze treize quatorze quinze seize dixsept dixhuit dixneuf';
/** With the Swiss words for 70, 80 and 90. */
const FRENCH_TENS =
  'vingt trente quarante cinquante soixante septante huitante nonante';

export type NumberWord = [word: string, value: number];

function spellNumbers(
  unitList: string,
  tensList: string,
  joinWords: (tens: string, unit: string) => string,
): NumberWord[] {
  const units = unitList.split(' ');
  const compounds = tensList
    .split(' ')
    .flatMap(tens => [
      tens,
      ...units.slice(1, 10).map(unit => joinWords(tens, unit)),
    ]);
  return [...units, ...compounds].map((word, value) => [word, value]);
}

export function spellEnglishNumbers(): NumberWord[] {
  return spellNumbers(ENGLISH_UNITS, ENGLISH_TENS, (tens, unit) => tens + unit);
}

export function spellGermanNumbers(): NumberWord[] {
  const numbers = spellNumbers(
    GERMAN_UNITS,
    GERMAN_TENS,
    (tens, unit) => `${unit === 'eins' ? 'ein' : unit}und${tens}`,
  );
  const transcribedNumbers = numbers.map(([word, value]): NumberWord => [
    word.replace(/funf/g, 'fuenf').replace('zwolf', 'zwoelf'),
    value,
  ]);
  return [...numbers, ...transcribedNumbers, ['zwo', 2]];
}

export function spellFrenchNumbers(): NumberWord[] {
  const joinWords = (tens: string, unit: string): string =>
    unit === 'un' || unit === 'onze' ? `${tens}et${unit}` : tens + unit;
  const vigesimalNumbers = FRENCH_UNITS.split(' ').flatMap(
    (unit, value): NumberWord[] => [
      [value === 0 ? 'soixante' : joinWords('soixante', unit), 60 + value],
      [value === 0 ? 'quatrevingts' : `quatrevingt${unit}`, 80 + value],
    ],
  );
  return [
    ...spellNumbers(FRENCH_UNITS, FRENCH_TENS, joinWords),
    ...vigesimalNumbers,
    ['quatrevingt', 80],
  ];
}

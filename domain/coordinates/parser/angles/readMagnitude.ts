import {joinPatterns, matchFrom} from '../patterns';
import {LISTING_DECIMAL_COUNT} from './magnitude';
import type {Component, Magnitude} from './magnitude';

const INTEGER = /\d+/y;

/**
 * The syntax of degrees, minutes and seconds. A comma is no decimal separator
 * where the digits after it begin the next angle ("46,9.5").
 */
const COMPONENT_SYNTAX = [
  {
    fraction: /\.(\d+)|(?:,| ?\. ?(?=\d{3}))(\d+)(?!\.?\d)/y,
    unit: / ?(?:°|\^|deg(?:rees?|r[eé]s?|\.)?|grad\b)/iy,
  },
  {
    fraction: /'?\.(\d+)|(?:,| ?\. ?| ?, ?(?=\d{3}))(\d+)(?!\.?\d|°)/y,
    unit: / ?(?:'|min(?:ute[sn]?\b|\.|\b))/iy,
  },
  {
    fraction: /"?\.(\d+)|(?:,| ?\. ?|, (?=\d+"))(\d+)(?!\.?\d|°)/y,
    unit: / ?(?:"|se[ck](?:onde?s?\b|unden?\b|\.|\b))/iy,
  },
];

const COMPONENT_SEPARATOR = joinPatterns(
  [
    /(?:[ :]|(?<=\d)-|(?<=°)\. ?)?(?=\d)/,
    // The next number is neither the next angle's degrees nor a length.
    /(?![\d.]{1,12} ?(?:°|(?:m|km|ft)\b))/,
    /(?!\d+,\d{3,}°)/,
  ],
  'y',
);

/** "46.51.284": a point in place of the degree sign. A year makes it a date. */
const DOTTED_MINUTES = joinPatterns(
  [/(\d{1,3})\.(\d\d?)(?:\. ?|,)/, /(?!(?:19|20)\d\d\b)(\d{3,})(?!\.?\d)'?/],
  'y',
);
const SURPLUS_DECIMALS = /(?:\.\d+){1,8}/y;

/** Reads the angle whose first digit is at index `start` of `text`. */
export function readMagnitude(text: string, start: number): Magnitude {
  return readDottedMinutes(text, start) ?? readComponents(text, start);
}

function readDottedMinutes(text: string, start: number): Magnitude | null {
  const match = matchFrom(DOTTED_MINUTES, text, start);
  if (!match) {
    return null;
  }
  const [matchedText, degrees, minutes, fractionDigits] = match;
  return {
    start,
    end: start + matchedText.length,
    components: [
      {start, integerDigits: degrees, fractionDigits: '', hasUnit: true},
      {start, integerDigits: minutes, fractionDigits, hasUnit: false},
    ],
    isMalformed: false,
  };
}

function readComponents(text: string, start: number): Magnitude {
  let end = start;
  function consume(pattern: RegExp): RegExpExecArray | null {
    const match = matchFrom(pattern, text, end);
    end += match ? match[0].length : 0;
    return match;
  }

  const components: Component[] = [];
  for (const syntax of COMPONENT_SYNTAX) {
    if (components.length > 0 && !consume(COMPONENT_SEPARATOR)) {
      break;
    }
    const componentStart = end;
    const integerDigits = consume(INTEGER)?.[0] ?? '';
    const fraction = consume(syntax.fraction);
    components.push({
      start: componentStart,
      integerDigits,
      fractionDigits: fraction ? (fraction[1] ?? fraction[2]) : '',
      hasUnit: consume(syntax.unit) !== null,
    });
    if (fraction) {
      break;
    }
  }
  const isMalformed =
    consume(SURPLUS_DECIMALS) !== null || hasSplitMinutes(components);
  return {start, end, components: mergeThousandths(components), isMalformed};
}

/** Without units, "47° 2 2.327" is as likely 22.327 minutes as 2 minutes and 2.327 seconds. */
function hasSplitMinutes(components: Component[]): boolean {
  return (
    components[2]?.fractionDigits.length === LISTING_DECIMAL_COUNT &&
    components
      .slice(1)
      .every(
        ({integerDigits, hasUnit}) => integerDigits.length === 1 && !hasUnit,
      )
  );
}

/** In "46 51 284" the three digits are thousandths of a minute, not seconds. */
function mergeThousandths(components: Component[]): Component[] {
  const third = components[2];
  const isThousandths =
    third?.integerDigits.length === 3 &&
    !third.fractionDigits &&
    !third.hasUnit;
  return isThousandths
    ? [components[0], {...components[1], fractionDigits: third.integerDigits}]
    : components;
}

import {matchAt} from '../matchAt';
import {scanChunk} from './scanChunk';

const UTM_ZONE = /\d{1,2} ?[C-X] (?:E ?)?(?=\d\w\w)/y;
const SWISS_EASTING = /(?:2['. ]?)?[4-8](?!\w?[ .,])/y;
const SWISS_NORTHING = /[0-3]/y;
const PAIR_SEPARATOR = /\s?[,;/]?\s?(?:N ?)?(?=\d)/y;
const THOUSANDS_SEPARATOR = /['. ]/y;

/** Returns the end of the Swiss grid or UTM pair that begins at `start`, or null. */
export function scanGridPair(text: string, start: number): number | null {
  const utmZone = matchAt(UTM_ZONE, text, start);
  if (!utmZone && !matchAt(SWISS_EASTING, text, start)) {
    return null;
  }
  const eastingStart = start + utmZone.length;
  // LV95 puts a 2 before the six digits; a UTM easting may have a leading zero.
  const digitCount = text[eastingStart] === (utmZone ? '0' : '2') ? 7 : 6;
  const eastingEnd = scanGridNumber(text, eastingStart, digitCount);
  if (eastingEnd === null) {
    return null;
  }
  const separator = matchAt(PAIR_SEPARATOR, text, eastingEnd);
  const northingStart = eastingEnd + separator.length;
  return separator && (utmZone || matchAt(SWISS_NORTHING, text, northingStart))
    ? scanGridNumber(text, northingStart, utmZone ? 7 : digitCount)
    : null;
}

function scanGridNumber(
  text: string,
  start: number,
  digitCount: number,
): number | null {
  let {end, slotCount} = scanChunk(text, start, digitCount);
  while (matchAt(THOUSANDS_SEPARATOR, text, end)) {
    const chunk = scanChunk(text, end + 1, digitCount - slotCount);
    if (chunk.slotCount === 0 || slotCount + chunk.slotCount > digitCount) {
      break;
    }
    end = chunk.end;
    slotCount += chunk.slotCount;
  }
  // A closing group can yield all three digits after the kilometres.
  const minSlotCount = digitCount - (/[)\]}]/.test(text[end - 1]) ? 2 : 0);
  return slotCount >= minSlotCount && slotCount <= digitCount ? end : null;
}

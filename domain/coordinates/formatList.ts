import type {CoordinateFormat, CoordinateFormatId} from './coordinateFormat';
import {decimalDegreesFormat} from './formats/decimalDegrees';
import {degreesMinutesFormat} from './formats/degreesMinutes';
import {degreesMinutesSecondsFormat} from './formats/degreesMinutesSeconds';
import {mgrsFormat} from './formats/mgrs';
import {plusCodeFormat} from './formats/plusCode';
import {swissLv03Format} from './formats/swissLv03';
import {swissLv95Format} from './formats/swissLv95';
import {utmFormat} from './formats/utm';

/** Every format, in display order. The order never decides a parsed point. */
export const COORDINATE_FORMATS: Record<CoordinateFormatId, CoordinateFormat> =
  {
    dd: decimalDegreesFormat,
    dm: degreesMinutesFormat,
    dms: degreesMinutesSecondsFormat,
    lv95: swissLv95Format,
    utm: utmFormat,
    mgrs: mgrsFormat,
    lv03: swissLv03Format,
    plusCode: plusCodeFormat,
  };

export const COORDINATE_FORMAT_IDS = Object.keys(
  COORDINATE_FORMATS,
) as CoordinateFormatId[];

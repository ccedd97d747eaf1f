import {OpenLocationCode} from 'open-location-code';
import {createFailure, createSuccess} from '../../result';
import type {CoordinateFormat, CoordinateMatch} from '../coordinateFormat';
import {findAll, getMatchRange} from '../parser/patterns';
import type {LatLon} from '../types';

const PLUS_CODE_PATTERN =
  /\b(?:[2-9CFGHJMPQRVWX]{2}){2,4}\+[2-9CFGHJMPQRVWX]{2,7}\b(?![.,]\d)/gi;
/** The first two characters are limited by the range of latitude and longitude. */
const FULL_CODE = /^[2-9C][2-9C-V]\w{6}\+/i;
/** Eleven characters name an area of about 3 m; the usual ten, of 14 m. */
const CODE_LENGTH = 11;
/** On a cell's edge, the library's rounding errors mix digits of both cells. */
const EDGE_OFFSET_DEG = 1e-10;

const codec = new OpenLocationCode();

/** `8FVC9GCV+R3V`. A code names an area; it is read as its centre. */
export const plusCodeFormat: CoordinateFormat = {
  fieldLayout: {kind: 'text'},
  formatPoint: point => createSuccess(encodePlusCode(point)),
  findMatches: findPlusCodeMatches,
};

function encodePlusCode({lat, lon}: LatLon): string {
  return codec.encode(
    lat + EDGE_OFFSET_DEG,
    lon + EDGE_OFFSET_DEG,
    CODE_LENGTH,
  );
}

function decodePlusCode(code: string): LatLon {
  const area = codec.decode(code);
  return {lat: area.latitudeCenter, lon: area.longitudeCenter};
}

function findPlusCodeMatches(text: string): CoordinateMatch[] {
  if (!text.includes('+')) {
    return [];
  }
  return (
    findAll(PLUS_CODE_PATTERN, text)
      // Within other text, a code without letters is more likely a sum.
      .filter(([code]) => code === text || /[a-z]/i.test(code))
      .map(match => {
        const isFullCode = FULL_CODE.test(match[0]);
        return {
          formatId: 'plusCode',
          ...getMatchRange(match),
          result: isFullCode
            ? createSuccess(decodePlusCode(match[0]))
            : createFailure({code: 'short-plus-code'}),
          isTentative: !isFullCode,
        };
      })
  );
}

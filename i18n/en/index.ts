import {codeTables} from './codeTables';
import {common} from './common';
import {compass} from './compass';
import {convert} from './convert';
import {coordinates} from './coordinates';
import {coordinateTools} from './coordinateTools';
import {exchange} from './exchange';
import {info} from './info';
import {listing} from './listing';
import {location} from './location';
import {map} from './map';
import {multiCache} from './multiCache';
import {symbolSearch} from './symbolSearch';
import {tools} from './tools';

export const en = {
  codeTables,
  common,
  compass,
  convert,
  coordinates,
  coordinateTools,
  exchange,
  info,
  listing,
  location,
  map,
  multiCache,
  symbolSearch,
  tools,
};

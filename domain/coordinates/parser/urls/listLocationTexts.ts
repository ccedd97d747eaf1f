/** Reads one part of a URL as coordinate text; undefined if the URL lacks it. */
type LocationReader = (url: string) => string | undefined;

interface MapService {
  address: RegExp;
  /** The marker comes before the centre of the view. */
  readers: LocationReader[];
}

/** Parameters that name their axis mean the same on every site. */
const NAMED_AXIS_READERS = [
  readAxisParameters('mlat', 'mlon'),
  readAxisParameters('lat|latitude', 'lon|lng|long|longitude'),
];
const SWISS_AXIS_READERS = [
  readAxisParameters('e', 'n'),
  readAxisParameters('y', 'x'),
];

/** The order within an unnamed pair differs by site, so only these are read. */
const MAP_SERVICES: MapService[] = [
  {
    address: /^geo:(?!.*;crs=(?!wgs84))/i,
    readers: [
      readParameter('q'),
      // "geo:0,0" stands for "no position" before a search query.
      readPair(/^geo:(?![0.]+,[0.]+\?)([\d.+-]+),([\d.+-]+)/i),
    ],
  },
  {
    address: /google|waze\.com/i,
    readers: [
      readPair(/^.*!3d([\d.-]+)!4d([\d.-]+)/),
      ...['q', 'query', 'destination', 'daddr'].map(readParameter),
      readText(/\/(?:place|search)\/([^/?@]+)/),
      readText(/\/dir\/(?:[^/@]*\/){1,9}([^/?@=]+)\/?(?:$|[@?]|data=)/),
      ...['ll', 'center', 'viewpoint'].map(readParameter),
      readPair(/@([\d.-]+),([\d.-]+)/),
    ],
  },
  {
    address: /maps\.apple|^maps:/i,
    readers: ['coordinate', 'daddr', 'destination', 'q', 'll', 'center'].map(
      readParameter,
    ),
  },
  {
    address: /openstreetmap|osm\.org|opentopomap|osmand\.net/i,
    readers: [
      ...NAMED_AXIS_READERS,
      ...['pin', 'query'].map(readParameter),
      readPair(/[#&](?:map=|marker=)?[\d.]+\/([\d.-]+)\/([\d.-]+)/),
    ],
  },
  {
    address: /geo\.admin\.ch|schweizmobil\.ch/i,
    readers: [
      readPair(/crosshair=\w+,([\d.]+),([\d.]+)/),
      ...['swisssearch', 'center'].map(readParameter),
      ...SWISS_AXIS_READERS,
    ],
  },
  {
    address: /bing\.com/i,
    readers: [
      readPair(/sp=point\.([\d.-]+)_([\d.-]+)/),
      readPair(/cp=([\d.-]+)~([\d.-]+)/),
    ],
  },
  {address: /geocaching\.com/i, readers: [readParameter('ll')]},
  {address: /plus\.codes/i, readers: [readText(/codes\/([^/?]+)/)]},
];

const ORIGIN = /^(?:\w+:\/\/)?[^/?#]*/;
const NUMBER_PAIR = /^(?:loc:|.*@)? ?(-?[\d.]+) ?, ?(-?[\d.]+)(?: ?\(.*)?$/;
/** A "+" is an encoded space, except after the eight characters of a Plus Code. */
const ENCODED_SPACE = /(?<!^[2-9C-X]{8})\+/gi;

/** Returns the parts of `encodedUrl` that can hold its location, best first. */
export function listLocationTexts(encodedUrl: string): string[] {
  const url = decodeUrl(encodedUrl);
  const origin = ORIGIN.exec(url)?.[0] ?? '';
  const service = MAP_SERVICES.find(({address}) => address.test(origin));
  return [...(service?.readers ?? []), ...NAMED_AXIS_READERS].flatMap(
    readLocation => readLocation(url) ?? [],
  );
}

function decodeUrl(url: string): string {
  return url.replace(/(?:%[\da-f]{2}){1,64}/gi, escapes => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      // Older sites encode "°" as the Latin-1 byte %B0, which is invalid UTF-8.
      return unescape(escapes);
    }
  });
}

/** `pattern` captures the two numbers of the location. */
function readPair(pattern: RegExp): LocationReader {
  return url => pattern.exec(url)?.slice(1).join('; ');
}

/** `pattern` captures free text, which can be in any coordinate format. */
function readText(pattern: RegExp): LocationReader {
  return url =>
    pattern
      .exec(url)?.[1]
      .replace(ENCODED_SPACE, ' ')
      .replace(NUMBER_PAIR, '$1; $2');
}

function readParameter(names: string): LocationReader {
  return readText(new RegExp(`[?&#](?:${names})=([^&#]+)`, 'i'));
}

function readAxisParameters(
  firstNames: string,
  secondNames: string,
): LocationReader {
  const readers = [readParameter(firstNames), readParameter(secondNames)];
  return url => {
    const values = readers.map(readValue => readValue(url));
    return values.every(Boolean) ? values.join('; ') : undefined;
  };
}

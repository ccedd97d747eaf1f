/**
 * Reads the rendered glyphs of the most common tables and compares them with
 * values from the source that each test names.
 */
import {loadCodeTable} from '../../assets/code-tables/loader';
import {parseMapping} from './mapping';
import {PALETTE} from './renderers/palette';
import {
  findMarks,
  measureUpperShare,
  readColors,
  readProbes,
} from './testing/inspectGlyph';

const {
  black,
  blue,
  brown,
  cyan,
  green,
  grey,
  magenta,
  orange,
  red,
  violet,
  white,
  yellow,
} = PALETTE;

const BRAILLE_DOTS = {
  1: [23, 21],
  2: [23, 50],
  3: [23, 79],
  4: [52, 21],
  5: [52, 50],
  6: [52, 79],
};

function getGlyph(tableId, plain) {
  return loadCodeTable(tableId).symbols.find(symbol => symbol.plain === plain);
}

describe('values of puzztool/puzzle-lib', () => {
  it.each(parseMapping('A=1 D=145 J=245 N=1345 S=234 W=2456 Z=1356'))(
    'Braille %s raises the dots %s',
    (plain, expected) => {
      expect(
        readProbes(getGlyph('braille', plain), BRAILLE_DOTS).join(''),
      ).toBe(expected);
    },
  );

  it.each(parseMapping('A=.- C=-.-. F=..-. L=.-.. Q=--.- Y=-.-- 4=....-'))(
    'Morse %s is %s',
    (plain, expected) => {
      const marks = findMarks(getGlyph('morse', plain));

      expect(
        marks.map(({left, right}) => (right - left > 20 ? '-' : '.')).join(''),
      ).toBe(expected);
    },
  );

  it.each(
    parseMapping('A=E,S F=N,S,W H=N,E,W L=S,W,dot N=N,E,S,W,dot P=N,E,dot'),
  )('Pigpen %s has %s', (plain, expected) => {
    const probes = {
      N: [50, 20],
      E: [80, 50],
      S: [50, 80],
      W: [20, 50],
      dot: [50, 50],
    };

    expect(readProbes(getGlyph('pigpen', plain), probes).join()).toBe(expected);
  });

  it.each(parseMapping('A=S,SW E=NE,S J=N,E O=W,NW S=SE,W W=NE,E #=N,NE'))(
    'semaphore %s points to %s',
    (plain, expected) => {
      const probes = {
        N: [52, 30],
        NE: [66, 35],
        E: [72, 50],
        SE: [66, 64],
        S: [52, 70],
        SW: [37, 64],
        W: [32, 50],
        NW: [38, 36],
      };

      expect(readProbes(getGlyph('semaphore', plain), probes).join()).toBe(
        expected,
      );
    },
  );

  it('resistor colours run from black to white', () => {
    const colors = [...'0123456789'].flatMap(digit =>
      readColors(getGlyph('resistor', digit), [[50, 50]]),
    );

    expect(colors).toEqual([
      black,
      brown,
      red,
      orange,
      yellow,
      green,
      blue,
      violet,
      grey,
      white,
    ]);
  });
});

describe('values of liblouis', () => {
  it.each(parseMapping('Ä=345 Ö=246 Ü=1256 ß=2346 EI=146 SCH=156 ST=23456'))(
    'German Braille %s raises the dots %s',
    (plain, expected) => {
      expect(
        readProbes(getGlyph('braille-german', plain), BRAILLE_DOTS).join(''),
      ).toBe(expected);
    },
  );
});

describe('values of signal-flags/signal-flags-js', () => {
  it.each([
    ['E', [blue, blue, red, red]],
    ['H', [white, red, white, red]],
    ['K', [yellow, blue, yellow, blue]],
    ['L', [yellow, black, black, yellow]],
    ['U', [red, white, white, red]],
  ])('the quarters of flag %s are %j', (plain, expected) => {
    const quarters = [
      [28, 32],
      [72, 32],
      [28, 68],
      [72, 68],
    ];

    expect(readColors(getGlyph('signal-flags', plain), quarters)).toEqual(
      expected,
    );
  });
});

describe('values of kusuwada/hexahue', () => {
  it.each([
    ['A', [magenta, red, blue, cyan]],
    ['N', [yellow, blue, magenta, red]],
    ['Z', [cyan, magenta, yellow, blue]],
    ['7', [white, black, grey, black]],
  ])('the corners of Hexahue %s are %j', (plain, expected) => {
    const corners = [
      [24, 22],
      [52, 22],
      [24, 78],
      [52, 78],
    ];

    expect(readColors(getGlyph('hexahue', plain), corners)).toEqual(expected);
  });
});

describe('figures of ipusiron/dancingmen-cipherlab', () => {
  it.each(
    parseMapping(
      'C=leftArm E=leftArm,rightArm Y=rightArm I=leftArm,rightArm,leftFoot R=leftArm,rightArm,rightFoot',
    ),
  )('dancing man %s raises %s', (plain, expected) => {
    const probes = {
      leftArm: [17, 18],
      rightArm: [66, 18],
      leftFoot: [10, 52],
      rightFoot: [74, 52],
    };

    expect(readProbes(getGlyph('dancing-men', plain), probes).join()).toBe(
      expected,
    );
  });
});

describe('images of yanorestes/crypyto', () => {
  it.each(parseMapping('A=S B=W C=N D=E O=S P=W Q=N R=E'))(
    'the Templar chevron %s points to %s',
    (plain, expected) => {
      const probes = {N: [50, 19], E: [80, 50], S: [50, 80], W: [19, 50]};

      expect(readProbes(getGlyph('templar', plain), probes).join()).toBe(
        expected,
      );
    },
  );
});

describe('segment masks of display drivers', () => {
  it.each(parseMapping('0=3F 1=06 2=5B 3=4F 4=66 6=7D 7=07 8=7F A=77 C=39'))(
    'seven-segment %s has the mask 0x%s',
    (plain, expected) => {
      const probesByBit = {
        1: [38, 12],
        2: [58, 31],
        4: [58, 69],
        8: [38, 88],
        16: [18, 69],
        32: [18, 31],
        64: [38, 50],
      };

      const litBits = readProbes(getGlyph('seven-segment', plain), probesByBit);

      expect(litBits.reduce((mask, bit) => mask + Number(bit), 0)).toBe(
        parseInt(expected, 16),
      );
    },
  );
});

describe('width masks of barcode readers', () => {
  it.each(parseMapping('0=034 1=121 7=025 A=109 E=118 N=013 U=181'))(
    'Code 39 %s has the mask 0x%s',
    (plain, expected) => {
      const edges = findMarks(getGlyph('code-39', plain)).flatMap(
        ({left, right}) => [left, right],
      );

      const wideBits = edges
        .slice(1)
        .map((edge, index) => (edge - edges[index] > 15 ? '1' : '0'));

      expect(parseInt(wideBits.join(''), 2)).toBe(parseInt(expected, 16));
    },
  );
});

describe('descriptions of fakoo.de/en/moon.html', () => {
  it.each(
    parseMapping('E=NW,NE,SW L=NW,SW,SE M=NW,NE,SE Y=NE,SW,SE R=NW,SE S=NE,SW'),
  )('Moon %s reaches the corners %s', (plain, expected) => {
    const probes = {NW: [16, 16], NE: [83, 16], SW: [16, 83], SE: [83, 83]};

    expect(readProbes(getGlyph('moon-type', plain), probes).join()).toBe(
      expected,
    );
  });
});

describe('glyphs of the font Fairfax HD', () => {
  it.each(
    parseMapping('B=top E=top J=top D=bottom T=bottom U=bottom V=bottom'),
  )('Klingon %s has most of its area at the %s', (plain, expected) => {
    const upperShare = measureUpperShare(getGlyph('klingon', plain));

    expect(upperShare > 0.5 ? 'top' : 'bottom').toBe(expected);
  });

  it.each(parseMapping('3=0,3 5=1,0 9=1,4 12=2,2 19=3,4'))(
    'Maya %s has %s bars and dots',
    (plain, expected) => {
      const marks = findMarks(getGlyph('maya-numerals', plain));

      const barCount = marks.filter(
        ({left, right}) => right - left > 50,
      ).length;

      expect(`${barCount},${marks.length - barCount}`).toBe(expected);
    },
  );

  it.each(parseMapping('B=3 C=3 H=3 K=1 W=1'))(
    'Aurebesh %s has %s separate marks',
    (plain, expected) => {
      expect(findMarks(getGlyph('aurebesh', plain))).toHaveLength(
        Number(expected),
      );
    },
  );
});

describe('additive notation', () => {
  it.each(parseMapping('1=1 9=9 10=1 23=5 47=11 59=14'))(
    'Babylonian %s has %s wedges',
    (plain, expected) => {
      expect(findMarks(getGlyph('babylonian-numerals', plain))).toHaveLength(
        Number(expected),
      );
    },
  );
});

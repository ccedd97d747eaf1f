import {loadCodeTable} from '../../assets/code-tables/loader';
import {
  createDrawing,
  createRing,
  DANCING_MAN,
  PIGPEN_X,
  RUNE_J,
  RUNE_O,
  SCRIBBLE,
  VERTICAL_LINE,
} from '../../test/fixtures/drawings';
import {classifyRanking, rankTables} from './rankTables';

function findBestMatch(...drawings) {
  const [{tableId, symbolIndices}] = rankTables(drawings);
  const {symbols} = loadCodeTable(tableId);
  return {
    tableId,
    text: symbolIndices.map(index => symbols[index].plain).join(''),
  };
}

describe('rankTables', () => {
  it.each([
    ['pigpen', 'X', PIGPEN_X],
    ['dancing-men', 'S', DANCING_MAN],
    ['morse', 'U', createDrawing('40,100', '90,101', '135,100 220,99')],
    [
      'chinese-numerals',
      '6',
      createDrawing(
        '125,25 138,55',
        '50,75 220,73',
        '105,110 60,190',
        '160,110 212,188',
      ),
    ],
  ])('finds the %s symbol for %s', (tableId, text, drawing) => {
    expect(findBestMatch(drawing)).toEqual({tableId, text});
  });

  it('finds Braille whose dots are drawn as rings', () => {
    const rings = [
      createRing(100, 40, 14),
      createRing(101, 100, 13),
      createRing(99, 160, 14),
      createRing(160, 161, 15),
    ];

    expect(findBestMatch(rings)).toEqual({tableId: 'braille', text: 'V'});
  });

  it('returns the closest symbol for each drawing, in order', () => {
    expect(findBestMatch(VERTICAL_LINE, RUNE_O, RUNE_J)).toEqual({
      tableId: 'elder-futhark',
      text: 'IOJ',
    });
  });

  it('scores a common table above a rare one that has the same glyph', () => {
    const scores = Object.fromEntries(
      rankTables([PIGPEN_X]).map(({tableId, score}) => [tableId, score]),
    );

    expect(scores.pigpen).toBeGreaterThan(scores['pigpen-alternating']);
  });

  it('skips drawings without strokes', () => {
    expect(rankTables([[], PIGPEN_X, []])).toEqual(rankTables([PIGPEN_X]));
  });

  it('is empty without any stroke', () => {
    expect(rankTables([[], []])).toEqual([]);
  });
});

describe('classifyRanking', () => {
  it.each([
    ['a distinctive symbol', 'close', [DANCING_MAN]],
    ['a symbol of many tables', 'ambiguous', [VERTICAL_LINE]],
    ['that symbol and two more', 'close', [VERTICAL_LINE, RUNE_O, RUNE_J]],
    ['a scribble', 'weak', [SCRIBBLE]],
  ])('rates the ranking for %s as %s', (_, expected, drawings) => {
    expect(classifyRanking(rankTables(drawings))).toBe(expected);
  });
});

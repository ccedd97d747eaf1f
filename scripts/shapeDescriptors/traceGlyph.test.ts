import {measureBounds} from '../../domain/symbolSearch/drawing';
import {traceGlyph} from './traceGlyph';

const DISC = 'M40 50a10 10 0 1 0 20 0a10 10 0 1 0 -20 0Z';
const STEM = {glyphAsset: 'M50 12V88', strokeWidth: 6};

function traceVariants(glyph) {
  const [centerLines, outlines, withBackground] = traceGlyph({
    width: 100,
    ...glyph,
  });
  return {centerLines, outlines, withBackground};
}

/** Returns the width and height of `drawing`, rounded to tens of glyph units. */
function measureExtent(drawing) {
  const {width, height} = measureBounds(drawing.flat());
  return [width, height].map(length => Math.round(length / 10) * 10);
}

describe('traceGlyph', () => {
  it.each([
    ['stroked line', STEM],
    ['filled font stem', {glyphAsset: 'M45 10H55V90H45Z'}],
  ])('traces a %s along its centre', (_, glyph) => {
    expect(measureExtent(traceVariants(glyph).centerLines)).toEqual([0, 80]);
  });

  it('keeps the length of a thick bar', () => {
    const {centerLines} = traceVariants({glyphAsset: 'M10 35H90V65H10Z'});

    expect(measureExtent(centerLines)).toEqual([80, 0]);
  });

  it('thins a filled corner to its centre line', () => {
    const {centerLines} = traceVariants({glyphAsset: 'M10 10H20V80H70V90H10Z'});

    expect(measureExtent(centerLines)).toEqual([50, 70]);
  });

  it('keeps the length of a diagonal', () => {
    const {centerLines} = traceVariants({
      glyphAsset: 'M10 10 90 90',
      strokeWidth: 6,
    });

    expect(measureExtent(centerLines)).toEqual([80, 80]);
  });

  it('traces a filled disc as one point', () => {
    expect(traceVariants({glyphAsset: DISC}).centerLines).toEqual([
      [{x: 49.5, y: 49.5}],
    ]);
  });

  it('traces a thick ring as a loop', () => {
    const {centerLines} = traceVariants({glyphAsset: DISC, strokeWidth: 12});

    expect(measureExtent(centerLines)).toEqual([20, 20]);
  });

  it('traces the edge of a filled area in the outline variant', () => {
    const {outlines} = traceVariants({glyphAsset: 'M35 10H65V90H35Z'});

    expect(measureExtent(outlines)).toEqual([30, 80]);
  });

  it('does not outline a line', () => {
    const {centerLines, outlines} = traceVariants(STEM);

    expect(outlines).toEqual(centerLines);
  });

  it('includes a guide area in the background variant', () => {
    const {withBackground} = traceVariants({
      ...STEM,
      guidePath: 'M20 20H80V80H20Z',
    });

    expect(measureExtent(withBackground)).toEqual([60, 80]);
  });

  it('omits the guide marks of unset positions', () => {
    const {centerLines, withBackground} = traceVariants({
      ...STEM,
      guidePath: 'M10 10h8v8h-8Z',
    });

    expect(withBackground).toEqual(centerLines);
  });
});

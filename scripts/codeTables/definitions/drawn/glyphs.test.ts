import svgPath from 'svgpath';
import {createStrokedGlyphs, positionPath} from './glyphs';

describe('createStrokedGlyphs', () => {
  it('keeps the filled details beside the stroked path', () => {
    const [[, glyph]] = createStrokedGlyphs(7, [['A', 'M0 0H9', 'M0 0H4V4Z']]);

    expect(glyph).toEqual({
      width: 100,
      glyphAsset: 'M0 0H9',
      strokeWidth: 7,
      fillPath: 'M0 0H4V4Z',
    });
  });

  it('makes fillPath the main path when strokePath is empty', () => {
    const [[, glyph]] = createStrokedGlyphs(7, [['A', '', 'M0 0H4V4Z']]);

    expect(glyph).toEqual({width: 100, glyphAsset: 'M0 0H4V4Z'});
  });
});

describe('positionPath', () => {
  it('maps the x axis onto the line from start to end', () => {
    const pathData = positionPath(
      [50, 10],
      [20, 50],
      length => `M0 0H${length}`,
    );

    expect(svgPath(pathData).round(1).toString()).toBe('M50 10L20 50');
  });
});

import {
  loadCodeTable,
  loadCodeTableIndex,
} from '../../../assets/code-tables/loader';
import {MIN_TOUCH_SIZE} from '../../../assets/theme';
import {GLYPH_HEIGHT} from '../../../domain/codeTables/types';
import {calculateKeyLayout} from './keyLayout';

describe.each([288, 358, 608])('the keys of a grid %i wide', gridWidth => {
  const layouts = loadCodeTableIndex().map(({id}) => {
    const table = loadCodeTable(id);
    return {
      id,
      maxGlyphWidth: table.maxGlyphWidth,
      ...calculateKeyLayout(table, gridWidth),
    };
  });

  it('are wide enough to tap in every table', () => {
    expect(layouts.filter(({keyWidth}) => keyWidth < MIN_TOUCH_SIZE)).toEqual(
      [],
    );
  });

  it('hold the widest glyph of every table', () => {
    const overflowingLayouts = layouts.filter(
      ({maxGlyphWidth, glyphHeight, keyWidth}) =>
        (maxGlyphWidth * glyphHeight) / GLYPH_HEIGHT > keyWidth,
    );

    expect(overflowingLayouts).toEqual([]);
  });
});

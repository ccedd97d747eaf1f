/** Checks the files in assets/code-tables/; run `npm run generate` first. */
import {readdirSync, statSync} from 'node:fs';
import path from 'node:path';
import {
  loadCodeTable,
  loadCodeTableCredits,
  loadCodeTableIndex,
  loadCodeTablePreviews,
} from '../../assets/code-tables/loader';
import {GLYPH_HEIGHT} from '../../domain/codeTables/types';
import {LANGUAGES} from '../../domain/language';
import {PROJECT_ROOT} from '../lib/paths';
import {formatGlyphSvg} from './formatGlyphSvg';
import {measureInk} from './testing/inspectGlyph';
import {areBitmapsAlike, rasterizeGlyph} from './rasterizeGlyph';

const KEY_SIZE_PX = 40;
const MIN_DIFFERENT_PIXELS = 10;

const summaries = loadCodeTableIndex();

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('the code tables', () => {
  it('number at least 150', () => {
    expect(summaries.length).toBeGreaterThanOrEqual(150);
  });

  it('take at most 2.5 MB', () => {
    const directory = path.join(PROJECT_ROOT, 'assets', 'code-tables');

    const byteCount = readdirSync(directory)
      .map(fileName => statSync(path.join(directory, fileName)).size)
      .reduce((sum, size) => sum + size);

    expect(byteCount).toBeLessThanOrEqual(2_500_000);
  });

  it('have unique ids', () => {
    expect(findDuplicates(summaries.map(({id}) => id))).toEqual([]);
  });

  it.each(LANGUAGES)('have unique names in %s', language => {
    expect(findDuplicates(summaries.map(({name}) => name[language]))).toEqual(
      [],
    );
  });

  it.each(LANGUAGES)('each have a name and an alias in %s', language => {
    const incomplete = summaries.filter(
      ({name, aliases}) => !name[language] || !aliases[language][0],
    );

    expect(incomplete).toEqual([]);
  });

  it('all differ in a glyph or its reading', () => {
    const signatures = summaries.map(({id}) =>
      loadCodeTable(id)
        .symbols.map(symbol => symbol.plain + formatGlyphSvg(symbol, 'black'))
        .sort()
        .join(),
    );

    expect(new Set(signatures).size).toBe(summaries.length);
  });

  it('each have three preview glyphs', () => {
    const previews = loadCodeTablePreviews();

    expect(
      summaries.filter(({id}) => previews[id].glyphs.length !== 3),
    ).toEqual([]);
  });

  it('use openly licensed fonts only', () => {
    const licenses = loadCodeTableCredits().fonts.map(({license}) => license);

    expect(new Set(licenses)).toEqual(new Set(['Bitstream-Vera', 'OFL-1.1']));
  });
});

describe.each(summaries.map(({id}) => id))('the table %s', tableId => {
  const {symbols, maxGlyphWidth} = loadCodeTable(tableId);

  it('reads every symbol as one to three characters or a number', () => {
    const invalid = symbols
      .map(({plain}) => plain)
      .filter(plain => !/^(\S{1,3}|\d+)$/.test(plain));

    expect(invalid).toEqual([]);
  });

  it('paints every glyph, inside its view box', () => {
    const invalid = symbols.filter(symbol => {
      const ink = measureInk(symbol);
      return (
        !ink ||
        ink.left < 0 ||
        ink.top < 0 ||
        ink.right > symbol.width ||
        ink.bottom > GLYPH_HEIGHT
      );
    });

    expect(invalid.map(({id}) => id)).toEqual([]);
  });

  it('has no two keys that look the same', () => {
    const bitmaps = symbols.map(symbol =>
      rasterizeGlyph(symbol, {
        width: maxGlyphWidth,
        pixelsPerUnit: KEY_SIZE_PX / GLYPH_HEIGHT,
      }),
    );

    const alikePairs = symbols.flatMap((symbol, index) =>
      symbols
        .slice(0, index)
        .filter((_, otherIndex) =>
          areBitmapsAlike(
            bitmaps[index],
            bitmaps[otherIndex],
            MIN_DIFFERENT_PIXELS,
          ),
        )
        .map(other => `${other.id} and ${symbol.id}`),
    );

    expect(alikePairs).toEqual([]);
  });
});

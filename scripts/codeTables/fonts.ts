import {readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {create as createFont} from 'fontkit';
import type {Font, Glyph as FontGlyph} from 'fontkit';
import type {FontCredit} from '../../domain/codeTables/types';
import {PROJECT_ROOT} from '../lib/paths';

/** The one source font that is not a Fontsource package. */
const DEJAVU_PACKAGE = 'dejavu-fonts-ttf';

const DEJAVU_CREDIT: FontCredit = {
  family: 'DejaVu Sans',
  license: 'Bitstream-Vera',
  copyright: 'Copyright 2003 Bitstream, Inc. Copyright 2006 Tavmjong Bah.',
};

const REGULAR_SUBSET_PATTERN = /-(400|wght)-normal\.woff2$/;

const subsetsByPackage = new Map<string, Font[]>();

/** Returns the glyph of `codePoint` in the first package that has one. */
export function findFontGlyph(
  fontPackages: readonly string[],
  codePoint: number,
): {glyph: FontGlyph; unitsPerEm: number} {
  const font = fontPackages
    .flatMap(loadSubsets)
    .find(subset => subset.hasGlyphForCodePoint(codePoint));
  if (!font) {
    const hexCodePoint = codePoint.toString(16).toUpperCase();
    throw new Error(
      `No glyph for U+${hexCodePoint} in ${fontPackages.join(', ')}.`,
    );
  }
  return {
    glyph: font.glyphForCodePoint(codePoint),
    unitsPerEm: font.unitsPerEm,
  };
}

export function readFontCredit(fontPackage: string): FontCredit {
  if (fontPackage === DEJAVU_PACKAGE) {
    return DEJAVU_CREDIT;
  }
  const {family, license} = JSON.parse(
    readFileSync(resolvePackagePath(fontPackage, 'metadata.json'), 'utf8'),
  );
  const [{copyright}] = loadSubsets(fontPackage);
  return {
    family,
    license: license.type,
    copyright: copyright ?? license.attribution,
  };
}

function loadSubsets(fontPackage: string): Font[] {
  const subsets =
    subsetsByPackage.get(fontPackage) ??
    listFontFiles(fontPackage).map(
      filePath => createFont(readFileSync(filePath)) as Font,
    );
  subsetsByPackage.set(fontPackage, subsets);
  return subsets;
}

function listFontFiles(fontPackage: string): string[] {
  if (fontPackage === DEJAVU_PACKAGE) {
    return [resolvePackagePath(fontPackage, 'ttf/DejaVuSans.ttf')];
  }
  const directory = resolvePackagePath(fontPackage, 'files');
  return readdirSync(directory)
    .filter(fileName => REGULAR_SUBSET_PATTERN.test(fileName))
    .sort()
    .map(fileName => path.join(directory, fileName));
}

function resolvePackagePath(fontPackage: string, relativePath: string): string {
  return path.join(PROJECT_ROOT, 'node_modules', fontPackage, relativePath);
}

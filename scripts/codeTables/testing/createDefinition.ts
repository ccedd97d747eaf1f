import {renderSixDotCell} from '../renderers/braille';
import type {CodeTableDefinition} from '../types';

/** Returns a definition of Braille cells for `mapping`. */
export function createDefinition(mapping: string): CodeTableDefinition {
  return {
    id: 'example',
    category: 'tactile',
    name: {en: 'Example', de: 'Beispiel', fr: 'Exemple'},
    aliases: {en: [], de: [], fr: []},
    source: 'Test',
    verifiedAgainst: 'Test',
    renderGlyph: renderSixDotCell,
    mapping,
  };
}

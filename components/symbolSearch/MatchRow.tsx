import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {loadCodeTable} from '../../assets/code-tables/loader';
import {RADII} from '../../assets/theme';
import {GLYPH_HEIGHT} from '../../domain/codeTables/types';
import type {CodeSymbol, CodeTable} from '../../domain/codeTables/types';
import type {TableMatch} from '../../domain/symbolSearch/rankTables';
import {useGlyphPalette} from '../../hooks/useGlyphPalette';
import {Glyph} from '../codeTables/Glyph';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';

interface MatchRowProps {
  match: TableMatch;
  name: string;
  onOpen: (tableId: string) => void;
}

interface ClosestSymbolsProps {
  table: CodeTable;
  symbols: CodeSymbol[];
}

const TILE_WIDTH = 96;
const MAX_TOTAL_GLYPH_WIDTH = 84;
const MAX_GLYPH_HEIGHT = 40;

function ClosestSymbols({table, symbols}: ClosestSymbolsProps): ReactElement {
  const palette = useGlyphPalette(table);
  const totalWidth = symbols.reduce((sum, {width}) => sum + width, 0);
  const height = Math.min(
    MAX_GLYPH_HEIGHT,
    (MAX_TOTAL_GLYPH_WIDTH / totalWidth) * GLYPH_HEIGHT,
  );
  return (
    <View style={[styles.tile, {backgroundColor: palette.background}]}>
      {symbols.map((symbol, index) => (
        <Glyph
          key={index}
          glyph={symbol}
          height={height}
          color={palette.text}
        />
      ))}
    </View>
  );
}

/** A table with the symbol that is closest to each drawing, and what those symbols read as. */
export function MatchRow({match, name, onOpen}: MatchRowProps): ReactElement {
  const {t} = useTranslation();
  const table = loadCodeTable(match.tableId);
  const symbols = match.symbolIndices.map(index => table.symbols[index]);
  const readings = symbols.map(symbol => symbol.plain);
  return (
    <Touchable
      aria-label={t('symbolSearch.match', {
        name,
        readings: readings.join(', '),
      })}
      onPress={() => onOpen(table.id)}
      style={styles.row}>
      <ClosestSymbols table={table} symbols={symbols} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" android_hyphenationFrequency="normal">
          {name}
        </AppText>
        <AppText variant="mono" color="accent">
          {readings.join(' ')}
        </AppText>
      </View>
      <Icon icon={ChevronRight} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 8,
  },
  tile: {
    width: TILE_WIDTH,
    height: 44,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    borderRadius: RADII.field,
  },
  texts: {flex: 1},
});

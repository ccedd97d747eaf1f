import {memo} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {CARD_GAP} from '../../assets/theme';
import type {TextVariant} from '../../assets/theme';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {SectionTitle} from '../common/SectionTitle';

interface SymbolTableProps {
  title: string;
  entries: readonly (readonly [symbol: string, meaning: string | number])[];
  /** Fewer columns are shown if the text needs the room. */
  columnCount: number;
  meaningVariant?: TextVariant;
}

/** A titled grid of symbols, each above its meaning. */
export const SymbolTable = memo(function MemoizedSymbolTable({
  title,
  entries,
  columnCount,
  meaningVariant = 'monoSmall',
}: SymbolTableProps): ReactElement {
  const minWidth = `${Math.floor(1000 / columnCount) / 10}%` as const;
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card>
        {/* Yoga resolves a percentage minWidth against the content width of the grid's parent. */}
        <View style={styles.grid}>
          {entries.map(([symbol, meaning], index) => (
            <SymbolCell
              key={index}
              symbol={symbol}
              meaning={meaning}
              meaningVariant={meaningVariant}
              minWidth={minWidth}
            />
          ))}
        </View>
      </Card>
    </>
  );
});

interface SymbolCellProps {
  symbol: string;
  meaning: string | number;
  meaningVariant: TextVariant;
  minWidth: `${number}%`;
}

const SymbolCell = memo(function MemoizedSymbolCell({
  symbol,
  meaning,
  meaningVariant,
  minWidth,
}: SymbolCellProps): ReactElement {
  return (
    <View accessible style={[styles.cell, {minWidth}]}>
      <AppText variant="monoMedium">{symbol}</AppText>
      <AppText variant={meaningVariant} color="secondaryText">
        {meaning}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: CARD_GAP},
  cell: {alignItems: 'center', paddingHorizontal: 3},
});

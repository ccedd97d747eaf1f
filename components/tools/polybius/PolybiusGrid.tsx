import {memo} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../common/AppText';
import {Card} from '../../common/Card';
import {SectionTitle} from '../../common/SectionTitle';

function AxisLabel({index}: {index: number}): ReactElement {
  return (
    <AppText variant="label" color="accent" isCentered style={styles.cell}>
      {index + 1}
    </AppText>
  );
}

/** The square in use, with its row and column numbers. */
export const PolybiusGrid = memo(function MemoizedPolybiusGrid({
  rows,
}: {
  rows: readonly string[];
}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <SectionTitle>{t('tools.polybius.square')}</SectionTitle>
      <Card>
        <View aria-hidden style={styles.row}>
          <View style={styles.cell} />
          {rows.map((_, columnIndex) => (
            <AxisLabel key={columnIndex} index={columnIndex} />
          ))}
        </View>
        {rows.map((row, rowIndex) => (
          <View key={rowIndex} accessible style={styles.row}>
            <AxisLabel index={rowIndex} />
            {Array.from(row, character => (
              <AppText
                key={character}
                variant="monoMedium"
                isCentered
                style={styles.cell}>
                {character}
              </AppText>
            ))}
          </View>
        ))}
      </Card>
    </>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  cell: {flex: 1},
});

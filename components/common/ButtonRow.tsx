import {Children} from 'react';
import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

/** Spreads buttons across the width, and wraps them when their labels do not fit. */
export function ButtonRow({children}: PropsWithChildren): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  cell: {flexGrow: 1, maxWidth: '100%'},
});

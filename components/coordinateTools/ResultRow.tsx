import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

/** Puts a result and its dial or badge side by side, and wraps them if needed. */
export function ResultRow({children}: PropsWithChildren): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
});

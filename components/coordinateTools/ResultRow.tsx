import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

/** Puts the lines of a result beside `accessory`, or above it if they do not fit. */
export function ResultRow({
  accessory,
  children,
}: PropsWithChildren<{accessory: ReactNode}>): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.lines}>{children}</View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  lines: {maxWidth: '100%'},
});

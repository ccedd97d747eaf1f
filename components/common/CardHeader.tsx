import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';

/** A card's label, with `children` (a badge or a button) at the trailing edge. */
export function CardHeader({
  label,
  children,
}: PropsWithChildren<{label: string}>): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    rowGap: 4,
  },
});

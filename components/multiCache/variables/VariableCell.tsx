import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';

interface VariableCellProps extends PropsWithChildren {
  textLength: number;
  /** With a note, the cell takes a whole row. */
  note: ReactNode;
}

const COLUMN_COUNT = 4;
const CHARACTERS_PER_COLUMN = 5;

/** Gives a value field as many grid columns as its text needs. */
export function VariableCell({
  textLength,
  note,
  children,
}: VariableCellProps): ReactElement {
  const {fontScale} = useWindowDimensions();
  const neededSpan = Math.ceil(
    ((textLength + 1) * fontScale) / CHARACTERS_PER_COLUMN,
  );
  const span = Math.min(neededSpan, COLUMN_COUNT);
  const spanStyle = {width: `${(span * 100) / COLUMN_COUNT}%`} as const;
  return (
    <View style={note ? styles.row : spanStyle}>
      <View style={[styles.field, note ? spanStyle : null]}>{children}</View>
      {note}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {width: '100%', flexDirection: 'row', flexWrap: 'wrap'},
  field: {paddingHorizontal: 4},
});

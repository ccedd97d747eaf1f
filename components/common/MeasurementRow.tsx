import type {LucideIcon} from 'lucide-react-native';
import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {Card} from './Card';
import {Icon} from './Icon';

/** Lays out `MeasurementTile`s side by side, and wraps them when they do not fit. */
export function MeasurementRow({children}: PropsWithChildren): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

interface MeasurementTileProps {
  icon: LucideIcon;
  label: string;
  value: string | null;
}

export function MeasurementTile({
  icon,
  label,
  value,
}: MeasurementTileProps): ReactElement {
  return (
    <Card accessible style={styles.tile}>
      <Icon icon={icon} />
      <AppText variant="heading" style={styles.value}>
        {value ?? '—'}
      </AppText>
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    gap: 0,
    paddingVertical: 14,
    paddingLeft: 14,
    paddingRight: 4,
  },
  // The minimum width and tabular digits keep the tiles still while values change.
  value: {
    minWidth: 70,
    marginTop: 2,
    fontSize: 20,
    fontVariant: ['tabular-nums'],
  },
});

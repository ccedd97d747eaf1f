import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface ListRowProps {
  icon: LucideIcon;
  title: string;
  description?: string;
  value?: string;
  /** Omitted when a parent control handles the press. */
  onPress?: () => void;
  trailingIcon?: LucideIcon | null;
  isDestructive?: boolean;
}

export function ListRow({
  icon,
  title,
  description,
  value,
  onPress,
  trailingIcon = ChevronRight,
  isDestructive = false,
}: ListRowProps): ReactElement {
  const row = (
    <View style={styles.row}>
      <Icon icon={icon} color={isDestructive ? 'error' : 'accent'} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText
            variant="bodyStrong"
            color={isDestructive ? 'error' : 'text'}>
            {title}
          </AppText>
          {value ? <AppText color="secondaryText">{value}</AppText> : null}
        </View>
        {description ? (
          <AppText variant="secondary" color="secondaryText">
            {description}
          </AppText>
        ) : null}
      </View>
      {trailingIcon && <Icon icon={trailingIcon} color="secondaryText" />}
    </View>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{row}</Touchable> : row;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 8,
  },
  texts: {flex: 1},
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});

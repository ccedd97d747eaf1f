import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';

interface RadioRowProps extends PropsWithChildren {
  isChecked: boolean;
  onPress: () => void;
}

export function RadioRow({
  isChecked,
  onPress,
  children,
}: RadioRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={styles.row}>
      <Icon
        icon={isChecked ? CircleCheck : Circle}
        color={isChecked ? 'accent' : 'secondaryText'}
        size={24}
      />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 4,
  },
});

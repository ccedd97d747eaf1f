import type {LucideIcon} from 'lucide-react-native';
import {memo} from 'react';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {ColorName} from '../../assets/palette';
import {useTheme} from '../../hooks/useTheme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

/** A decorative icon: the control around it carries the accessibility label. */
export const Icon = memo(function ThemedIcon({
  icon: Glyph,
  color = 'accent',
  size = 20,
  isFilled = false,
}: IconProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        size={size}
      />
    </View>
  );
});

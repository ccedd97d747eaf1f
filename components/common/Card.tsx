import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {AccessibilityProps, StyleProp, ViewStyle} from 'react-native';
import {CARD_GAP, CARD_SHADOW, RADII} from '../../assets/theme';
import {useTheme} from '../../hooks/useTheme';
import {Touchable} from './Touchable';

interface CardProps extends PropsWithChildren, AccessibilityProps {
  /** Makes the whole card a button. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({onPress, style, ...viewProps}: CardProps): ReactElement {
  const {colors} = useTheme();
  const cardStyle = [styles.card, {backgroundColor: colors.card}, style];
  return onPress ? (
    <Touchable onPress={() => onPress()} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: CARD_GAP,
    padding: 16,
    borderRadius: RADII.card,
    boxShadow: CARD_SHADOW,
  },
});

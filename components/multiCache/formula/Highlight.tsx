import type {ReactElement} from 'react';
import {StyleSheet, Text} from 'react-native';
import type {Tone} from '../../../assets/palette';
import {useTheme} from '../../../hooks/useTheme';

interface HighlightProps {
  tone: Tone;
  isUnderlined?: boolean;
  children: string;
}

/** A tinted span inside an `AppText`. */
export function Highlight({
  tone,
  isUnderlined = false,
  children,
}: HighlightProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Text
      style={[
        isUnderlined && styles.underlined,
        {color: colors[tone], backgroundColor: colors[`${tone}Background`]},
      ]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  underlined: {textDecorationLine: 'underline'},
});

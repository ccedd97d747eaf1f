import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {KeypadAction} from '../../hooks/keypad/KeypadContext';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';
import {MAX_KEYPAD_FONT_SCALE} from './keyLayouts';

interface KeypadHeaderProps {
  resultText: string | null;
  action: KeypadAction;
}

/** Keeps the result in view when its card has scrolled away. */
export function KeypadHeader({
  resultText,
  action,
}: KeypadHeaderProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.header}>
      <AppText
        aria-hidden
        variant="monoSmall"
        color="secondaryText"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_KEYPAD_FONT_SCALE}>
        {resultText}
      </AppText>
      <Touchable onPress={() => action.onPress()} style={styles.action}>
        <Icon icon={action.icon} />
        <AppText
          variant="secondaryStrong"
          color="accent"
          maxFontSizeMultiplier={MAX_KEYPAD_FONT_SCALE}>
          {t(action.labelKey)}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    paddingTop: 4,
    paddingHorizontal: 4,
  },
  action: {flexDirection: 'row', alignItems: 'center', gap: 6},
});

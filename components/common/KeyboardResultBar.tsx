import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import {useContext} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import {SCREEN_MARGIN} from '../../assets/theme';
import {useTheme} from '../../hooks/useTheme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

/** More than two lines can hold; it spares laying out a long result twice. */
const MAX_RESULT_LENGTH = 200;

export function KeyboardResultBar({
  result,
}: {
  result: string;
}): ReactElement | null {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  // The screen ends above the tab bar, whereas the keyboard rises from the window's edge.
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;

  if (!isKeyboardVisible) {
    return null;
  }
  return (
    <KeyboardStickyView
      offset={{opened: tabBarHeight}}
      style={[styles.bar, {backgroundColor: colors.accentBackground}]}>
      <AppText variant="mono" numberOfLines={2}>
        {result.slice(0, MAX_RESULT_LENGTH)}
      </AppText>
      <IconButton
        icon={KeyboardOff}
        label={t('common.hideKeyboard')}
        onPress={Keyboard.dismiss}
      />
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 4,
    paddingLeft: SCREEN_MARGIN,
  },
});

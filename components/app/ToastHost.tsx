import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useEffect} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  ANIMATION_DURATION_MS,
  CARD_SHADOW,
  RADII,
  SCREEN_MARGIN,
} from '../../assets/theme';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useTheme} from '../../hooks/useTheme';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {hideToast, selectToast} from '../../redux/slices/toastSlice';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';

const CONFIRMATION_DURATION_MS = 2000;
const ERROR_DURATION_MS = 5000;
const TAB_BAR_CLEARANCE = 84;

export function ToastHost(): ReactElement | null {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(selectToast);
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const durationMs = toast.isError
      ? ERROR_DURATION_MS
      : CONFIRMATION_DURATION_MS;
    const timer = setTimeout(() => dispatch(hideToast()), durationMs);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  if (!toast) {
    return null;
  }
  return (
    <KeyboardStickyView
      style={[styles.container, {bottom: insets.bottom + TAB_BAR_CLEARANCE}]}>
      <Animated.View
        entering={FadeIn.duration(ANIMATION_DURATION_MS)}
        style={[styles.toast, {backgroundColor: colors.text}]}>
        <Icon icon={toast.isError ? CircleAlert : Check} color="card" />
        <AppText variant="secondaryStrong" color="card" role="status">
          {toast.message}
        </AppText>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 12,
    borderRadius: RADII.sheet,
    boxShadow: CARD_SHADOW,
  },
});

import type {PropsWithChildren, ReactElement, ReactNode, Ref} from 'react';
import {StyleSheet} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';
import {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import {CARD_GAP, SCREEN_MARGIN} from '../../assets/theme';
import {KeyboardResultBar} from './KeyboardResultBar';
import {Screen} from './Screen';
import type {ScreenHeaderProps} from './ScreenHeader';

export interface ScrollScreenProps
  extends ScreenHeaderProps, PropsWithChildren {
  /** Repeated in a bar above the system keyboard, which may cover the result card. */
  keyboardResult?: string | null;
  /** Stays fixed below the scrolling content. */
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** Keeps the focused field's error line clear of the keyboard and the result bar. */
const KEYBOARD_CLEARANCE = 120;

/** A screen whose cards scroll below the header and clear the keyboard. */
export function ScrollScreen({
  keyboardResult,
  footer,
  scrollRef,
  children,
  ...headerProps
}: ScrollScreenProps): ReactElement {
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => {
    scrollOffset.set(event.contentOffset.y);
  });

  return (
    <Screen {...headerProps} scrollOffset={scrollOffset}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        onScroll={handleScroll}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}>
        {children}
      </KeyboardAwareScrollView>
      {footer}
      {keyboardResult ? <KeyboardResultBar result={keyboardResult} /> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 24},
});

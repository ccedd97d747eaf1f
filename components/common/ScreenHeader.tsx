import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import {memo, useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {LayoutRectangle} from 'react-native';
import Animated, {clamp, useAnimatedStyle} from 'react-native-reanimated';
import type {SharedValue} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../hooks/useTheme';
import {AppText} from './AppText';
import {HEADER_CURVE_DEPTH, HeaderBackground} from './HeaderBackground';
import {HeaderButton} from './HeaderButton';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows the back button and the smaller title of a detail screen. */
  onBack?: () => void;
  /** `HeaderButton`s at the trailing edge. */
  actions?: ReactNode;
  /** How far the background extends behind the content. */
  overlap?: number;
}

const MAX_HEADER_FONT_SCALE = 1.3;

/** The fixed title bar. Its background retracts by `scrollOffset`, up to `overlap`. */
export const ScreenHeader = memo(function TitleBar({
  title,
  subtitle,
  onBack,
  actions,
  overlap = 56,
  scrollOffset,
}: ScreenHeaderProps & {scrollOffset?: SharedValue<number>}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const backgroundStyle = useAnimatedStyle(() => ({
    transform: [{translateY: -clamp(scrollOffset?.get() ?? 0, 0, overlap)}],
  }));

  return (
    <View
      onLayout={event => setLayout(event.nativeEvent.layout)}
      style={[
        styles.header,
        {
          paddingTop: Math.max(insets.top, 12) + 4,
          backgroundColor: colors.headerEnd,
        },
      ]}>
      <Animated.View aria-hidden style={[styles.background, backgroundStyle]}>
        {layout && (
          <HeaderBackground
            width={layout.width}
            height={layout.height + overlap + HEADER_CURVE_DEPTH}
          />
        )}
      </Animated.View>
      {onBack && (
        <HeaderButton
          icon={ArrowLeft}
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      <View style={[styles.titles, !onBack && styles.rootTitles]}>
        <AppText
          role="heading"
          variant={onBack ? 'heading' : 'title'}
          color="onHeader"
          numberOfLines={2}
          android_hyphenationFrequency="normal"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="secondary"
            color="onHeader"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {actions}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 8,
    paddingBottom: 12,
  },
  background: {position: 'absolute', top: 0, left: 0, pointerEvents: 'none'},
  titles: {
    flex: 1,
    minHeight: 54,
    justifyContent: 'center',
    paddingHorizontal: 4,
  },
  rootTitles: {paddingLeft: 12},
});

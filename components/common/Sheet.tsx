import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import type {
  BottomSheetBackdropProps,
  BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {useEffect, useRef} from 'react';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  ANIMATION_DURATION_MS,
  CARD_GAP,
  RADII,
  SCREEN_MARGIN,
} from '../../assets/theme';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useServices} from '../../hooks/useServices';
import {useTheme} from '../../hooks/useTheme';
import {AppText} from './AppText';

interface SheetProps extends PropsWithChildren {
  title: string;
  /** Called when the user dismisses the sheet. The parent then unmounts it. */
  onClose: () => void;
  /** False for content with vertical gestures of its own. */
  isContentDraggable?: boolean;
}

const ANIMATION_CONFIG = {duration: ANIMATION_DURATION_MS};

/**
 * A modal bottom sheet that is open while it is mounted. Its children render in a
 * portal, outside the screen's route context.
 */
export function Sheet({
  title,
  onClose,
  isContentDraggable = true,
  children,
}: SheetProps): ReactElement {
  const {backButtonMonitor} = useServices();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  useAnnouncement(title);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  useEffect(
    () => backButtonMonitor.interceptPress(onClose),
    [backButtonMonitor, onClose],
  );

  // The library also reports the dismissal that follows an unmount. Forwarding it
  // would close the next sheet that the parent has opened since.
  function handleDismiss(): void {
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={insets.top + SCREEN_MARGIN}
      animationConfigs={ANIMATION_CONFIG}
      enableContentPanningGesture={isContentDraggable}
      // The library's defaults merge the content into one element with an English label.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}>
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.content,
            {paddingBottom: insets.bottom + SCREEN_MARGIN},
          ]}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** Hides its sibling, the navigator, from VoiceOver. */
function SheetContainer({children}: PropsWithChildren): ReactElement {
  return (
    <View
      accessibilityViewIsModal
      style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const {t} = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.closeSheetHint')}
    />
  );
}

function SheetBackground({style}: BottomSheetBackgroundProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={[style, styles.background, {backgroundColor: colors.card}]} />
  );
}

function SheetHandle(): ReactElement {
  const {colors} = useTheme();
  return <View style={[styles.handle, {backgroundColor: colors.border}]} />;
}

const styles = StyleSheet.create({
  container: {pointerEvents: 'box-none'},
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: RADII.full,
  },
  content: {gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN},
});

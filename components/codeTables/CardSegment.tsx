import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {CARD_GAP, CARD_SHADOW, RADII, SCREEN_MARGIN} from '../../assets/theme';
import {useTheme} from '../../hooks/useTheme';

interface CardSegmentProps extends PropsWithChildren {
  isFirst?: boolean;
  isLast?: boolean;
}

export const CARD_SEGMENT_PADDING = 16;

/** Moves the surface's corners and their shadow out of the clipped area. */
const SURFACE_OVERHANG = 32;

/**
 * A horizontal slice of a card whose rows are the items of a virtualised list. It includes the
 * screen margin, and clips its surface so that no shadow falls on the adjacent slices.
 */
export function CardSegment({
  isFirst = false,
  isLast = false,
  children,
}: CardSegmentProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={[styles.segment, isLast && styles.lastSegment]}>
      <View
        style={[
          styles.surface,
          isFirst && styles.firstSurface,
          isLast && styles.lastSurface,
          {backgroundColor: colors.card},
        ]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: {
    overflow: 'hidden',
    paddingHorizontal: SCREEN_MARGIN + CARD_SEGMENT_PADDING,
  },
  lastSegment: {paddingBottom: CARD_GAP},
  surface: {
    position: 'absolute',
    top: -SURFACE_OVERHANG,
    bottom: -SURFACE_OVERHANG,
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    borderRadius: RADII.card,
    boxShadow: CARD_SHADOW,
  },
  firstSurface: {top: 0},
  lastSurface: {bottom: CARD_GAP},
});

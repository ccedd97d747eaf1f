import {useEffect, useRef} from 'react';
import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {ANIMATION_DURATION_MS} from '../../assets/theme';
import {unwrapAngle} from '../../domain/compass/heading';

/** Fills its parent and turns to `angleDeg` by the shorter way. */
export function RotatingLayer({
  angleDeg,
  children,
}: PropsWithChildren<{angleDeg: number}>): ReactElement {
  const endAngleRef = useRef(angleDeg);
  const rotationDeg = useSharedValue(angleDeg);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${rotationDeg.get()}deg`}],
  }));

  useEffect(() => {
    endAngleRef.current = unwrapAngle(angleDeg, endAngleRef.current);
    // Without an ease-in, so that frequent headings do not stall the rotation.
    rotationDeg.set(
      withTiming(endAngleRef.current, {
        duration: ANIMATION_DURATION_MS,
        easing: Easing.out(Easing.quad),
      }),
    );
  }, [angleDeg, rotationDeg]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
      {children}
    </Animated.View>
  );
}

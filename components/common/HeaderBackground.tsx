import {memo, useId} from 'react';
import type {ReactElement} from 'react';
import Svg, {
  ClipPath,
  Defs,
  G,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';
import {useTheme} from '../../hooks/useTheme';

/** How far the middle of the lower edge hangs below its ends. */
export const HEADER_CURVE_DEPTH = 16;

/** One closed contour around the origin; each ring scales and rotates it. */
const CONTOUR_PATH =
  'M27 0C28 8 21 12 14 14S2 20-7 19-17 12-22 8-30-3-24-9-15-12-10-17 3-22 9-17 26-9 27 0Z';
const CONTOUR_RINGS = Array.from({length: 10}, (_, index) => ({
  scale: 1 + index * 0.8,
  rotationDeg: index * 3,
}));
const SUMMIT_INSET = {right: 52, top: 56};

interface HeaderBackgroundProps {
  width: number;
  height: number;
}

export const HeaderBackground = memo(function HeaderSvg({
  width,
  height,
}: HeaderBackgroundProps): ReactElement {
  const {colors} = useTheme();
  const gradientId = useId();
  const clipId = useId();
  const edgeY = height - HEADER_CURVE_DEPTH;
  const outline = `M0 0H${width}V${edgeY}Q${width / 2} ${height + HEADER_CURVE_DEPTH} 0 ${edgeY}Z`;
  const summit = `${width - SUMMIT_INSET.right} ${SUMMIT_INSET.top}`;

  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0.25" y2="1">
          <Stop offset="0" stopColor={colors.headerStart} />
          <Stop offset="1" stopColor={colors.headerEnd} />
        </LinearGradient>
        <ClipPath id={clipId}>
          <Path d={outline} />
        </ClipPath>
      </Defs>
      <Path d={outline} fill={`url(#${gradientId})`} />
      <G
        clipPath={`url(#${clipId})`}
        fill="none"
        stroke={colors.onHeader}
        strokeOpacity={0.12}>
        {CONTOUR_RINGS.map(({scale, rotationDeg}) => (
          <Path
            key={scale}
            d={CONTOUR_PATH}
            strokeWidth={1 / scale}
            transform={`translate(${summit}) rotate(${rotationDeg}) scale(${scale})`}
          />
        ))}
      </G>
    </Svg>
  );
});

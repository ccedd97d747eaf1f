import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, Path, Text} from 'react-native-svg';
import {FONTS} from '../../assets/theme';
import {convertToRadians, normalizeBearing} from '../../domain/geodesy/angles';
import {formatBearing} from '../../domain/geodesy/format';
import {useTheme} from '../../hooks/useTheme';

const SIZE = 88;
const SECTOR_RADIUS = 21;
// The origin of these paths is the centre of the dial.
const NEEDLE_PATH = 'M0 0V-37M-7 -29L0 -38L7 -29';
const TICKS_PATH = 'M37 0H43M0 37V43M-37 0H-43';

export function BearingDial({bearingDeg}: {bearingDeg: number}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t('coordinateTools.dial', {
        bearing: formatBearing(bearingDeg),
      })}>
      <Svg width={SIZE} height={SIZE} viewBox="-44 -44 88 88">
        <Circle
          r={43}
          fill={colors.background}
          stroke={colors.border}
          strokeWidth={1.5}
        />
        <Path d={TICKS_PATH} stroke={colors.border} strokeWidth={1.5} />
        <Path
          d={createSectorPath(normalizeBearing(bearingDeg))}
          fill={colors.accent}
          fillOpacity={0.2}
        />
        <Path
          d={NEEDLE_PATH}
          transform={`rotate(${bearingDeg})`}
          fill="none"
          stroke={colors.accent}
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle r={4.5} fill={colors.text} />
        {!coversNorthLabel(bearingDeg) && (
          <Text
            y={-28}
            textAnchor="middle"
            fontFamily={FONTS.bold}
            fontSize={12}
            fill={colors.secondaryText}>
            N
          </Text>
        )}
      </Svg>
    </View>
  );
}

function coversNorthLabel(bearingDeg: number): boolean {
  return bearingDeg < 24 || bearingDeg > 336;
}

/** Returns the sector from north clockwise to `bearingDeg`. */
function createSectorPath(bearingDeg: number): string {
  const x = SECTOR_RADIUS * Math.sin(convertToRadians(bearingDeg));
  const y = -SECTOR_RADIUS * Math.cos(convertToRadians(bearingDeg));
  const largeArcFlag = bearingDeg > 180 ? 1 : 0;
  return `M0 0V${-SECTOR_RADIUS}A${SECTOR_RADIUS} ${SECTOR_RADIUS} 0 ${largeArcFlag} 1 ${x.toFixed(2)} ${y.toFixed(2)}Z`;
}

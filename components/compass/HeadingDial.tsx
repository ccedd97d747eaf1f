import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import type {ColorName} from '../../assets/palette';
import {normalizeBearing} from '../../domain/geodesy/angles';
import {useHeading} from '../../hooks/compass/useHeading';
import {useTheme} from '../../hooks/useTheme';
import type {LocationFix} from '../../services/LocationSource';
import {AppText} from '../common/AppText';
import {CompassRose, DIAL_VIEW_BOX} from './CompassRose';
import {RotatingLayer} from './RotatingLayer';

interface HeadingDialProps {
  fix: LocationFix;
  isLive: boolean;
  /** Null on the target itself. */
  bearingDeg: number | null;
  arrowColor: ColorName;
}

const DEGREES_PER_CLOCK_HOUR = 30;

/** The rose and the arrow, turned by the heading, above a line that names the heading's source. */
export function HeadingDial({
  fix,
  isLive,
  bearingDeg,
  arrowColor,
}: HeadingDialProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {source, headingDeg} = useHeading(fix, isLive);
  const arrowDeg = normalizeBearing((bearingDeg ?? 0) - headingDeg);
  const hour = Math.round(arrowDeg / DEGREES_PER_CLOCK_HOUR) || 12;
  const color = colors[arrowColor];

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={
          bearingDeg === null
            ? t('compass.onTarget')
            : t('compass.clockDirection', {hour})
        }
        style={styles.dial}>
        <RotatingLayer angleDeg={-headingDeg}>
          <CompassRose
            faceColor={
              arrowColor === 'success' ? 'successBackground' : 'background'
            }
          />
        </RotatingLayer>
        <RotatingLayer angleDeg={arrowDeg}>
          <Svg viewBox={DIAL_VIEW_BOX} width="100%" height="100%">
            {bearingDeg === null ? (
              <Circle
                r={20}
                fill={color}
                stroke={color}
                strokeOpacity={0.25}
                strokeWidth={28}
              />
            ) : (
              <>
                <Path
                  d="M0-54 34 38 0 20-34 38Z"
                  fill={color}
                  stroke={color}
                  strokeWidth={6}
                  strokeLinejoin="round"
                />
                <Path
                  d="M0-54 34 38 0 20Z"
                  fill={colors.card}
                  fillOpacity={0.22}
                />
              </>
            )}
          </Svg>
        </RotatingLayer>
      </View>
      <AppText
        variant="secondary"
        color={source === 'north-up' ? 'warning' : 'secondaryText'}
        isCentered>
        {t(`compass.source.${source}`)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  // The corners of a rotated layer would otherwise widen the scroll area.
  dial: {
    width: '92%',
    maxWidth: 340,
    aspectRatio: 1,
    marginVertical: 16,
    overflow: 'hidden',
  },
});

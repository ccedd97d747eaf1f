import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Text} from 'react-native-svg';
import {FONTS, RADII} from '../../assets/theme';
import {layoutSketch} from '../../domain/geodesy/layoutSketch';
import type {
  Construction,
  SketchPoint,
} from '../../domain/geodesy/layoutSketch';
import {useTheme} from '../../hooks/useTheme';

const VIEWPORT = {width: 320, height: 160, padding: 20};
const ORIGIN_LABELS = ['A', 'B'];
const NORTH_ARROW_PATH = 'M307 8L312 20L307 17L302 20Z';

/** A drawing to scale of points A and B, their bearings and circles, and the results. */
export function ConstructionSketch(construction: Construction): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {origins, results, rays, circles} = layoutSketch(
    construction,
    VIEWPORT,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t('coordinateTools.sketch')}
      style={[styles.frame, {backgroundColor: colors.background}]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${VIEWPORT.width} ${VIEWPORT.height}`}>
        <Path d={NORTH_ARROW_PATH} fill={colors.secondaryText} />
        <Path
          d={createLinePath(origins[0], origins[1])}
          stroke={colors.secondaryText}
          strokeDasharray="3 4"
        />
        <G stroke={colors.accent} strokeWidth={2}>
          {circles.map(({center, radius}, index) => (
            <Circle
              key={index}
              cx={center.x}
              cy={center.y}
              r={radius}
              fill={colors.accent}
              fillOpacity={0.08}
            />
          ))}
          {rays.map(({start, end}, index) => (
            <Path key={index} d={createLinePath(start, end)} />
          ))}
        </G>
        {origins.map((point, index) => (
          <SketchMarker
            key={index}
            point={point}
            label={ORIGIN_LABELS[index]}
            fill={colors.primary}
            labelColor={colors.onPrimary}
          />
        ))}
        {results.map((point, index) => (
          <SketchMarker
            key={index}
            point={point}
            label={results.length > 1 ? String(index + 1) : null}
            fill={colors.error}
            labelColor={colors.onError}
          />
        ))}
      </Svg>
    </View>
  );
}

interface SketchMarkerProps {
  point: SketchPoint;
  /** Null draws a dot. */
  label: string | null;
  fill: string;
  labelColor: string;
}

function SketchMarker({
  point: {x, y},
  label,
  fill,
  labelColor,
}: SketchMarkerProps): ReactElement {
  return (
    <>
      <Circle cx={x} cy={y} r={10} fill={fill} />
      {label ? (
        <Text
          x={x}
          y={y + 4}
          textAnchor="middle"
          fontFamily={FONTS.bold}
          fontSize={12}
          fill={labelColor}>
          {label}
        </Text>
      ) : (
        <Circle cx={x} cy={y} r={3.5} fill={labelColor} />
      )}
    </>
  );
}

function createLinePath(start: SketchPoint, end: SketchPoint): string {
  return `M${start.x} ${start.y}L${end.x} ${end.y}`;
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: VIEWPORT.width / VIEWPORT.height,
    overflow: 'hidden',
    borderRadius: RADII.field,
  },
});

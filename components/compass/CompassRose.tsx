import {memo} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Svg, {Circle, Path, Text as SvgText} from 'react-native-svg';
import type {ColorName} from '../../assets/palette';
import {FONTS} from '../../assets/theme';
import {useTheme} from '../../hooks/useTheme';

export const DIAL_VIEW_BOX = '-100 -100 200 200';

const CARDINAL_POINTS = ['north', 'east', 'south', 'west'] as const;
const TICK_OUTER_RADIUS = 95;

function createTickPath(tickCount: number, innerRadius: number): string {
  return Array.from({length: tickCount}, (_, index) => {
    const angleRad = (2 * Math.PI * index) / tickCount;
    const formatPoint = (radius: number): string =>
      `${(radius * Math.sin(angleRad)).toFixed(2)} ${(radius * Math.cos(angleRad)).toFixed(2)}`;
    return `M${formatPoint(innerRadius)}L${formatPoint(TICK_OUTER_RADIUS)}`;
  }).join('');
}

export const CompassRose = memo(function RoseSvg({
  faceColor,
}: {
  faceColor: ColorName;
}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Svg viewBox={DIAL_VIEW_BOX} width="100%" height="100%">
      <Circle r={99} fill={colors[faceColor]} stroke={colors.border} />
      <Path
        d={createTickPath(72, 91)}
        stroke={colors.secondaryText}
        strokeOpacity={0.5}
        strokeWidth={0.6}
      />
      <Path
        d={createTickPath(12, 87)}
        stroke={colors.secondaryText}
        strokeWidth={1.4}
        strokeLinecap="round"
      />
      {CARDINAL_POINTS.map((cardinalPoint, index) => (
        <SvgText
          key={cardinalPoint}
          y={-72}
          transform={`rotate(${index * 90})`}
          textAnchor="middle"
          fontFamily={FONTS.bold}
          fontSize={14}
          fill={
            cardinalPoint === 'north' ? colors.error : colors.secondaryText
          }>
          {t(`compass.cardinalPoints.${cardinalPoint}`)}
        </SvgText>
      ))}
    </Svg>
  );
});

import {memo} from 'react';
import type {ReactElement} from 'react';
import {G, Path} from 'react-native-svg';
import {isTap} from '../../domain/symbolSearch/interpretations';
import type {Drawing, Stroke} from '../../domain/symbolSearch/drawing';

interface InkProps {
  drawing: Drawing;
  color: string;
  lineWidth: number;
}

const DOT_WIDTH_FACTOR = 2.5;

/** Repeats the first point, so that a single point has a segment whose caps form a dot. */
function formatStrokePath(stroke: Stroke): string {
  const coordinates = stroke.map(({x, y}) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  return `M${coordinates[0]}L${coordinates.join(' ')}`;
}

/** The strokes of `drawing`, inside an `Svg`. */
export const Ink = memo(function DrawingInk({
  drawing,
  color,
  lineWidth,
}: InkProps): ReactElement {
  return (
    <G fill="none" stroke={color} strokeLinecap="round" strokeLinejoin="round">
      {drawing.map((stroke, index) => (
        <Path
          key={index}
          d={formatStrokePath(stroke)}
          strokeWidth={isTap(stroke) ? lineWidth * DOT_WIDTH_FACTOR : lineWidth}
        />
      ))}
    </G>
  );
});

import {useMemo, useRef, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {usePanGesture} from 'react-native-gesture-handler';
import type {PanGesture, PanGestureConfig} from 'react-native-gesture-handler';
import {convertToPadPoint, PAD_WIDTH} from '../domain/symbolSearch/drawing';
import type {Point, Stroke} from '../domain/symbolSearch/drawing';

interface StrokeGesture {
  gesture: PanGesture;
  /** The stroke under the finger. */
  activeStroke: Stroke | null;
  /** For the view that receives `gesture`. */
  handleLayout: (event: LayoutChangeEvent) => void;
}

/** Records taps and drags in pad units, and passes each to `onStroke` when it ends. */
export function useStrokeGesture(
  onStroke: (stroke: Stroke) => void,
): StrokeGesture {
  const [viewWidth, setViewWidth] = useState(PAD_WIDTH);
  const [activeStroke, setActiveStroke] = useState<Stroke | null>(null);
  // Several touch events can arrive between two renders.
  const pointsRef = useRef<Stroke>([]);

  const config = useMemo((): PanGestureConfig => {
    function appendPoint(touch: Point): void {
      const point = convertToPadPoint(touch, viewWidth);
      pointsRef.current = [...pointsRef.current, point];
      setActiveStroke(pointsRef.current);
    }

    function finishStroke(): void {
      if (pointsRef.current.length > 0) {
        onStroke(pointsRef.current);
      }
      pointsRef.current = [];
      setActiveStroke(null);
    }

    return {
      testID: 'stroke-gesture',
      // Claims the touch before the scroll view reaches its own threshold.
      minDistance: 0,
      maxPointers: 1,
      disableReanimated: true,
      onBegin: appendPoint,
      onActivate: appendPoint,
      onUpdate: appendPoint,
      // A tap may end without activating, so onDeactivate would miss it.
      onFinalize: finishStroke,
    };
  }, [onStroke, viewWidth]);

  return {
    gesture: usePanGesture(config),
    activeStroke,
    handleLayout: event => setViewWidth(event.nativeEvent.layout.width),
  };
}

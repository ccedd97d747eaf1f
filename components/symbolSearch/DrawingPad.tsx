import PencilLine from 'lucide-react-native/icons/pencil-line';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import {RADII} from '../../assets/theme';
import {PAD_HEIGHT, PAD_WIDTH} from '../../domain/symbolSearch/drawing';
import type {Drawing, Stroke} from '../../domain/symbolSearch/drawing';
import {useStrokeGesture} from '../../hooks/useStrokeGesture';
import {useTheme} from '../../hooks/useTheme';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {Ink} from './Ink';

interface DrawingPadProps {
  drawing: Drawing;
  placeholder: string;
  /** Called when the finger lifts. */
  onStroke: (stroke: Stroke) => void;
}

const LINE_WIDTH = 7;

/** The pad does not grow with the text. */
const MAX_PLACEHOLDER_FONT_SCALE = 1.5;

export function DrawingPad({
  drawing,
  placeholder,
  onStroke,
}: DrawingPadProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {gesture, activeStroke, handleLayout} = useStrokeGesture(onStroke);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('symbolSearch.pad')}
        onLayout={handleLayout}
        style={[styles.pad, {backgroundColor: colors.background}]}>
        <View style={styles.layer}>
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${PAD_WIDTH} ${PAD_HEIGHT}`}>
            <Ink drawing={drawing} color={colors.text} lineWidth={LINE_WIDTH} />
            {activeStroke && (
              <Ink
                drawing={[activeStroke]}
                color={colors.accent}
                lineWidth={LINE_WIDTH}
              />
            )}
          </Svg>
        </View>
        {drawing.length === 0 && !activeStroke && (
          <View style={[styles.layer, styles.placeholder]}>
            <Icon icon={PencilLine} size={32} />
            <AppText
              variant="secondary"
              color="secondaryText"
              isCentered
              maxFontSizeMultiplier={MAX_PLACEHOLDER_FONT_SCALE}>
              {placeholder}
            </AppText>
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: {
    aspectRatio: PAD_WIDTH / PAD_HEIGHT,
    borderRadius: RADII.field,
    overflow: 'hidden',
  },
  layer: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
  },
});

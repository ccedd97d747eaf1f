import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Svg from 'react-native-svg';
import {RADII} from '../../assets/theme';
import {measureBounds, PAD_HEIGHT} from '../../domain/symbolSearch/drawing';
import type {Drawing} from '../../domain/symbolSearch/drawing';
import {useTheme} from '../../hooks/useTheme';
import {AppText} from '../common/AppText';
import {Touchable} from '../common/Touchable';
import {Ink} from './Ink';

interface SymbolSlotProps {
  drawing: Drawing;
  /** Counted from 1. */
  position: number;
  isActive: boolean;
  onSelect: () => void;
}

const THUMBNAIL_SIZE = 44;
const THUMBNAIL_LINE_WIDTH = 2.25;
const THUMBNAIL_MARGIN_FACTOR = 1.3;

function Thumbnail({drawing}: {drawing: Drawing}): ReactElement {
  const {colors} = useTheme();
  const {center, size} = measureBounds(drawing.flat());
  const side = Math.max(size, PAD_HEIGHT / 4) * THUMBNAIL_MARGIN_FACTOR;
  return (
    <Svg
      width={THUMBNAIL_SIZE}
      height={THUMBNAIL_SIZE}
      viewBox={`${center.x - side / 2} ${center.y - side / 2} ${side} ${side}`}>
      <Ink
        drawing={drawing}
        color={colors.text}
        lineWidth={(THUMBNAIL_LINE_WIDTH * side) / THUMBNAIL_SIZE}
      />
    </Svg>
  );
}

/** Shows one of the drawn symbols, and selects it for editing. */
export function SymbolSlot({
  drawing,
  position,
  isActive,
  onSelect,
}: SymbolSlotProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isEmpty = drawing.length === 0;
  return (
    <Touchable
      role="radio"
      aria-checked={isActive}
      aria-label={
        isEmpty
          ? t('symbolSearch.emptySymbol', {position})
          : t('symbolSearch.drawnSymbol', {position, count: drawing.length})
      }
      onPress={() => onSelect()}
      style={[
        styles.slot,
        isEmpty && !isActive && styles.unusedSlot,
        {
          borderColor: isActive ? colors.accent : colors.border,
          backgroundColor: isActive ? colors.accentBackground : colors.card,
        },
      ]}>
      {isEmpty ? (
        <AppText
          variant="bodyStrong"
          color={isActive ? 'accent' : 'secondaryText'}>
          {position}
        </AppText>
      ) : (
        <Thumbnail drawing={drawing} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: {
    flex: 1,
    width: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADII.field,
  },
  unusedSlot: {borderStyle: 'dashed'},
});

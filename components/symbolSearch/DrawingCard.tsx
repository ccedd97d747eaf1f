import Eraser from 'lucide-react-native/icons/eraser';
import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useCallback} from 'react';
import type {Dispatch, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {hasStrokes} from '../../domain/symbolSearch/drawing';
import type {Stroke} from '../../domain/symbolSearch/drawing';
import type {PadAction, PadState} from '../../domain/symbolSearch/padState';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {IconButton} from '../common/IconButton';
import {DrawingPad} from './DrawingPad';
import {SymbolSlot} from './SymbolSlot';

interface DrawingCardProps {
  state: PadState;
  dispatch: Dispatch<PadAction>;
}

/** The slots stand left of the pad, which keeps strokes clear of the back swipe's edge. */
export function DrawingCard({state, dispatch}: DrawingCardProps): ReactElement {
  const {t} = useTranslation();
  const {drawings, activeIndex, previousState} = state;
  const activeDrawing = drawings[activeIndex];
  const emptyIndex = drawings.findIndex(drawing => !hasStrokes(drawing));
  const addStroke = useCallback(
    (stroke: Stroke) => dispatch({type: 'addStroke', stroke}),
    [dispatch],
  );

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View
          role="radiogroup"
          aria-label={t('symbolSearch.symbols')}
          style={styles.slots}>
          {drawings.map((drawing, index) => (
            <SymbolSlot
              key={index}
              drawing={drawing}
              position={index + 1}
              isActive={index === activeIndex}
              onSelect={() => dispatch({type: 'selectSlot', index})}
            />
          ))}
        </View>
        <View style={styles.pad}>
          <DrawingPad
            drawing={activeDrawing}
            placeholder={
              drawings.some(hasStrokes)
                ? t('symbolSearch.nextPlaceholder')
                : t('symbolSearch.firstPlaceholder')
            }
            onStroke={addStroke}
          />
        </View>
      </View>
      <View style={[styles.row, styles.buttons]}>
        <IconButton
          icon={Undo2}
          label={t('symbolSearch.undo')}
          variant="tonal"
          isDisabled={!previousState}
          onPress={() => dispatch({type: 'undo'})}
        />
        <IconButton
          icon={Eraser}
          label={t('symbolSearch.clear')}
          variant="tonal"
          isDisabled={!hasStrokes(activeDrawing)}
          onPress={() => dispatch({type: 'clearSlot'})}
        />
        <View style={styles.nextButton}>
          <Button
            icon={Plus}
            label={t('symbolSearch.next')}
            variant="primary"
            isDisabled={!hasStrokes(activeDrawing) || emptyIndex === -1}
            onPress={() => dispatch({type: 'selectSlot', index: emptyIndex})}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 12},
  row: {flexDirection: 'row', gap: 8},
  slots: {gap: 8},
  pad: {flex: 1},
  buttons: {flexWrap: 'wrap', alignItems: 'center'},
  nextButton: {flexGrow: 1, maxWidth: '100%'},
});

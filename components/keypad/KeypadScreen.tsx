import {useEffect, useMemo, useRef} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {CARD_GAP} from '../../assets/theme';
import type {VariableValues} from '../../domain/multiCache/expression/expression';
import {KeypadContext} from '../../hooks/keypad/KeypadContext';
import type {FieldEditor} from '../../hooks/keypad/KeypadContext';
import {useActiveField} from '../../hooks/keypad/useActiveField';
import {useInputScroller} from '../../hooks/keypad/useInputScroller';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {ScrollScreen} from '../common/ScrollScreen';
import type {ScrollScreenProps} from '../common/ScrollScreen';
import {CalculatorKeypad} from './CalculatorKeypad';

interface KeypadScreenProps extends Pick<
  ScrollScreenProps,
  'title' | 'subtitle' | 'onBack' | 'actions' | 'children'
> {
  /** Announced, and repeated above the keypad and the system keyboard. */
  resultText: string | null;
  /** For calculations that name a variable. */
  values: VariableValues;
}

/** A scrolling screen whose fields share one calculator keypad. */
export function KeypadScreen({
  resultText,
  values,
  children,
  ...headerProps
}: KeypadScreenProps): ReactElement {
  const [activeField, setActiveField] = useActiveField();
  const editorRef = useRef<FieldEditor>(null);
  const controller = useMemo(
    () => ({activeField, setActiveField, editorRef}),
    [activeField, setActiveField],
  );
  const {scrollRef, contentRef, scrollToInput} = useInputScroller();
  const keypadField =
    activeField?.inputMethod === 'keypad' ? activeField : null;
  useAnnouncement(resultText);

  function revealKeypadField(): void {
    scrollToInput(keypadField?.inputRef.current ?? null);
  }

  useEffect(revealKeypadField, [keypadField, scrollToInput]);

  return (
    <KeypadContext value={controller}>
      <ScrollScreen
        {...headerProps}
        scrollRef={scrollRef}
        keyboardResult={keypadField ? null : resultText}
        footer={
          keypadField && (
            <View onLayout={revealKeypadField}>
              <CalculatorKeypad
                field={keypadField}
                resultText={resultText}
                values={values}
              />
            </View>
          )
        }>
        <View
          ref={contentRef}
          onLayout={revealKeypadField}
          style={styles.content}>
          {children}
        </View>
      </ScrollScreen>
    </KeypadContext>
  );
}

const styles = StyleSheet.create({
  content: {gap: CARD_GAP},
});

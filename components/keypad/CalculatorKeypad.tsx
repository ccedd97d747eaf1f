import {useNavigation} from '@react-navigation/native';
import Keyboard from 'lucide-react-native/icons/keyboard';
import {
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RADII, SCREEN_MARGIN} from '../../assets/theme';
import {
  deleteBackward,
  insertText,
  replaceCalculation,
} from '../../domain/multiCache/calculator';
import type {FieldState} from '../../domain/multiCache/calculator';
import type {VariableValues} from '../../domain/multiCache/expression/expression';
import {KeypadContext} from '../../hooks/keypad/KeypadContext';
import type {ActiveField, FieldEditor} from '../../hooks/keypad/KeypadContext';
import {useServices} from '../../hooks/useServices';
import {useTheme} from '../../hooks/useTheme';
import {useAppDispatch} from '../../redux/hooks';
import {showToast} from '../../redux/slices/toastSlice';
import {KeypadHeader} from './KeypadHeader';
import {BACKSPACE_KEY, EQUALS_KEY} from './keyLayouts';
import {KeypadKeys} from './KeypadKeys';

interface CalculatorKeypadProps {
  field: ActiveField;
  resultText: string | null;
  values: VariableValues;
}

/** Edits `field`. While it is mounted, it replaces the tab bar. */
export function CalculatorKeypad({
  field,
  resultText,
  values,
}: CalculatorKeypadProps): ReactElement {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const {backButtonMonitor} = useServices();
  const {setActiveField} = useContext(KeypadContext);
  const closeKeypad = useCallback(() => setActiveField(null), [setActiveField]);
  const pressKey = useKeyHandler(field, values);

  useEffect(
    () => backButtonMonitor.interceptPress(closeKeypad),
    [backButtonMonitor, closeKeypad],
  );

  useLayoutEffect(() => {
    const tabNavigation = navigation.getParent();
    tabNavigation?.setOptions({tabBarStyle: {display: 'none'}});
    return () => tabNavigation?.setOptions({tabBarStyle: undefined});
  }, [navigation]);

  return (
    <View
      testID="keypad"
      style={[
        styles.keypad,
        {
          backgroundColor: colors.card,
          paddingBottom: Math.max(insets.bottom, 8),
        },
      ]}>
      <KeypadHeader
        resultText={resultText}
        action={
          field.action ?? {
            labelKey: 'multiCache.keypad.keyboard',
            icon: Keyboard,
            onPress: () => setActiveField({...field, inputMethod: 'keyboard'}),
          }
        }
      />
      <KeypadKeys onPressKey={pressKey} onDone={closeKeypad} />
    </View>
  );
}

/** The handler keeps its identity while the user types, so no key re-renders. */
function useKeyHandler(
  {inputRef}: ActiveField,
  values: VariableValues,
): (key: string) => void {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {haptics} = useServices();
  const {editorRef} = useContext(KeypadContext);
  const valuesRef = useRef(values);

  useEffect(() => {
    valuesRef.current = values;
  }, [values]);

  return useCallback(
    key => {
      const editor = editorRef.current;
      const state = editor && applyKey(editor, key, valuesRef.current);
      haptics.triggerTap();
      inputRef.current?.focus();
      if (state) {
        editor.setState(state);
      } else {
        const message = t('multiCache.keypad.nothingToCalculate');
        dispatch(showToast({message, isError: true}));
      }
    },
    [dispatch, editorRef, haptics, inputRef, t],
  );
}

function applyKey(
  editor: FieldEditor,
  key: string,
  values: VariableValues,
): FieldState | null {
  switch (key) {
    case BACKSPACE_KEY:
      return deleteBackward(editor.getState());
    case EQUALS_KEY:
      return replaceCalculation(editor.getState(), editor.content, values);
    default:
      return insertText(editor.getState(), key);
  }
}

const styles = StyleSheet.create({
  keypad: {
    paddingHorizontal: SCREEN_MARGIN,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    boxShadow: '0 -4px 16px rgba(7, 25, 82, 0.16)',
  },
});

import {
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import type {RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import type {TextInput, TextInputProps} from 'react-native';
import type {FieldContent} from '../../domain/multiCache/calculator';
import type {TextRange} from '../../domain/multiCache/formulaError';
import {useAppDispatch} from '../../redux/hooks';
import {showToast} from '../../redux/slices/toastSlice';
import {KeypadContext} from './KeypadContext';
import type {InputMethod, KeypadAction} from './KeypadContext';

interface KeypadFieldOptions {
  /** Unique within the screen. */
  id: string;
  /** `prose` opens the system keyboard; the others open the keypad. */
  content: FieldContent;
  value: string;
  maxLength: number;
  onChangeText: (text: string) => void;
  isMultiline?: boolean;
  action?: KeypadAction;
}

interface KeypadField {
  /** Null unless this is the active field. */
  activeMethod: InputMethod | null;
  openKeypad: () => void;
  inputProps: TextInputProps & {
    ref: RefObject<TextInput | null>;
    value: string;
    onChangeText: (text: string) => void;
  };
}

/** Connects a text input to the keypad of the surrounding `KeypadScreen`. */
export function useKeypadField({
  id,
  content,
  value,
  maxLength,
  onChangeText,
  isMultiline = false,
  action,
}: KeypadFieldOptions): KeypadField {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {activeField, setActiveField, editorRef} = useContext(KeypadContext);
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef<TextRange>({start: Infinity, end: Infinity});
  // Controlled only after a key press, so that native cursor moves are not undone.
  const [requestedSelection, setRequestedSelection] = useState<TextRange>();
  const activeMethod = activeField?.id === id ? activeField.inputMethod : null;
  const inputMethod =
    activeMethod ?? (content === 'prose' ? 'keyboard' : 'keypad');

  function activateField(method: InputMethod): void {
    if (method !== activeMethod) {
      setActiveField({id, inputMethod: method, inputRef, action});
    }
  }

  function changeText(text: string, selection?: TextRange): void {
    if (text.length > maxLength) {
      const message = t('common.textTooLong', {length: text.length, maxLength});
      dispatch(showToast({message, isError: true}));
      return;
    }
    selectionRef.current = selection ?? selectionRef.current;
    setRequestedSelection(selection);
    onChangeText(text);
  }

  useEffect(
    () => () => setActiveField(field => (field?.id === id ? null : field)),
    [id, setActiveField],
  );

  useImperativeHandle(activeMethod ? editorRef : null, () => ({
    content,
    getState() {
      const {start, end} = selectionRef.current;
      return {
        text: value,
        selection: {
          start: Math.min(start, value.length),
          end: Math.min(end, value.length),
        },
      };
    },
    setState: ({text, selection}) => changeText(text, selection),
  }));

  return {
    activeMethod,
    openKeypad: () => activateField('keypad'),
    inputProps: {
      ref: inputRef,
      value,
      selection: requestedSelection,
      showSoftInputOnFocus: inputMethod === 'keyboard',
      // iOS loses `showSoftInputOnFocus` when a recycled view changes `multiline`.
      multiline: isMultiline || Platform.OS === 'ios',
      submitBehavior: isMultiline ? 'newline' : 'blurAndSubmit',
      onChangeText: text => changeText(text),
      onFocus: () => activateField(inputMethod),
      onSelectionChange(event) {
        selectionRef.current = event.nativeEvent.selection;
        setRequestedSelection(undefined);
      },
    },
  };
}

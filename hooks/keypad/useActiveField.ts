import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import type {Dispatch, SetStateAction} from 'react';
import type {ActiveField} from './KeypadContext';

/** Android runs a focus command before a `showSoftInputOnFocus` change of the same frame. */
const REFOCUS_DELAY_MS = 50;

/** Holds the active field of a screen, which is reset when the screen is left. */
export function useActiveField(): [
  ActiveField | null,
  Dispatch<SetStateAction<ActiveField | null>>,
] {
  const [activeField, setActiveField] = useState<ActiveField | null>(null);
  const previousFieldRef = useRef(activeField);

  useFocusEffect(useCallback(() => () => setActiveField(null), []));

  useEffect(() => {
    const previousField = previousFieldRef.current;
    previousFieldRef.current = activeField;
    if (!activeField) {
      previousField?.inputRef.current?.blur();
    } else if (
      previousField &&
      previousField.inputMethod !== activeField.inputMethod
    ) {
      return switchInputMethod(
        activeField,
        previousField.id === activeField.id,
      );
    }
  }, [activeField]);

  return [activeField, setActiveField];
}

/**
 * The system keyboard hides only on a blur and shows only on a focus. Returns a
 * function that cancels a pending focus.
 */
function switchInputMethod(
  {inputRef, inputMethod}: ActiveField,
  isSameField: boolean,
): (() => void) | undefined {
  const input = inputRef.current;
  if (isSameField) {
    input?.blur();
    const timer = setTimeout(() => input?.focus(), REFOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }
  if (inputMethod === 'keypad') {
    input?.blur();
    input?.focus();
  }
  return undefined;
}

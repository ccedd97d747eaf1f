import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import type {Dispatch, SetStateAction} from 'react';
import type {ActiveField} from './KeypadContext';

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
    } else if (previousField && needsRefocus(previousField, activeField)) {
      // The system keyboard hides only on a blur and shows only on a focus.
      activeField.inputRef.current?.blur();
      activeField.inputRef.current?.focus();
    }
  }, [activeField]);

  return [activeField, setActiveField];
}

/** A newly focused field has already opened the system keyboard by itself. */
function needsRefocus(previous: ActiveField, next: ActiveField): boolean {
  return (
    previous.inputMethod !== next.inputMethod &&
    (previous.id === next.id || next.inputMethod === 'keypad')
  );
}

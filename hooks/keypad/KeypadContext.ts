import type {LucideIcon} from 'lucide-react-native';
import {createContext} from 'react';
import type {Dispatch, RefObject, SetStateAction} from 'react';
import type {TextInput} from 'react-native';
import type {
  FieldContent,
  FieldState,
} from '../../domain/multiCache/calculator';
import type {TranslationKey} from '../../i18n/types';

/** The calculator keypad or the system keyboard; never both. */
export type InputMethod = 'keypad' | 'keyboard';

/** The button that the keypad shows above its keys. */
export interface KeypadAction {
  labelKey: TranslationKey;
  icon: LucideIcon;
  onPress: () => void;
}

export interface ActiveField {
  id: string;
  inputMethod: InputMethod;
  inputRef: RefObject<TextInput | null>;
  action?: KeypadAction;
}

export interface FieldEditor {
  content: FieldContent;
  getState(): FieldState;
  setState(state: FieldState): void;
}

interface KeypadController {
  /** The field that had focus last. It stays active until the keypad closes. */
  activeField: ActiveField | null;
  setActiveField: Dispatch<SetStateAction<ActiveField | null>>;
  /** The active field assigns it. */
  editorRef: RefObject<FieldEditor | null>;
}

export const KeypadContext = createContext<KeypadController>({
  activeField: null,
  setActiveField: () => {},
  editorRef: {current: null},
});

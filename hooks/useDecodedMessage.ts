import {useCallback, useLayoutEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {decodeKeyPresses} from '../domain/codeTables/decodeKeyPresses';
import type {DecodedMessage} from '../domain/codeTables/decodeKeyPresses';
import {
  parseKeyPresses,
  serializeKeyPresses,
} from '../domain/codeTables/keyPresses';
import type {KeyPress} from '../domain/codeTables/keyPresses';
import {MAX_MESSAGE_LENGTH} from '../domain/codeTables/message';
import type {CodeTable} from '../domain/codeTables/types';
import {useAppDispatch} from '../redux/hooks';
import {showToast} from '../redux/slices/toastSlice';
import {useServices} from './useServices';
import {useToolDraft} from './useToolDraft';

interface DecodedMessageEditor {
  message: DecodedMessage;
  /** Keeps its identity while the message changes, so that the keys do not re-render. */
  appendKeyPress: (keyPress: KeyPress) => void;
  replaceLastKeyPress: (keyPress: KeyPress) => void;
  removeLastKeyPress: () => void;
  clearMessage: () => void;
  /** Set from `clearMessage` until the next edit. */
  undoClear: (() => void) | null;
}

const draftSchema = z.object({keyPresses: z.string().catch('')});

/** Returns the persisted message that the user has tapped in `table`, and its edit actions. */
export function useDecodedMessage(table: CodeTable): DecodedMessageEditor {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {haptics} = useServices();
  const [draft, updateDraft] = useToolDraft(`decode:${table.id}`, draftSchema);
  const [clearedKeyPresses, setClearedKeyPresses] = useState<KeyPress[] | null>(
    null,
  );
  const keyPresses = useMemo(
    () => parseKeyPresses(table, draft.keyPresses),
    [table, draft.keyPresses],
  );
  const message = useMemo(
    () => decodeKeyPresses(table, keyPresses),
    [table, keyPresses],
  );

  const keyPressesRef = useRef(keyPresses);
  useLayoutEffect(() => {
    keyPressesRef.current = keyPresses;
  }, [keyPresses]);

  const saveKeyPresses = useCallback(
    (nextKeyPresses: KeyPress[]) => {
      haptics.triggerTap();
      setClearedKeyPresses(null);
      updateDraft({keyPresses: serializeKeyPresses(nextKeyPresses)});
    },
    [haptics, updateDraft],
  );

  const appendKeyPress = useCallback(
    (keyPress: KeyPress) => {
      if (keyPressesRef.current.length < MAX_MESSAGE_LENGTH) {
        saveKeyPresses([...keyPressesRef.current, keyPress]);
      } else {
        const limitMessage = t('codeTables.decode.limitReached', {
          maxLength: MAX_MESSAGE_LENGTH,
        });
        dispatch(showToast({message: limitMessage, isError: true}));
      }
    },
    [dispatch, saveKeyPresses, t],
  );

  return {
    message,
    appendKeyPress,
    replaceLastKeyPress: keyPress =>
      saveKeyPresses([...keyPresses.slice(0, -1), keyPress]),
    removeLastKeyPress: () => saveKeyPresses(keyPresses.slice(0, -1)),
    clearMessage() {
      saveKeyPresses([]);
      setClearedKeyPresses(keyPresses);
    },
    undoClear: clearedKeyPresses && (() => saveKeyPresses(clearedKeyPresses)),
  };
}

import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectPasteText} from '../../domain/coordinates/selectPasteText';
import {useServices} from '../../hooks/useServices';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectCoordinateBuffer} from '../../redux/slices/coordinateBufferSlice';
import {showToast} from '../../redux/slices/toastSlice';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {getCoordinateErrorMessage} from './getCoordinateErrorMessage';

interface CoordinateSourceButtonsProps {
  /** Tells the buttons apart on a screen with several coordinate fields. */
  fieldLabel?: string;
  onPaste: (text: string) => void;
  onUseLocation: () => void;
}

/** Paste and My location: the two ways to enter a coordinate without typing. */
export function CoordinateSourceButtons({
  fieldLabel,
  onPaste,
  onUseLocation,
}: CoordinateSourceButtonsProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {clipboard} = useServices();
  const buffer = useAppSelector(selectCoordinateBuffer);

  async function pasteCoordinate(): Promise<void> {
    const text = selectPasteText(buffer, await clipboard.readText());
    if (text.ok) {
      onPaste(text.value);
      return;
    }
    const message =
      text.error.code === 'no-coordinate'
        ? t('coordinates.nothingToPaste')
        : getCoordinateErrorMessage(t, text.error);
    dispatch(showToast({message, isError: true}));
  }

  return (
    <ButtonRow>
      <Button
        icon={ClipboardPaste}
        label={t('common.paste')}
        accessibilityLabel={
          fieldLabel && t('coordinates.pasteInto', {fieldLabel})
        }
        onPress={pasteCoordinate}
      />
      <Button
        icon={LocateFixed}
        label={t('coordinates.myLocation')}
        accessibilityLabel={
          fieldLabel && t('coordinates.myLocationInto', {fieldLabel})
        }
        onPress={onUseLocation}
      />
    </ButtonRow>
  );
}

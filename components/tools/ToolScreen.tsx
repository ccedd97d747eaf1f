import {useNavigation} from '@react-navigation/native';
import Eraser from 'lucide-react-native/icons/eraser';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {HeaderButton} from '../common/HeaderButton';
import {ScrollScreen} from '../common/ScrollScreen';
import type {ScrollScreenProps} from '../common/ScrollScreen';

interface ToolScreenProps extends Pick<
  ScrollScreenProps,
  'title' | 'subtitle' | 'footer' | 'children'
> {
  /** The current result as text: announced, and shown above the keyboard. */
  resultText: string | null;
  onClear: () => void;
}

/** The frame of every tool: Back and Clear around its cards. */
export function ToolScreen({
  resultText,
  onClear,
  ...screenProps
}: ToolScreenProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  useAnnouncement(resultText);
  return (
    <ScrollScreen
      {...screenProps}
      onBack={navigation.goBack}
      actions={
        <HeaderButton
          icon={Eraser}
          label={t('common.clear')}
          onPress={onClear}
        />
      }
      keyboardResult={resultText}
    />
  );
}

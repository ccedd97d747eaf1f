import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextVariant} from '../../assets/theme';
import {truncateText} from '../../domain/text/truncateText';
import {AppText} from '../common/AppText';
import {TextButton} from '../common/TextButton';

/** Laying out more text than this on every keystroke would slow down typing. */
const COLLAPSED_LENGTH = 600;

function selectVariant(textLength: number): TextVariant {
  if (textLength <= 14) {
    return 'monoLarge';
  }
  return textLength <= 120 ? 'monoMedium' : 'mono';
}

/** A result in the largest size that suits its length. A long one is cut short until expanded. */
export function ResultText({text}: {text: string}): ReactElement {
  const {t} = useTranslation();
  const [expandedText, setExpandedText] = useState<string | null>(null);
  const isCollapsed = text.length > COLLAPSED_LENGTH && text !== expandedText;
  return (
    <>
      <AppText selectable variant={selectVariant(text.length)}>
        {isCollapsed ? truncateText(text, COLLAPSED_LENGTH) : text}
      </AppText>
      {isCollapsed && (
        <TextButton
          label={t('tools.shared.showAll', {length: text.length})}
          onPress={() => setExpandedText(text)}
        />
      )}
    </>
  );
}

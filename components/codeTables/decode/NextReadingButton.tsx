import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {KeyPress} from '../../../domain/codeTables/keyPresses';
import type {MessageToken} from '../../../domain/codeTables/message';
import {findNextReading} from '../../../domain/codeTables/readings';
import {Button} from '../../common/Button';

interface NextReadingButtonProps {
  token: MessageToken;
  onReplace: (keyPress: KeyPress) => void;
}

/** Offers the next alternative of `token`, such as J for I, if it has one. */
export function NextReadingButton({
  token,
  onReplace,
}: NextReadingButtonProps): ReactElement | null {
  const {t} = useTranslation();
  if (token.kind !== 'symbol') {
    return null;
  }
  const reading = findNextReading(token.symbol, token.text);
  return reading === null ? null : (
    <Button
      icon={ArrowLeftRight}
      label={reading}
      accessibilityLabel={t('codeTables.decode.useReading', {reading})}
      onPress={() => onReplace({symbol: token.symbol, reading})}
    />
  );
}

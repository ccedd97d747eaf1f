import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';

/** Resolves the letter O, which is east in German and west in French. */
export function EastWestChoice({
  onChoose,
}: {
  onChoose: (isWest: boolean) => void;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <ButtonRow>
      <Button
        variant="primary"
        icon={ArrowLeft}
        label={t('coordinates.hemispheres.W')}
        onPress={() => onChoose(true)}
      />
      <Button
        variant="primary"
        icon={ArrowRight}
        label={t('coordinates.hemispheres.E')}
        onPress={() => onChoose(false)}
      />
    </ButtonRow>
  );
}

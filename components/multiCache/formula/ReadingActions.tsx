import Copy from 'lucide-react-native/icons/copy';
import MapIcon from 'lucide-react-native/icons/map';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Reading} from '../../../domain/multiCache/evaluateTemplate';
import type {PositionProblem} from '../../../domain/multiCache/template/locatePoint';
import {useCoordinateActions} from '../../../hooks/useCoordinateActions';
import {useCopyText} from '../../../hooks/useCopyText';
import {useAppDispatch} from '../../../redux/hooks';
import {showToast} from '../../../redux/slices/toastSlice';
import {Button} from '../../common/Button';
import {ButtonRow} from '../../common/ButtonRow';
import {CoordinateActions} from '../../coordinates/CoordinateActions';

interface ReadingActionsProps {
  reading: Reading;
  pointLabel: string;
  positionProblem: PositionProblem | null;
  isPicked: boolean;
}

/** Copy and Map for any reading; Go only for the picked one. */
export function ReadingActions({
  reading: {point, lines},
  pointLabel,
  positionProblem,
  isPicked,
}: ReadingActionsProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const copyText = useCopyText();
  const {copyCoordinate, openMap} = useCoordinateActions();
  const text = lines.join(' ');

  function showOnMap(): void {
    if (point) {
      openMap(point, pointLabel);
    } else if (positionProblem) {
      const message = t(`multiCache.result.${positionProblem.code}`);
      dispatch(showToast({message, isError: true}));
    }
  }

  if (point && isPicked) {
    return (
      <CoordinateActions point={point} label={pointLabel} copyText={text} />
    );
  }
  return (
    <ButtonRow>
      <Button
        icon={Copy}
        label={t('common.copy')}
        onPress={() => (point ? copyCoordinate(point, text) : copyText(text))}
      />
      <Button icon={MapIcon} label={t('common.map')} onPress={showOnMap} />
    </ButtonRow>
  );
}
